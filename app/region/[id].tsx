import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { RegionScreen } from "@/components/progress/region-screen";
import { RecordScreen } from "@/components/ui/record-screen";
import { useRegionProgress } from "@/hooks/progress/use-progress";

export default function RegionRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRegionProgress(id);
  return <RecordScreen query={query}>{(region) => <RegionScreen region={region} />}</RecordScreen>;
}
