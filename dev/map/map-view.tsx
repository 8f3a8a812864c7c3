import "maplibre-gl/dist/maplibre-gl.css";
import "./map.css";

import { useEffect, useEffectEvent, useRef, type ReactElement } from "react";
import { useStore } from "zustand";

import { COLORS } from "@/constants/theme";
import { device } from "@/dev/browser/device";
import type { MapViewProps } from "@/platform/views";

import { selectLabelledIds } from "./label-placement";
import { MapOverlay } from "./map-overlay";
import { MapPin } from "./map-pin";
import { MAP_COLORS } from "./map-style";
import { useMap } from "./use-map";

/** Stands in for Mapbox. It loads no tiles, and reports a failed load when switches say so. */
export function MapView(props: MapViewProps): ReactElement {
  const { markers, selectedMarkerId, userPosition, isInteractive, themeName } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const { map, zoom, isIdle } = useMap(containerRef, props);
  const labelledIds = selectLabelledIds(markers, zoom, selectedMarkerId);

  const isUnreachable = useStore(
    device.switches,
    (switches) => switches.isOffline || switches.isMapServiceDown,
  );
  const reportLoadState = useEffectEvent((hasFailed: boolean) =>
    props.onLoadStateChange?.(hasFailed ? "failed" : "loaded"),
  );
  useEffect(() => reportLoadState(isUnreachable), [isUnreachable]);

  return (
    <div
      data-testid="map"
      aria-busy={!isIdle}
      className={isInteractive ? "map" : "map static"}
      style={{ background: MAP_COLORS[themeName].land }}
    >
      <div ref={containerRef} />
      {map && userPosition && (
        <MapOverlay map={map} position={userPosition} layer="location">
          <div
            data-testid="location-dot"
            className="map-location"
            style={{ color: COLORS[themeName].userLocation }}
          />
        </MapOverlay>
      )}
      {map &&
        markers.map((marker) => (
          <MapOverlay
            key={marker.id}
            map={map}
            position={marker}
            layer={marker.id === selectedMarkerId ? "selection" : "pin"}
          >
            <MapPin
              marker={marker}
              themeName={themeName}
              isSelected={marker.id === selectedMarkerId}
              hasLabel={labelledIds.has(marker.id)}
              onPress={() => props.onMarkerPress?.(marker)}
            />
          </MapOverlay>
        ))}
    </div>
  );
}
