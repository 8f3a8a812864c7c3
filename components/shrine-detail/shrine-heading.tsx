import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { OriginBadge, VisitedBadge } from "@/components/shrine/shrine-badges";
import { AppText } from "@/components/ui/app-text";
import { SPACING } from "@/constants/theme";
import { useUserLocation } from "@/hooks/location/use-user-location";
import { useShrineLabels } from "@/hooks/shrine/use-shrine-labels";
import { useLanguage } from "@/hooks/use-language";
import { calculateDistance, formatDistance } from "@/model/geo";
import type { ShrineDetail } from "@/model/shrine";
import { selectPopularName } from "@/model/shrine-labels";

export function ShrineHeading({ shrine }: { shrine: ShrineDetail }): ReactElement {
  const { t } = useTranslation();
  const labels = useShrineLabels(shrine);
  const { position } = useUserLocation();
  const alias = selectPopularName(shrine, useLanguage());
  const distance = position && formatDistance(calculateDistance(position, shrine));
  const reading = shrine.isReadingDerived
    ? t("detail.likelyReading", { reading: shrine.nameReading })
    : shrine.nameReading;

  return (
    <View>
      {reading !== "" && (
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.5}>
          {reading}
        </AppText>
      )}
      <AppText
        role="heading"
        accessibilityLanguage={shrine.origin === "custom" ? undefined : "ja"}
        variant="largeTitle"
        isMincho
        selectable
        maxFontSizeMultiplier={1.5}
      >
        {shrine.name}
      </AppText>
      {!labels.isTitleJapanese && <AppText variant="headline">{labels.title}</AppText>}
      {alias && <AppText color="textSecondary">{t("list.matchedAlias", { alias })}</AppText>}
      <View style={styles.statusLine}>
        <AppText variant="caption" color="textSecondary">
          {[labels.area, distance].filter(Boolean).join(" · ")}
        </AppText>
        {shrine.isVisited && <VisitedBadge />}
        <OriginBadge origin={shrine.origin} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  statusLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
  },
});
