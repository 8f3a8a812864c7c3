import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { YearMapScreen } from "@/components/journey/year-screen";
import { RecordScreen } from "@/components/ui/record-screen";
import { useYearSummary } from "@/hooks/journal/use-journeys";

export default function YearMapRoute(): ReactElement {
  const { year } = useLocalSearchParams<{ year: string }>();
  const query = useYearSummary(Number(year));
  return (
    <RecordScreen query={query}>{(summary) => <YearMapScreen summary={summary} />}</RecordScreen>
  );
}
