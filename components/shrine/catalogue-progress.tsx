import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { ProgressBar } from "@/components/ui/progress-bar";
import { SPACING } from "@/constants/theme";
import { useRuntime } from "@/hooks/runtime/runtime-context";
import { useColors } from "@/hooks/use-theme";

/** Shows a catalogue update while one runs. */
export function CatalogueProgress(): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const status = useStore(useRuntime().catalogueUpdater.statusStore);
  if (status.phase !== "downloading" && status.phase !== "installing") return null;

  const label = t(`catalogueProgress.${status.phase}`);
  // Android reports no byte count for a compressed download.
  const isIndeterminate = status.phase === "downloading" && status.fraction === 0;
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <AppText variant="captionStrong" style={styles.label}>
          {label}
        </AppText>
        {isIndeterminate && <ActivityIndicator aria-label={label} color={colors.accent} />}
      </View>
      {!isIndeterminate && (
        <ProgressBar key={status.phase} label={label} fraction={status.fraction} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  line: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  label: { flex: 1 },
});
