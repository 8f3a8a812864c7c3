import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { RADIUS, SPACING } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useIsTextLarge } from "@/hooks/use-is-text-large";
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
  const isTextLarge = useIsTextLarge();
  useAnnouncement(title);
  return (
    <View
      role="alert"
      style={[
        styles.banner,
        action && styles.bannerWithAction,
        { backgroundColor: colors.card, borderColor: colors.separator },
      ]}
    >
      {!isTextLarge && <Icon name={icon} size={20} color={isError ? "error" : "textSecondary"} />}
      <View style={styles.texts}>
        <AppText variant="label" style={onDismiss && styles.dismissibleTitle}>
          {title}
        </AppText>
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
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.md,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADIUS.card,
  },
  bannerWithAction: { paddingBottom: 0 },
  texts: { flex: 1 },
  dismissibleTitle: { paddingRight: SPACING.xl },
  action: { alignSelf: "flex-start", justifyContent: "center", paddingVertical: SPACING.md },
  dismissButton: {
    position: "absolute",
    top: 0,
    right: 0,
    alignItems: "center",
    justifyContent: "center",
  },
});
