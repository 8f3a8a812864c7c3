import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { VisitList } from "@/components/journal/visit-list";
import { JourneyPhotos } from "@/components/journey/journey-photos";
import { RangeMap, RangeMapCard } from "@/components/journey/range-map";
import { AppText } from "@/components/ui/app-text";
import { StackHeader } from "@/components/ui/headers";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { SPACING } from "@/constants/theme";
import { useJourneyLabels } from "@/hooks/journal/use-journey-labels";
import { useRangeVisits } from "@/hooks/journal/use-visit-pages";
import { useLanguage } from "@/hooks/use-language";
import { formatCalendarDate } from "@/model/calendar-date";
import { countDays } from "@/model/date-range";
import type { Journey } from "@/model/journey";
import type { CalendarDate } from "@/model/visit";

type JourneyProps = { journey: Journey };

function JourneyHeading({ journey }: JourneyProps): ReactElement {
  const labels = useJourneyLabels(journey);
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="title">
        {labels.allPrefectures}
      </AppText>
      <AppText>{labels.dates}</AppText>
      <AppText color="textSecondary">{labels.totals}</AppText>
    </View>
  );
}

function JourneyOverview({ journey }: JourneyProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const language = useLanguage();
  const visitList = useRangeVisits(journey, "oldestFirst");
  const { startDate } = journey;

  function formatDay(visitDate: CalendarDate): string {
    const date = formatCalendarDate(visitDate, "dayMonth", language);
    if (countDays(journey) === 1) return date;
    return t("journey.day", { number: countDays({ startDate, endDate: visitDate }), date });
  }

  return (
    <QueryView query={visitList}>
      {(entries) => (
        <VisitList
          showsNotes
          entries={entries}
          formatHeading={formatDay}
          onEndReached={visitList.loadNextPage}
          header={
            <View style={styles.header}>
              <JourneyHeading journey={journey} />
              <RangeMapCard
                hasRoute
                range={journey}
                onExpand={() => router.navigate(`/journey/${startDate}/map`)}
              />
              <JourneyPhotos entries={entries} onEndReached={visitList.loadNextPage} />
            </View>
          }
        />
      )}
    </QueryView>
  );
}

export function JourneyScreen({ journey }: JourneyProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t("journey.title")} />
      <JourneyOverview journey={journey} />
    </Screen>
  );
}

export function JourneyMapScreen({ journey }: JourneyProps): ReactElement {
  const { title } = useJourneyLabels(journey);
  return (
    <Screen>
      <StackHeader title={title} />
      <RangeMap hasRoute range={journey} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg, paddingBottom: SPACING.md },
  heading: { gap: 2, paddingHorizontal: SPACING.xs },
});
