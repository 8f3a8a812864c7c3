import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { ProgressBar } from "@/components/ui/progress-bar";
import { SPACING } from "@/constants/theme";
import { useRuntime } from "@/hooks/runtime/runtime-context";

/** Shows a catalogue update while one runs. */
export function CatalogueProgress(): ReactElement | null {
  const { t } = useTranslation();
  const status = useStore(useRuntime().catalogueUpdater.statusStore);
  if (status.phase !== "downloading" && status.phase !== "installing") return null;

  const label = t(`catalogueProgress.${status.phase}`);
  return (
    <Card style={styles.card}>
      <AppText variant="captionStrong">{label}</AppText>
      <ProgressBar key={status.phase} label={label} fraction={status.fraction} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm, paddingVertical: SPACING.md } });
