import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { StateHeading, type StateHeadingProps } from "@/components/ui/state-heading";
import { SPACING } from "@/constants/theme";

/** The least window height, in points at the default text size, that fits the large icon. */
const MIN_LARGE_ICON_HEIGHT = 700;

type EmptyStateProps = StateHeadingProps & {
  /** The buttons that say what to do next. */
  children?: ReactNode;
};

/** Fills the rest of a screen, and scrolls when large text needs it. */
export function EmptyState({ children, ...headingProps }: EmptyStateProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const circleSize = height / fontScale < MIN_LARGE_ICON_HEIGHT ? 64 : 120;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
    >
      <StateHeading {...headingProps} circleSize={circleSize} />
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.sm,
  },
  actions: { maxWidth: "100%", gap: SPACING.sm },
});
