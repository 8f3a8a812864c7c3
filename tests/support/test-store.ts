import { randomUUID } from "node:crypto";

import { openDatabase } from "@/store/database";
import type { SqliteConnection } from "@/store/sqlite-connection";
import type { Store } from "@/store/store";

import { createNodeImages } from "./node-images";
import { createNodePhotoDirectory, type NodePhotoDirectory } from "./node-photo-directory";
import { openNodeSqlite } from "./node-sqlite";

export type TestStore = Store & { photoDirectory: NodePhotoDirectory };

export type TestStoreOptions = Partial<Omit<TestStore, "database">> & {
  connection?: SqliteConnection;
};

/** Returns a migrated, empty store on real SQLite and real files. It has no catalogue. */
export async function createTestStore({
  connection = openNodeSqlite(),
  photoDirectory = createNodePhotoDirectory(),
  images = createNodeImages(),
  createUuid = randomUUID,
  getTime = () => Date.now(),
}: TestStoreOptions = {}): Promise<TestStore> {
  return { database: await openDatabase(connection), photoDirectory, images, createUuid, getTime };
}
