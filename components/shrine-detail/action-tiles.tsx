import { compact } from "es-toolkit";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { RADIUS, SPACING } from "@/constants/theme";
import type { ShrineActions } from "@/hooks/shrine/use-shrine-actions";
import { useIsTextLarge } from "@/hooks/use-is-text-large";
import { useColors } from "@/hooks/use-theme";
import type { ShrineDetail } from "@/model/shrine";

/** The window width that one tile needs, in points at the default text size. */
const MIN_WIDTH_PER_TILE = 85;

type Tile = { icon: IconName; label: string; onPress(): void };

type ActionTilesProps = { shrine: ShrineDetail; actions: ShrineActions };

/** Tiles of equal width: in one row where they fit, otherwise in two columns. */
export function ActionTiles({ shrine, actions }: ActionTilesProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const colors = useColors();
  const { id, phone, website } = shrine;
  const tiles = compact<Tile | "" | null>([
    { icon: "directions", label: t("detail.directions"), onPress: actions.openDirections },
    phone && { icon: "phone", label: t("detail.call"), onPress: () => actions.callPhone(phone) },
    {
      icon: "image-multiple",
      label: t("detail.album"),
      onPress: () => router.navigate(`/shrine/${id}/album`),
    },
    website && {
      icon: "web",
      label: t("detail.website"),
      onPress: () => actions.openWebsite(website),
    },
  ]);
  const flexBasis = useIsTextLarge(tiles.length * MIN_WIDTH_PER_TILE) ? "40%" : 0;

  return (
    <View style={styles.tiles}>
      {tiles.map(({ icon, label, onPress }) => (
        <Touchable
          key={icon}
          aria-label={label}
          onPress={() => onPress()}
          style={[styles.tile, { flexBasis, backgroundColor: colors.card }]}
        >
          <Icon name={icon} size={24} color="accent" />
          <AppText variant="captionStrong" maxFontSizeMultiplier={2}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
});
