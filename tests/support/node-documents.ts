import fs from "node:fs/promises";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

import type { DocumentReader, DocumentService } from "@/platform/file-services";

import { createTemporaryDirectory } from "./temporary-files";

type NodeDocuments = DocumentService & {
  /** The file that `pickDocument` returns; null stands for a cancelled picker. */
  pickedFilePath: string | null;
  sharedFiles: { filePath: string; mimeType: string }[];
};

async function openDocumentReader(filePath: string): Promise<DocumentReader> {
  const file = await fs.open(filePath, "r");
  const { size } = await file.stat();
  return {
    byteCount: size,
    async read(offset, length) {
      const bytes = new Uint8Array(length);
      const { bytesRead } = await file.read(bytes, 0, length, offset);
      return bytes.subarray(0, bytesRead);
    },
    close: () => file.close(),
  };
}

export function createNodeDocuments(): NodeDocuments {
  const documents: NodeDocuments = {
    pickedFilePath: null,
    sharedFiles: [],
    pickDocument: async () =>
      documents.pickedFilePath === null ? null : openDocumentReader(documents.pickedFilePath),
    async createDocument(fileName) {
      // Earlier documents stay, so that a test can compare two exports.
      const filePath = path.join(createTemporaryDirectory(), fileName);
      const file = await fs.open(filePath, "w");
      return {
        write: (bytes) => file.appendFile(bytes),
        async finish() {
          await file.close();
          return pathToFileURL(filePath).href;
        },
        async discard() {
          await file.close();
          await fs.rm(filePath);
        },
      };
    },
    async deleteTemporaryFiles() {
      documents.sharedFiles = [];
    },
    async shareFile(uri, mimeType) {
      documents.sharedFiles.push({ filePath: fileURLToPath(uri), mimeType });
    },
  };
  return documents;
}
