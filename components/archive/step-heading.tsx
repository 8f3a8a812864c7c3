import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { RADIUS, SPACING } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useColors } from "@/hooks/use-theme";

type StepHeadingProps = { icon: IconName; title: string; message: string };

/** Opens a step of an export or import, and announces it. */
export function StepHeading({ icon, title, message }: StepHeadingProps): ReactElement {
  const colors = useColors();
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      <View style={[styles.emblem, { backgroundColor: colors.accentTint }]}>
        <Icon name={icon} size={36} color="accent" />
      </View>
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: "center", gap: SPACING.sm, padding: SPACING.sm },
  emblem: { padding: SPACING.lg, marginBottom: SPACING.xs, borderRadius: RADIUS.pill },
  text: { maxWidth: "100%", textAlign: "center" },
});
