import { FlashList } from "@shopify/flash-list";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { JourneyCard } from "@/components/journey/journey-card";
import { YearFigures } from "@/components/journey/year-figures";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { QueryView } from "@/components/ui/query-view";
import { useContentPadding } from "@/components/ui/screen";
import { Touchable } from "@/components/ui/touchable";
import { SPACING } from "@/constants/theme";
import { useJourneyList } from "@/hooks/journal/use-journeys";
import { useColors } from "@/hooks/use-theme";
import type { YearSummary } from "@/model/journey";

function YearCard({ summary }: { summary: YearSummary }): ReactElement {
  const router = useRouter();
  const colors = useColors();
  return (
    <Touchable onPress={() => router.navigate(`/year/${summary.year}`)}>
      <Card style={{ backgroundColor: colors.accentTint, gap: SPACING.xs }}>
        <YearFigures summary={summary} accessory={<Icon name="chevron-right" color="accent" />} />
      </Card>
    </Touchable>
  );
}

/** Each year's summary, followed by its journeys. */
export function JourneyList(): ReactElement {
  const list = useJourneyList();
  const contentPadding = useContentPadding();
  return (
    <QueryView query={list}>
      {(items) => (
        <FlashList
          data={items}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.kind}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={contentPadding}
          onEndReached={list.loadNextPage}
          onEndReachedThreshold={2}
          renderItem={({ item, index }) => (
            <View style={[styles.item, item.kind === "year" && index > 0 && styles.laterYear]}>
              {item.kind === "year" ? (
                <YearCard summary={item.summary} />
              ) : (
                <JourneyCard journey={item.journey} />
              )}
            </View>
          )}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: SPACING.md },
  laterYear: { paddingTop: SPACING.lg },
});
