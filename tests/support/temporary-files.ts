import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const directories: string[] = [];

export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), "yashiro-"));
  directories.push(directory);
  return directory;
}

/** Returns the path of the new file, which has a directory of its own. */
export function writeTemporaryFile(fileName: string, content: Uint8Array | string): string {
  const filePath = path.join(createTemporaryDirectory(), fileName);
  writeFileSync(filePath, content);
  return filePath;
}

/** Jest calls this after each test file; a script calls it before it exits. */
export function removeTemporaryDirectories(): void {
  for (const directory of directories.splice(0)) {
    rmSync(directory, { recursive: true, force: true });
  }
}
