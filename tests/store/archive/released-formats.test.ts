import fs from "node:fs/promises";
import path from "node:path";

import { unzipSync } from "fflate";

import { getPhotoFileName } from "@/store/photo-files";
import { readManifestJson } from "@/tests/support/archive-edits";
import { exportBytes, importBytes } from "@/tests/support/archive-files";
import { createTestStore, type TestStore } from "@/tests/support/test-store";

// The fixture is an export of demo data by the released app. It must never be regenerated.
describe("a released archive of version 1", () => {
  let bytes: Uint8Array;
  let store: TestStore;

  beforeAll(async () => {
    bytes = new Uint8Array(await fs.readFile(path.join(__dirname, "fixtures/version-1.zip")));
    store = await createTestStore();
    await importBytes(store, bytes);
  });

  test("imports with every field of every record", async () => {
    const { visits, savedShrines, customShrines } = readManifestJson(bytes);

    const storedRecords = readManifestJson(await exportBytes(store));

    expect(storedRecords).toMatchObject({ visits, savedShrines, customShrines });
  });

  test("imports with the bytes of every photo", async () => {
    const { "manifest.json": manifest, ...photoFiles } = unzipSync(bytes);

    expect.assertions(2);
    for (const [photoPath, expectedBytes] of Object.entries(photoFiles)) {
      const fileName = getPhotoFileName(path.basename(photoPath, ".jpg"));
      expect(new Uint8Array(await store.photoDirectory.readFile(fileName))).toEqual(expectedBytes);
    }
  });
});
