import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { ProgressBar } from "@/components/ui/progress-bar";
import { SPACING } from "@/constants/theme";
import { useLanguage } from "@/hooks/use-language";
import { selectName } from "@/model/language";
import {
  calculateCompletedFraction,
  formatCompletionRate,
  type Completion,
} from "@/model/progress";

type AreaProgressProps = { area: Completion & { nameEn: string; nameJa: string } };

/** The name, counts, rate and bar of a region or prefecture. */
export function AreaProgress({ area }: AreaProgressProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const name = selectName(area, language);
  return (
    <View style={styles.content}>
      <View style={[styles.line, styles.names]}>
        <AppText variant="headline" style={styles.shrinkable}>
          {name}
        </AppText>
        {language === "en" && (
          <AppText variant="caption" color="textSecondary" isMincho>
            {area.nameJa}
          </AppText>
        )}
      </View>
      <View style={styles.line}>
        <AppText variant="caption" color="textSecondary">
          {t("progress.fraction", { visited: area.visitedCount, total: area.totalCount })}
        </AppText>
        <AppText variant="captionStrong">{formatCompletionRate(area)}</AppText>
      </View>
      <ProgressBar fraction={calculateCompletedFraction(area)} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.sm },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACING.xs,
  },
  names: { flexGrow: 1 },
  shrinkable: { flexShrink: 1 },
});
