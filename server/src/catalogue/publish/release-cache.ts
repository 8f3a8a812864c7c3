import type { Database } from "../../database/client.js";
import { getRelease, getReleaseSummary, type StoredRelease } from "./release-store.js";

let cachedRelease: { bodyHash: string; promise: Promise<StoredRelease | undefined> } | undefined;

/**
 * Returns the release being served. Concurrent downloads share one copy of its body, and the hash
 * is read on every call, so a release published by another process is served at once.
 */
export async function getCachedRelease(database: Database): Promise<StoredRelease | undefined> {
  const summary = await getReleaseSummary(database);
  if (!summary) return undefined;
  if (cachedRelease?.bodyHash !== summary.bodyHash) {
    cachedRelease = { bodyHash: summary.bodyHash, promise: getRelease(database) };
  }
  try {
    return await cachedRelease.promise;
  } catch (error) {
    cachedRelease = undefined;
    throw error;
  }
}
