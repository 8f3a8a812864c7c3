import { withTimeout } from "es-toolkit";

import type { Coordinates } from "@/model/geo";
import type { LocationService } from "@/platform/device-services";

const POSITION_TIMEOUT_MS = 10_000;

/** "disabled" is location switched off for the device; "unavailable" is no fix in time. */
type LocationProblem = "denied" | "disabled" | "unavailable";

export type LocationState =
  | { status: "available"; position: Coordinates }
  | { status: "undetermined" | LocationProblem; position: null };

/** Never prompts. `onLastKnown` gets the cached position while a fresh one is awaited. */
export async function readLocation(
  location: LocationService,
  onLastKnown: (state: LocationState) => void,
): Promise<LocationState> {
  const [permission, isEnabled] = await Promise.all([
    location.getPermission(),
    location.isEnabled(),
  ]);
  if (permission === "undetermined") return { status: "undetermined", position: null };
  // iOS reports "denied" while location is off for the device, so that is checked first.
  if (!isEnabled) return { status: "disabled", position: null };
  if (permission === "denied") return { status: "denied", position: null };

  const lastKnownPosition = await location.getLastKnownPosition().catch(() => null);
  if (lastKnownPosition) onLastKnown({ status: "available", position: lastKnownPosition });

  const position = await withTimeout(
    () => location.getCurrentPosition(),
    POSITION_TIMEOUT_MS,
  ).catch(() => lastKnownPosition);
  return position ? { status: "available", position } : { status: "unavailable", position: null };
}
