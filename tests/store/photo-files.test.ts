import fs from "node:fs/promises";
import path from "node:path";

import sharp from "sharp";

import type { ImageService } from "@/platform/file-services";
import {
  createPhoto,
  deleteOrphanPhotoFiles,
  getPhotoFileName,
  getThumbnailFileName,
  storePhotoBytes,
} from "@/store/photo-files";
import { visitDrafts } from "@/store/user-tables";
import { createImageFile, createUnreadableImageFile } from "@/tests/support/image-files";
import { createNodeImages } from "@/tests/support/node-images";
import { createNodePhotoDirectory } from "@/tests/support/node-photo-directory";
import { openNodeSqlite } from "@/tests/support/node-sqlite";
import { createTemporaryDirectory } from "@/tests/support/temporary-files";
import { createTestStore, type TestStore } from "@/tests/support/test-store";
import { createSmallPhoto, listPhotoIds, recordVisit } from "@/tests/support/visit-edits";

let store: TestStore;

beforeEach(async () => {
  store = await createTestStore();
});

async function readMetadata(source: TestStore, fileName: string) {
  return sharp(await source.photoDirectory.readFile(fileName)).metadata();
}

describe("createPhoto", () => {
  test("stores a sideways camera image upright, at 2,048 px and without GPS tags", async () => {
    const image = await createImageFile({
      width: 4032,
      height: 3024,
      orientation: 6,
      hasGps: true,
    });
    const photo = await createPhoto(store, image.uri, { takenAt: "2024-05-16T10:52:38" });

    expect(photo).toMatchObject({ width: 1536, height: 2048, takenAt: "2024-05-16T10:52:38" });
    const metadata = await readMetadata(store, getPhotoFileName(photo.id));
    expect(metadata).toMatchObject({ format: "jpeg", width: 1536, height: 2048 });
    expect(metadata.exif).toBeUndefined();
  });

  test("writes a thumbnail of the cropped area", async () => {
    const { uri } = await createImageFile({ width: 1200, height: 900, format: "png" });
    const crop = { x: 100, y: 0, width: 600, height: 900 };
    const photo = await createPhoto(store, uri, { takenAt: null, crop });

    expect(photo).toMatchObject({ width: 600, height: 900 });
    expect(await readMetadata(store, getThumbnailFileName(photo.id))).toMatchObject({
      width: 400,
      height: 600,
    });
  });

  test("swaps the edges after a quarter turn", async () => {
    const { uri } = await createImageFile({ width: 640, height: 480 });

    expect(await createPhoto(store, uri, { takenAt: null, rotationDegrees: 90 })).toMatchObject({
      width: 480,
      height: 640,
    });
  });

  test("names an unreadable image as the cause", async () => {
    const { uri } = createUnreadableImageFile();

    await expect(createPhoto(store, uri, { takenAt: null })).rejects.toMatchObject({
      cause: "unreadable",
    });
  });

  test("leaves no file when the disk fills up between the photo and its thumbnail", async () => {
    const { moveFile } = store.photoDirectory;
    store.photoDirectory.moveFile = async (uri, fileName) => {
      await moveFile(uri, fileName);
      store.photoDirectory.isDiskFull = true;
    };

    await expect(createSmallPhoto(store)).rejects.toMatchObject({ cause: "diskFull" });
    expect(await store.photoDirectory.listFileNames()).toEqual([]);
  });

  test("releases each image before it decodes the next, also after a failure", async () => {
    const events: string[] = [];
    const nodeImages = createNodeImages();
    const images: ImageService = {
      async decodeImage(uri) {
        events.push("decode");
        return { ...(await nodeImages.decodeImage(uri)), release: () => events.push("release") };
      },
    };
    store = await createTestStore({ images });
    store.photoDirectory.isDiskFull = true;

    await Promise.allSettled([createSmallPhoto(store), createSmallPhoto(store)]);

    expect(events).toEqual(["decode", "release", "decode", "release"]);
  });
});

describe("storePhotoBytes", () => {
  test("keeps the bytes as they are and adds a thumbnail", async () => {
    const bytes = new Uint8Array(await fs.readFile((await createImageFile()).filePath));
    await storePhotoBytes(store, "restored", bytes);

    expect(await store.photoDirectory.readFile(getPhotoFileName("restored"))).toEqual(bytes);
    expect(await readMetadata(store, getThumbnailFileName("restored"))).toMatchObject({
      height: 400,
    });
  });

  test("returns the decoded size", async () => {
    const { filePath } = await createImageFile({ width: 40, height: 30 });
    const bytes = new Uint8Array(await fs.readFile(filePath));

    expect(await storePhotoBytes(store, "restored", bytes)).toEqual({ width: 40, height: 30 });
  });

  test.each([
    ["a truncated JPEG", (bytes: Uint8Array) => bytes.subarray(0, -100)],
    ["a JPEG without its header", (bytes: Uint8Array) => bytes.subarray(100)],
  ])("refuses %s and leaves no file", async (_name, damageBytes) => {
    const bytes = damageBytes(await fs.readFile((await createImageFile()).filePath));

    await expect(storePhotoBytes(store, "restored", bytes)).rejects.toMatchObject({
      cause: "unreadable",
    });
    expect(await store.photoDirectory.listFileNames()).toEqual([]);
  });
});

test("the launch clean-up keeps only the files of rows and of the draft", async () => {
  const [saved, drafted] = [await createSmallPhoto(store), await createSmallPhoto(store)];
  await recordVisit(store, { photos: [saved] });
  await store.database.write("internal", async (transaction) => {
    await transaction.insert(visitDrafts).values({ draft: {}, photoIds: [drafted.id] });
  });
  const expectedNames = await store.photoDirectory.listFileNames();
  await createSmallPhoto(store);

  await deleteOrphanPhotoFiles(store);

  expect(await store.photoDirectory.listFileNames()).toEqual(expectedNames);
});

test("photos still open after the app's data directory has moved", async () => {
  const openStore = (directory: string) =>
    createTestStore({
      connection: openNodeSqlite(path.join(directory, "yashiro.db")),
      photoDirectory: createNodePhotoDirectory(path.join(directory, "photos")),
    });
  const oldDirectory = createTemporaryDirectory();
  await fs.mkdir(path.join(oldDirectory, "photos"));
  const oldStore = await openStore(oldDirectory);
  const visitId = await recordVisit(oldStore, { photos: [await createSmallPhoto(oldStore)] });
  await oldStore.database.close();

  const newDirectory = path.join(createTemporaryDirectory(), "moved");
  await fs.rename(oldDirectory, newDirectory);
  const newStore = await openStore(newDirectory);
  await deleteOrphanPhotoFiles(newStore);

  const [photoId] = await listPhotoIds(newStore, visitId);
  expect(await readMetadata(newStore, getPhotoFileName(photoId!))).toMatchObject({ width: 40 });
});
