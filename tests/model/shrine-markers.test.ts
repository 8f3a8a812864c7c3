import { range, sumBy } from "es-toolkit";

import { calculateRadiusBounds } from "@/model/geo";
import { MARKER_POINTS } from "@/model/map-clusters";
import { calculateMapDistance, convertToMapUnits, projectToMap } from "@/model/map-projection";
import type { ShrineSummary } from "@/model/shrine";
import { arrangeShrineMarkers, snapRouteToMarkers } from "@/model/shrine-markers";

const CENTER = { lat: 35, lng: 135.7 };
const VIEWPORT = { center: CENTER, zoom: 8, bounds: calculateRadiusBounds(CENTER, 50_000) };

function createShrines(count: number): ShrineSummary[] {
  return range(count).map((index) => ({
    id: `shrine-${index}`,
    origin: "catalogue",
    name: "八幡神社",
    nameEn: "Hachiman Jinja",
    prefectureCode: 26,
    municipality: "",
    municipalityEn: "",
    lat: CENTER.lat + (index % 50) / 500,
    lng: CENTER.lng + Math.floor(index / 50) / 500,
    isVisited: true,
    isSaved: false,
  }));
}

test("shrines that are far apart each keep a pin", () => {
  const shrines = createShrines(3).map((shrine, index) => ({ ...shrine, lng: 135.4 + index / 4 }));

  const markers = arrangeShrineMarkers(shrines, VIEWPORT, "en");

  expect(markers.map((marker) => marker.kind)).toEqual(["shrine", "shrine", "shrine"]);
});

test("two neighbouring shrines merge into a cluster", () => {
  const markers = arrangeShrineMarkers(createShrines(2), VIEWPORT, "en");

  expect(markers).toMatchObject([{ kind: "cluster", shrineCount: 2 }]);
});

test("a visited and an unvisited neighbour do not overlap", () => {
  const shrines = createShrines(2).map((shrine, index) => ({ ...shrine, isVisited: index === 0 }));

  const [first, second] = arrangeShrineMarkers(shrines, VIEWPORT, "en").map(projectToMap);

  expect(calculateMapDistance(first!, second!)).toBeGreaterThanOrEqual(
    convertToMapUnits(MARKER_POINTS, VIEWPORT.zoom),
  );
});

test("many shrines merge into a few clusters that count them all", () => {
  const markers = arrangeShrineMarkers(createShrines(2500), VIEWPORT, "en");

  expect(markers.length).toBeLessThan(10);
  expect(sumBy(markers, (marker) => (marker.kind === "cluster" ? marker.shrineCount : 1))).toBe(
    2500,
  );
});

describe("a route", () => {
  const shrines = createShrines(10);
  const markers = arrangeShrineMarkers(shrines, VIEWPORT, "en");

  test("ends on the cluster of its last stop", () => {
    const route = snapRouteToMarkers(shrines, markers, VIEWPORT.zoom);

    expect(route.at(-1)!.lat).toBeCloseTo(markers[0]!.lat, 4);
  });

  test("keeps a stop that is out of view", () => {
    const tokyo = { lat: 35.68, lng: 139.77 };

    expect(snapRouteToMarkers([tokyo], markers, VIEWPORT.zoom)).toEqual([tokyo]);
  });
});
