import { parseArgs } from "node:util";

import { assertServerInstalled, startApiServer } from "./api-server";
import { createExpoCommand, EXPO_VARIABLES } from "./expo-cli";
import { findFreePort, getLanAddress, LOOPBACK_ADDRESS, waitForPort } from "./ports";
import { createDatabaseIfAbsent } from "./postgres";
import { startPreviewServer } from "./preview-server";
import {
  PREVIEW_DIRECTORY,
  REPOSITORY_ROOT,
  SERVER_DIRECTORY,
  startProcess,
  type RunningProcess,
  type Variables,
} from "./processes";
import { getDatabaseUrl, readVariables } from "./settings";
import { startSmtpInbox } from "./smtp-inbox";

function createPrinter(name: string): (text: string) => void {
  return (text) => {
    for (const line of text.split("\n").filter(Boolean)) console.log(`[${name}] ${line}`);
  };
}

/** Returns the port in the variable `name`. Rejects when that port cannot be bound. */
async function readFreePort(
  variables: Variables,
  name: string,
  defaultPort: number,
): Promise<number> {
  const value = variables[name] ?? defaultPort;
  return findFreePort(Number(value)).catch((error: NodeJS.ErrnoException) => {
    const cause = error.code === "EADDRINUSE" ? "is in use" : "cannot be opened";
    throw new Error(`Port ${value} ${cause}. Choose another with: ${name}=<port> npm run dev`);
  });
}

async function startMetro(
  name: string,
  directory: string,
  port: number,
  variables: Variables,
): Promise<RunningProcess> {
  const metro = startProcess(createExpoCommand("start", "--port", String(port)), {
    directory,
    variables: { ...EXPO_VARIABLES, ...variables },
    onOutput: createPrinter(name),
  });
  if (await waitForPort(port, metro)) return metro;
  throw new Error(`Metro for the ${name} ended before it listened on port ${port}.`);
}

async function startDevelopment(): Promise<never> {
  const { values } = parseArgs({ options: { "preview-only": { type: "boolean" } } });
  const appVariables = readVariables(REPOSITORY_ROOT);
  const serverVariables = readVariables(SERVER_DIRECTORY);
  const databaseUrl = getDatabaseUrl();

  assertServerInstalled();
  const apiPort = await readFreePort(serverVariables, "PORT", 3000);
  const previewPort = await readFreePort(appVariables, "PREVIEW_PORT", 8082);
  const phonePort = values["preview-only"]
    ? null
    : await readFreePort(appVariables, "METRO_PORT", 8081);
  const bundlerPort = await findFreePort();
  await createDatabaseIfAbsent(databaseUrl);

  const lanAddress = getLanAddress();
  const lanApiUrl = `http://${lanAddress}:${apiPort}`;
  const inbox = await startSmtpInbox((email, code) =>
    console.log(`[inbox] Sign-in code for ${email}: ${code}`),
  );
  const apiVariables = {
    PHOTO_DIRECTORY: ".data/photos",
    LOG_LEVEL: "warn",
    ...serverVariables,
    DATABASE_URL: databaseUrl,
    SMTP_URL: inbox.url,
    // A phone reaches the server over the local network.
    HOST: process.env.HOST ?? "0.0.0.0",
  };
  const phoneVariables = { EXPO_PUBLIC_API_URL: appVariables.EXPO_PUBLIC_API_URL ?? lanApiUrl };

  const processes = await Promise.all([
    startApiServer(apiPort, apiVariables, createPrinter("server")),
    startMetro("preview", PREVIEW_DIRECTORY, bundlerPort, {}),
    ...(phonePort ? [startMetro("phone", REPOSITORY_ROOT, phonePort, phoneVariables)] : []),
  ]);
  const preview = await startPreviewServer({
    port: previewPort,
    apiUrl: `http://${LOOPBACK_ADDRESS}:${apiPort}`,
    waitForCode: inbox.waitForCode,
    app: { metroUrl: `http://${LOOPBACK_ADDRESS}:${bundlerPort}` },
  });

  console.log(`\nPreview            ${preview.url}`);
  console.log(`Server             http://localhost:${apiPort} (from a phone: ${lanApiUrl})`);
  if (phonePort) console.log(`Development build  http://${lanAddress}:${phonePort}`);
  console.log(`SMTP inbox         ${inbox.url} (sign-in codes are printed here)`);
  console.log("Press Ctrl-C to stop.\n");

  await Promise.race(processes.map((child) => child.exited));
  throw new Error("The server or Metro ended; see its output above.");
}

// Each child process is stopped by the exit handler that startProcess registers.
for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => process.exit(0));

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
