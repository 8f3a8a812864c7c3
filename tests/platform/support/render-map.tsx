import { MapView as MapboxMapView } from "@rnmapbox/maps";
import { render, screen } from "@testing-library/react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { createMapView } from "@/platform/native/map/map-view";
import type { MapViewProps } from "@/platform/views";

const SAFE_AREA_INSETS = { top: 47, right: 0, bottom: 83, left: 0 };

const DEFAULT_PROPS: MapViewProps = {
  camera: { center: { lat: 35, lng: 135.7 }, zoom: 12 },
  markers: [],
  isInteractive: true,
  isOnline: true,
  language: "en",
  themeName: "light",
};

/** Renders the native map and returns a function that renders it again with changed props. */
export function renderMap(props: Partial<MapViewProps> = {}, accessToken = "pk.test") {
  const MapView = createMapView(accessToken);
  const createElement = (changedProps?: Partial<MapViewProps>) => (
    <SafeAreaInsetsContext value={SAFE_AREA_INSETS}>
      <MapView {...DEFAULT_PROPS} {...props} {...changedProps} />
    </SafeAreaInsetsContext>
  );
  render(createElement());
  return (changedProps: Partial<MapViewProps>) => screen.rerender(createElement(changedProps));
}

export function getMapProps() {
  return screen.UNSAFE_getByType(MapboxMapView).props;
}

/** Returns the props of the source or layer with `id`. */
export function getPropsById(id: string) {
  return screen.UNSAFE_getByProps({ id }).props;
}
