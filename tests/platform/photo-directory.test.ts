import { createPhotoDirectory } from "@/platform/native/photo-directory";
import { Directory, File, files, resetFileSystem } from "@/tests/platform/support/file-system-mock";

jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("expo-file-system", () => require("@/tests/platform/support/file-system-mock"));

const BYTES = Uint8Array.of(1, 2, 3);
const PHOTO_URI = "file:///documents/photos/a.jpg";

beforeEach(resetFileSystem);
afterEach(() => jest.restoreAllMocks());

test("lists nothing before the first photo is saved", async () => {
  expect(await createPhotoDirectory().listFileNames()).toEqual([]);
});

test("lists and reads a written file", async () => {
  const photoDirectory = createPhotoDirectory();
  await photoDirectory.writeFile("a.jpg", BYTES);

  expect(await photoDirectory.listFileNames()).toEqual(["a.jpg"]);
  expect(await photoDirectory.readFile("a.jpg")).toEqual(BYTES);
});

test("moves a temporary file over an existing one", async () => {
  const photoDirectory = createPhotoDirectory();
  await photoDirectory.writeFile("a.jpg", Uint8Array.of(9));
  files.set("file:///cache/output.jpg", BYTES);
  await photoDirectory.moveFile("file:///cache/output.jpg", "a.jpg");

  expect([...files]).toEqual([[PHOTO_URI, BYTES]]);
});

test("keeps the old file and leaves no partial one when a write fails", async () => {
  const photoDirectory = createPhotoDirectory();
  await photoDirectory.writeFile("a.jpg", BYTES);
  jest.spyOn(File.prototype, "write").mockImplementation(function (this: File, bytes) {
    files.set(this.uri, bytes.slice(0, 1));
    throw new Error("ENOSPC");
  });

  await expect(photoDirectory.writeFile("a.jpg", Uint8Array.of(7, 8))).rejects.toThrow("ENOSPC");
  expect([...files]).toEqual([[PHOTO_URI, BYTES]]);
});

test("removes the partial file of a write that a kill interrupted", async () => {
  new Directory("file:///documents/photos-staging").create();
  files.set("file:///documents/photos-staging/partial", BYTES);
  await createPhotoDirectory().writeFile("a.jpg", BYTES);

  expect([...files.keys()]).toEqual([PHOTO_URI]);
});

test("keeps the photos of an earlier launch", async () => {
  await createPhotoDirectory().writeFile("a.jpg", BYTES);
  await createPhotoDirectory().writeFile("b.jpg", BYTES);

  expect(await createPhotoDirectory().listFileNames()).toEqual(["a.jpg", "b.jpg"]);
});

test("deletes a file, and does nothing the second time", async () => {
  const photoDirectory = createPhotoDirectory();
  await photoDirectory.writeFile("a.jpg", BYTES);
  await photoDirectory.deleteFile("a.jpg");
  await photoDirectory.deleteFile("a.jpg");

  expect(files.size).toBe(0);
});

test("uploads a file by its URI, without reading it", async () => {
  files.set(PHOTO_URI, BYTES);

  expect(await createPhotoDirectory().createUploadPart("a.jpg")).toEqual({
    uri: PHOTO_URI,
    name: "a.jpg",
    type: "image/jpeg",
  });
});

test("refuses to upload a missing file", async () => {
  await expect(createPhotoDirectory().createUploadPart("a.jpg")).rejects.toThrow("a.jpg");
});

test("reports the free disk space", async () => {
  expect(await createPhotoDirectory().getFreeByteCount()).toBe(500);
});
