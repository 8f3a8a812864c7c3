import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { documents } from "@/platform/native/documents";
import { closeHandle, files, resetFileSystem } from "@/tests/platform/support/file-system-mock";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => require("@/tests/platform/support/file-system-mock"));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const PICKED_URI = Platform.OS === "ios" ? "file:///inbox/backup.zip" : "content://downloads/1";

async function pickDocument() {
  files.set(PICKED_URI, Uint8Array.of(0, 1, 2, 3, 4));
  const assets = [{ uri: PICKED_URI, name: "backup.zip", lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  return (await documents.pickDocument())!;
}

beforeEach(() => {
  resetFileSystem();
  jest.clearAllMocks();
});

test("resolves to null when the user cancels the picker", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await documents.pickDocument()).toBeNull();
});

test("does not let the picker copy the file on the main thread", async () => {
  await pickDocument();

  expect(getDocumentAsync).toHaveBeenCalledWith({ copyToCacheDirectory: false });
});

test("reads concurrent ranges of the picked file", async () => {
  const reader = await pickDocument();

  expect(reader.byteCount).toBe(5);
  expect(await Promise.all([reader.read(3, 2), reader.read(0, 1)])).toEqual([
    Uint8Array.of(3, 4),
    Uint8Array.of(0),
  ]);
});

test("deletes every temporary copy on close, and never the user's own file", async () => {
  const reader = await pickDocument();
  await reader.close();

  expect(closeHandle).toHaveBeenCalledTimes(1);
  expect([...files.keys()]).toEqual(Platform.OS === "ios" ? [] : [PICKED_URI]);
});

test("writes chunks in order to a file of the given name", async () => {
  const writer = await documents.createDocument("visits.csv");
  await writer.write(Uint8Array.of(1));
  await writer.write(Uint8Array.of(2));

  expect(await writer.finish()).toBe("file:///cache/export/visits.csv");
  expect([...files.values()]).toEqual([Uint8Array.of(1, 2)]);
});

test("replaces the previous document", async () => {
  await (await documents.createDocument("backup.zip")).finish();
  const uri = await (await documents.createDocument("visits.csv")).finish();

  expect([...files.keys()]).toEqual([uri]);
});

test("closes and deletes a discarded document", async () => {
  await (await documents.createDocument("backup.zip")).discard();

  expect(closeHandle).toHaveBeenCalledTimes(1);
  expect(files.size).toBe(0);
});

test("deleting temporary files removes the last export", async () => {
  await (await documents.createDocument("backup.zip")).finish();

  await documents.deleteTemporaryFiles();

  expect(files.size).toBe(0);
});

test("shares a file with its MIME type", async () => {
  await documents.shareFile("file:///cache/export/visits.csv", "text/csv");

  expect(shareAsync).toHaveBeenCalledWith("file:///cache/export/visits.csv", {
    mimeType: "text/csv",
  });
});
