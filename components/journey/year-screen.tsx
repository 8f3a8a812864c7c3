import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { VisitList } from "@/components/journal/visit-list";
import { RangeMap, RangeMapCard } from "@/components/journey/range-map";
import { YearFigures } from "@/components/journey/year-figures";
import { Card } from "@/components/ui/card";
import { ChipGroup, ChipLabel } from "@/components/ui/chip";
import { StackHeader } from "@/components/ui/headers";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { SPACING } from "@/constants/theme";
import { useRangeVisits } from "@/hooks/journal/use-visit-pages";
import { usePrefectureNames } from "@/hooks/shrine/use-prefecture-names";
import { createYearRange } from "@/model/date-range";
import type { YearSummary } from "@/model/journey";

type YearProps = { summary: YearSummary };

function YearHeader({ summary }: YearProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const getPrefectureName = usePrefectureNames();
  return (
    <View style={styles.header}>
      <Card style={styles.figures}>
        <YearFigures summary={summary} />
      </Card>
      <RangeMapCard
        hasRoute={false}
        range={createYearRange(summary.year)}
        onExpand={() => router.navigate(`/year/${summary.year}/map`)}
      />
      {summary.newPrefectureCodes.length > 0 && (
        <Section title={t("year.firstVisits")}>
          <ChipGroup>
            {summary.newPrefectureCodes.map((code) => (
              <ChipLabel key={code} label={getPrefectureName(code)} />
            ))}
          </ChipGroup>
        </Section>
      )}
    </View>
  );
}

function YearOverview({ summary }: YearProps): ReactElement {
  const visitList = useRangeVisits(createYearRange(summary.year), "newestFirst");
  return (
    <QueryView query={visitList}>
      {(entries) => (
        <VisitList
          entries={entries}
          header={<YearHeader summary={summary} />}
          onEndReached={visitList.loadNextPage}
        />
      )}
    </QueryView>
  );
}

export function YearScreen({ summary }: YearProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t("year.title", { year: summary.year })} />
      <YearOverview summary={summary} />
    </Screen>
  );
}

export function YearMapScreen({ summary }: YearProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t("year.title", { year: summary.year })} />
      <RangeMap hasRoute={false} range={createYearRange(summary.year)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg, paddingBottom: SPACING.md },
  figures: { gap: SPACING.xs },
});
