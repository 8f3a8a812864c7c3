import fs from "node:fs/promises";
import path from "node:path";

import { strToU8, unzipSync, zipSync } from "fflate";

import { MAX_RECORD_COUNT } from "@/model/archive/archive-format";
import { patchHeader, rewriteFiles, rewriteManifest } from "@/tests/support/archive-edits";
import {
  addCollection,
  exportBytes,
  importBytes,
  readUserState,
} from "@/tests/support/archive-files";
import { createImageFile } from "@/tests/support/image-files";
import { createTestStore, type TestStore } from "@/tests/support/test-store";

let bytes: Uint8Array;
let lastPhotoPath: string;
let store: TestStore;

beforeAll(async () => {
  const sourceStore = await createTestStore();
  const { photoIds } = await addCollection(sourceStore);
  lastPhotoPath = `photos/${photoIds[1]}.jpg`;
  bytes = await exportBytes(sourceStore);
});

beforeEach(async () => {
  store = await createTestStore();
});

async function expectRefusal(archive: Uint8Array, cause: string, location?: string) {
  const expectedState = await readUserState(store);
  await expect(importBytes(store, archive)).rejects.toMatchObject({
    name: "ArchiveError",
    cause,
    ...(location && { location }),
  });
  expect(await readUserState(store)).toEqual(expectedState);
}

const replaceLastPhoto = (photo: Uint8Array) =>
  rewriteFiles(bytes, (files) => (files[lastPhotoPath] = photo));

describe("a foreign file", () => {
  test.each([
    ["a CSV file", strToU8("Date,Shrine\r\n")],
    ["an empty ZIP file", zipSync({})],
    ["a ZIP file with no manifest", zipSync({ "notes.txt": strToU8("notes") })],
    ["another app's manifest", zipSync({ "manifest.json": strToU8('{"version":1}') })],
  ])("is refused: %s", (_name, file) => expectRefusal(file, "foreign"));
});

describe("a ZIP file that has to be unzipped first", () => {
  test("is named as such when it holds the archive as a file", () =>
    expectRefusal(zipSync({ "Downloads/yashiro.ZIP": bytes }), "nested"));

  test("is named as such when it holds two extracted archives", () =>
    expectRefusal(zipSync({ april: unzipSync(bytes), may: unzipSync(bytes) }), "nested"));
});

test("a newer version is refused before its fields are validated", () =>
  expectRefusal(
    rewriteManifest(bytes, (manifest) => Object.assign(manifest, { version: 2, visits: null })),
    "newer",
  ));

describe("an unsupported entry", () => {
  test("is refused when encrypted", () =>
    expectRefusal(patchHeader(bytes, "manifest.json", "flags", 1), "unsupported"));

  test("is refused when compressed with LZMA", () =>
    expectRefusal(patchHeader(bytes, lastPhotoPath, "method", 14), "unsupported"));
});

describe("a damaged archive", () => {
  test.each([0, 0.5, 0.999])("is refused when truncated to %f of its size", (fraction) =>
    expectRefusal(bytes.slice(0, bytes.length * fraction), "damaged"),
  );

  test("is refused when a byte of its last photo has changed, which it names", () => {
    const copy = Buffer.from(bytes);
    const photo = unzipSync(bytes)[lastPhotoPath];
    copy[copy.indexOf(photo) + photo.length - 4] ^= 1;

    return expectRefusal(new Uint8Array(copy), "damaged", path.basename(lastPhotoPath));
  });

  test("is refused when a photo is missing, which it names", () =>
    expectRefusal(
      rewriteFiles(bytes, (files) => delete files[lastPhotoPath]),
      "damaged",
      lastPhotoPath,
    ));

  test("is refused when a photo is not a JPEG", () =>
    expectRefusal(replaceLastPhoto(strToU8("<html>")), "damaged", lastPhotoPath));

  test("is refused when a JPEG is truncated", () =>
    expectRefusal(replaceLastPhoto(unzipSync(bytes)[lastPhotoPath].slice(0, -10)), "damaged"));

  test("is refused when a JPEG has an edge over the limit", async () => {
    const { filePath } = await createImageFile({ width: 5000, height: 30 });

    await expectRefusal(replaceLastPhoto(await fs.readFile(filePath)), "damaged", lastPhotoPath);
  });

  test("is refused when the manifest is not JSON", () =>
    expectRefusal(zipSync({ "manifest.json": strToU8('{"format":') }), "damaged"));
});

describe("an oversized archive", () => {
  test.each(["manifest", "photo"])("is refused from the header of its %s", (kind) => {
    const entryPath = kind === "photo" ? lastPhotoPath : "manifest.json";
    const archive = patchHeader(bytes, entryPath, "byteCount", 2_000_000_000);

    return expectRefusal(archive, "tooLarge", path.basename(entryPath));
  });

  test("is refused when an entry inflates past the size in its header", () => {
    const archive = replaceLastPhoto(new Uint8Array(20_000_000));

    return expectRefusal(patchHeader(archive, lastPhotoPath, "byteCount", 1000), "damaged");
  });

  test("is refused when it has too many records", () =>
    expectRefusal(
      rewriteManifest(bytes, (manifest) => (manifest.visits = Array(MAX_RECORD_COUNT).fill(0))),
      "tooLarge",
    ));

  test("is refused before any file is written when it exceeds the free space", async () => {
    store.photoDirectory.getFreeByteCount = async () => 1000;
    const writeFile = jest.spyOn(store.photoDirectory, "writeFile");

    await expectRefusal(bytes, "diskFull");

    expect(writeFile).not.toHaveBeenCalled();
  });
});

test.each([
  ["visits[0].id", "1"],
  ["visits[0].photos[0].id", "../../yashiro"],
  ["visits[0].photos[0].width", 0],
  ["visits[0].photos[0].takenAt", "2024-05-16T10:52:38Z"],
  ["visits[0].photos[0].sortIndex", -1],
  ["visits[0].shrineId", "伏見"],
  ["visits[0].shrineSnapshot.prefectureCode", 48],
  ["visits[0].shrineSnapshot.name", ""],
  ["visits[0].visitDate", "2024-02-30"],
  ["visits[0].visitDate", "1899-12-31"],
  ["visits[0].visitDate", "2999-01-01"],
  ["visits[0].rating", 6],
  ["visits[0].notes", "あ".repeat(2001)],
  ["visits[0].tags[0]", "unknown"],
  ["visits[0].updatedAt", "1969-12-31T00:00:00Z"],
  ["savedShrines[0].id", ""],
  ["customShrines[0].id", "yasaka-jinja"],
  ["customShrines[0].name", " "],
  ["customShrines[0].lat", 91],
])("an invalid %s is refused by name (case %#)", (location, value) => {
  const keys = location.match(/\w+/g)!;
  const archive = rewriteManifest(bytes, (manifest) => {
    keys.slice(0, -1).reduce((parent, key) => parent[key], manifest)[keys.at(-1)!] = value;
  });

  return expectRefusal(archive, "invalid", location);
});

test("a photo id that occurs twice is refused", () =>
  expectRefusal(
    rewriteManifest(bytes, ({ visits: [{ photos }] }) => photos.push(photos[0])),
    "invalid",
  ));
