import { range, sortBy } from "es-toolkit";
import fc from "fast-check";

import { generateCatalogue } from "@/bench/generate-catalogue";
import { createRandom } from "@/bench/random";
import { calculateDistance } from "@/model/geo";
import { createSearchPatterns } from "@/model/search/search-patterns";
import { createSearchTerms } from "@/model/search/search-terms";
import { UNFILTERED_QUERY, type ShrineQuery } from "@/model/search/shrine-query";
import { createSortKey } from "@/model/search/sort-keys";
import { countShrines } from "@/store/catalogue/shrine-list";
import { deleteCustomShrine } from "@/store/custom-shrines";
import { setShrineSaved } from "@/store/saved-shrines";
import type { Store } from "@/store/store";
import { deleteVisit } from "@/store/visits";
import {
  addCustomShrine,
  createCatalogueStore,
  installShrines,
  listAllPages,
  listShrineIds,
  visitShrine,
} from "@/tests/support/catalogue-store";
import { createTestStore } from "@/tests/support/test-store";

const SHRINES = [
  { id: "kamo", name: "賀茂神社", nameReading: "かもじんじゃ", nameEn: "Kamo Jinja", lat: 35.1 },
  { id: "gaki", name: "我鬼神社", nameReading: "がきじんじゃ", nameEn: "Gaki Jinja", lat: 35.3 },
  { id: "oi", name: "大井神社", nameReading: "おおいじんじゃ", nameEn: "Oi Jinja", lat: 35.2 },
  { id: "kaga", name: "加賀神社", nameReading: "かがじんじゃ", nameEn: "Kaga Jinja", lat: 35.4 },
];

describe("listShrines", () => {
  it("is empty before a catalogue is installed", async () => {
    const query = { text: "a", sortOrder: "distance", origin: { lat: 35, lng: 135 } } as const;
    expect(await listShrineIds(await createTestStore(), query)).toEqual([]);
  });

  it("sorts A to Z in English", async () => {
    const store = await createCatalogueStore(SHRINES);
    expect(await listShrineIds(store, { language: "en" })).toEqual(["gaki", "kaga", "kamo", "oi"]);
  });

  it("sorts in dictionary kana order in Japanese, voiced kana among the unvoiced", async () => {
    const store = await createCatalogueStore(SHRINES);
    expect(await listShrineIds(store, { language: "ja" })).toEqual(["oi", "kaga", "gaki", "kamo"]);
  });

  it("sorts by name while the position is unknown", async () => {
    const store = await createCatalogueStore(SHRINES);
    const ids = await listShrineIds(store, { sortOrder: "distance", origin: null });
    expect(ids).toEqual(["gaki", "kaga", "kamo", "oi"]);
  });

  it("marks visited and saved shrines", async () => {
    const store = await createCatalogueStore(SHRINES);
    await visitShrine(store, "gaki");
    await setShrineSaved(store, "kaga", true);
    const [page] = await listAllPages(store, {});
    expect(page.shrines.slice(0, 2)).toMatchObject([
      { id: "gaki", isVisited: true, isSaved: false },
      { id: "kaga", isVisited: false, isSaved: true },
    ]);
  });

  it("does not count a deleted visit", async () => {
    const store = await createCatalogueStore(SHRINES);
    await deleteVisit(store, await visitShrine(store, "gaki"));
    expect(await listShrineIds(store, { visitedFilter: "visited" })).toEqual([]);
  });

  it("lists a shrine that was visited after the previous search", async () => {
    const store = await createCatalogueStore(SHRINES);
    await listShrineIds(store, { text: "ka", visitedFilter: "visited" });
    await visitShrine(store, "kaga");
    expect(await listShrineIds(store, { text: "ka", visitedFilter: "visited" })).toEqual(["kaga"]);
  });

  it("searches a catalogue that was installed after the previous search", async () => {
    const store = await createCatalogueStore(SHRINES);
    await listShrineIds(store, { text: "ka" });
    await installShrines(store, [{ id: "kashima", nameEn: "Kashima Jingu" }, ...SHRINES]);
    expect(await listShrineIds(store, { text: "ka" }, 1)).toEqual(["kaga", "kamo", "kashima"]);
  });

  it("pages custom shrines in order among the catalogue's", async () => {
    const store = await createCatalogueStore(SHRINES);
    const id = await addCustomShrine(store, { lat: 35.25, lng: 135.6 });
    const query = { sortOrder: "distance", origin: { lat: 35, lng: 135.6 } } as const;
    expect(await listShrineIds(store, query, 1)).toEqual(["kamo", "oi", id, "gaki", "kaga"]);
  });

  it("fills a page from several rounds of blocks when a common name is rare nearby", async () => {
    const shrines = range(4000).map((index) => ({
      id: `${index}`,
      nameEn: index % 100 === 0 || index >= 1500 ? "Suwa Jinja" : "Kamo Jinja",
      lat: 30 + index / 400,
      lng: 135,
    }));
    const store = await createCatalogueStore(shrines);
    const query = { text: "suwa", sortOrder: "distance", origin: { lat: 29, lng: 135 } } as const;
    const expectedIds = shrines.filter(({ nameEn }) => nameEn === "Suwa Jinja").map(({ id }) => id);
    expect(await listShrineIds(store, query)).toEqual(expectedIds);
  });

  it("searches and filters custom shrines", async () => {
    const store = await createCatalogueStore(SHRINES);
    const id = await addCustomShrine(store, { name: "オイナリサン" });
    await addCustomShrine(store, { name: "いなり" });
    await visitShrine(store, id);
    expect(await listShrineIds(store, { text: "inari", visitedFilter: "visited" })).toEqual([id]);
  });

  it("omits a deleted custom shrine", async () => {
    const store = await createCatalogueStore(SHRINES);
    await deleteCustomShrine(store, await addCustomShrine(store));
    expect(await countShrines(store.database.reader, UNFILTERED_QUERY)).toBe(SHRINES.length);
  });
});

