import { eq } from "drizzle-orm";

import { getPhotoFileName, getThumbnailFileName } from "@/store/photo-files";
import { countUserData } from "@/store/user-data";
import { photos, visitDrafts, visits } from "@/store/user-tables";
import { deleteVisit, getVisit, saveVisit, setPhotoGoshuin } from "@/store/visits";
import { createTestStore, type TestStore } from "@/tests/support/test-store";
import {
  createSmallPhoto,
  editVisit,
  getExistingVisit,
  listPhotoIds,
  openEditor,
  recordVisit,
} from "@/tests/support/visit-edits";

let store: TestStore;
let now: number;

beforeEach(async () => {
  now = 1000;
  store = await createTestStore({ getTime: () => now });
});

function saveDraft(photoIds: string[]) {
  return store.database.write("internal", async (transaction) => {
    await transaction.insert(visitDrafts).values({ draft: {}, photoIds });
  });
}

async function recordVisitWithPhotos() {
  const [first, second] = [await createSmallPhoto(store), await createSmallPhoto(store)];
  return { id: await recordVisit(store, { photos: [first, second] }), first, second };
}

describe("saveVisit", () => {
  test("stores the content, and keeps the visit local while signed out", async () => {
    const content = {
      visitDate: "2024-01-01",
      rating: 5,
      notes: "初詣'; DROP TABLE visits; --",
      tags: ["new_year" as const],
      photos: [await createSmallPhoto(store)],
    };
    const id = await recordVisit(store, content);

    expect(await getExistingVisit(store, id)).toMatchObject({ ...content, syncState: "local" });
  });

  test("makes one visit from overlapping saves of one id", async () => {
    const { id } = await recordVisitWithPhotos();
    const visit = { ...(await getExistingVisit(store, id)), id: store.createUuid() };
    const content = { ...visit, photos: [await createSmallPhoto(store)] };
    const edit = { ...visit, content, removedPhotoIds: [] };

    await Promise.all([saveVisit(store, edit), saveVisit(store, edit), saveVisit(store, edit)]);

    expect(await countUserData(store.database.reader)).toMatchObject({
      visitCount: 2,
      photoCount: 3,
    });
  });

  test("keeps createdAt and advances updatedAt although the clock went back", async () => {
    const id = await recordVisit(store);
    now = 5;
    await editVisit(store, id, { rating: 1 });

    expect(await getExistingVisit(store, id)).toMatchObject({ createdAt: 1000, updatedAt: 1001 });
  });

  test("stores a new photo order", async () => {
    const { id, first, second } = await recordVisitWithPhotos();
    await editVisit(store, id, { photos: [second, first] });

    expect(await listPhotoIds(store, id)).toEqual([second.id, first.id]);
  });

  test("leaves unchanged photos unstamped", async () => {
    const { id } = await recordVisitWithPhotos();
    now = 2000;
    await editVisit(store, id, { notes: "Rain" });

    expect(await store.database.reader.$count(photos, eq(photos.updatedAt, 1000))).toBe(2);
  });

  test("deletes a removed photo and its files", async () => {
    const { id, first, second } = await recordVisitWithPhotos();
    await editVisit(store, id, { photos: [second] }, [first.id]);

    expect(await listPhotoIds(store, id)).toEqual([second.id]);
    expect(await store.photoDirectory.listFileNames()).toEqual([
      getPhotoFileName(second.id),
      getThumbnailFileName(second.id),
    ]);
  });

  test("keeps a photo that arrived while the editor was open", async () => {
    const id = await recordVisit(store);
    const save = await openEditor(store, id);
    const [arrived, added] = [await createSmallPhoto(store), await createSmallPhoto(store)];
    await editVisit(store, id, { photos: [arrived] });

    await save({ photos: [added] });

    expect(await listPhotoIds(store, id)).toEqual([added.id, arrived.id]);
  });

  test("does not bring back a photo that was deleted while the editor was open", async () => {
    const { id, first, second } = await recordVisitWithPhotos();
    const save = await openEditor(store, id);
    await editVisit(store, id, {}, [first.id]);

    await save();

    expect(await listPhotoIds(store, id)).toEqual([second.id]);
  });

  test("revives a deleted visit with the photos whose files the draft held", async () => {
    const { id, first } = await recordVisitWithPhotos();
    const save = await openEditor(store, id);
    await saveDraft([first.id]);
    await deleteVisit(store, id);

    await save();

    expect(await listPhotoIds(store, id)).toEqual([first.id]);
  });

  test("deletes the draft and the files that only the draft held", async () => {
    await saveDraft([(await createSmallPhoto(store)).id]);
    await recordVisit(store);

    expect(await store.database.reader.$count(visitDrafts)).toBe(0);
    expect(await store.photoDirectory.listFileNames()).toEqual([]);
  });
});

describe("deleteVisit", () => {
  test("removes the visit, its photo rows and their files", async () => {
    const { id } = await recordVisitWithPhotos();
    await deleteVisit(store, id);

    expect(await getVisit(store.database.reader, id)).toBeNull();
    expect(await store.database.reader.$count(photos)).toBe(0);
    expect(await store.photoDirectory.listFileNames()).toEqual([]);
  });

  test("leaves a later tombstone without the notes", async () => {
    await deleteVisit(store, await recordVisit(store, { notes: "Private" }));

    expect(await store.database.reader.select().from(visits)).toMatchObject([
      { deleted: true, notes: "", updatedAt: 1001 },
    ]);
  });
});

describe("setPhotoGoshuin", () => {
  test("marking a photo tags its visit once", async () => {
    const { id, first, second } = await recordVisitWithPhotos();
    await setPhotoGoshuin(store, first.id, true);
    await setPhotoGoshuin(store, second.id, true);

    expect(await getExistingVisit(store, id)).toMatchObject({
      tags: ["goshuin"],
      photos: [{ isGoshuin: true }, { isGoshuin: true }],
    });
  });

  test("removing the mark leaves the tag", async () => {
    const { id, first } = await recordVisitWithPhotos();
    await setPhotoGoshuin(store, first.id, true);
    await setPhotoGoshuin(store, first.id, false);

    expect(await getExistingVisit(store, id)).toMatchObject({
      tags: ["goshuin"],
      photos: [{ isGoshuin: false }, { isGoshuin: false }],
    });
  });
});

test("a synced visit with a failed photo reads as failed", async () => {
  const { id, first } = await recordVisitWithPhotos();
  await store.database.write("sync", async (transaction) => {
    await transaction.update(visits).set({ syncState: "synced" });
    await transaction.update(photos).set({ syncState: "failed" }).where(eq(photos.id, first.id));
  });

  expect((await getExistingVisit(store, id)).syncState).toBe("failed");
});
