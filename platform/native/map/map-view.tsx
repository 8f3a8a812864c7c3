import { setAccessToken, setTelemetryEnabled } from "@rnmapbox/maps";
import { type ComponentType, type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { COLORS } from "@/constants/theme";
import { MapboxMap } from "@/platform/native/map/mapbox-map";
import type { MapViewProps } from "@/platform/views";

function MapView(props: MapViewProps): ReactElement {
  return (
    // The provider measures the map's own safe area.
    <SafeAreaProvider style={{ backgroundColor: COLORS[props.themeName].fill }}>
      <MapboxMap {...props} />
    </SafeAreaProvider>
  );
}

function UnavailableMapView({ themeName, onLoadStateChange }: MapViewProps): ReactElement {
  useEffect(() => {
    onLoadStateChange?.("failed");
  }, [onLoadStateChange]);
  return <View style={[styles.fill, { backgroundColor: COLORS[themeName].fill }]} />;
}

/** Without `accessToken` no Mapbox view is created, because that would crash on Android. */
export function createMapView(accessToken: string | undefined): ComponentType<MapViewProps> {
  if (!accessToken) return UnavailableMapView;
  // Android changes the telemetry setting through a hidden map, which needs the token first.
  void setAccessToken(accessToken).then(() => setTelemetryEnabled(false));
  return MapView;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
