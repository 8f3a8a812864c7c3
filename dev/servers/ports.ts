import { once } from "node:events";
import { connect, createServer, type AddressInfo } from "node:net";
import { networkInterfaces } from "node:os";
import { setTimeout } from "node:timers/promises";

import type { RunningProcess } from "./processes";

export const LOOPBACK_ADDRESS = "127.0.0.1";

const POLL_INTERVAL_MS = 100;

/** Binds `port` and releases it. Rejects when it is taken; for 0, returns any free port. */
export async function findFreePort(port = 0): Promise<number> {
  const server = createServer().listen(port);
  await once(server, "listening");
  const address = server.address() as AddressInfo;
  await once(server.close(), "close");
  return address.port;
}

function canConnect(port: number): Promise<boolean> {
  const socket = connect(port, LOOPBACK_ADDRESS);
  return once(socket, "connect")
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

/** Resolves to true once `port` accepts connections, or to false if `owner` ends first. */
export async function waitForPort(port: number, owner: RunningProcess): Promise<boolean> {
  const hasExited = owner.exited.then(() => true);
  while (!(await canConnect(port))) {
    if (await Promise.race([hasExited, setTimeout(POLL_INTERVAL_MS, false)])) return false;
  }
  return true;
}

/** Returns the address at which a phone on the same network reaches this computer. */
export function getLanAddress(): string {
  const entries = Object.values(networkInterfaces()).flat();
  const lanEntry = entries.find((entry) => entry?.family === "IPv4" && !entry.internal);
  return lanEntry?.address ?? LOOPBACK_ADDRESS;
}
