import AsyncStorage from "@react-native-async-storage/async-storage";

import type { PlatformServices } from "@/platform/services";
import { installBundledCatalogue } from "@/store/catalogue/install-catalogue";
import { openDatabase } from "@/store/database";
import { deleteOrphanPhotoFiles } from "@/store/photo-files";
import type { Store } from "@/store/store";
import { createCatalogueUpdater, type CatalogueUpdater } from "@/sync/catalogue-updater";
import { createSyncEngine, type SyncEngine } from "@/sync/sync-engine";

/** The objects that live as long as the app does. */
export type Runtime = { store: Store; syncEngine: SyncEngine; catalogueUpdater: CatalogueUpdater };

const runtimes = new WeakMap<PlatformServices, Promise<Runtime>>();

async function createRuntime(services: PlatformServices): Promise<Runtime> {
  const { photoDirectory, images, createUuid, http, tokenStorage, network } = services;
  const getTime = (): number => Date.now();
  const database = await openDatabase(await services.openSqlite());
  const store: Store = { database, photoDirectory, images, createUuid, getTime };
  const syncEngine = createSyncEngine({ store, http, tokenStorage, network });

  try {
    await installBundledCatalogue(database);
    // This runs before sync and the editor can create a file that no row points at yet.
    await deleteOrphanPhotoFiles(store);
  } catch (error) {
    await database.close();
    throw error;
  }

  const catalogueUpdater = createCatalogueUpdater({
    database,
    http,
    getTime,
    storage: AsyncStorage,
  });
  return { store, syncEngine, catalogueUpdater };
}

/**
 * Creates the runtime once per process. The root mounts again after an unexpected error and when
 * Android recreates the activity, while an import or a catalogue update can still be writing.
 */
export function getRuntime(services: PlatformServices): Promise<Runtime> {
  const runtime =
    runtimes.get(services) ??
    createRuntime(services).catch((error: unknown) => {
      runtimes.delete(services);
      throw error;
    });
  runtimes.set(services, runtime);
  return runtime;
}
