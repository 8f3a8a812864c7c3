import { range } from "es-toolkit";

import { getSeedVisitId } from "@/dev/demo/seed-visit-id";
import { EMPTY_VISIT_FILTER, extractGoshuinEntries, type VisitFilter } from "@/model/timeline";
import { saveCustomShrine } from "@/store/custom-shrines";
import { countGoshuinPhotos, getGoshuinVisitPage } from "@/store/journal/goshuin";
import { getTimelinePage, listVisitYears, SEARCH_BATCH_SIZE } from "@/store/journal/timeline";
import { VISIT_PAGE_SIZE, type VisitCursor, type VisitPage } from "@/store/journal/visit-pages";
import type { Store } from "@/store/store";
import { visits } from "@/store/user-tables";
import { deleteVisit } from "@/store/visits";
import {
  createJournalStore,
  CUSTOM_SHRINE,
  shiftDate,
  UNLISTED_SHRINE,
} from "@/tests/support/journal-store";
import { readAllPages } from "@/tests/support/read-all-pages";

async function listVisits(store: Store, filter: Partial<VisitFilter> = {}) {
  const pages = await readAllPages<VisitCursor, VisitPage>((cursor) =>
    getTimelinePage(store.database.reader, { ...EMPTY_VISIT_FILTER, ...filter }, cursor),
  );
  return pages.flatMap((page) => page.entries.map((entry) => entry.visit));
}

async function listShrineIds(store: Store, filter: Partial<VisitFilter> = {}) {
  return (await listVisits(store, filter)).map((visit) => visit.shrineId);
}

function createSearchStore() {
  return createJournalStore({
    customShrines: [CUSTOM_SHRINE],
    visits: [
      { shrine: "fushimi", visitDate: "2026-01-01", notes: "Warm AMAZAKE", tags: ["new_year"] },
      { shrine: "yasaka", visitDate: "2025-12-31", notes: "100% ｶﾞｲﾄﾞ", tags: ["festival"] },
      { shrine: "shimogamo", visitDate: "2025-01-01", notes: `it's "old"`, tags: ["new_year"] },
      { shrine: CUSTOM_SHRINE, visitDate: "2024-05-02", notes: "ｇａｔｅ_２" },
      { shrine: UNLISTED_SHRINE, visitDate: "2024-05-01" },
    ],
  });
}

test("pages hold each visit once when all share a date and a creation time", async () => {
  const visitCount = VISIT_PAGE_SIZE * 2 + 1;
  const store = await createJournalStore({ visits: Array(visitCount).fill({ shrine: "yasaka" }) });
  await store.database.write("internal", (transaction) =>
    transaction.update(visits).set({ createdAt: 0 }),
  );

  const ids = (await listVisits(store)).map((visit) => visit.id);

  expect(ids).toEqual(range(visitCount).map(getSeedVisitId).sort().reverse());
});

test("a deleted visit is not listed", async () => {
  const store = await createSearchStore();

  await deleteVisit(store, getSeedVisitId(0));

  expect(await listShrineIds(store)).toEqual(["yasaka", "shimogamo", "custom-1", "removed"]);
});

test("a year whose only visit is deleted is not listed", async () => {
  const store = await createSearchStore();

  await deleteVisit(store, getSeedVisitId(0));

  expect(await listVisitYears(store.database.reader)).toEqual([2025, 2024]);
});

test.each([
  ["fushimi inari", "fushimi"],
  ["稲荷", "fushimi"],
  ["ﾔｻｶ", "yasaka"],
  ["下鴨", "shimogamo"],
  ["ウラヤマ", "custom-1"],
  ["氷室", "removed"],
  ["Himuro shrine", "removed"],
  ["amazake warm", "fushimi"],
  ["ａｍａｚａｋｅ", "fushimi"],
  ["ガイド", "yasaka"],
  ["GATE_2", "custom-1"],
  ["%", "yasaka"],
  ["_", "custom-1"],
  ["'", "shimogamo"],
  ['"', "shimogamo"],
])("a search for %s finds only the visit to %s", async (text, shrineId) => {
  expect(await listShrineIds(await createSearchStore(), { text })).toEqual([shrineId]);
});

test("a search for a character that folds to nothing finds no visit", async () => {
  expect(await listShrineIds(await createSearchStore(), { text: "\u200b" })).toEqual([]);
});

test("a renamed custom shrine is found by its new name", async () => {
  const store = await createSearchStore();

  await saveCustomShrine(store, { ...CUSTOM_SHRINE, name: "山の神" });

  expect(await listShrineIds(store, { text: "山の神" })).toEqual(["custom-1"]);
});

test.each<[Partial<VisitFilter>, string[]]>([
  [{ tag: "new_year" }, ["fushimi", "shimogamo"]],
  [{ year: 2025 }, ["yasaka", "shimogamo"]],
  [{ year: 2025, tag: "new_year" }, ["shimogamo"]],
  [{ year: 2025, text: "jinja" }, ["yasaka", "shimogamo"]],
])("the filter %j leaves %j", async (filter, expectedIds) => {
  expect(await listShrineIds(await createSearchStore(), filter)).toEqual(expectedIds);
});

test("a search finds each match once across batches and pages", async () => {
  const seedVisits = range(SEARCH_BATCH_SIZE + 100).map((index) => ({
    shrine: "yasaka",
    visitDate: shiftDate("2026-01-01", -index),
    notes: index % 10 === 0 ? "rain" : "sun",
  }));
  const store = await createJournalStore({ visits: seedVisits });

  expect(await listVisits(store, { text: "rain" })).toMatchObject(
    seedVisits.filter(({ notes }) => notes === "rain").map(({ visitDate }) => ({ visitDate })),
  );
});

test("the goshuin book has a page for each marked photo and none for a tag alone", async () => {
  const { reader } = (
    await createJournalStore({
      visits: [
        { shrine: "fushimi", pictures: ["goshuin", "day", "goshuin"] },
        { shrine: "yasaka", tags: ["goshuin"], pictures: ["day"] },
      ],
    })
  ).database;

  const { entries } = await getGoshuinVisitPage(reader, null);

  expect(extractGoshuinEntries(entries).map(({ shrine }) => shrine.id)).toEqual([
    "fushimi",
    "fushimi",
  ]);
  expect(await countGoshuinPhotos(reader)).toBe(2);
});
