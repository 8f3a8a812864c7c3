import type { ReactElement, ReactNode, Ref } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SCREEN_MARGIN, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";

/** The root of a screen. Its header clears the status bar and its content the bottom bars. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  return <View style={[styles.screen, { backgroundColor: colors.background }]}>{children}</View>;
}

/** The padding of scrolling content: the screen margin, and room for the tab or home bar. */
export function useContentPadding(): ViewStyle {
  const insets = useSafeAreaInsets();
  return { paddingHorizontal: SCREEN_MARGIN, paddingBottom: insets.bottom + SPACING.xl };
}

type ScrollContentProps = { ref?: Ref<KeyboardAwareScrollViewRef>; children: ReactNode };

/** A screen's scrolling body. It spaces its sections and keeps a focused field visible. */
export function ScrollContent({ ref, children }: ScrollContentProps): ReactElement {
  const contentPadding = useContentPadding();
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={SPACING.xxl * 2}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[styles.content, contentPadding]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 }, content: { gap: SPACING.lg } });
