import { LineLayer, ShapeSource } from "@rnmapbox/maps";
import type { ReactElement } from "react";

import { COLORS } from "@/constants/theme";
import {
  convertToPosition,
  createFeature,
  createFeatureCollection,
} from "@/platform/native/map/geojson";
import type { MapViewProps } from "@/platform/views";

type RouteLayerProps = Pick<MapViewProps, "route" | "themeName">;

export function RouteLayer({ route = [], themeName }: RouteLayerProps): ReactElement {
  const coordinates = route.map(convertToPosition);
  // A LineString with fewer than two positions is invalid GeoJSON.
  const features = route.length < 2 ? [] : [createFeature({ type: "LineString", coordinates })];
  return (
    <ShapeSource id="route" shape={createFeatureCollection(features)}>
      <LineLayer
        id="route-line"
        style={{
          lineColor: COLORS[themeName].accent,
          lineWidth: 3,
          lineCap: "round",
          lineJoin: "round",
        }}
      />
    </ShapeSource>
  );
}
