import fs from "node:fs/promises";
import { fileURLToPath } from "node:url";

import { parse } from "csv-parse/sync";
import { unzipSync } from "fflate";

import { MAX_PHOTO_BYTE_COUNT, MAX_RECORD_COUNT } from "@/model/archive/archive-format";
import { encodeManifest } from "@/model/archive/manifest";
import type { CsvLabels } from "@/model/archive/visit-csv";
import { exportArchive } from "@/store/archive/export-archive";
import { exportCsv, exportGeoJson } from "@/store/archive/export-visits";
import type { ExportedFile } from "@/store/archive/write-document";
import { listZipEntries } from "@/store/archive/zip-directory";
import { getPhotoFileName } from "@/store/photo-files";
import { readManifestJson } from "@/tests/support/archive-edits";
import {
  addCollection,
  createMemoryDocument,
  exportBytes,
  openBytes,
} from "@/tests/support/archive-files";
import { createNodeDocuments } from "@/tests/support/node-documents";
import { createTestStore, type TestStore } from "@/tests/support/test-store";
import { recordVisit, SHRINE_SNAPSHOT } from "@/tests/support/visit-edits";

const NOW = new Date(2026, 3, 5, 12);

let store: TestStore;

beforeEach(async () => {
  store = await createTestStore({ getTime: () => NOW.getTime() });
});

const createContext = () => ({ store, documents: createNodeDocuments() });

const readFile = ({ uri }: ExportedFile) => fs.readFile(fileURLToPath(uri));

describe("the archive", () => {
  test("has the documented manifest, with no sync state", async () => {
    const { visitId, photoIds, customShrineId } = await addCollection(store);
    const updatedAt = NOW.toISOString();
    const photo = { width: 40, height: 30, takenAt: null, isGoshuin: false, updatedAt };

    expect(readManifestJson(await exportBytes(store))).toEqual({
      format: "yashiro-archive",
      version: 1,
      exportedAt: updatedAt,
      visits: [
        {
          id: visitId,
          shrineId: "fushimi-inari",
          shrineSnapshot: SHRINE_SNAPSHOT,
          visitDate: "2024-05-16",
          rating: 4,
          notes: "千本鳥居\n𠮷",
          tags: ["goshuin"],
          createdAt: updatedAt,
          updatedAt,
          photos: [
            { ...photo, id: photoIds[0], sortIndex: 0, takenAt: "2024-05-16T10:52:38" },
            { ...photo, id: photoIds[1], sortIndex: 1, isGoshuin: true },
          ],
        },
      ],
      savedShrines: [{ id: "kifune", updatedAt }],
      customShrines: [
        {
          id: customShrineId,
          name: "裏山の祠",
          prefectureCode: 26,
          lat: 35,
          lng: 135.7,
          updatedAt,
        },
      ],
    });
  });

  test("leaves out and counts a photo that has no file", async () => {
    const { photoIds } = await addCollection(store);
    await store.photoDirectory.deleteFile(getPhotoFileName(photoIds[0]));

    const file = await exportArchive(createContext());

    expect(file.omittedPhotoCount).toBe(1);
    expect(Object.keys(unzipSync(await readFile(file)))).toEqual([
      "manifest.json",
      `photos/${photoIds[1]}.jpg`,
    ]);
  });

  test("is written one photo at a time", async () => {
    const { photoIds } = await addCollection(store);
    const events: string[] = [];
    const photo = Buffer.from("photo bytes");
    store.photoDirectory.readFile = async () => (events.push("read"), photo);
    const write = async (chunk: Uint8Array) =>
      void (Buffer.from(chunk).includes(photo) && events.push("write"));
    const createDocument = async () => ({ write, finish: async () => "", discard: jest.fn() });

    await exportArchive({ store, documents: { ...createNodeDocuments(), createDocument } });

    expect(events).toEqual(photoIds.flatMap(() => ["read", "write"]));
  });

  test("has only Deflate entries, which streaming ZIP readers need", async () => {
    await addCollection(store);

    const entries = await listZipEntries(createMemoryDocument(await exportBytes(store)));

    expect(entries.map((entry) => entry.compressionMethod)).toEqual([8, 8, 8]);
  });

  test("can be opened when it holds a photo of the maximum size", async () => {
    await addCollection(store);
    store.photoDirectory.readFile = async () => new Uint8Array(MAX_PHOTO_BYTE_COUNT);

    const archive = await openBytes(await exportBytes(store));

    const [photo] = archive.manifest.visits[0].photos;
    expect(archive.getPhotoByteCount(photo)).toBe(MAX_PHOTO_BYTE_COUNT);
  });

  test("names a disk that is too full to create the file", async () => {
    store.photoDirectory.isDiskFull = true;
    const context = createContext();
    context.documents.createDocument = () => Promise.reject(new Error("ENOSPC"));

    await expect(exportArchive(context)).rejects.toMatchObject({ cause: "diskFull" });
  });

  test("is discarded, with the cause named, when the disk is full", async () => {
    store.photoDirectory.isDiskFull = true;
    const write = () => Promise.reject(new Error("ENOSPC"));
    const discard = jest.fn();
    const createDocument = async () => ({ write, finish: jest.fn(), discard });

    const result = exportArchive({
      store,
      documents: { ...createNodeDocuments(), createDocument },
    });

    await expect(result).rejects.toMatchObject({ cause: "diskFull" });
    expect(discard).toHaveBeenCalledTimes(1);
  });

  test("is refused when it would have more records than an import accepts", () => {
    const savedShrines = Array(MAX_RECORD_COUNT + 1).fill({ id: "kifune", updatedAt: 0 });

    expect(() =>
      encodeManifest({ exportedAt: 0, visits: [], customShrines: [], savedShrines }),
    ).toThrow("tooLarge");
  });
});

