import { useEffect, useEffectEvent, useState } from "react";
import { Pressable, Text, View } from "react-native";

import { getMarkerName } from "@/dev/stand-ins/marker-name";
import { calculateRadiusBounds, EARTH_RADIUS_METRES } from "@/model/geo";
import type { MapCamera, MapViewport } from "@/model/map";
import type { DatePickerProps, MapViewProps, PagerProps } from "@/platform/views";

const MAP_WIDTH = 390;
const WORLD_WIDTH_AT_ZOOM_0 = 512;

/** Approximates what a square map of `MAP_WIDTH` points shows for `camera`. */
export function calculateViewport(camera: MapCamera): MapViewport {
  const worldFraction = MAP_WIDTH / WORLD_WIDTH_AT_ZOOM_0;
  if ("bounds" in camera) {
    const { south, west, north, east } = camera.bounds;
    const center = { lat: (south + north) / 2, lng: (west + east) / 2 };
    return { ...camera, center, zoom: Math.log2((360 * worldFraction) / (east - west)) };
  }
  const radiusMetres = (Math.PI * EARTH_RADIUS_METRES * worldFraction) / 2 ** camera.zoom;
  return { ...camera, bounds: calculateRadiusBounds(camera.center, radiusMetres) };
}

/**
 * Shows each marker as a button. The element with the test id "map" holds the props that the map
 * received, and takes events such as `fireEvent(map, "mapLongPress", position)`.
 */
export function FakeMapView(props: MapViewProps & { isOffline: boolean }) {
  const { camera, markers, selectedMarkerId, isOffline, onMarkerPress } = props;
  const reportViewport = useEffectEvent((viewport: MapViewport) =>
    props.onViewportChange?.(viewport),
  );
  const reportLoadState = useEffectEvent((hasFailed: boolean) =>
    props.onLoadStateChange?.(hasFailed ? "failed" : "loaded"),
  );
  useEffect(() => reportViewport(calculateViewport(camera)), [camera]);
  useEffect(() => reportLoadState(isOffline), [isOffline]);

  return (
    <View testID="map" {...props}>
      {markers.map((marker) => (
        <Pressable
          key={marker.id}
          role="button"
          aria-label={getMarkerName(marker)}
          aria-selected={marker.id === selectedMarkerId}
          onPress={() => onMarkerPress?.(marker)}
        />
      ))}
    </View>
  );
}

/** Takes a date as `fireEvent(screen.getByLabelText(label), "change", "2027-01-03")`. */
export function FakeDatePicker({ accessibilityLabel, formattedValue }: DatePickerProps) {
  return (
    <Text role="button" aria-label={accessibilityLabel}>
      {formattedValue}
    </Text>
  );
}

/** Shows one page. Turn it with `fireEvent(screen.getByTestId("pager"), "swipe", index)`. */
export function FakePager({ initialIndex, isScrollEnabled, onIndexChange, children }: PagerProps) {
  const [index, setIndex] = useState(initialIndex);
  const eventProps = {
    onSwipe(nextIndex: number) {
      if (!isScrollEnabled) return;
      setIndex(nextIndex);
      onIndexChange(nextIndex);
    },
  };
  return (
    <View testID="pager" {...eventProps}>
      {children[index]}
    </View>
  );
}
