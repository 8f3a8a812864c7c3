import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { JourneyMapScreen } from "@/components/journey/journey-screen";
import { RecordScreen } from "@/components/ui/record-screen";
import { useJourney } from "@/hooks/journal/use-journeys";

export default function JourneyMapRoute(): ReactElement {
  const { date } = useLocalSearchParams<{ date: string }>();
  const query = useJourney(date);
  return (
    <RecordScreen query={query}>{(journey) => <JourneyMapScreen journey={journey} />}</RecordScreen>
  );
}
