import type { Account } from "../accounts/sessions.js";
import { ProblemError } from "../http/problem.js";

export function formatCursor(account: Account, revision: number): string {
  return `${account.epoch}.${revision}`;
}

/** Returns the revision in `cursor`, or throws if the account's history does not contain it. */
export function parseCursor(account: Account, cursor: string): number {
  const [, epoch, revision] = /^([\w-]+)\.(\d+)$/.exec(cursor) ?? [];
  if (epoch !== account.epoch || Number(revision) > account.revision) {
    throw new ProblemError(
      "cursor_invalid",
      "Pull again without `since` and reconcile all records.",
    );
  }
  return Number(revision);
}
