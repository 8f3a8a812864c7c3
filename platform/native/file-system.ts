import type { Directory, File } from "expo-file-system";

/** `delete` throws when the entry is absent. */
export function deleteIfPresent(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}

export function recreateDirectory(directory: Directory): void {
  deleteIfPresent(directory);
  directory.create();
}
