import CRC32 from "crc-32";
import { deflateSync, Zip, type ZipInputFile } from "fflate";

import type { DocumentWriter } from "@/platform/file-services";
import { COMPRESSION_METHODS } from "@/store/archive/zip-entry";

/** Level 0 only frames the bytes, which suits a JPEG. */
const DEFLATE_LEVELS = { photo: 0, text: 6 } as const;

type ZipWriter = {
  addEntry(path: string, bytes: Uint8Array, kind: keyof typeof DEFLATE_LEVELS): Promise<void>;
  /** Writes the central directory. */
  finish(): Promise<void>;
};

/**
 * Holds one entry's bytes at a time. fflate switches to ZIP64 past 4 GB or 65,535 entries.
 * Every entry uses Deflate, because fflate writes data descriptors, and Java's `ZipInputStream`
 * rejects a stored entry that has one.
 */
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
    async addEntry(path, bytes, kind) {
      // `Zip` retains every entry, so a `ZipDeflate` would keep its buffers until the end.
      const entry: ZipInputFile = {
        filename: path,
        size: bytes.length,
        crc: CRC32.buf(bytes),
        compression: COMPRESSION_METHODS.deflated,
      };
      zip.add(entry);
      entry.ondata?.(null, deflateSync(bytes, { level: DEFLATE_LEVELS[kind] }), true);
      await flushChunks();
    },
    async finish() {
      zip.end();
      await flushChunks();
    },
  };
}
