import type { SimulatedDevice } from "@/dev/stand-ins/simulated-device";

const FREE_BYTE_COUNT = 64 * 1024 ** 3;

export function getFreeByteCount(device: SimulatedDevice): number {
  return device.switches.getState().isDiskFull ? 0 : FREE_BYTE_COUNT;
}

export function assertFreeSpace(device: SimulatedDevice): void {
  if (getFreeByteCount(device) === 0) throw new Error("ENOSPC: no space left on device");
}
