import { range, sumBy } from "es-toolkit";

import { calculateRadiusBounds } from "@/model/geo";
import type { ShrineSummary } from "@/model/shrine";
import { arrangeShrineMarkers, MAX_UNCLUSTERED_COUNT } from "@/model/shrine-markers";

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

test("a few shrines each keep a pin", () => {
  const markers = arrangeShrineMarkers(createShrines(MAX_UNCLUSTERED_COUNT), VIEWPORT, "en");

  expect(markers.map((marker) => marker.kind)).toEqual(Array(MAX_UNCLUSTERED_COUNT).fill("shrine"));
});

test("many shrines merge into a few clusters that count them all", () => {
  const markers = arrangeShrineMarkers(createShrines(2500), VIEWPORT, "en");

  expect(markers.length).toBeLessThan(10);
  expect(sumBy(markers, (marker) => (marker.kind === "cluster" ? marker.shrineCount : 1))).toBe(
    2500,
  );
});
