import { ArchiveError } from "@/model/archive/archive-error";
import type { Store } from "@/store/store";

/** Left free for the database and the system. */
const RESERVED_BYTE_COUNT = 20_000_000;

export async function assertFreeSpace(store: Store, requiredByteCount: number): Promise<void> {
  const freeByteCount = await store.photoDirectory.getFreeByteCount();
  if (freeByteCount < requiredByteCount + RESERVED_BYTE_COUNT) {
    const detail = `${requiredByteCount} bytes are required and ${freeByteCount} are free.`;
    throw new ArchiveError("diskFull", detail);
  }
}
