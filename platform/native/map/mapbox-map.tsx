import { type MapState, MapView } from "@rnmapbox/maps";
import { type ReactElement, useRef } from "react";
import { Platform, StyleSheet } from "react-native";
import { type EdgeInsets, useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/constants/theme";
import type { MapViewport } from "@/model/map";
import { CameraController } from "@/platform/native/map/camera-controller";
import { convertFromPosition } from "@/platform/native/map/geojson";
import { MarkerLayers } from "@/platform/native/map/marker-layers";
import { RouteLayer } from "@/platform/native/map/route-layer";
import { useMapStyle } from "@/platform/native/map/use-map-style";
import { UserPositionLayers } from "@/platform/native/map/user-position-layers";
import type { MapViewProps } from "@/platform/views";

// The app clusters markers and offsets the camera in this projection.
const PROJECTION = "mercator";
const NO_INSETS: EdgeInsets = { top: 0, right: 0, bottom: 0, left: 0 };
const LOGO_WIDTH = 88;

type CameraState = Pick<MapState["properties"], "center" | "bounds" | "zoom">;

function convertToViewport({ center, bounds, zoom }: CameraState): MapViewport {
  const { lat: north, lng: east } = convertFromPosition(bounds.ne);
  const { lat: south, lng: west } = convertFromPosition(bounds.sw);
  return { center: convertFromPosition(center), bounds: { south, west, north, east }, zoom };
}

async function readViewport(map: MapView): Promise<MapViewport> {
  const [center, [ne, sw], zoom] = await Promise.all([
    map.getCenter(),
    map.getVisibleBounds(),
    map.getZoom(),
  ]);
  return convertToViewport({ center, bounds: { ne, sw }, zoom });
}

export function MapboxMap(props: MapViewProps): ReactElement {
  const { contentInsets = NO_INSETS, isInteractive, themeName } = props;
  const { onLoadStateChange, onMapLongPress, onMapPress, onViewportChange } = props;
  const mapRef = useRef<MapView>(null);
  const mapStyle = useMapStyle(themeName, props.isOnline);
  const safeAreaInsets = useSafeAreaInsets();

  // Mapbox measures the logo and attribution from the safe area on iOS, from the edge on Android.
  const originInset = Platform.OS === "ios" ? safeAreaInsets.bottom : 0;
  const bottom = Math.max(0, contentInsets.bottom - originInset) + SPACING.sm;
  const left = contentInsets.left + SPACING.sm;

  // The initial camera can be set before the native view knows of the `onCameraChanged` handler.
  function reportInitialViewport(): void {
    if (!mapRef.current || !onViewportChange) return;
    // The read rejects when the map unmounts first, and then no viewport is needed.
    readViewport(mapRef.current).then(onViewportChange, () => undefined);
  }

  function reportLoad(): void {
    if (!mapStyle.isBlank) onLoadStateChange?.("loaded");
  }

  function handleStyleLoad(): void {
    // These styles declare a globe. Android overrides it after each load, but iOS only when it
    // receives props.
    if (Platform.OS === "ios") mapRef.current?.setNativeProps({ projection: PROJECTION });
    mapStyle.recordStyleLoad();
    // Mapbox may have sent its one `onDidFinishLoadingMap` for an earlier style.
    if (mapStyle.hasFailed) reportLoad();
    reportInitialViewport();
  }

  function handleLoadError(): void {
    mapStyle.recordLoadError();
    onLoadStateChange?.("failed");
    reportInitialViewport();
  }

  return (
    <MapView
      ref={mapRef}
      style={styles.map}
      {...mapStyle.styleProps}
      projection={PROJECTION}
      localizeLabels={{ locale: props.language }}
      // A SurfaceView ignores rounded corners and screen transitions on Android.
      surfaceView={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom, left }}
      attributionPosition={{ bottom, left: left + LOGO_WIDTH }}
      onPress={() => onMapPress?.()}
      onLongPress={({ geometry }) => onMapLongPress?.(convertFromPosition(geometry.coordinates))}
      onCameraChanged={({ properties }) => onViewportChange?.(convertToViewport(properties))}
      onDidFinishLoadingStyle={handleStyleLoad}
      onDidFinishLoadingMap={reportLoad}
      onMapLoadingError={handleLoadError}
    >
      <CameraController camera={props.camera} contentInsets={contentInsets} />
      {/* Layers stack in mount order, so each stays mounted even when it has no features. */}
      <RouteLayer route={props.route} themeName={themeName} />
      <MarkerLayers
        markers={props.markers}
        selectedMarkerId={props.selectedMarkerId}
        themeName={themeName}
        onMarkerPress={props.onMarkerPress}
      />
      <UserPositionLayers userPosition={props.userPosition} themeName={themeName} />
    </MapView>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
