import fs from "node:fs/promises";

import { eq } from "drizzle-orm";

import { getPhotoPath } from "@/model/archive/archive-format";
import { previewImport } from "@/store/archive/import-archive";
import { deleteCustomShrine } from "@/store/custom-shrines";
import { getPhotoFileName } from "@/store/photo-files";
import { setShrineSaved } from "@/store/saved-shrines";
import { deleteLocalData } from "@/store/user-data";
import { photos, savedShrines } from "@/store/user-tables";
import { deleteVisit, getVisit, setPhotoGoshuin } from "@/store/visits";
import { rewriteFiles } from "@/tests/support/archive-edits";
import {
  addCollection,
  exportBytes,
  importBytes,
  openBytes,
  readUserState,
} from "@/tests/support/archive-files";
import { createCatalogueStore } from "@/tests/support/catalogue-store";
import { createImageFile } from "@/tests/support/image-files";
import { createTestStore, type TestStore } from "@/tests/support/test-store";
import {
  createSmallPhoto,
  editVisit,
  getExistingVisit,
  listPhotoIds,
  recordVisit,
} from "@/tests/support/visit-edits";

let store: TestStore;
let collection: Awaited<ReturnType<typeof addCollection>>;
let bytes: Uint8Array;

beforeEach(async () => {
  store = await createTestStore();
  collection = await addCollection(store);
  bytes = await exportBytes(store);
});

async function createSecondStore() {
  const secondStore = await createTestStore();
  await importBytes(secondStore, bytes);
  return secondStore;
}

test("export, delete all and import restore every row and every photo's bytes", async () => {
  const expectedState = await readUserState(store);
  await deleteLocalData(store);

  await importBytes(store, bytes);

  expect(await readUserState(store)).toEqual(expectedState);
});

test("a photo that was edited in the extracted archive is stored with its new size", async () => {
  const { filePath } = await createImageFile({ width: 80, height: 60, orientation: 6 });
  const rotatedPhoto = await fs.readFile(filePath);
  const photoPath = getPhotoPath(collection.photoIds[0]);
  const secondStore = await createTestStore();

  await importBytes(
    secondStore,
    rewriteFiles(bytes, (files) => (files[photoPath] = rotatedPhoto)),
  );

  const visit = await getExistingVisit(secondStore, collection.visitId);
  expect(visit.photos[0]).toMatchObject({ width: 60, height: 80 });
});

test("a repeated import changes nothing", async () => {
  const secondStore = await createSecondStore();
  const expectedState = await readUserState(secondStore);

  const summary = await importBytes(secondStore, bytes);

  expect(await readUserState(secondStore)).toEqual(expectedState);
  expect(summary).toEqual({
    visits: { unchanged: 1 },
    photos: { unchanged: 2 },
    savedShrines: { unchanged: 1 },
    customShrines: { unchanged: 1 },
  });
});

test("the preview counts each outcome and writes nothing", async () => {
  const secondStore = await createSecondStore();
  await editVisit(store, collection.visitId, { notes: "later" });
  await recordVisit(store, { photos: [await createSmallPhoto(store)] });
  const expectedState = await readUserState(secondStore);

  const { summary } = await previewImport(secondStore, await openBytes(await exportBytes(store)));

  expect(summary.visits).toEqual({ new: 1, updated: 1 });
  expect(summary.photos).toEqual({ new: 1, unchanged: 2 });
  expect(await readUserState(secondStore)).toEqual(expectedState);
});

test("a later edit in the archive replaces the visit, its photo order and its marks", async () => {
  const { visitId, photoIds } = collection;
  const secondStore = await createSecondStore();
  const reversedPhotos = (await getExistingVisit(store, visitId)).photos.reverse();
  await editVisit(store, visitId, { notes: "later", photos: reversedPhotos });
  await setPhotoGoshuin(store, photoIds[0], true);

  await importBytes(secondStore, await exportBytes(store));

  expect(await getExistingVisit(secondStore, visitId)).toEqual(
    await getExistingVisit(store, visitId),
  );
});

test("a later edit on the device is kept", async () => {
  await editVisit(store, collection.visitId, { notes: "later" });
  await setPhotoGoshuin(store, collection.photoIds[1], false);
  const expectedState = await readUserState(store);

  await importBytes(store, bytes);

  expect(await readUserState(store)).toEqual(expectedState);
});

test("photos that were added on two devices are all kept", async () => {
  const { visitId } = collection;
  const secondStore = await createSecondStore();
  for (const device of [store, secondStore]) {
    await editVisit(device, visitId, { photos: [await createSmallPhoto(device)] });
  }

  await importBytes(secondStore, await exportBytes(store));

  expect(await listPhotoIds(secondStore, visitId)).toHaveLength(4);
});

test("a photo that was removed from its visit stays removed", async () => {
  const [removedId, keptId] = collection.photoIds;
  await editVisit(store, collection.visitId, {}, [removedId]);

  const summary = await importBytes(store, bytes, { restoresDeleted: true });

  expect(await listPhotoIds(store, collection.visitId)).toEqual([keptId]);
  expect(summary.photos.deleted).toBe(1);
});

test("a photo that is not downloaded yet gets its file from the archive", async () => {
  const expectedState = await readUserState(store);
  const [photoId] = collection.photoIds;
  await store.database.write("sync", (transaction) =>
    transaction.update(photos).set({ hasLocalFile: false }).where(eq(photos.id, photoId)),
  );
  await store.photoDirectory.deleteFile(getPhotoFileName(photoId));

  await importBytes(store, bytes);

  expect(await readUserState(store)).toEqual(expectedState);
});

test("a saved shrine that the catalogue has merged is imported once, under its new id", async () => {
  const secondStore = await createCatalogueStore([{ id: "kifune-jinja", name: "貴船神社" }], {
    redirects: [{ fromId: "kifune", toId: "kifune-jinja" }],
  });
  await importBytes(secondStore, bytes);

  const summary = await importBytes(secondStore, bytes);

  expect(summary.savedShrines).toEqual({ unchanged: 1 });
  const rows = await secondStore.database.reader.select().from(savedShrines);
  expect(rows.map((row) => row.id)).toEqual(["kifune-jinja"]);
});

describe("items that were deleted after the export", () => {
  beforeEach(async () => {
    await deleteVisit(store, collection.visitId);
    await deleteCustomShrine(store, collection.customShrineId);
    await setShrineSaved(store, "kifune", false);
  });

  test("stay deleted by default", async () => {
    const expectedState = await readUserState(store);

    const summary = await importBytes(store, bytes);

    expect(await readUserState(store)).toEqual(expectedState);
    expect(summary).toMatchObject({ visits: { deleted: 1 }, photos: { deleted: 2 } });
  });

  test("come back with their photos when the user asks", async () => {
    const summary = await importBytes(store, bytes, { restoresDeleted: true });

    expect(await listPhotoIds(store, collection.visitId)).toEqual(collection.photoIds);
    expect(summary).toMatchObject({ savedShrines: { new: 1 }, customShrines: { new: 1 } });
  });

  test("are restored only once", async () => {
    await importBytes(store, bytes, { restoresDeleted: true });
    const expectedState = await readUserState(store);

    await importBytes(store, bytes, { restoresDeleted: true });

    expect(await readUserState(store)).toEqual(expectedState);
  });

  test("are left out of a later export", async () => {
    const secondStore = await createTestStore();

    const summary = await importBytes(secondStore, await exportBytes(store));

    expect(summary).toEqual({ visits: {}, photos: {}, savedShrines: {}, customShrines: {} });
    expect(await getVisit(secondStore.database.reader, collection.visitId)).toBeNull();
  });
});
