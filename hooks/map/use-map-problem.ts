import { useEffect, useState } from "react";

import { useIsOnline } from "@/hooks/use-is-online";
import type { MapLoadState } from "@/platform/views";

/** Mapbox reports no missing tile, so a load that takes this long offline counts as failed. */
const STALL_TIMEOUT_MS = 3000;

export type MapProblem = "offline" | "failed";

type MapProblemState = {
  problem: MapProblem | null;
  setLoadState(state: MapLoadState): void;
  /** Hides the current problem, also when it recurs on an unsteady connection. */
  dismissProblem(): void;
};

export function useMapProblem(): MapProblemState {
  const isOnline = useIsOnline();
  const [loadState, setLoadState] = useState<MapLoadState>("loading");
  const [hasLoaded, setHasLoaded] = useState(false);
  const [dismissedProblem, setDismissedProblem] = useState<MapProblem | null>(null);
  if (loadState === "loaded" && !hasLoaded) setHasLoaded(true);

  useEffect(() => {
    if (isOnline || loadState !== "loading") return;
    const timer = setTimeout(() => setLoadState("failed"), STALL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isOnline, loadState]);

  function findProblem(): MapProblem | null {
    if (loadState !== "failed") return null;
    if (!isOnline) return "offline";
    // Mapbox reports "loaded" only once, so nothing would clear the error of a later tile.
    return hasLoaded ? null : "failed";
  }

  const problem = findProblem();
  return {
    problem: problem === dismissedProblem ? null : problem,
    setLoadState,
    dismissProblem: () => setDismissedProblem(problem),
  };
}
