import { QueryClient } from "@tanstack/react-query";
import { throttle } from "es-toolkit";

import type { Database } from "@/store/database";

export const STORE_QUERY_KEY = "store";

const SYNC_RELOAD_INTERVAL_MS = 500;

/** `onMutationError` handles the failure of every mutation that sets no `onError` of its own. */
export function createQueryClient(onMutationError: () => void): QueryClient {
  // The data is on the device: it is readable offline and changes only when the app writes it.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false, staleTime: Infinity },
      mutations: { networkMode: "always", onError: onMutationError },
    },
  });
}

/** Reloads the store's queries after each visible commit. Returns the function that stops it. */
export function reloadQueriesOnCommit(queryClient: QueryClient, database: Database): () => void {
  async function reloadQueries(): Promise<void> {
    const filter = { queryKey: [STORE_QUERY_KEY] };
    // Invalidation alone would keep a first read that started before the commit.
    await queryClient.cancelQueries(filter);
    await queryClient.invalidateQueries(filter);
  }
  const reloadThrottled = throttle(reloadQueries, SYNC_RELOAD_INTERVAL_MS);

  const unsubscribe = database.subscribe((kind) => {
    if (kind === "sync") reloadThrottled();
    else if (kind !== "internal") void reloadQueries();
  });
  return () => {
    unsubscribe();
    reloadThrottled.cancel();
  };
}
