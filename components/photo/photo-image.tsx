import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";
import type { Photo } from "@/model/visit";
import { useServices } from "@/platform/services-context";
import { getPhotoFileName, getThumbnailFileName } from "@/store/photo-files";

type PhotoImageProps = {
  photo: Photo;
  /** Lists and grids use the thumbnail file; "full" is for a photo that spans the screen. */
  resolution?: "thumbnail" | "full";
  /** Decodes every pixel. Otherwise the image is downscaled to the view, and blurs when zoomed. */
  isZoomable?: boolean;
  contentFit?: "cover" | "contain";
  style: StyleProp<ViewStyle>;
};

/** A stored photo, or a placeholder while a restore has not downloaded it. */
export function PhotoImage({
  photo,
  resolution = "thumbnail",
  isZoomable = false,
  contentFit = "cover",
  style,
}: PhotoImageProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { photoDirectory } = useServices();

  if (!photo.hasLocalFile) {
    return (
      <View
        role="img"
        aria-label={t("photo.notDownloaded")}
        style={[styles.frame, { backgroundColor: colors.fill }, style]}
      >
        <Icon name="cloud-download-outline" color="textSecondary" />
        {resolution === "full" && (
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={1.4}
            style={styles.notice}
          >
            {t("photo.notDownloaded")}
          </AppText>
        )}
      </View>
    );
  }

  const getFileName = resolution === "full" ? getPhotoFileName : getThumbnailFileName;
  return (
    <View style={[styles.frame, style]}>
      <Image
        testID="photo-image"
        source={{ uri: photoDirectory.getUri(getFileName(photo.id)) }}
        recyclingKey={photo.id}
        // A disk cache would keep a second copy that outlives the photo's deletion.
        cachePolicy="memory"
        allowDownscaling={!isZoomable}
        contentFit={contentFit}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  notice: { padding: SPACING.sm, textAlign: "center" },
});
