import { CircleLayer, Images, ShapeSource, SymbolLayer } from "@rnmapbox/maps";
import type { Feature } from "geojson";
import { type ReactElement, useMemo } from "react";
import { PixelRatio, Platform } from "react-native";

import { COLORS, MIN_TOUCH_SIZE } from "@/constants/theme";
import { calculateDistance, type Coordinates } from "@/model/geo";
import type { MapMarker } from "@/model/map";
import { createFeatureCollection, createPointFeature } from "@/platform/native/map/geojson";
import { PIN_IMAGES } from "@/platform/native/map/pin-images";
import type { MapViewProps } from "@/platform/views";

// The base styles use the same font stack, so its glyphs are cached whenever the map is.
const FONT_STACK = ["DIN Pro Medium", "Arial Unicode MS Regular"];
// Mapbox takes the hitbox in physical pixels on Android, and in points on iOS.
const HITBOX_SIZE = MIN_TOUCH_SIZE * (Platform.OS === "android" ? PixelRatio.get() : 1);
const HITBOX = { width: HITBOX_SIZE, height: HITBOX_SIZE };
const IS_CLUSTER = ["==", ["get", "kind"], "cluster"] as const;
const IS_SHRINE = ["==", ["get", "kind"], "shrine"] as const;
/** Five digits would overflow a cluster, so 17,200 reads "17K". */
const COUNT_TEXT = [
  "step",
  ["get", "shrineCount"],
  ["to-string", ["get", "shrineCount"]],
  1000,
  ["concat", ["to-string", ["round", ["/", ["get", "shrineCount"], 1000]]], "K"],
] as const;

type MarkerLayersProps = Pick<
  MapViewProps,
  "markers" | "selectedMarkerId" | "themeName" | "onMarkerPress"
>;

/** A press reports every feature in the hitbox, in no particular order. */
function findPressedMarker(
  markers: MapMarker[],
  features: Feature[],
  position: Coordinates,
): MapMarker | undefined {
  return markers
    .filter(({ id }) => features.some(({ properties }) => properties?.id === id))
    .sort((a, b) => calculateDistance(a, position) - calculateDistance(b, position))[0];
}

export function MarkerLayers(props: MarkerLayersProps): ReactElement {
  const { markers, selectedMarkerId = "", themeName, onMarkerPress } = props;
  const colors = COLORS[themeName];
  const shape = useMemo(
    () => createFeatureCollection(markers.map((marker) => createPointFeature(marker, marker))),
    [markers],
  );
  const isSelected = ["==", ["get", "id"], selectedMarkerId] as const;

  return (
    <>
      <Images images={PIN_IMAGES[themeName]} />
      <ShapeSource
        id="markers"
        shape={shape}
        hitbox={HITBOX}
        onPress={({ features, coordinates }) => {
          const position = { lat: coordinates.latitude, lng: coordinates.longitude };
          const marker = findPressedMarker(markers, features, position);
          if (marker) onMarkerPress?.(marker);
        }}
      >
        <CircleLayer
          id="cluster-circles"
          filter={IS_CLUSTER}
          style={{
            circleColor: [
              "match",
              ["get", "status"],
              "visited",
              colors.accent,
              "saved",
              colors.saved,
              colors.cluster,
            ],
            circleRadius: ["step", ["get", "shrineCount"], 14, 100, 16, 1000, 18],
            circleStrokeColor: colors.card,
            circleStrokeWidth: 2,
          }}
        />
        <SymbolLayer
          id="cluster-counts"
          filter={IS_CLUSTER}
          style={{
            textField: COUNT_TEXT,
            textFont: FONT_STACK,
            textSize: 13,
            textColor: [
              "match",
              ["get", "status"],
              "visited",
              colors.onAccent,
              "saved",
              colors.onSaved,
              colors.onCluster,
            ],
            textAllowOverlap: true,
          }}
        />
        <CircleLayer
          id="selection-halo"
          filter={isSelected}
          style={{ circleColor: colors.accent, circleOpacity: 0.25, circleRadius: 28 }}
        />
        <SymbolLayer
          id="shrine-pins"
          filter={IS_SHRINE}
          style={{
            iconImage: ["get", "status"],
            iconSize: ["case", isSelected, 1.2, 1],
            iconAllowOverlap: true,
            symbolSortKey: ["case", isSelected, 2, ["==", ["get", "status"], "unvisited"], 0, 1],
            textField: ["get", "label"],
            textFont: FONT_STACK,
            textSize: 12,
            textAnchor: "top",
            textOffset: [0, 1.8],
            textMaxWidth: 9,
            textOptional: true,
            textColor: colors.text,
            textHaloColor: colors.background,
            textHaloWidth: 1.5,
          }}
        />
      </ShapeSource>
    </>
  );
}
