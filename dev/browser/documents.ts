import type { SimulatedDevice } from "@/dev/stand-ins/simulated-device";
import type { DocumentReader, DocumentService } from "@/platform/file-services";

import { assertFreeSpace } from "./disk-space";
import { chooseFiles } from "./file-input";

const DIRECTORY_NAME = "documents";

function createReader(file: File): DocumentReader {
  return {
    byteCount: file.size,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    close: async () => {},
  };
}

async function createEmptyDirectory(): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  await root.getDirectoryHandle(DIRECTORY_NAME, { create: true });
  await root.removeEntry(DIRECTORY_NAME, { recursive: true });
  return root.getDirectoryHandle(DIRECTORY_NAME, { create: true });
}

/** Streams documents to the origin's private file system. Sharing downloads the file. */
export function createDocuments(device: SimulatedDevice): DocumentService {
  const fileNamesByUri = new Map<string, string>();
  return {
    async pickDocument() {
      const [file] = await chooseFiles({ accept: "", multiple: false });
      return file ? createReader(file) : null;
    },
    async createDocument(fileName) {
      const directory = await createEmptyDirectory();
      const handle = await directory.getFileHandle(fileName, { create: true });
      const stream = await handle.createWritable();
      return {
        async write(bytes) {
          assertFreeSpace(device);
          await stream.write(bytes.slice());
        },
        async finish() {
          await stream.close();
          const uri = URL.createObjectURL(await handle.getFile());
          fileNamesByUri.set(uri, fileName);
          return uri;
        },
        async discard() {
          await stream.abort();
          await directory.removeEntry(fileName);
        },
      };
    },
    deleteTemporaryFiles: async () => void (await createEmptyDirectory()),
    async shareFile(uri) {
      if (!device.switches.getState().canOpenApps) throw new Error(`No app can receive ${uri}.`);
      const download = fileNamesByUri.get(uri) ?? "photo.jpg";
      Object.assign(document.createElement("a"), { href: uri, download }).click();
    },
  };
}
