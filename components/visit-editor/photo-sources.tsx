import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { SPACING } from "@/constants/theme";
import { useIsTextLarge } from "@/hooks/use-is-text-large";
import type { PhotoImport } from "@/hooks/visit-editor/use-photo-import";
import type { PhotoSource } from "@/platform/file-services";
import { useServices } from "@/platform/services-context";

const SOURCE_ICONS = { camera: "camera", gallery: "image" } as const;

export function PhotoSourceButtons({
  photoImport,
}: {
  photoImport: PhotoImport;
}): ReactElement | null {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const { availableSources, isBusy, addPhotos } = photoImport;
  if (availableSources.length === 0) return null;
  return (
    <View style={[styles.buttons, !isTextLarge && styles.buttonRow]}>
      {availableSources.map((source) => (
        <Button
          key={source}
          variant="secondary"
          icon={SOURCE_ICONS[source]}
          label={t(`photo.source.${source}`)}
          isDisabled={isBusy}
          onPress={() => addPhotos(source)}
          style={!isTextLarge && styles.rowButton}
        />
      ))}
    </View>
  );
}

export function DeniedSourceBanners({ sources }: { sources: PhotoSource[] }): ReactElement[] {
  const { t } = useTranslation();
  const { links } = useServices();
  return sources.map((source) => (
    <Banner
      key={source}
      icon={`${SOURCE_ICONS[source]}-off-outline`}
      title={t(`photo.denied.${source}`)}
      message={t("photo.denied.message")}
      action={{ label: t("common.openSettings"), onPress: () => links.openSystemSettings() }}
    />
  ));
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm },
  buttonRow: { flexDirection: "row" },
  rowButton: { flex: 1, paddingHorizontal: SPACING.sm },
});
