/** Why an item's `syncState` is "failed". */
export type SyncFailureCause = "storageFull" | "tooLarge" | "photoMissing" | "refused";

export type SessionState = "active" | "expired" | "signedOut";

type Versioned = { updatedAt: number };

/** The conflict rule: the later `updatedAt` wins, and on a tie the stored row stays. */
export function isNewerVersion(incoming: Versioned, stored: Versioned | undefined): boolean {
  return stored === undefined || incoming.updatedAt > stored.updatedAt;
}

/** Returns an `updatedAt` that beats `previous`, even if a clock that runs ahead stamped it. */
export function calculateUpdatedAt(now: number, previous: Versioned | undefined): number {
  return previous === undefined ? now : Math.max(now, previous.updatedAt + 1);
}
