import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { FloatingSurface } from "@/components/ui/floating-surface";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/constants/theme";
import type { UserLocation } from "@/hooks/location/use-user-location";
import { useColors } from "@/hooks/use-theme";

type NearMeButtonProps = { location: UserLocation; onPress(): void };

/** Without location access the button is greyed but still pressable, so that it can say why. */
export function NearMeButton({ location, onPress }: NearMeButtonProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { isBlocked, isRequesting } = location;
  return (
    <Touchable aria-label={t("map.nearMe")} aria-busy={isRequesting} onPress={onPress}>
      <FloatingSurface style={styles.pill}>
        {isRequesting ? (
          <ActivityIndicator color={colors.accent} />
        ) : (
          <Icon
            name={isBlocked ? "map-marker-off-outline" : "near-me"}
            size={20}
            color={isBlocked ? "textSecondary" : "accent"}
          />
        )}
        <AppText
          variant="headline"
          color={isBlocked ? "textSecondary" : "text"}
          maxFontSizeMultiplier={1.4}
        >
          {t("map.nearMe")}
        </AppText>
      </FloatingSurface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
});
