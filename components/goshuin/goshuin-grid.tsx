import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { GoshuinPagesProps } from "@/components/goshuin/goshuin-book";
import { GoshuinPaper } from "@/components/goshuin/goshuin-paper";
import { AppText } from "@/components/ui/app-text";
import { useContentPadding } from "@/components/ui/screen";
import { SectionHeading } from "@/components/ui/section";
import { SCREEN_MARGIN, SPACING } from "@/constants/theme";
import { useGoshuinLabel } from "@/hooks/journal/use-goshuin";
import { useShrineLabels } from "@/hooks/shrine/use-shrine-labels";
import { useLanguage } from "@/hooks/use-language";
import { formatCalendarDate } from "@/model/calendar-date";
import { formatEraDate } from "@/model/japanese-era";
import type { GoshuinEntry } from "@/model/timeline";

/** Fits the longest era date on one line, at the default text size. */
const MIN_COLUMN_WIDTH = 116;
const MIN_COLUMN_COUNT = 2;
const COLUMN_GAP = SPACING.sm;

function TileCaption({ entry: { shrine, visit } }: { entry: GoshuinEntry }): ReactElement {
  const language = useLanguage();
  const { title, isTitleJapanese } = useShrineLabels(shrine);
  return (
    <View style={styles.caption}>
      <AppText variant="captionStrong" isMincho={isTitleJapanese} numberOfLines={3}>
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary" isMincho>
        {formatEraDate(visit.visitDate)}
      </AppText>
      {language === "en" && (
        <AppText variant="caption" color="textSecondary">
          {formatCalendarDate(visit.visitDate, "medium", language)}
        </AppText>
      )}
    </View>
  );
}

export function GoshuinGrid({
  entries,
  totalCount,
  onEndReached,
}: GoshuinPagesProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const formatLabel = useGoshuinLabel(totalCount);
  const { paddingBottom } = useContentPadding();
  const paddingHorizontal = SCREEN_MARGIN - COLUMN_GAP / 2;
  const gridWidth = width - 2 * paddingHorizontal;
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor(gridWidth / (MIN_COLUMN_WIDTH * fontScale)),
  );
  return (
    <FlashList
      data={entries}
      numColumns={columnCount}
      keyExtractor={(entry) => entry.photo.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal, paddingBottom }}
      ListHeaderComponent={<SectionHeading title={t("goshuin.count", { count: totalCount })} />}
      ListHeaderComponentStyle={styles.heading}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      renderItem={({ item, index }) => (
        <View style={styles.cell}>
          <GoshuinPaper
            entry={item}
            label={formatLabel(item, index)}
            width={gridWidth / columnCount - COLUMN_GAP}
            resolution="thumbnail"
          >
            <TileCaption entry={item} />
          </GoshuinPaper>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.xs, paddingHorizontal: COLUMN_GAP / 2 },
  cell: { alignItems: "center", paddingBottom: SPACING.lg },
  caption: { paddingTop: SPACING.sm },
});
