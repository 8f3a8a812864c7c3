import { Images } from "@rnmapbox/maps";
import { screen } from "@testing-library/react-native";
import { PixelRatio, Platform } from "react-native";

import type { MapMarker } from "@/model/map";
import { getPropsById, renderMap } from "@/tests/platform/support/render-map";

jest.mock("@rnmapbox/maps", () => require("@/tests/platform/support/mapbox-mock"));

const MARKERS: MapMarker[] = [
  { kind: "shrine", id: "yasaka", status: "visited", label: "八坂神社", lat: 35.004, lng: 135.778 },
  {
    kind: "cluster",
    id: "cluster-1",
    status: "unvisited",
    shrineCount: 14,
    lat: 35.01,
    lng: 135.77,
  },
];

function listGeometries(sourceId: string) {
  return getPropsById(sourceId).shape.features.map(({ geometry }: GeoJSON.Feature) => geometry);
}

test("passes each marker as a point, longitude first", () => {
  renderMap({ markers: MARKERS });

  expect(getPropsById("markers").shape.features).toMatchObject([
    { geometry: { coordinates: [135.778, 35.004] }, properties: MARKERS[0] },
    { geometry: { coordinates: [135.77, 35.01] }, properties: MARKERS[1] },
  ]);
});

test("keeps the same shape when only the selection changes", () => {
  const updateMap = renderMap({ markers: MARKERS });
  const { shape } = getPropsById("markers");
  updateMap({ selectedMarkerId: "yasaka" });

  expect(getPropsById("markers").shape).toBe(shape);
});

test("draws the halo under the selected marker", () => {
  renderMap({ markers: MARKERS, selectedMarkerId: "yasaka" });

  expect(getPropsById("selection-halo").filter).toEqual(["==", ["get", "id"], "yasaka"]);
});

test.each(["light", "dark"] as const)("registers a %s image for each pin status", (themeName) => {
  renderMap({ themeName });
  const { images } = screen.UNSAFE_getByType(Images).props;

  expect(Object.keys(images).sort()).toEqual(["saved", "unvisited", "visited"]);
  expect(getPropsById("shrine-pins").style.iconImage).toEqual(["get", "status"]);
});

test("drops a colliding label but never its pin", () => {
  renderMap();

  expect(getPropsById("shrine-pins").style).toMatchObject({
    textField: ["get", "label"],
    textOptional: true,
    iconAllowOverlap: true,
  });
});

test("labels clusters with their shrine count, in thousands from 1,000", () => {
  const count = ["get", "shrineCount"];
  const thousands = ["concat", ["to-string", ["round", ["/", count, 1000]]], "K"];
  renderMap();

  expect(getPropsById("cluster-counts")).toMatchObject({
    filter: ["==", ["get", "kind"], "cluster"],
    style: { textField: ["step", count, ["to-string", count], 1000, thousands] },
  });
});

test("gives a press a hitbox of 44 points, in pixels on Android", () => {
  const size = Platform.OS === "android" ? 44 * PixelRatio.get() : 44;
  renderMap();

  expect(getPropsById("markers").hitbox).toEqual({ width: size, height: size });
});

test("reports the nearest of the markers under a press", () => {
  const onMarkerPress = jest.fn();
  renderMap({ markers: MARKERS, onMarkerPress });
  const { onPress, shape } = getPropsById("markers");
  onPress({ features: shape.features, coordinates: { latitude: 35.009, longitude: 135.771 } });

  expect(onMarkerPress.mock.calls).toEqual([[MARKERS[1]]]);
});

test("ignores a press on a marker that has just been removed", () => {
  const onMarkerPress = jest.fn();
  renderMap({ markers: MARKERS, onMarkerPress });
  getPropsById("markers").onPress({
    features: [{ properties: { id: "removed" } }],
    coordinates: { latitude: 35, longitude: 135.7 },
  });

  expect(onMarkerPress).not.toHaveBeenCalled();
});

test("joins the route's points in order", () => {
  renderMap({ route: MARKERS });

  expect(listGeometries("route")).toEqual([
    {
      type: "LineString",
      coordinates: [
        [135.778, 35.004],
        [135.77, 35.01],
      ],
    },
  ]);
});

test("draws no line for a route of one point", () => {
  renderMap({ route: MARKERS.slice(0, 1) });

  expect(listGeometries("route")).toEqual([]);
});

test.each([
  [{ lat: 35, lng: 135.7 }, [{ type: "Point", coordinates: [135.7, 35] }]],
  [null, []],
])("draws the location dot for the position %j", (userPosition, expected) => {
  renderMap({ userPosition });

  expect(listGeometries("user-position")).toEqual(expected);
});
