import { StatusBar } from "expo-status-bar";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { useTileLabel } from "@/components/photo/photo-tile";
import { ViewerControls } from "@/components/photo/viewer-controls";
import { ZoomablePhoto } from "@/components/photo/zoomable-photo";
import { PHOTO_COLORS } from "@/constants/theme";
import type { PhotoViewerActions, ViewerPosition } from "@/hooks/photo/use-photo-viewer";
import { useServices } from "@/platform/services-context";

/** A decoded photo takes about 12 MB, so pages further from the current one stay empty. */
const PRELOADED_PAGE_COUNT = 1;

type PhotoViewerProps = { position: ViewerPosition; actions: PhotoViewerActions };

export function PhotoViewer({ position, actions }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const createTileLabel = useTileLabel();
  const { Pager } = useServices().views;
  const [zoomedPhotoId, setZoomedPhotoId] = useState<string | null>(null);
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const { photos, index } = position;

  function selectPage(pageIndex: number): void {
    const photo = photos[pageIndex];
    if (photo) actions.selectPhoto(photo.id);
  }

  return (
    <GestureHandlerRootView style={styles.screen}>
      <StatusBar style="light" />
      <Pager
        // The pager knows only indexes, so it restarts when a sync adds or moves a photo.
        key={photos.map((photo) => photo.id).join()}
        initialIndex={index}
        isScrollEnabled={zoomedPhotoId !== position.photo.id}
        onIndexChange={selectPage}
      >
        {photos.map((photo, pageIndex) => (
          <View
            key={photo.id}
            // A screen reader can scroll the pager only while its focus is inside a page.
            accessible
            role="img"
            aria-label={createTileLabel(
              photo,
              t("photo.position", { number: pageIndex + 1, total: photos.length }),
            )}
            collapsable={false}
            style={styles.page}
          >
            {Math.abs(pageIndex - index) <= PRELOADED_PAGE_COUNT && (
              <ZoomablePhoto
                photo={photo}
                isZoomed={zoomedPhotoId === photo.id}
                onZoomChange={(isZoomed) => setZoomedPhotoId(isZoomed ? photo.id : null)}
                onTap={() => setAreControlsVisible((isVisible) => !isVisible)}
              />
            )}
          </View>
        ))}
      </Pager>
      {areControlsVisible && <ViewerControls position={position} actions={actions} />}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: PHOTO_COLORS.backdrop },
  page: { width: "100%", height: "100%", overflow: "hidden" },
});
