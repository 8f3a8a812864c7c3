import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { ToriiIcon } from "@/components/ui/torii-icon";
import { RADIUS, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";

export type StateHeadingProps = {
  title: string;
  message: string;
  /** Replaces the torii. */
  icon?: IconName;
};

/** The centred icon, title and message that explain an empty, failed or finished state. */
export function StateHeading(props: StateHeadingProps & { circleSize: number }): ReactElement {
  const { title, message, icon, circleSize } = props;
  const colors = useColors();
  const circle = { width: circleSize, height: circleSize, backgroundColor: colors.accentTint };
  return (
    <View style={styles.heading}>
      <View style={[styles.circle, circle]}>
        {icon ? (
          <Icon name={icon} size={circleSize / 2} color="accent" />
        ) : (
          <ToriiIcon size={circleSize / 2} color="accent" />
        )}
      </View>
      <AppText role="heading" variant="title" maxFontSizeMultiplier={1.5} style={styles.text}>
        {title}
      </AppText>
      <AppText color="textSecondary" textBreakStrategy="balanced" style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignSelf: "stretch", alignItems: "center", gap: SPACING.sm },
  circle: {
    alignItems: "center",
    justifyContent: "center",
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  text: { maxWidth: "100%", textAlign: "center" },
});
