import fs from "node:fs/promises";
import { fileURLToPath } from "node:url";

import type { DocumentReader } from "@/platform/file-services";
import { exportArchive } from "@/store/archive/export-archive";
import { importArchive } from "@/store/archive/import-archive";
import { openArchive } from "@/store/archive/open-archive";
import { setShrineSaved } from "@/store/saved-shrines";
import type { Store } from "@/store/store";
import { SYNCED_TABLES } from "@/store/user-tables";

import { addCustomShrine } from "./catalogue-store";
import { createNodeDocuments } from "./node-documents";
import { createSmallPhoto, recordVisit } from "./visit-edits";

/** Adds one visit with two photos, one saved shrine and one custom shrine. */
export async function addCollection(store: Store) {
  const photos = [
    { ...(await createSmallPhoto(store, "red")), takenAt: "2024-05-16T10:52:38" },
    { ...(await createSmallPhoto(store, "blue")), isGoshuin: true },
  ];
  const visitId = await recordVisit(store, { notes: "千本鳥居\n𠮷", tags: ["goshuin"], photos });
  await setShrineSaved(store, "kifune", true);
  const customShrineId = await addCustomShrine(store);
  return { visitId, photoIds: photos.map((photo) => photo.id), customShrineId };
}

export async function exportBytes(store: Store) {
  const { uri } = await exportArchive({ store, documents: createNodeDocuments() });
  return new Uint8Array(await fs.readFile(fileURLToPath(uri)));
}

export function createMemoryDocument(bytes: Uint8Array): DocumentReader {
  return {
    byteCount: bytes.length,
    read: async (offset, length) => bytes.slice(offset, offset + length),
    close: async () => {},
  };
}

export function openBytes(bytes: Uint8Array) {
  return openArchive(createMemoryDocument(bytes), Date.now());
}

export async function importBytes(
  store: Store,
  bytes: Uint8Array,
  options: Partial<Parameters<typeof importArchive>[2]> = {},
) {
  return importArchive(store, await openBytes(bytes), { restoresDeleted: false, ...options });
}

/** Returns every user row and file name, and the bytes of each photo but its thumbnail. */
export async function readUserState({ database, photoDirectory }: Store) {
  const fileNames = await photoDirectory.listFileNames();
  const photoNames = fileNames.filter((name) => !name.includes("thumbnail"));
  return {
    rows: await Promise.all(
      SYNCED_TABLES.map((table) => database.reader.select().from(table).orderBy(table.id)),
    ),
    fileNames,
    photos: await Promise.all(photoNames.map((name) => photoDirectory.readFile(name))),
  };
}
