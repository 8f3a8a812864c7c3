import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PhotoImage } from "@/components/photo/photo-image";
import { AppText } from "@/components/ui/app-text";
import { RADIUS, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";
import type { Photo } from "@/model/visit";

/** Returns a function that completes the label of a tile's control with the photo's states. */
export function useTileLabel(): (photo: Photo, label: string) => string {
  const { t } = useTranslation();
  return (photo, baseLabel) => {
    const label = photo.isGoshuin ? t("photo.goshuinLabel", { label: baseLabel }) : baseLabel;
    return photo.hasLocalFile ? label : t("photo.notDownloadedLabel", { label });
  };
}

type PhotoTileProps = { photo: Photo; size: number };

/** A square thumbnail. A goshuin is shown uncropped and with its mark. */
export function PhotoTile({ photo, size }: PhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors.fill }]}>
      <PhotoImage
        photo={photo}
        contentFit={photo.isGoshuin ? "contain" : "cover"}
        style={StyleSheet.absoluteFill}
      />
      {photo.isGoshuin && (
        <View style={[styles.mark, { backgroundColor: colors.accentTint }]}>
          <AppText variant="captionStrong" color="accent" maxFontSizeMultiplier={1.1}>
            {t("tag.goshuin")}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.thumbnail, overflow: "hidden" },
  mark: {
    position: "absolute",
    left: SPACING.xs,
    bottom: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
  },
});