describe("listShrines against a brute-force search", () => {
  const generated = generateCatalogue(4000, createRandom(7)).shrines;
  // Shrines that share a position make ties, which fall across page boundaries.
  const shrines = [
    ...generated,
    ...range(150).map((index) => ({ ...generated[0], id: `twin-${index}` })),
  ];
  const visitedIds = new Set(shrines.filter((_, index) => index % 9 === 0).map(({ id }) => id));
  const savedIds = new Set(shrines.filter((_, index) => index % 60 === 0).map(({ id }) => id));
  const termsByShrine = shrines.map(({ name, nameReading, nameEn }) =>
    [name, nameReading, nameEn].flatMap(createSearchTerms),
  );
  let store: Store;

  beforeAll(async () => {
    store = await createCatalogueStore(shrines);
    for (const id of visitedIds) await visitShrine(store, id);
    for (const id of savedIds) await setShrineSaved(store, id, true);
  });

  const textArbitrary = fc
    .tuple(
      fc.constantFrom(...shrines),
      fc.constantFrom("name", "nameReading", "nameEn"),
      fc.nat(3),
      fc.nat(12),
    )
    .map(([shrine, field, start, length]) => shrine[field].slice(start, start + length));
  const queryArbitrary = fc
    .record(
      {
        text: textArbitrary,
        visitedFilter: fc.constantFrom("all", "visited", "unvisited"),
        isSavedOnly: fc.constantFrom(false, false, true),
        prefectureCode: fc.constantFrom(null, null, 26),
        language: fc.constantFrom("en", "ja"),
      },
      { requiredKeys: [] },
    )
    .map((fields): ShrineQuery => ({ ...UNFILTERED_QUERY, ...fields }));
  const createDegreeArbitrary = (min: number, max: number) =>
    fc.noBias(fc.integer({ min: min * 1e4, max: max * 1e4 })).map((value) => value / 1e4);
  const originArbitrary = fc.oneof(
    fc.record({ lat: createDegreeArbitrary(33, 38), lng: createDegreeArbitrary(132, 141) }),
    fc.record({ lat: createDegreeArbitrary(-89, 89), lng: createDegreeArbitrary(-180, 180) }),
  );

  function listMatches({ text, visitedFilter, isSavedOnly, prefectureCode }: ShrineQuery) {
    const patterns = createSearchPatterns(text);
    const matchesText = (term: string) => patterns.some((pattern) => `\n${term}`.includes(pattern));
    return shrines.filter(
      (shrine, index) =>
        (patterns.length === 0 || termsByShrine[index].some(matchesText)) &&
        (visitedFilter === "all" || visitedIds.has(shrine.id) === (visitedFilter === "visited")) &&
        (!isSavedOnly || savedIds.has(shrine.id)) &&
        (prefectureCode === null || shrine.prefectureCode === prefectureCode),
    );
  }

  it("lists and counts each match once in name order", async () => {
    await fc.assert(
      fc.asyncProperty(queryArbitrary, async (query) => {
        const expectedIds = sortBy(listMatches(query), [
          (shrine) => createSortKey(shrine, query.language),
          "id",
        ]).map(({ id }) => id);
        expect(await listShrineIds(store, query, 200)).toEqual(expectedIds);
        expect(await countShrines(store.database.reader, query)).toBe(expectedIds.length);
      }),
      { seed: 11, numRuns: 80 },
    );
  });

  it("gives haversine order on every page, anywhere on Earth", async () => {
    await fc.assert(
      fc.asyncProperty(queryArbitrary, originArbitrary, async (query, origin) => {
        const expected = sortBy(
          listMatches(query).map((shrine) => ({
            ...shrine,
            metres: calculateDistance(origin, shrine),
          })),
          ["metres", "id"],
        );
        const ids = await listShrineIds(store, { ...query, sortOrder: "distance", origin });
        expect(ids).toEqual(expected.map(({ id }) => id));
      }),
      { seed: 12, numRuns: 40 },
    );
  });
});
