import { range } from "es-toolkit";

import { getSeedVisitId } from "@/dev/demo/seed-visit-id";
import { arrangeJourneyList } from "@/model/journey";
import {
  findJourney,
  getJourneyPage,
  JOURNEY_PAGE_SIZE,
  listStops,
  type JourneyPage,
} from "@/store/journal/journeys";
import { listYearSummaries } from "@/store/journal/year-summaries";
import type { Store } from "@/store/store";
import { deleteVisit } from "@/store/visits";
import {
  createJournalStore,
  CUSTOM_SHRINE,
  shiftDate,
  UNLISTED_SHRINE,
} from "@/tests/support/journal-store";
import { readAllPages } from "@/tests/support/read-all-pages";

function createStoreWithDates(dates: string[]) {
  return createJournalStore({
    visits: dates.map((visitDate) => ({ shrine: "yasaka", visitDate })),
  });
}

function createNewYearStore() {
  return createJournalStore({
    customShrines: [CUSTOM_SHRINE],
    visits: [
      { shrine: "fushimi", visitDate: "2025-12-30", pictures: ["goshuin"] },
      { shrine: "anamori", visitDate: "2025-12-31" },
      { shrine: CUSTOM_SHRINE, visitDate: "2026-01-01" },
      { shrine: UNLISTED_SHRINE, visitDate: "2026-01-02" },
      { shrine: "fushimi", visitDate: "2026-01-03" },
    ],
  });
}

async function listRanges({ database }: Store) {
  const pages = await readAllPages<string, JourneyPage>((cursor) =>
    getJourneyPage(database.reader, cursor),
  );
  return pages
    .flatMap((page) => page.journeys)
    .map(({ startDate, endDate }) => [startDate, endDate]);
}

test("consecutive days form a journey, and a day without a visit ends it", async () => {
  const store = await createStoreWithDates([
    "2024-02-28",
    "2024-02-29",
    "2024-02-29",
    "2024-03-01",
    "2024-03-03",
  ]);

  expect(await listRanges(store)).toEqual([
    ["2024-03-03", "2024-03-03"],
    ["2024-02-28", "2024-03-01"],
  ]);
});

test("deleting the visit of a middle day splits a journey", async () => {
  const store = await createStoreWithDates(["2026-05-01", "2026-05-02", "2026-05-03"]);

  await deleteVisit(store, getSeedVisitId(1));

  expect(await listRanges(store)).toHaveLength(2);
});

test("pages hold each journey once", async () => {
  const dates = range(JOURNEY_PAGE_SIZE * 2).map((index) => shiftDate("2026-05-01", -2 * index));

  expect(await listRanges(await createStoreWithDates(dates))).toEqual(
    dates.map((date) => [date, date]),
  );
});

test("a journey counts each shrine once and names prefectures in the order reached", async () => {
  const { reader } = (await createNewYearStore()).database;

  expect(await findJourney(reader, "2026-01-01")).toMatchObject({
    startDate: "2025-12-30",
    endDate: "2026-01-03",
    shrineCount: 4,
    prefectureCodes: [26, 13, 29],
  });
});

test("a journey is still found after its first day is deleted", async () => {
  const store = await createNewYearStore();

  await deleteVisit(store, getSeedVisitId(0));

  expect(await findJourney(store.database.reader, "2025-12-30")).toMatchObject({
    startDate: "2025-12-31",
  });
});

test.each(["2025-06-01", "2026-01-04", "2025", "'"])("%s is in no journey", async (date) => {
  const { reader } = (await createNewYearStore()).database;

  expect(await findJourney(reader, date)).toBeNull();
});

test("the stops follow the visits, a return to a shrine included", async () => {
  const { reader } = (await createNewYearStore()).database;

  const stops = await listStops(reader, { startDate: "2025-12-30", endDate: "2026-01-03" });

  expect(stops.map(({ id }) => id)).toEqual([
    "fushimi",
    "anamori",
    "custom-1",
    "removed",
    "fushimi",
  ]);
});

test("a shrine or prefecture is new only in the year of its first visit", async () => {
  const { reader } = (await createNewYearStore()).database;

  expect(await listYearSummaries(reader)).toEqual([
    { year: 2026, visitCount: 3, newShrineCount: 2, newPrefectureCodes: [29], goshuinCount: 0 },
    { year: 2025, visitCount: 2, newShrineCount: 2, newPrefectureCodes: [26, 13], goshuinCount: 1 },
  ]);
});

test.each([
  [false, ["2026", "2025-12-30", "2025"]],
  [true, ["2026", "2025-12-30"]],
])("with more journeys to load (%s), the list is %j", async (hasMoreJourneys, expectedKeys) => {
  const { reader } = (await createNewYearStore()).database;
  const { journeys } = await getJourneyPage(reader, null);

  const items = arrangeJourneyList(await listYearSummaries(reader), journeys, hasMoreJourneys);

  expect(items.map((item) => item.key)).toEqual(expectedKeys);
});
