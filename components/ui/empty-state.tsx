import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { ToriiIcon } from "@/components/ui/torii-icon";
import { RADIUS, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";

type EmptyStateProps = {
  title: string;
  message: string;
  /** Replaces the torii. */
  icon?: IconName;
  /** The buttons that say what to do next. */
  children?: ReactNode;
};

/** Fills the rest of a screen, and scrolls when large text needs it. */
export function EmptyState({ title, message, icon, children }: EmptyStateProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
    >
      <View style={[styles.emblem, { backgroundColor: colors.accentTint }]}>
        {icon ? (
          <Icon name={icon} size={52} color="accent" />
        ) : (
          <ToriiIcon size={64} color="accent" />
        )}
      </View>
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  emblem: {
    width: 120,
    height: 120,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: SPACING.md,
    borderRadius: RADIUS.pill,
  },
  text: { maxWidth: 320, textAlign: "center" },
  actions: { maxWidth: "100%", gap: SPACING.sm, marginTop: SPACING.md },
});
