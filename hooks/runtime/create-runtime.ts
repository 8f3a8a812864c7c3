import type { PlatformServices } from "@/platform/services";
import { openDatabase } from "@/store/database";
import type { Store } from "@/store/store";

/** The objects that live as long as the app does. */
export type Runtime = { store: Store };

export async function createRuntime(services: PlatformServices): Promise<Runtime> {
  const { photoDirectory, images, createUuid } = services;
  const database = await openDatabase(await services.openSqlite());
  const store: Store = { database, photoDirectory, images, createUuid, getTime: Date.now };
  return { store };
}
