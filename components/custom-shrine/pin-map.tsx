import { useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { MapProblemBadge } from "@/components/map/map-problem-badge";
import { AppMap } from "@/components/ui/app-map";
import { Icon } from "@/components/ui/icon";
import { RADIUS } from "@/constants/theme";
import { useUserLocation } from "@/hooks/location/use-user-location";
import { useMapProblem } from "@/hooks/map/use-map-problem";
import { useColors } from "@/hooks/use-theme";
import { MAIN_ISLANDS_BOUNDS, type Coordinates } from "@/model/geo";
import { STREET_ZOOM, type MapCamera, type MapMarker, type MapViewport } from "@/model/map";

const PIN_SIZE = 44;
const WINDOW_HEIGHT_FRACTION = 0.3;

type PinMapProps = {
  initialPosition: Coordinates | null;
  markers: MapMarker[];
  onViewportChange(viewport: MapViewport): void;
};

/** A map that moves under a pin fixed at its centre. */
export function PinMap({ initialPosition, markers, onViewportChange }: PinMapProps): ReactElement {
  const colors = useColors();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  const { position } = useUserLocation();
  const { problem, setLoadState } = useMapProblem();
  const [camera] = useState<MapCamera>(
    initialPosition
      ? { center: initialPosition, zoom: STREET_ZOOM }
      : { bounds: MAIN_ISLANDS_BOUNDS },
  );
  return (
    <View style={[styles.frame, { height, borderColor: colors.separator }]}>
      <AppMap
        isInteractive
        camera={camera}
        markers={markers}
        userPosition={position}
        onViewportChange={onViewportChange}
        onLoadStateChange={setLoadState}
      />
      {problem && <MapProblemBadge problem={problem} />}
      <View style={styles.pin}>
        <Icon name="map-marker" size={PIN_SIZE} color="accent" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: StyleSheet.hairlineWidth, borderRadius: RADIUS.card, overflow: "hidden" },
  // The glyph's tip is a twelfth of its size above its bottom edge.
  pin: {
    position: "absolute",
    alignSelf: "center",
    bottom: "50%",
    marginBottom: -PIN_SIZE / 12,
    pointerEvents: "none",
  },
});
