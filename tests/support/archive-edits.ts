import fs from "node:fs/promises";
import path from "node:path";

import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from "fflate";

import { createTemporaryDirectory } from "./temporary-files";

export async function writeTemporaryFile(bytes: Uint8Array) {
  const filePath = path.join(createTemporaryDirectory(), "archive.zip");
  await fs.writeFile(filePath, bytes);
  return filePath;
}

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
