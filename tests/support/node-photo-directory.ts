import { Blob } from "node:buffer";
import { readdirSync } from "node:fs";
import fs from "node:fs/promises";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

import type { PhotoDirectory, UploadPart } from "@/platform/file-services";

import { createTemporaryDirectory } from "./temporary-files";

export type NodePhotoDirectory = PhotoDirectory & {
  /** While true, writes fail with ENOSPC and no space is free. */
  isDiskFull: boolean;
};

const FREE_BYTE_COUNT = 64 * 1024 ** 3;

export function createNodePhotoDirectory(
  directory = createTemporaryDirectory(),
): NodePhotoDirectory {
  const getPath = (fileName: string) => path.join(directory, fileName);

  function assertFreeSpace() {
    if (photoDirectory.isDiskFull) throw new Error("ENOSPC: no space left on device");
  }

  const photoDirectory: NodePhotoDirectory = {
    isDiskFull: false,
    getUri: (fileName) => pathToFileURL(getPath(fileName)).href,
    // Synchronous, so that a running app cannot update outside act while a test lists the files.
    listFileNames: async () => [...readdirSync(directory)].sort(),
    async moveFile(temporaryUri, fileName) {
      assertFreeSpace();
      await fs.rename(fileURLToPath(temporaryUri), getPath(fileName));
    },
    readFile: async (fileName) => new Uint8Array(await fs.readFile(getPath(fileName))),
    async writeFile(fileName, bytes) {
      assertFreeSpace();
      await fs.writeFile(getPath(fileName), bytes);
    },
    deleteFile: (fileName) => fs.rm(getPath(fileName), { force: true }),
    createUploadPart: async (fileName) =>
      new Blob([await fs.readFile(getPath(fileName))], { type: "image/jpeg" }) as UploadPart,
    getFreeByteCount: async () => (photoDirectory.isDiskFull ? 0 : FREE_BYTE_COUNT),
  };
  return photoDirectory;
}
