import { afterAll, onTestFinished } from "vitest";
import { loadConfig } from "../../src/config.js";
import { createContext } from "../../src/context.js";
import { createLogger } from "../../src/logger.js";
import { startServer } from "../../src/server.js";
import { createClient, signIn } from "./api-client.js";
import { createTestEnvironment } from "./test-environment.js";

/** Starts the real server in this process. `variables` override the test configuration. */
export async function startTestServer(variables: Record<string, string> = {}) {
  const environment = await createTestEnvironment();
  const logLines: string[] = [];
  const logger = createLogger("info", { write: (line) => logLines.push(line) });
  const config = loadConfig({ ...environment.variables, ...variables });
  const context = createContext(config, logger, environment.database);
  const server = await startServer(context);
  return {
    ...environment,
    url: server.url,
    context,
    logLines,
    anonymous: createClient(server.url),
    signIn: (email?: string) => signIn(server.url, environment.inbox, email),
    async stop() {
      await server.stop();
      await environment.dispose();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

export async function startServerForFile(variables?: Record<string, string>) {
  const server = await startTestServer(variables);
  afterAll(server.stop);
  return server;
}

export async function startServerForTest(variables?: Record<string, string>) {
  const server = await startTestServer(variables);
  onTestFinished(server.stop);
  return server;
}
