import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { IconCircle } from "@/components/ui/icon-button";
import { Touchable } from "@/components/ui/touchable";
import { SCREEN_MARGIN, SPACING } from "@/constants/theme";
import { useShrineLabels } from "@/hooks/shrine/use-shrine-labels";
import { useLanguage } from "@/hooks/use-language";
import { formatCalendarDate } from "@/model/calendar-date";
import { formatEraDate } from "@/model/japanese-era";
import type { GoshuinEntry } from "@/model/timeline";

type BookCaptionProps = {
  entry: GoshuinEntry;
  index: number;
  totalCount: number;
  onSelectPage(index: number): void;
};

/** Names the open page, between buttons that turn pages without a swipe. */
export function BookCaption({
  entry,
  index,
  totalCount,
  onSelectPage,
}: BookCaptionProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { title, isTitleJapanese } = useShrineLabels(entry.shrine);
  const { visitDate } = entry.visit;
  return (
    <View style={styles.caption}>
      <Touchable
        aria-label={t("goshuin.previous")}
        disabled={index === 0}
        onPress={() => onSelectPage(index - 1)}
      >
        <IconCircle icon="chevron-left" />
      </Touchable>
      <View accessible style={styles.texts}>
        <AppText variant="headline" isMincho={isTitleJapanese} style={styles.text}>
          {title}
        </AppText>
        <View style={styles.dates}>
          <AppText isMincho>{formatEraDate(visitDate)}</AppText>
          {language === "en" && (
            <AppText variant="caption" color="textSecondary">
              {formatCalendarDate(visitDate, "medium", language)}
            </AppText>
          )}
        </View>
        <AppText variant="captionStrong" color="textSecondary" style={styles.text}>
          {t("goshuin.counter", { number: index + 1, total: totalCount })}
        </AppText>
      </View>
      <Touchable
        aria-label={t("goshuin.next")}
        disabled={index >= totalCount - 1}
        onPress={() => onSelectPage(index + 1)}
      >
        <IconCircle icon="chevron-right" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
  texts: { flex: 1, gap: SPACING.xs },
  dates: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "center",
    columnGap: SPACING.sm,
  },
  text: { textAlign: "center" },
});
