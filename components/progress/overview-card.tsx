import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { JapanMap, JapanMapLegend } from "@/components/progress/japan-map";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Figure } from "@/components/ui/figure";
import { SPACING } from "@/constants/theme";
import { useIsTextLarge } from "@/hooks/use-is-text-large";
import type { Progress } from "@/model/progress";

export function OverviewCard({ progress }: { progress: Progress }): ReactElement {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const { prefectureCompletion, visitedShrineCount, uncountedShrineCount } = progress;
  return (
    <Card>
      {/* At normal text sizes the figures sit in the sea west of Hokkaido. */}
      <View style={[styles.figures, !isTextLarge && styles.overMap]}>
        <Figure
          value={prefectureCompletion.visitedCount}
          suffix={t("progress.ofTotal", { total: prefectureCompletion.totalCount })}
          caption={t("progress.prefectures")}
          color="accent"
        />
        <Figure
          value={visitedShrineCount}
          caption={t("progress.shrinesVisited", { count: visitedShrineCount })}
        />
      </View>
      <JapanMap visitCounts={progress.visitCounts} />
      {visitedShrineCount > 0 && <JapanMapLegend />}
      {uncountedShrineCount > 0 && (
        <AppText variant="caption" color="textSecondary">
          {t("progress.uncounted", { count: uncountedShrineCount })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { gap: SPACING.xs },
  overMap: { position: "absolute", top: SPACING.md, left: SPACING.lg + SPACING.xs },
});
