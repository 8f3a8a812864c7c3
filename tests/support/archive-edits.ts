import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from "fflate";

const DIRECTORY_OFFSETS = { flags: 8, method: 10, byteCount: 24 };
const DIRECTORY_HEADER_BYTE_COUNT = 46;

/** Extracts the archive, lets `editFiles` change the files, and compresses them again. */
export function rewriteFiles(bytes: Uint8Array, editFiles: (files: Unzipped) => void) {
  const files = unzipSync(bytes);
  editFiles(files);
  return zipSync(files);
}

export function readManifestJson(bytes: Uint8Array) {
  return JSON.parse(strFromU8(unzipSync(bytes)["manifest.json"]));
}

export function rewriteManifest(
  bytes: Uint8Array,
  editManifest: (manifest: ReturnType<typeof readManifestJson>) => void,
) {
  const manifest = readManifestJson(bytes);
  editManifest(manifest);
  return rewriteFiles(bytes, (files) => {
    files["manifest.json"] = strToU8(JSON.stringify(manifest));
  });
}

/** Overwrites a field in the central directory header of the entry at `entryPath`. */
export function patchHeader(
  archive: Uint8Array,
  entryPath: string,
  field: keyof typeof DIRECTORY_OFFSETS,
  value: number,
) {
  const copy = Buffer.from(archive);
  const offset =
    copy.lastIndexOf(entryPath) - DIRECTORY_HEADER_BYTE_COUNT + DIRECTORY_OFFSETS[field];
  copy.writeUIntLE(value, offset, field === "byteCount" ? 4 : 2);
  return new Uint8Array(copy);
}
