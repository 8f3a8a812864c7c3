import type { Photo, VisitContent } from "@/model/visit";
import { createPhoto } from "@/store/photo-files";
import type { Store } from "@/store/store";
import { getVisit, saveVisit } from "@/store/visits";

import { createImageFile } from "./image-files";

export const SHRINE_SNAPSHOT = {
  name: "伏見稲荷大社",
  prefectureCode: 26,
  lat: 34.9671,
  lng: 135.7727,
};

/** Writes the files of a small photo, as the editor does before the visit is saved. */
export async function createSmallPhoto(store: Store, color?: string): Promise<Photo> {
  const { uri } = await createImageFile({ width: 40, height: 30, color });
  return createPhoto(store, uri, { takenAt: null });
}

/** Saves a new visit and returns its id. */
export async function recordVisit(
  store: Store,
  content: Partial<VisitContent> = {},
  shrineId = "fushimi-inari",
) {
  const id = store.createUuid();
  await saveVisit(store, {
    id,
    shrineId,
    shrineSnapshot: SHRINE_SNAPSHOT,
    content: { visitDate: "2024-05-16", rating: 4, notes: "", tags: [], photos: [], ...content },
    removedPhotoIds: [],
  });
  return id;
}

export async function getExistingVisit(store: Store, id: string) {
  const visit = await getVisit(store.database.reader, id);
  if (!visit) throw new Error(`Visit ${id} does not exist.`);
  return visit;
}

/** Reads the visit now and returns the function that saves it later, as an open editor does. */
export async function openEditor(store: Store, id: string) {
  const visit = await getExistingVisit(store, id);
  return (changes: Partial<VisitContent> = {}, removedPhotoIds: string[] = []) =>
    saveVisit(store, { ...visit, content: { ...visit, ...changes }, removedPhotoIds });
}

export async function editVisit(
  store: Store,
  id: string,
  changes: Partial<VisitContent>,
  removedPhotoIds: string[] = [],
) {
  const save = await openEditor(store, id);
  await save(changes, removedPhotoIds);
}

export async function listPhotoIds(store: Store, visitId: string) {
  return (await getExistingVisit(store, visitId)).photos.map((photo) => photo.id);
}
