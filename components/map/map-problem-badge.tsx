import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { SPACING } from "@/constants/theme";
import type { MapProblem } from "@/hooks/map/use-map-problem";

/** Lies over a map that is too small for `MapProblemBanner`, above its attribution. */
export function MapProblemBadge({ problem }: { problem: MapProblem }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.overlay}>
      <Badge tone="neutral" icon="cloud-off-outline" label={t(`map.${problem}.title`)} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    left: SPACING.sm,
    right: SPACING.sm,
    bottom: SPACING.xxl,
    alignItems: "center",
    pointerEvents: "none",
  },
});
