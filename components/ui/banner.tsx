import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useColors } from "@/hooks/use-theme";

type BannerProps = {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
  isError?: boolean;
  onDismiss?(): void;
};

/** A notice inside a screen, announced when it appears. */
export function Banner({
  icon,
  title,
  message,
  action,
  isError = false,
  onDismiss,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  useAnnouncement(title);
  return (
    <View
      role="alert"
      style={[styles.banner, { backgroundColor: colors.card, borderColor: colors.separator }]}
    >
      <View style={styles.icon}>
        <Icon name={icon} size={20} color={isError ? "error" : "textSecondary"} />
      </View>
      <View style={[styles.texts, !action && styles.textsWithoutAction]}>
        <AppText variant="label">{title}</AppText>
        {message && (
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        )}
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="label" color="accent">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <Touchable aria-label={t("common.close")} onPress={onDismiss} style={styles.dismissButton}>
          <Icon name="close" size={18} color="textSecondary" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "flex-start",
    paddingLeft: SPACING.lg,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADIUS.card,
  },
  icon: { height: MIN_TOUCH_SIZE, justifyContent: "center" },
  texts: { flex: 1, paddingHorizontal: SPACING.md, paddingTop: SPACING.md },
  textsWithoutAction: { paddingBottom: SPACING.md },
  action: { alignSelf: "flex-start", justifyContent: "center", paddingVertical: SPACING.md },
  dismissButton: { alignItems: "center", justifyContent: "center" },
});
