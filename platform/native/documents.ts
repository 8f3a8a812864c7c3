import { delay } from "es-toolkit";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import type { DocumentReader, DocumentService, DocumentWriter } from "@/platform/file-services";
import { deleteIfPresent, recreateDirectory } from "@/platform/native/file-system";

const PICKED_FILE_NAME = "picked-document";
const EXPORT_DIRECTORY_NAME = "export";
/** Where expo-image-picker and expo-image-manipulator write, inside the cache directory. */
const IMAGE_DIRECTORY_NAMES = ["ImagePicker", "ImageManipulator"];

/** Returns a private, seekable copy of the picked document. */
async function cacheDocument(uri: string): Promise<File> {
  const cachedFile = new File(Paths.cache, PICKED_FILE_NAME);
  try {
    // iOS returns a temporary copy. Android returns the user's own file, possibly as a pipe.
    if (Platform.OS === "ios") await new File(uri).move(cachedFile, { overwrite: true });
    else await new File(uri).copy(cachedFile, { overwrite: true });
    return cachedFile;
  } catch (error) {
    deleteIfPresent(cachedFile);
    throw error;
  }
}

async function pickDocument(): Promise<DocumentReader | null> {
  // Android makes the picker's own cache copy on the main thread, which a large file would block.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  if (!assets?.[0]) return null;

  const file = await cacheDocument(assets[0].uri);
  const handle = file.open(FileMode.ReadOnly);
  return {
    byteCount: file.size,
    async read(offset, length) {
      // The handle is synchronous, so a loop over a large file would otherwise block input.
      await delay(0);
      handle.offset = offset;
      return handle.readBytes(length);
    },
    async close() {
      handle.close();
      deleteIfPresent(file);
    },
  };
}

async function createDocument(fileName: string): Promise<DocumentWriter> {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  recreateDirectory(directory);
  const file = new File(directory, fileName);
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  return {
    write: async (bytes) => handle.writeBytes(bytes),
    async finish() {
      handle.close();
      return file.uri;
    },
    async discard() {
      handle.close();
      deleteIfPresent(file);
    },
  };
}

async function deleteTemporaryFiles(): Promise<void> {
  deleteIfPresent(new File(Paths.cache, PICKED_FILE_NAME));
  for (const name of [EXPORT_DIRECTORY_NAME, ...IMAGE_DIRECTORY_NAMES]) {
    deleteIfPresent(new Directory(Paths.cache, name));
  }
}

export const documents: DocumentService = {
  pickDocument,
  createDocument,
  deleteTemporaryFiles,
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
