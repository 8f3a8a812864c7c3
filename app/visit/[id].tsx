import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { RecordScreen } from "@/components/ui/record-screen";
import { VisitDetail } from "@/components/visit/visit-detail";
import { useVisitDetail } from "@/hooks/visit/use-visit-detail";

export default function VisitRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useVisitDetail(id);
  return <RecordScreen query={query}>{(data) => <VisitDetail {...data} />}</RecordScreen>;
}
