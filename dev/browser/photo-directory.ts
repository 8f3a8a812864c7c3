import { createStore, del, entries, set } from "idb-keyval";

import type { SimulatedDevice } from "@/dev/stand-ins/simulated-device";
import type { PhotoDirectory } from "@/platform/file-services";

import { assertFreeSpace, getFreeByteCount } from "./disk-space";

const MISSING_FILE_URI = "data:,";

/** Keeps photos in IndexedDB. `getUri` is synchronous, so each file gets an object URL at launch. */
export async function openPhotoDirectory(device: SimulatedDevice): Promise<PhotoDirectory> {
  const storage = createStore("yashiro-photos", "files");
  const files = new Map<string, { blob: Blob; uri: string }>();

  function registerFile(fileName: string, blob: Blob): void {
    files.set(fileName, { blob, uri: URL.createObjectURL(blob) });
  }

  function getBlob(fileName: string): Blob {
    const file = files.get(fileName);
    if (!file) throw new Error(`ENOENT: no photo file named ${fileName}`);
    return file.blob;
  }

  async function storeFile(fileName: string, blob: Blob): Promise<void> {
    assertFreeSpace(device);
    await set(fileName, blob, storage);
    registerFile(fileName, blob);
  }

  for (const [fileName, blob] of await entries<string, Blob>(storage)) registerFile(fileName, blob);

  return {
    getUri: (fileName) => files.get(fileName)?.uri ?? MISSING_FILE_URI,
    listFileNames: async () => [...files.keys()],
    moveFile: async (temporaryUri, fileName) =>
      storeFile(fileName, await (await fetch(temporaryUri)).blob()),
    readFile: async (fileName) => new Uint8Array(await getBlob(fileName).arrayBuffer()),
    writeFile: (fileName, bytes) =>
      storeFile(fileName, new Blob([bytes.slice()], { type: "image/jpeg" })),
    async deleteFile(fileName) {
      await del(fileName, storage);
      files.delete(fileName);
    },
    createUploadPart: async (fileName) => getBlob(fileName),
    getFreeByteCount: async () => getFreeByteCount(device),
  };
}
