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
import { selectPopularName } from "@/model/shrine-labels";

/** The least size of the name, below which a long one wraps. */
const MIN_NAME_FONT_SIZE = 32;

/** About one metre. */
const COORDINATE_DIGITS = 5;

/** Returns the largest size, up to `maxSize`, at which the full-width `text` fits in `width`. */
function calculateFontSize(text: string, width: number, maxSize: number): number {
  return Math.min(maxSize, Math.floor(width / text.length));
}

/** Puts the town on a line of its own, so that the line does not wrap inside the town's name. */
function formatAddress(address: string, { municipality, lat, lng }: ShrineDetail): string {
  if (address === "") return `${lat.toFixed(COORDINATE_DIGITS)}, ${lng.toFixed(COORDINATE_DIGITS)}`;
  return address.replace(municipality, (match) => `${match}\n`).trim();
}

/** The shrine's name and address in large Japanese, whatever the app's language. */
export function DriverCardScreen({ shrine }: { shrine: ShrineDetail }): ReactElement {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  const { title } = useShrineLabels(shrine);
  const address = formatAddress(useShrineAddress(shrine).japanese, shrine);
  // A driver knows 下鴨神社, and may not know its formal name, 賀茂御祖神社.
  const popularName = selectPopularName(shrine, "ja");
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
            {shrine.nameReading !== "" && !shrine.isReadingDerived && (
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
            {popularName && (
              <AppText variant="largeTitle" isMincho {...textProps}>
                {t("driverCard.popularName", { name: popularName })}
              </AppText>
            )}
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