describe("the CSV file", () => {
  const labels: CsvLabels = {
    language: "ja",
    getHeading: (column) => column,
    getPrefectureName: () => "京都府",
    describeTags: (tags) => tags.join("、"),
  };

  const exportText = async () => String(await readFile(await exportCsv(createContext(), labels)));

  async function exportNotes(notes: string) {
    await recordVisit(store, { notes });
    const [row] = parse<{ notes: string }>(await exportText(), { bom: true, columns: true });
    return row.notes;
  }

  test("is UTF-8 with a byte order mark and CRLF, oldest visit first", async () => {
    await recordVisit(store, { visitDate: "2025-01-01", tags: ["goshuin", "new_year"] });
    await recordVisit(store, { notes: "雨" });

    expect(await exportText()).toBe(
      "\ufeffdate,shrine,shrineEn,prefecture,municipality,rating,tags,notes,photoCount,latitude,longitude\r\n" +
        "2024-05-16,伏見稲荷大社,,京都府,,4,,雨,0,34.9671,135.7727\r\n" +
        "2025-01-01,伏見稲荷大社,,京都府,,4,goshuin、new_year,,0,34.9671,135.7727\r\n",
    );
  });

  test("keeps commas, quotes and line breaks in one cell", async () => {
    expect(await exportNotes('a, "b"\n1+1')).toBe('a, "b"\n1+1');
  });

  test.each(["=1+1", "+81", "-1", "@A1", "＝1+1", "＋1", "－1", "＠A1", "\t1", " =1", "=1\n2"])(
    "leaves the formula %j as text",
    async (notes) => {
      expect(await exportNotes(notes)).toBe(`'${notes}`);
    },
  );
});

test("the GeoJSON file has a point for each visit, longitude first", async () => {
  const { visitId } = await addCollection(store);

  const file = await exportGeoJson(createContext());

  expect(file.fileName).toBe("yashiro-2026-04-05.geojson");
  expect(JSON.parse(String(await readFile(file)))).toMatchObject({
    type: "FeatureCollection",
    features: [
      {
        type: "Feature",
        id: visitId,
        geometry: { type: "Point", coordinates: [135.7727, 34.9671] },
        properties: { name: "伏見稲荷大社", visitDate: "2024-05-16", photoCount: 2 },
      },
    ],
  });
});

test("visits past the first page of 500 are exported", async () => {
  for (let index = 0; index < 501; index++) await recordVisit(store);

  const { features } = JSON.parse(String(await readFile(await exportGeoJson(createContext()))));

  expect(features).toHaveLength(501);
});
