import { once } from "node:events";
import { access, constants, mkdir } from "node:fs/promises";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";
import { createApp } from "./app.js";
import type { AppContext } from "./context.js";
import { runCleanupSchedule } from "./maintenance/cleanup-schedule.js";
import { OperatorError } from "./operator-error.js";

export type RunningServer = { url: string; stop: () => Promise<void> };

const SHUTDOWN_TIMEOUT_MS = 20_000;
/** Longer than the 60 s after which common proxies close an idle upstream connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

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

export async function startServer(context: AppContext): Promise<RunningServer> {
  const { HOST, PORT, PHOTO_DIRECTORY } = context.config;
  await preparePhotoDirectory(PHOTO_DIRECTORY);
  const server = createApp(context).listen(PORT, HOST);
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(server, "listening").catch(({ code }: NodeJS.ErrnoException) => {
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
    },
  };
}
