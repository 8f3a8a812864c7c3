import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { JourneyScreen } from "@/components/journey/journey-screen";
import { RecordScreen } from "@/components/ui/record-screen";
import { useJourney } from "@/hooks/journal/use-journeys";

export default function JourneyRoute(): ReactElement {
  const { date } = useLocalSearchParams<{ date: string }>();
  const query = useJourney(date);
  return (
    <RecordScreen query={query}>{(journey) => <JourneyScreen journey={journey} />}</RecordScreen>
  );
}
