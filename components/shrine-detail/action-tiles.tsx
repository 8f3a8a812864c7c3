import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { RADIUS, SPACING } from "@/constants/theme";
import type { ShrineActions } from "@/hooks/shrine/use-shrine-actions";
import { MIN_DENSE_ROW_WIDTH, useIsTextLarge } from "@/hooks/use-is-text-large";
import { useColors } from "@/hooks/use-theme";
import type { ShrineDetail } from "@/model/shrine";

type TileProps = { icon: IconName; label: string; onPress(): void };

function Tile({ icon, label, onPress }: TileProps): ReactElement {
  const colors = useColors();
  const isTextLarge = useIsTextLarge(MIN_DENSE_ROW_WIDTH);
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[
        styles.tile,
        isTextLarge ? styles.labelWidth : styles.equalWidth,
        { backgroundColor: colors.card },
      ]}
    >
      <Icon name={icon} size={24} color="accent" />
      <AppText variant="captionStrong">{label}</AppText>
    </Touchable>
  );
}

type ActionTilesProps = { shrine: ShrineDetail; actions: ShrineActions };

export function ActionTiles({ shrine, actions }: ActionTilesProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { phone, website } = shrine;
  return (
    <View style={styles.tiles}>
      <Tile icon="directions" label={t("detail.directions")} onPress={actions.openDirections} />
      {phone && (
        <Tile icon="phone" label={t("detail.call")} onPress={() => actions.callPhone(phone)} />
      )}
      <Tile
        icon="image-multiple"
        label={t("detail.album")}
        onPress={() => router.push(`/shrine/${shrine.id}/album`)}
      />
      {website && (
        <Tile icon="web" label={t("detail.website")} onPress={() => actions.openWebsite(website)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    minWidth: 60,
    alignItems: "center",
    gap: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  labelWidth: { paddingHorizontal: SPACING.sm },
  equalWidth: { flexBasis: 0 },
});
