import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { readLocation, type LocationState } from "@/hooks/location/read-location";
import type { Coordinates } from "@/model/geo";
import { useServices } from "@/platform/services-context";

const LOCATION_QUERY_KEY = ["location"];
const POSITION_MAX_AGE_MS = 60_000;
const TRACKING_INTERVAL_MS = 10_000;

export type UserLocation = {
  /** Null until the first reading. */
  status: LocationState["status"] | null;
  position: Coordinates | null;
  /** True when only the system's settings can make a position available. */
  isBlocked: boolean;
  isRequesting: boolean;
  /** Asks for permission if need be. `onPosition` gets the last known position, then a new one. */
  requestLocation(onPosition?: (position: Coordinates) => void): void;
};

/**
 * The one position that all screens share. It is read again when the app returns to the front, and
 * periodically while `isTracking`. Lists do not track, so that rows stay put under a finger.
 */
export function useUserLocation({ isTracking = false } = {}): UserLocation {
  const { location } = useServices();
  const queryClient = useQueryClient();

  function publishState(state: LocationState): void {
    queryClient.setQueryData(LOCATION_QUERY_KEY, state);
  }

  const { data } = useQuery({
    queryKey: LOCATION_QUERY_KEY,
    queryFn: () => readLocation(location, publishState),
    staleTime: POSITION_MAX_AGE_MS,
    refetchOnWindowFocus: "always",
    refetchInterval: isTracking && TRACKING_INTERVAL_MS,
  });

  const request = useMutation({
    async mutationFn(onPosition?: (position: Coordinates) => void) {
      function handleState(state: LocationState): void {
        publishState(state);
        if (state.position) onPosition?.(state.position);
      }
      await location.requestPermission();
      handleState(await readLocation(location, handleState));
    },
    onError: () => publishState({ status: "unavailable", position: null }),
  });

  return {
    status: data?.status ?? null,
    position: data?.position ?? null,
    isBlocked: data?.status === "denied" || data?.status === "disabled",
    isRequesting: request.isPending,
    requestLocation: (onPosition) => request.mutate(onPosition),
  };
}
