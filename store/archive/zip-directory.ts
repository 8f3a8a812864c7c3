import { strFromU8 } from "fflate";

import { ArchiveError, assertWithinLimit } from "@/model/archive/archive-error";
import type { DocumentReader } from "@/platform/file-services";

// fflate reads a ZIP file either whole or as a stream that cannot find the end of a stored entry
// reliably, so this module reads the central directory. The offsets are those of PKWARE's APPNOTE.

export type ZipEntry = {
  /** With forward slashes. Bytes outside ASCII are read as Latin-1. */
  path: string;
  isEncrypted: boolean;
  compressionMethod: number;
  checksum: number;
  byteCount: number;
  compressedByteCount: number;
  headerOffset: number;
};

type RecordLayout = { signature: number; byteCount: number };

export const LOCAL_HEADER = { signature: 0x04034b50, byteCount: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, byteCount: 46 };
const END_RECORD = { signature: 0x06054b50, byteCount: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, byteCount: 20 };
const ZIP64_END_RECORD = { signature: 0x06064b50, byteCount: 56 };

const MAX_COMMENT_BYTE_COUNT = 0xffff;
const ZIP64_FIELD_ID = 1;
/** Stands in a 32-bit field whose value is in the ZIP64 extra field. */
const ZIP64_PLACEHOLDER = 0xffffffff;
/** Enough for the largest archive after macOS has added a metadata entry for each file. */
const MAX_DIRECTORY_BYTE_COUNT = 40_000_000;

/** Throws "damaged" if the file ends before the range does. */
export async function readRange(
  document: DocumentReader,
  offset: number,
  byteCount: number,
): Promise<Uint8Array> {
  if (offset + byteCount > document.byteCount) {
    throw new ArchiveError("damaged", `${byteCount} bytes at ${offset} exceed the file.`);
  }
  return byteCount === 0 ? new Uint8Array() : document.read(offset, byteCount);
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

function hasRecord(view: DataView, offset: number, record: RecordLayout): boolean {
  const isInside = offset >= 0 && offset + record.byteCount <= view.byteLength;
  return isInside && view.getUint32(offset, true) === record.signature;
}

export async function readRecord(
  document: DocumentReader,
  offset: number,
  record: RecordLayout,
): Promise<DataView> {
  const view = createView(await readRange(document, offset, record.byteCount));
  if (hasRecord(view, 0, record)) return view;
  throw new ArchiveError("damaged", `The record at offset ${offset} has a wrong signature.`);
}

/** A truncated archive still starts with "PK", or has no bytes at all. */
async function createMissingEndError(document: DocumentReader): Promise<ArchiveError> {
  const start = strFromU8(await readRange(document, 0, Math.min(2, document.byteCount)), true);
  const cause = "PK".startsWith(start) ? "damaged" : "foreign";
  return new ArchiveError(cause, "The file has no end of central directory record.");
}

async function locateDirectory(
  document: DocumentReader,
): Promise<{ offset: number; byteCount: number }> {
  const tailByteCount = Math.min(
    document.byteCount,
    ZIP64_LOCATOR.byteCount + END_RECORD.byteCount + MAX_COMMENT_BYTE_COUNT,
  );
  const tailOffset = document.byteCount - tailByteCount;
  const tail = createView(await readRange(document, tailOffset, tailByteCount));
  let endOffset = tailByteCount - END_RECORD.byteCount;
  while (endOffset >= 0 && !hasRecord(tail, endOffset, END_RECORD)) endOffset -= 1;
  if (endOffset < 0) throw await createMissingEndError(document);

  const locatorOffset = endOffset - ZIP64_LOCATOR.byteCount;
  if (hasRecord(tail, locatorOffset, ZIP64_LOCATOR)) {
    const end = await readRecord(document, getUint64(tail, locatorOffset + 8), ZIP64_END_RECORD);
    return { byteCount: getUint64(end, 40), offset: getUint64(end, 48) };
  }
  return {
    byteCount: tail.getUint32(endOffset + 12, true),
    offset: tail.getUint32(endOffset + 16, true),
  };
}

function listZip64Values(extraFields: DataView): number[] {
  const values: number[] = [];
  for (let offset = 0; offset + 4 <= extraFields.byteLength;) {
    const endOffset = offset + 4 + extraFields.getUint16(offset + 2, true);
    if (extraFields.getUint16(offset, true) === ZIP64_FIELD_ID) {
      const lastOffset = Math.min(endOffset, extraFields.byteLength) - 8;
      for (let valueOffset = offset + 4; valueOffset <= lastOffset; valueOffset += 8) {
        values.push(getUint64(extraFields, valueOffset));
      }
    }
    offset = endOffset;
  }
  return values;
}

/** Parses the header at the start of `bytes`. */
function parseHeader(bytes: Uint8Array): { entry: ZipEntry; headerByteCount: number } {
  const header = createView(bytes);
  if (!hasRecord(header, 0, DIRECTORY_HEADER)) {
    throw new ArchiveError("damaged", "A central directory header has a wrong signature.");
  }
  const extraOffset = DIRECTORY_HEADER.byteCount + header.getUint16(28, true);
  const commentOffset = extraOffset + header.getUint16(30, true);
  const path = strFromU8(bytes.subarray(DIRECTORY_HEADER.byteCount, extraOffset), true);
  const zip64Values = listZip64Values(createView(bytes.subarray(extraOffset, commentOffset)));

  function getWideField(offset: number): number {
    const value = header.getUint32(offset, true);
    return value === ZIP64_PLACEHOLDER ? (zip64Values.shift() ?? value) : value;
  }

  const entry = {
    path: path.replace(/\\/g, "/"),
    isEncrypted: (header.getUint16(8, true) & 1) === 1,
    compressionMethod: header.getUint16(10, true),
    checksum: header.getInt32(16, true),
    // The ZIP64 values are in the order of these three fields.
    byteCount: getWideField(24),
    compressedByteCount: getWideField(20),
    headerOffset: getWideField(42),
  };
  return { entry, headerByteCount: commentOffset + header.getUint16(32, true) };
}

export async function listZipEntries(document: DocumentReader): Promise<ZipEntry[]> {
  const { offset, byteCount } = await locateDirectory(document);
  assertWithinLimit("The central directory's size", byteCount, MAX_DIRECTORY_BYTE_COUNT);
  const directory = await readRange(document, offset, byteCount);

  const entries: ZipEntry[] = [];
  for (let headerOffset = 0; headerOffset < directory.length;) {
    const { entry, headerByteCount } = parseHeader(directory.subarray(headerOffset));
    entries.push(entry);
    headerOffset += headerByteCount;
  }
  return entries;
}
