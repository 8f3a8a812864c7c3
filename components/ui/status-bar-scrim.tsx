import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";

/** Keeps the status bar's text readable over a map or photo. */
export function StatusBarScrim(): ReactElement {
  const { background } = useColors();
  const { top } = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[`${background}E6`, `${background}B3`, `${background}00`]}
      style={[styles.scrim, { height: top + SPACING.xl }]}
    />
  );
}

const styles = StyleSheet.create({
  scrim: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "none" },
});
