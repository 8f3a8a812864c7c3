import { useIsFocused } from "expo-router";
import { useState } from "react";

import { useStoreQuery, type QueryState } from "@/hooks/use-store-query";
import { useGoBackWhen } from "@/hooks/visit/use-go-back-when";
import { getVisitWithShrine, type VisitWithShrine } from "@/store/visit-with-shrine";

/** Once the visit is deleted, from here or elsewhere, the screen closes with its last content. */
export function useVisitDetail(visitId: string): QueryState<VisitWithShrine | null> {
  const { data, isError, refetch } = useStoreQuery(["visitWithShrine", visitId], (reader) =>
    getVisitWithShrine(reader, visitId),
  );
  const [lastLoaded, setLastLoaded] = useState(data);
  if (data && data !== lastLoaded) setLastLoaded(data);

  const isDeleted = data === null && lastLoaded?.visit.id === visitId;
  const isFocused = useIsFocused();
  useGoBackWhen(isDeleted && isFocused);

  return { data: isDeleted ? lastLoaded : data, isError, refetch };
}
