import { useQuery, useQueryClient } from "@tanstack/react-query";

import { readLocation, type LocationState } from "@/hooks/location/read-location";
import type { Coordinates } from "@/model/geo";
import { useServices } from "@/platform/services-context";

const LOCATION_QUERY_KEY = ["location"];
const POSITION_MAX_AGE_MS = 60_000;

export type UserLocation = {
  /** Null until the first reading. */
  status: LocationState["status"] | null;
  position: Coordinates | null;
  isLocating: boolean;
  /** Asks for permission if the system allows it, then reads a fresh position. */
  requestLocation(): Promise<void>;
};

/** The one position that all screens share. It is read again when the app returns to the front. */
export function useUserLocation(): UserLocation {
  const { location } = useServices();
  const queryClient = useQueryClient();
  const { data, isFetching, refetch } = useQuery({
    queryKey: LOCATION_QUERY_KEY,
    queryFn: () =>
      readLocation(location, (state) => queryClient.setQueryData(LOCATION_QUERY_KEY, state)),
    staleTime: POSITION_MAX_AGE_MS,
    refetchOnWindowFocus: "always",
  });

  return {
    status: data?.status ?? null,
    position: data?.position ?? null,
    isLocating: isFetching,
    async requestLocation() {
      await location.requestPermission();
      await refetch();
    },
  };
}
