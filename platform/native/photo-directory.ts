import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

import type { PhotoDirectory } from "@/platform/file-services";
import { deleteIfPresent, recreateDirectory } from "@/platform/native/file-system";

export function createPhotoDirectory(): PhotoDirectory {
  const directory = new Directory(Paths.document, "photos");
  // A move between siblings is an atomic rename, whereas a move from the cache may be a copy.
  const stagingDirectory = new Directory(Paths.document, "photos-staging");
  let isPrepared = false;

  // Runs on the first write, so that a full disk fails that write and not the launch.
  function prepareDirectories(): void {
    if (isPrepared) return;
    directory.create({ idempotent: true });
    recreateDirectory(stagingDirectory);
    isPrepared = true;
  }

  function getFile(fileName: string): File {
    return new File(directory, fileName);
  }

  async function createFileAtomically(
    fileName: string,
    writeContent: (stagingFile: File) => Promise<void> | void,
  ): Promise<void> {
    prepareDirectories();
    const stagingFile = new File(stagingDirectory, randomUUID());
    try {
      await writeContent(stagingFile);
      await stagingFile.move(getFile(fileName), { overwrite: true });
    } catch (error) {
      deleteIfPresent(stagingFile);
      throw error;
    }
  }

  return {
    getUri: (fileName) => getFile(fileName).uri,
    listFileNames: async () => (directory.exists ? directory.list().map(({ name }) => name) : []),
    moveFile: (temporaryUri, fileName) =>
      createFileAtomically(fileName, (stagingFile) => new File(temporaryUri).move(stagingFile)),
    readFile: async (fileName) => getFile(fileName).bytes(),
    writeFile: (fileName, bytes) =>
      createFileAtomically(fileName, (stagingFile) => stagingFile.write(bytes)),
    deleteFile: async (fileName) => deleteIfPresent(getFile(fileName)),
    async createUploadPart(fileName) {
      const file = getFile(fileName);
      // XMLHttpRequest would report a missing file as a network error, which is retried.
      if (!file.exists) throw new Error(`The photo file ${fileName} does not exist.`);
      return { uri: file.uri, name: fileName, type: "image/jpeg" };
    },
    getFreeByteCount: async () => Paths.availableDiskSpace,
  };
}
