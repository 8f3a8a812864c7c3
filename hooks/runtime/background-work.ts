import { focusManager, type QueryClient } from "@tanstack/react-query";
import { AppState } from "react-native";

import type { Runtime } from "@/hooks/runtime/create-runtime";
import { reloadQueriesOnCommit } from "@/hooks/runtime/query-client";

/** Starts the work that no screen owns. Returns the function that stops it. */
export function startBackgroundWork(runtime: Runtime, queryClient: QueryClient): () => void {
  const { store, syncEngine, catalogueUpdater } = runtime;
  const stopReloading = reloadQueriesOnCommit(queryClient, store.database);
  const syncStart = syncEngine.start();
  void catalogueUpdater.checkIfDue();

  const appStateSubscription = AppState.addEventListener("change", (state) => {
    focusManager.setFocused(state === "active");
    if (state !== "active") return;
    void syncEngine.requestSync();
    // A phone can keep the app suspended for weeks without a launch.
    void catalogueUpdater.checkIfDue();
  });

  return () => {
    appStateSubscription.remove();
    stopReloading();
    void syncStart.then(() => syncEngine.stop());
  };
}
