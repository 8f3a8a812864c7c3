import { CircleLayer, ShapeSource } from "@rnmapbox/maps";
import type { ReactElement } from "react";

import { COLORS } from "@/constants/theme";
import { createFeatureCollection, createPointFeature } from "@/platform/native/map/geojson";
import type { MapViewProps } from "@/platform/views";

type UserPositionLayersProps = Pick<MapViewProps, "userPosition" | "themeName">;

/** Mapbox's own location puck would track the position and request the permission by itself. */
export function UserPositionLayers(props: UserPositionLayersProps): ReactElement {
  const { userPosition, themeName } = props;
  const colors = COLORS[themeName];
  const features = userPosition ? [createPointFeature(userPosition)] : [];
  return (
    <ShapeSource id="user-position" shape={createFeatureCollection(features)}>
      <CircleLayer
        id="user-position-halo"
        style={{ circleColor: colors.userLocation, circleOpacity: 0.18, circleRadius: 22 }}
      />
      <CircleLayer
        id="user-position-dot"
        style={{
          circleColor: colors.userLocation,
          circleRadius: 7,
          circleStrokeColor: colors.card,
          circleStrokeWidth: 2,
        }}
      />
    </ShapeSource>
  );
}
