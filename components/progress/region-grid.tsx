import { chunk } from "es-toolkit";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AreaProgress } from "@/components/progress/area-progress";
import { Touchable } from "@/components/ui/touchable";
import { RADIUS, SPACING } from "@/constants/theme";
import { useIsTextLarge } from "@/hooks/use-is-text-large";
import { useColors } from "@/hooks/use-theme";
import type { RegionProgress } from "@/model/progress";

export function RegionGrid({ regions }: { regions: RegionProgress[] }): ReactElement {
  const router = useRouter();
  const colors = useColors();
  const columnCount = useIsTextLarge() ? 1 : 2;
  return (
    <View style={styles.grid}>
      {chunk(regions, columnCount).map((row, index) => (
        <View key={index} style={styles.row}>
          {row.map((region) => (
            <Touchable
              key={region.id}
              onPress={() => router.navigate(`/region/${region.id}`)}
              style={[styles.card, { backgroundColor: colors.card }]}
            >
              <AreaProgress area={region} />
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACING.md },
  row: { flexDirection: "row", gap: SPACING.md },
  card: { flex: 1, flexDirection: "row", padding: SPACING.lg, borderRadius: RADIUS.card },
});
