import { useRouter } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MapNotice } from "@/components/map/map-notice";
import { NearMeButton } from "@/components/map/near-me-button";
import { PinCard } from "@/components/map/pin-card";
import { VisitedFilterControl } from "@/components/shrine/visited-filter-control";
import { AppMap } from "@/components/ui/app-map";
import { FloatingSurface } from "@/components/ui/floating-surface";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { StatusBarScrim } from "@/components/ui/status-bar-scrim";
import { MIN_TOUCH_SIZE, RADIUS, SCREEN_MARGIN, SPACING } from "@/constants/theme";
import { useMapScreen } from "@/hooks/map/use-map-screen";
import { MIN_PIN_ZOOM } from "@/model/custom-shrine-form";
import type { Coordinates } from "@/model/geo";

export function MapScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const map = useMapScreen();
  const { viewport, selectedShrineId, location } = map;
  const [cardHeight, setCardHeight] = useState(0);
  const top = insets.top + SPACING.sm;

  function addShrine({ lat, lng }: Coordinates): void {
    router.navigate({ pathname: "/custom-shrine-editor", params: { lat, lng } });
  }

  return (
    <Screen>
      <AppMap
        isInteractive
        camera={map.camera}
        markers={map.markers}
        selectedMarkerId={selectedShrineId}
        userPosition={location.position}
        contentInsets={{ ...insets, top: top + MIN_TOUCH_SIZE, bottom: insets.bottom + cardHeight }}
        onMarkerPress={map.pressMarker}
        onMapPress={map.clearSelection}
        onMapLongPress={addShrine}
        onViewportChange={map.setViewport}
        onLoadStateChange={map.setLoadState}
      />
      <StatusBarScrim />
      <View style={[styles.overlay, { top }]}>
        <FloatingSurface style={styles.filter}>
          <VisitedFilterControl value={map.visitedFilter} onChange={map.setVisitedFilter} />
        </FloatingSurface>
        <MapNotice map={map} />
      </View>
      <View style={[styles.overlay, { bottom: insets.bottom }]}>
        <View style={styles.buttons}>
          {viewport && viewport.zoom >= MIN_PIN_ZOOM && (
            <IconButton
              isFloating
              icon="map-marker-plus-outline"
              label={t("customShrine.add")}
              onPress={() => addShrine(viewport.center)}
            />
          )}
          <NearMeButton location={location} onPress={map.showNearby} />
        </View>
        <View
          style={selectedShrineId !== undefined && styles.card}
          onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
        >
          {selectedShrineId && (
            <PinCard
              key={selectedShrineId}
              shrineId={selectedShrineId}
              userPosition={location.position}
            />
          )}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    gap: SPACING.md,
    pointerEvents: "box-none",
  },
  filter: { borderRadius: RADIUS.pill },
  buttons: { alignSelf: "flex-end", flexDirection: "row", gap: SPACING.sm },
  card: { paddingBottom: SPACING.md },
});
