import { existsSync } from "node:fs";
import path from "node:path";

import { waitForPort } from "./ports";
import {
  SERVER_DIRECTORY,
  startProcess,
  type Command,
  type RunningProcess,
  type Variables,
} from "./processes";

const SERVE_COMMAND: Command = [
  process.execPath,
  "--import",
  "tsx",
  "src/commands/serve.ts",
  "--migrate",
];

export function assertServerInstalled(): void {
  if (!existsSync(path.join(SERVER_DIRECTORY, "node_modules", "tsx"))) {
    throw new Error("The server's packages are missing. Run: npm ci --prefix server");
  }
}

/** Migrates the database, seeds the featured catalogue, and runs the real server from its source. */
export async function startApiServer(
  port: number,
  variables: Variables,
  onOutput: (text: string) => void,
): Promise<RunningProcess> {
  const server = startProcess(SERVE_COMMAND, {
    directory: SERVER_DIRECTORY,
    variables: {
      MAIL_FROM: "Yashiro <no-reply@example.com>",
      // Every preview and test shares one client address.
      CODES_PER_CLIENT_PER_HOUR: "100000",
      VERIFICATIONS_PER_CLIENT_PER_HOUR: "100000",
      ...variables,
      PORT: String(port),
    },
    onOutput,
  });
  if (await waitForPort(port, server)) return server;
  throw new Error(`The server ended before it listened on port ${port}.`);
}
