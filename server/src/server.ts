import { once } from "node:events";
import { access, constants, mkdir } from "node:fs/promises";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";
import { createApp } from "./app.js";
import { createContext, type AppContext } from "./context.js";
import { connectDatabase } from "./database/client.js";
import { runCleanupSchedule } from "./maintenance/cleanup-schedule.js";
import { OperatorError } from "./operator-error.js";

type RunningServer = { url: string; stop: () => Promise<void> };

const SHUTDOWN_TIMEOUT_MS = 20_000;
/** Longer than the 60 s after which common proxies close an idle upstream connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
/** Node's default of five minutes is too short for concurrent uploads on a slow mobile link. */
const REQUEST_TIMEOUT_MS = 30 * 60 * 1000;

async function preparePhotoDirectory(directory: string): Promise<void> {
  try {
    await mkdir(directory, { recursive: true });
    await access(directory, constants.W_OK);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new OperatorError(`Cannot write to ${directory} (${code}). Check PHOTO_DIRECTORY.`);
  }
}

/** Refuses new connections and waits for requests in progress, up to a timeout. */
async function closeServer(server: Server): Promise<void> {
  const idleTimer = setInterval(() => server.closeIdleConnections(), 100);
  const timeoutTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), "close");
  clearInterval(idleTimer);
  clearTimeout(timeoutTimer);
}

/** Requests get their own pool, with timeouts. The cleanup's long statements use that of `context`. */
export async function startServer(context: AppContext): Promise<RunningServer> {
  const { config, logger } = context;
  const { HOST, PORT, PHOTO_DIRECTORY, DATABASE_URL, DATABASE_TIMEOUT_SECONDS } = config;
  await preparePhotoDirectory(PHOTO_DIRECTORY);
  const database = await connectDatabase(DATABASE_URL, logger, DATABASE_TIMEOUT_SECONDS * 1000);
  const server = createApp(createContext(config, logger, database)).listen(PORT, HOST);
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  server.requestTimeout = REQUEST_TIMEOUT_MS;
  await once(server, "listening").catch(async ({ code }: NodeJS.ErrnoException) => {
    await database.$client.end();
    throw new OperatorError(`Cannot listen on ${HOST}:${PORT} (${code}). Check HOST and PORT.`);
  });

  const shutdown = new AbortController();
  const cleanupSchedule = runCleanupSchedule(context, shutdown.signal);
  const { address, family, port } = server.address() as AddressInfo;
  return {
    url: `http://${family === "IPv6" ? `[${address}]` : address}:${port}`,
    async stop() {
      shutdown.abort();
      await Promise.all([closeServer(server), cleanupSchedule]);
      await database.$client.end();
    },
  };
}
