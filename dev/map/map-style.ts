import type { GeoJSONSourceSpecification, StyleSpecification } from "maplibre-gl";

import { COLORS, type ThemeName } from "@/constants/theme";
import type { Coordinates } from "@/model/geo";

import japanOutline from "./japan-outline.json";

export const MAP_COLORS = {
  light: { sea: "#C4DEEB", land: "#EEEAE1", border: "#D3CBBE", grid: "#FFFFFF" },
  dark: { sea: "#172833", land: "#151312", border: "#3A3532", grid: "#242120" },
};

/** The outline is too coarse for a street map, so a grid replaces it between these zoom levels. */
const OUTLINE_MAX_ZOOM = 9;
const GRID_MIN_ZOOM = 10.5;
const GRID_TILE_SIZE = 256;
const GRID_CELL_SIZE = 64;

const JAPAN_SOURCE: GeoJSONSourceSpecification = {
  type: "geojson",
  maxzoom: OUTLINE_MAX_ZOOM,
  data: {
    type: "FeatureCollection",
    features: japanOutline.polygons.map((coordinates) => ({
      type: "Feature",
      properties: {},
      geometry: { type: "Polygon", coordinates },
    })),
  },
};

/** Draws the tile of the background pattern that the style of `themeName` refers to by that name. */
export function drawGridTile(themeName: ThemeName): ImageData {
  const context = new OffscreenCanvas(GRID_TILE_SIZE, GRID_TILE_SIZE).getContext("2d")!;
  context.fillStyle = MAP_COLORS[themeName].land;
  context.fillRect(0, 0, GRID_TILE_SIZE, GRID_TILE_SIZE);
  context.fillStyle = MAP_COLORS[themeName].grid;
  for (let offset = 0; offset < GRID_TILE_SIZE; offset += GRID_CELL_SIZE) {
    const lineWidth = offset === 0 ? 3 : 1;
    context.fillRect(offset + 2, 0, lineWidth, GRID_TILE_SIZE);
    context.fillRect(0, offset + 2, GRID_TILE_SIZE, lineWidth);
  }
  return context.getImageData(0, 0, GRID_TILE_SIZE, GRID_TILE_SIZE);
}

export function createMapStyle(themeName: ThemeName, route: Coordinates[]): StyleSpecification {
  const { sea, land, border } = MAP_COLORS[themeName];
  const coordinates = route.map(({ lng, lat }) => [lng, lat]);
  const outline = { source: "japan", maxzoom: GRID_MIN_ZOOM };
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      japan: JAPAN_SOURCE,
      route: { type: "geojson", data: { type: "LineString", coordinates } },
    },
    layers: [
      { id: "sea", type: "background", paint: { "background-color": sea } },
      { id: "land", type: "fill", ...outline, paint: { "fill-color": land } },
      { id: "borders", type: "line", ...outline, paint: { "line-color": border } },
      {
        id: "grid",
        type: "background",
        minzoom: OUTLINE_MAX_ZOOM,
        paint: {
          "background-pattern": themeName,
          "background-opacity": [
            "interpolate",
            ["linear"],
            ["zoom"],
            OUTLINE_MAX_ZOOM,
            0,
            GRID_MIN_ZOOM,
            1,
          ],
        },
      },
      {
        id: "route",
        type: "line",
        source: "route",
        layout: { "line-cap": "round", "line-join": "round" },
        paint: { "line-color": COLORS[themeName].accent, "line-width": 3 },
      },
    ],
  };
}
