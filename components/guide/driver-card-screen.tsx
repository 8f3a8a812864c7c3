import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { StackHeader } from "@/components/ui/headers";
import { Screen, useContentPadding } from "@/components/ui/screen";
import { ToriiIcon } from "@/components/ui/torii-icon";
import { SCREEN_MARGIN, SPACING, TYPOGRAPHY } from "@/constants/theme";
import { useShrineAddress } from "@/hooks/shrine/use-shrine-address";
import { useShrineLabels } from "@/hooks/shrine/use-shrine-labels";
import type { ShrineDetail } from "@/model/shrine";

/** The least size of the name, below which a long one wraps. */
const MIN_NAME_FONT_SIZE = 32;

/** Returns the largest size, up to `maxSize`, at which the full-width `text` fits in `width`. */
function calculateFontSize(text: string, width: number, maxSize: number): number {
  return Math.min(maxSize, Math.floor(width / text.length));
}

/** The shrine's name and address in large Japanese, whatever the app's language. */
export function DriverCardScreen({ shrine }: { shrine: ShrineDetail }): ReactElement {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  const { title } = useShrineLabels(shrine);
  const address = useShrineAddress(shrine).japanese || `${shrine.lat}, ${shrine.lng}`;
  const request = t("driverCard.request", { lng: "ja" });
  const lineWidth = useWindowDimensions().width - 2 * (SCREEN_MARGIN + SPACING.lg);
  const requestSize = calculateFontSize(request, lineWidth, TYPOGRAPHY.title.fontSize);
  const nameSize = calculateFontSize(shrine.name, lineWidth, TYPOGRAPHY.figure.fontSize);
  // The card is sized for the driver, so the owner's text size does not apply.
  const textProps = {
    accessibilityLanguage: "ja",
    allowFontScaling: false,
    style: styles.centered,
  };

  return (
    <Screen>
      <StackHeader isModal title={t("driverCard.title")} />
      <ScrollView contentContainerStyle={[styles.content, contentPadding]}>
        <Card style={styles.card}>
          <ToriiIcon size={56} color="accent" />
          <AppText
            variant="title"
            color="accent"
            {...textProps}
            style={[styles.centered, { fontSize: requestSize }]}
          >
            {request}
          </AppText>
          <View>
            {!shrine.isReadingDerived && (
              <AppText variant="row" color="textSecondary" {...textProps}>
                {shrine.nameReading}
              </AppText>
            )}
            <AppText
              variant="figure"
              isMincho
              {...textProps}
              style={[styles.centered, { fontSize: Math.max(MIN_NAME_FONT_SIZE, nameSize) }]}
            >
              {shrine.name}
            </AppText>
          </View>
          <AppText variant="title" {...textProps}>
            {address}
          </AppText>
          {shrine.phone && (
            <AppText variant="row" color="textSecondary" {...textProps}>
              {t("detail.phone", { lng: "ja" })} {shrine.phone}
            </AppText>
          )}
        </Card>
        <AppText color="textSecondary" style={styles.centered}>
          {t("driverCard.translation", { name: title })}
        </AppText>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg },
  card: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xl,
    paddingVertical: SPACING.xl,
  },
  centered: { textAlign: "center" },
});
