import CRC32 from "crc-32";
import { attempt } from "es-toolkit";
import { Inflate } from "fflate";

import { ArchiveError, assertWithinLimit } from "@/model/archive/archive-error";
import type { DocumentReader } from "@/platform/file-services";
import { LOCAL_HEADER, readRange, readRecord, type ZipEntry } from "@/store/archive/zip-directory";

export const COMPRESSION_METHODS = { stored: 0, deflated: 8 };

/** Deflate expands at most 1,032 times, so one slice yields under 17 MB whatever it holds. */
const INFLATE_SLICE_BYTE_COUNT = 16 * 1024;

/** Deflate adds a few bytes per block to data that it cannot compress. */
const MAX_DEFLATE_GROWTH = 1.01;

function getFileName({ path }: ZipEntry): string {
  return path.slice(path.lastIndexOf("/") + 1);
}

/** Refuses an entry from its header alone. Call it before `readZipEntry`. */
export function assertReadableEntry(entry: ZipEntry, maxByteCount: number): void {
  const { path, isEncrypted, compressionMethod, byteCount, compressedByteCount } = entry;
  if (isEncrypted || !Object.values(COMPRESSION_METHODS).includes(compressionMethod)) {
    const detail = `${path} has isEncrypted ${isEncrypted} and method ${compressionMethod}.`;
    throw new ArchiveError("unsupported", detail);
  }
  const largerByteCount = Math.max(byteCount, compressedByteCount / MAX_DEFLATE_GROWTH);
  assertWithinLimit(`The size of ${path}`, largerByteCount, maxByteCount, getFileName(entry));
}

/** Throws as soon as the output exceeds `byteCount`, since a header can understate the size. */
function inflateBytes(compressed: Uint8Array, byteCount: number): Uint8Array {
  const output = new Uint8Array(byteCount);
  let outputOffset = 0;
  const inflater = new Inflate((chunk) => {
    output.set(chunk, outputOffset);
    outputOffset += chunk.length;
  });
  for (let offset = 0; offset < compressed.length; offset += INFLATE_SLICE_BYTE_COUNT) {
    const endOffset = offset + INFLATE_SLICE_BYTE_COUNT;
    inflater.push(compressed.subarray(offset, endOffset), endOffset >= compressed.length);
  }
  return output.subarray(0, outputOffset);
}

/** Returns the entry's bytes after verifying their size and checksum, which fflate does not do. */
export async function readZipEntry(document: DocumentReader, entry: ZipEntry): Promise<Uint8Array> {
  const header = await readRecord(document, entry.headerOffset, LOCAL_HEADER);
  const headerByteCount =
    LOCAL_HEADER.byteCount + header.getUint16(26, true) + header.getUint16(28, true);
  const dataOffset = entry.headerOffset + headerByteCount;
  const data = await readRange(document, dataOffset, entry.compressedByteCount);

  const isStored = entry.compressionMethod === COMPRESSION_METHODS.stored;
  const [inflateError, bytes] = attempt(() =>
    isStored ? data : inflateBytes(data, entry.byteCount),
  );
  if (bytes?.length === entry.byteCount && CRC32.buf(bytes) === entry.checksum) return bytes;
  const detail = `${entry.path}: ${inflateError ?? "wrong size or checksum"}`;
  throw new ArchiveError("damaged", detail, getFileName(entry));
}
