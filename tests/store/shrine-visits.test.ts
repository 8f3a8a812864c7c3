import type { Photo } from "@/model/visit";
import { ALBUM_PAGE_SIZE, getAlbumPage } from "@/store/album";
import { listShrineVisits } from "@/store/shrine-visits";
import { findNextMilestone } from "@/store/visit-milestones";
import { deleteVisit } from "@/store/visits";
import { createTestStore } from "@/tests/support/test-store";
import { recordVisit, SHRINE_SNAPSHOT } from "@/tests/support/visit-edits";

const SHRINE = {
  ...SHRINE_SNAPSHOT,
  id: "fushimi-inari",
  origin: "catalogue" as const,
  nameEn: "",
  municipality: "",
  municipalityEn: "",
};

function createPhotos(prefix: string, count: number): Photo[] {
  const photo = { width: 4, height: 3, takenAt: null, isGoshuin: false, hasLocalFile: true };
  return Array.from({ length: count }, (_, index) => ({ ...photo, id: `${prefix}-${index}` }));
}

test("a shrine's visits are listed newest first, without deleted ones", async () => {
  const store = await createTestStore();
  const olderId = await recordVisit(store, { visitDate: "2024-01-01" });
  const newerId = await recordVisit(store, { visitDate: "2025-01-01" });
  await deleteVisit(store, await recordVisit(store));

  const visits = await listShrineVisits(store.database.reader, SHRINE.id);

  expect(visits.map((visit) => visit.id)).toEqual([newerId, olderId]);
});

test("the album's pages hold each photo once, in display order", async () => {
  const store = await createTestStore();
  const olderPhotos = createPhotos("older", 20);
  const newerPhotos = createPhotos("newer", ALBUM_PAGE_SIZE - 5);
  await recordVisit(store, { visitDate: "2024-01-01", photos: olderPhotos });
  await recordVisit(store, { visitDate: "2025-01-01", photos: newerPhotos });

  const firstPage = await getAlbumPage(store.database.reader, SHRINE.id, null);
  const lastPage = await getAlbumPage(store.database.reader, SHRINE.id, firstPage.nextCursor);

  expect([...firstPage.photos, ...lastPage.photos]).toMatchObject([...newerPhotos, ...olderPhotos]);
  expect(lastPage.nextCursor).toBeNull();
});

test.each([
  ["the same shrine", {}, null],
  ["another shrine of the prefecture", { id: "other" }, "firstShrine"],
  ["a shrine of another prefecture", { id: "other", prefectureCode: 13 }, "firstPrefecture"],
])("after one visit, the milestone of %s", async (_, changes, expected) => {
  const store = await createTestStore();
  await recordVisit(store);

  expect(await findNextMilestone(store.database.reader, { ...SHRINE, ...changes })).toBe(expected);
});

test("a deleted visit does not take the next visit's milestone", async () => {
  const store = await createTestStore();
  await deleteVisit(store, await recordVisit(store));

  expect(await findNextMilestone(store.database.reader, SHRINE)).toBe("firstPrefecture");
});
