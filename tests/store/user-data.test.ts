import { createCustomShrineId, deleteCustomShrine, saveCustomShrine } from "@/store/custom-shrines";
import { setShrineSaved } from "@/store/saved-shrines";
import { countUserData, deleteLocalData } from "@/store/user-data";
import { customShrines } from "@/store/user-tables";
import { deleteVisit } from "@/store/visits";
import { createTestStore, type TestStore } from "@/tests/support/test-store";
import { createSmallPhoto, recordVisit } from "@/tests/support/visit-edits";

const SHRINE = { name: "山の神", prefectureCode: 20, lat: 36.2, lng: 138.1 };

let store: TestStore;

beforeEach(async () => {
  store = await createTestStore();
});

const getCounts = () => countUserData(store.database.reader);

test("a shrine can be saved, removed and saved again", async () => {
  const savedCounts = [];
  for (const isSaved of [true, true, false, true]) {
    await setShrineSaved(store, "meiji-jingu", isSaved);
    savedCounts.push((await getCounts()).savedShrineCount);
  }

  expect(savedCounts).toEqual([1, 1, 0, 1]);
});

test("removing a shrine that was never saved queues nothing", async () => {
  await setShrineSaved(store, "meiji-jingu", false);

  expect((await getCounts()).notBackedUpCount).toBe(0);
});

test("saving an added shrine again edits it", async () => {
  const id = createCustomShrineId(store);
  await saveCustomShrine(store, { id, ...SHRINE });
  await saveCustomShrine(store, { id, ...SHRINE, name: "山神社" });

  expect(await store.database.reader.select().from(customShrines)).toMatchObject([
    { id, name: "山神社" },
  ]);
});

test("deleting an added shrine takes it off the wish list", async () => {
  const id = createCustomShrineId(store);
  await saveCustomShrine(store, { id, ...SHRINE });
  await setShrineSaved(store, id, true);

  await deleteCustomShrine(store, id);

  expect(await getCounts()).toMatchObject({ customShrineCount: 0, savedShrineCount: 0 });
});

test("a deleted visit counts only as a change that is not backed up", async () => {
  await deleteVisit(store, await recordVisit(store));

  expect(await getCounts()).toMatchObject({ visitCount: 0, notBackedUpCount: 1 });
});

test("deleting local data leaves no row, tombstone or file", async () => {
  await recordVisit(store, { photos: [await createSmallPhoto(store)] });
  await setShrineSaved(store, "meiji-jingu", true);
  await saveCustomShrine(store, { id: createCustomShrineId(store), ...SHRINE });

  await deleteLocalData(store);

  expect(Object.values(await getCounts())).toEqual([0, 0, 0, 0, 0]);
  expect(await store.photoDirectory.listFileNames()).toEqual([]);
});
