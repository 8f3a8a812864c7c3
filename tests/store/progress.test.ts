import { installCatalogue } from "@/store/catalogue/install-catalogue";
import { saveCustomShrine } from "@/store/custom-shrines";
import { getProgress } from "@/store/progress";
import type { Store } from "@/store/store";
import { deleteVisit } from "@/store/visits";
import { visitShrine } from "@/tests/support/catalogue-store";
import { SMALL_CATALOGUE } from "@/tests/support/small-catalogue";
import { createTestStore } from "@/tests/support/test-store";
import { SHRINE_SNAPSHOT } from "@/tests/support/visit-edits";

let store: Store;

beforeEach(async () => {
  store = await createTestStore();
  await installCatalogue(store.database, SMALL_CATALOGUE, { downloadedAt: null });
});

async function getVisitCounts() {
  return (await getProgress(store.database.reader)).visitCounts;
}

test("a shrine counts in its catalogue prefecture, whatever the snapshot says", async () => {
  await visitShrine(store, "anamori");

  expect(await getVisitCounts()).toEqual([{ prefectureCode: 13, listedCount: 1, shrineCount: 1 }]);
});

test("a deleted visit does not count", async () => {
  await deleteVisit(store, await visitShrine(store, "fushimi"));

  expect(await getVisitCounts()).toEqual([]);
});

test("a shrine that is no longer listed counts as visited but not toward the rate", async () => {
  await visitShrine(store, "removed");

  expect(await getVisitCounts()).toEqual([{ prefectureCode: 26, listedCount: 0, shrineCount: 1 }]);
});

test("a shrine that the user added counts as visited but not toward the rate", async () => {
  await saveCustomShrine(store, { ...SHRINE_SNAPSHOT, id: "custom-1", prefectureCode: 29 });
  await visitShrine(store, "custom-1");

  expect(await getVisitCounts()).toEqual([{ prefectureCode: 29, listedCount: 0, shrineCount: 1 }]);
});
