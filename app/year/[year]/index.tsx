import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { YearScreen } from "@/components/journey/year-screen";
import { RecordScreen } from "@/components/ui/record-screen";
import { useYearSummary } from "@/hooks/journal/use-journeys";

export default function YearRoute(): ReactElement {
  const { year } = useLocalSearchParams<{ year: string }>();
  const query = useYearSummary(Number(year));
  return <RecordScreen query={query}>{(summary) => <YearScreen summary={summary} />}</RecordScreen>;
}
