import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ShrineAvatar } from "@/components/shrine/shrine-avatar";
import { OriginBadge, VisitedBadge } from "@/components/shrine/shrine-badges";
import { ShrineName } from "@/components/shrine/shrine-name";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { SPACING } from "@/constants/theme";
import { MIN_DENSE_ROW_WIDTH, useIsTextLarge } from "@/hooks/use-is-text-large";
import { calculateDistance, formatDistance, type Coordinates } from "@/model/geo";
import type { ShrineSummary } from "@/model/shrine";

type ShrineRowProps = {
  shrine: ShrineSummary;
  /** The point that the distance is measured from; no distance is shown without it. */
  origin?: Coordinates | null;
  /** A third line, such as the alias that a search matched. */
  note?: string;
  /** Replaces the torii tile. */
  avatar?: ReactNode;
  /** Shown at the row's right edge, which moves the distance and badge under the name. */
  accessory?: ReactNode;
  onPress(): void;
};

export function ShrineRow({
  shrine,
  origin,
  note,
  avatar,
  accessory,
  onPress,
}: ShrineRowProps): ReactElement {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const isStacked = useIsTextLarge(MIN_DENSE_ROW_WIDTH) || accessory !== undefined;
  return (
    <Touchable
      onPress={() => onPress()}
      style={[styles.row, isTextLarge && styles.rowWithoutAvatar]}
    >
      {!isTextLarge && (avatar ?? <ShrineAvatar isVisited={shrine.isVisited} />)}
      <View style={[styles.body, isStacked && styles.stackedBody]}>
        <View style={[styles.names, !isStacked && styles.growing]}>
          <ShrineName shrine={shrine} />
          {note && (
            <AppText variant="caption" color="accent">
              {note}
            </AppText>
          )}
          <OriginBadge origin={shrine.origin} />
        </View>
        <View style={[styles.status, isStacked && styles.stackedStatus]}>
          {(shrine.isSaved || origin) && (
            <View style={styles.distanceLine}>
              {shrine.isSaved && (
                <View accessible role="img" aria-label={t("shrine.saved")}>
                  <Icon name="bookmark" size={16} color="saved" />
                </View>
              )}
              {origin && (
                <AppText variant="caption" color="textSecondary">
                  {formatDistance(calculateDistance(origin, shrine))}
                </AppText>
              )}
            </View>
          )}
          {shrine.isVisited && <VisitedBadge />}
        </View>
      </View>
      {accessory}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.md },
  rowWithoutAvatar: { paddingLeft: SPACING.lg },
  body: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  stackedBody: { flexDirection: "column", alignItems: "stretch", gap: SPACING.xs },
  names: { alignItems: "flex-start", gap: 2 },
  growing: { flex: 1 },
  status: { alignItems: "flex-end", gap: SPACING.xs },
  stackedStatus: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
  },
  distanceLine: { flexDirection: "row", alignItems: "center", gap: 2 },
});
