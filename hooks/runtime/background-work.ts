import { focusManager, type QueryClient } from "@tanstack/react-query";
import { AppState } from "react-native";

import type { Runtime } from "@/hooks/runtime/create-runtime";
import { reloadQueriesOnCommit } from "@/hooks/runtime/query-client";

/** Starts the work that no screen owns. Returns the function that stops it. */
export function startBackgroundWork(runtime: Runtime, queryClient: QueryClient): () => void {
  const stopReloading = reloadQueriesOnCommit(queryClient, runtime.store.database);
  const appStateSubscription = AppState.addEventListener("change", (state) => {
    focusManager.setFocused(state === "active");
  });
  return () => {
    appStateSubscription.remove();
    stopReloading();
  };
}
