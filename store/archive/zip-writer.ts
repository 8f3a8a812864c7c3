import { Zip, ZipDeflate, ZipPassThrough } from "fflate";

import type { DocumentWriter } from "@/platform/file-services";

export type ZipWriter = {
  addEntry(path: string, bytes: Uint8Array, method: "stored" | "deflated"): Promise<void>;
  /** Writes the central directory. */
  finish(): Promise<void>;
};

/** Holds one entry's bytes at a time. fflate switches to ZIP64 past 4 GB or 65,535 entries. */
export function createZipWriter(document: DocumentWriter): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) await document.write(chunk);
  }

  return {
    async addEntry(path, bytes, method) {
      const entry = method === "stored" ? new ZipPassThrough(path) : new ZipDeflate(path);
      zip.add(entry);
      entry.push(bytes, true);
      await flushChunks();
    },
    async finish() {
      zip.end();
      await flushChunks();
    },
  };
}
