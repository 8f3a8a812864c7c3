import type { UseQueryResult } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { z } from "zod";

import type { CustomShrineDefaults } from "@/hooks/custom-shrine/use-custom-shrine-editor";
import { useUserLocation } from "@/hooks/location/use-user-location";
import { useStoreQuery } from "@/hooks/use-store-query";
import { isNearJapan } from "@/model/geo";
import { getShrineDetail } from "@/store/catalogue/shrine-lookup";

const positionSchema = z
  .object({ lat: z.coerce.number(), lng: z.coerce.number() })
  .refine(isNearJapan);

/** The editor's initial values, from its route. Null when `shrineId` is not one of the user's. */
export function useCustomShrineDefaults(): UseQueryResult<CustomShrineDefaults | null> {
  const params = useLocalSearchParams<{ shrineId?: string; name?: string }>();
  const { position: userPosition, status } = useUserLocation();
  const routePosition = positionSchema.safeParse(params).data;
  const needsUserPosition = params.shrineId === undefined && routePosition === undefined;

  return useStoreQuery(
    ["customShrineDefaults", params],
    async (reader) => {
      if (params.shrineId === undefined) {
        const position = routePosition ?? positionSchema.safeParse(userPosition).data;
        return { name: params.name ?? "", position: position ?? null };
      }
      const shrine = await getShrineDetail(reader, params.shrineId);
      if (shrine?.origin !== "custom") return null;
      return { id: shrine.id, name: shrine.name, position: { lat: shrine.lat, lng: shrine.lng } };
    },
    { isEnabled: !needsUserPosition || status !== null, keepsPreviousData: true },
  );
}
