import type { ImageService, PhotoDirectory } from "@/platform/file-services";
import type { Database } from "@/store/database";

/** What the functions that change user data need. Read-only queries take a `QueryBuilder`. */
export type Store = {
  database: Database;
  photoDirectory: PhotoDirectory;
  images: ImageService;
  createUuid(): string;
  /** Returns milliseconds since the Unix epoch. */
  getTime(): number;
};
