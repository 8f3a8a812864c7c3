import { range, sumBy } from "es-toolkit";

import { generateCatalogue } from "@/bench/generate-catalogue";
import { createRandom } from "@/bench/random";
import { createPhoneViewport } from "@/bench/viewport";
import type { Bounds, Coordinates } from "@/model/geo";
import type { MapMarker } from "@/model/map";
import { MARKER_POINTS } from "@/model/map-clusters";
import { UNCLUSTERED_ZOOM } from "@/model/map-grid";
import { calculateMapDistance, convertToMapUnits, projectToMap } from "@/model/map-projection";
import type { VisitedFilter } from "@/model/shrine";
import { listMapMarkers } from "@/store/catalogue/map-markers";
import { setShrineSaved } from "@/store/saved-shrines";
import type { Store } from "@/store/store";
import {
  addCustomShrine,
  createCatalogueStore,
  visitShrine,
} from "@/tests/support/catalogue-store";

const KYOTO = { lat: 35.01, lng: 135.76 };

function listMarkers(
  store: Store,
  center: Coordinates,
  zoom: number,
  visitedFilter: VisitedFilter = "all",
) {
  const viewport = createPhoneViewport(center, zoom);
  return listMapMarkers(store.database.reader, { viewport, visitedFilter, language: "en" });
}

function countByStatus(markers: MapMarker[]) {
  return ["visited", "saved", "unvisited"].map((status) =>
    sumBy(
      markers.filter((marker) => marker.status === status),
      (marker) => (marker.kind === "cluster" ? marker.shrineCount : 1),
    ),
  );
}

function measureSmallestGap(markers: MapMarker[], zoom: number) {
  const points = markers.map(projectToMap);
  const gaps = points.flatMap((point, index) =>
    points.slice(index + 1).map((other) => calculateMapDistance(point, other)),
  );
  return Math.round(Math.min(...gaps) / convertToMapUnits(1, zoom));
}

function selectMarkersIn(markers: MapMarker[], { south, north, west, east }: Bounds) {
  return new Set(
    markers.filter(({ lat, lng }) => lat > south && lat < north && lng > west && lng < east),
  );
}

describe("listMapMarkers", () => {
  it("keeps Kyoto, Tokyo and Fukuoka apart when all of Japan is in view", async () => {
    const cities = [KYOTO, { lat: 35.68, lng: 139.77 }, { lat: 33.59, lng: 130.4 }];
    const store = await createCatalogueStore(
      cities.map((city) => ({ id: `${city.lng}`, ...city })),
    );

    expect(await listMarkers(store, KYOTO, 3.9)).toHaveLength(3);
  });

  it("gives a lone shrine a labelled pin at its exact position", async () => {
    const store = await createCatalogueStore([{ id: "lone", ...KYOTO }]);
    expect(await listMarkers(store, KYOTO, 6)).toEqual([
      { kind: "shrine", id: "lone", status: "unvisited", label: "Hachiman Jinja", ...KYOTO },
    ]);
  });

  it.each([6, 13])("splits a visited shrine from its neighbour's pin at zoom %i", async (zoom) => {
    const store = await createCatalogueStore([
      { id: "first", ...KYOTO },
      { id: "second", ...KYOTO },
    ]);
    await visitShrine(store, "second");
    expect(await listMarkers(store, KYOTO, zoom)).toMatchObject([
      { id: "second", status: "visited", ...KYOTO },
      { id: "first", status: "unvisited" },
    ]);
  });

  it("separates shrines that share a position at street zoom", async () => {
    const store = await createCatalogueStore(
      range(8).map((index) => ({ id: `${index}`, ...KYOTO })),
    );
    const markers = await listMarkers(store, KYOTO, UNCLUSTERED_ZOOM);
    expect(markers.map((marker) => marker.kind)).toEqual(range(8).map(() => "shrine"));
    expect(measureSmallestGap(markers, UNCLUSTERED_ZOOM)).toBeGreaterThanOrEqual(MARKER_POINTS);
  });

  it("maps a custom shrine", async () => {
    const store = await createCatalogueStore([{ id: "far", lat: 43, lng: 141 }]);
    const id = await addCustomShrine(store, KYOTO);
    expect(await listMarkers(store, KYOTO, 12)).toMatchObject([{ id, label: "裏山の祠" }]);
  });

  describe.each([3, 10, 11])("with every shrine in view at zoom %i", (zoom) => {
    let store: Store;

    beforeAll(async () => {
      const random = createRandom(3);
      const shrines = range(300).map((index) => ({
        id: `${index}`,
        lat: KYOTO.lat + random.nextNumber(-0.05, 0.05),
        lng: KYOTO.lng + random.nextNumber(-0.05, 0.05),
      }));
      store = await createCatalogueStore(shrines);
      for (const index of [...range(20), 0]) await visitShrine(store, `${index}`);
      for (const index of range(15, 25)) await setShrineSaved(store, `${index}`, true);
      await addCustomShrine(store, KYOTO);
    });

    it.each<[VisitedFilter, number[]]>([
      ["all", [20, 5, 276]],
      ["visited", [20, 0, 0]],
      ["unvisited", [0, 5, 276]],
    ])("counts each shrine once under the filter %s", async (visitedFilter, expectedCounts) => {
      expect(countByStatus(await listMarkers(store, KYOTO, zoom, visitedFilter))).toEqual(
        expectedCounts,
      );
    });
  });

  describe("on a national catalogue", () => {
    const { shrines } = generateCatalogue(6000, createRandom(5));
    const zooms = [4.9, 6, 7.3, 9, 11];
    let store: Store;

    beforeAll(async () => {
      store = await createCatalogueStore(shrines);
      for (const { id } of shrines.slice(0, 200)) await visitShrine(store, id);
    });

    it.each(zooms)("returns few markers, none overlapping, at zoom %i", async (zoom) => {
      const markers = await listMarkers(store, KYOTO, zoom);
      expect(markers.length).toBeLessThan(300);
      expect(new Set(markers.map((marker) => marker.id)).size).toBe(markers.length);
      expect(measureSmallestGap(markers, zoom)).toBeGreaterThanOrEqual(MARKER_POINTS);
    });

    it.each(zooms)("keeps ids, counts and positions while panning at zoom %i", async (zoom) => {
      const { bounds } = createPhoneViewport(KYOTO, zoom);
      const corner = { lat: bounds.north, lng: bounds.east };
      const overlap = { ...bounds, south: KYOTO.lat, west: KYOTO.lng };
      const before = selectMarkersIn(await listMarkers(store, KYOTO, zoom), overlap);
      expect(before.size).toBeGreaterThan(0);
      expect(selectMarkersIn(await listMarkers(store, corner, zoom), overlap)).toEqual(before);
    });
  });
});
