import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ShrineDetailScreen } from "@/components/shrine-detail/shrine-detail-screen";
import { RecordScreen } from "@/components/ui/record-screen";
import { useShrineWithVisits } from "@/hooks/shrine/use-shrine-with-visits";

export default function ShrineRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useShrineWithVisits(id);
  return <RecordScreen query={query}>{(data) => <ShrineDetailScreen {...data} />}</RecordScreen>;
}
