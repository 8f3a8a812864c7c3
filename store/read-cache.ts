import type { QueryBuilder, WriteKind } from "@/store/database";

type Read<Result> = (reader: QueryBuilder) => Promise<Result>;
type CacheEntry = { result: Promise<unknown>; invalidatingKind: WriteKind | undefined };

const cachesByReader = new WeakMap<QueryBuilder, Map<Read<unknown>, CacheEntry>>();

/** Turns on caching for `reader`. Returns the function to call after each commit. */
export function enableReadCache(reader: QueryBuilder): (kind: WriteKind) => void {
  const cache = new Map<Read<unknown>, CacheEntry>();
  cachesByReader.set(reader, cache);
  return (kind) => {
    for (const [read, { invalidatingKind = kind }] of cache) {
      if (invalidatingKind === kind) cache.delete(read);
    }
  };
}

/**
 * Wraps `read` so that its result is reused until the next commit, or the next one of
 * `invalidatingKind`. A failure is not cached, and neither is a read inside a transaction.
 */
export function cacheUntilCommit<Result>(
  read: Read<Result>,
  invalidatingKind?: WriteKind,
): Read<Result> {
  return (reader) => {
    const cache = cachesByReader.get(reader);
    const entry = cache?.get(read);
    if (entry) return entry.result as Promise<Result>;

    const result = read(reader);
    cache?.set(read, { result, invalidatingKind });
    result.catch(() => cache?.delete(read));
    return result;
  };
}
