import { create } from "axios";

import { getPhotoFileName } from "@/store/photo-files";
import { isLiveVisit, visits } from "@/store/user-tables";
import { attachPhotos } from "@/store/visits";
import type { ChooseLocalData } from "@/sync/account-actions";
import { createSyncEngine } from "@/sync/sync-engine";

import { createMemoryTokenStorage } from "./memory-token-storage";
import { createTestStore, type TestStoreOptions } from "./test-store";

export type Backend = { apiUrl: string; waitForCode(email: string): Promise<string> };

export type TestDevice = Awaited<ReturnType<typeof startTestDevice>>;

export type TestDeviceOptions = TestStoreOptions & { concurrency?: number; token?: string };

const refuseChoice: ChooseLocalData = () => {
  throw new Error("chooseLocalData was not expected to be called.");
};

/** A phone without screens: the real store and the real engine, with its own clock and network. */
export async function startTestDevice(backend: Backend, options: TestDeviceOptions = {}) {
  const clock = { offsetMs: 0 };
  const store = await createTestStore({ getTime: () => Date.now() + clock.offsetMs, ...options });
  const http = create({ baseURL: backend.apiUrl, proxy: false });
  const tokenStorage = createMemoryTokenStorage(options.token);
  let isOnline = true;
  let networkListener: ((isOnline: boolean) => void) | undefined;

  async function startEngine() {
    const engine = createSyncEngine({
      store,
      http,
      tokenStorage,
      concurrency: options.concurrency,
      network: {
        subscribe(listener) {
          networkListener = listener;
          listener(isOnline);
          return () => (networkListener = undefined);
        },
      },
    });
    await engine.start();
    return engine;
  }

  const device = {
    store,
    http,
    clock,
    tokenStorage,
    engine: await startEngine(),
    getStatus: () => device.engine.statusStore.getState(),
    sync: (): Promise<void> => device.engine.requestSync(),
    setOnline(value: boolean) {
      isOnline = value;
      networkListener?.(value);
    },
    /** Goes online and waits for the run that this triggers. */
    async reconnect() {
      device.setOnline(true);
      await device.sync();
    },
    /** Signs in and waits for the first run. */
    async signIn(email: string, chooseLocalData = refuseChoice) {
      await device.engine.requestCode(email, "en");
      const code = await backend.waitForCode(email);
      const outcome = await device.engine.verifyCode(email, code, chooseLocalData);
      await device.sync();
      return outcome;
    },
    /** Aborts whatever runs and starts a new engine on the same storage. */
    async restart() {
      await device.engine.stop();
      device.engine = await startEngine();
    },
    async listVisits() {
      const { reader } = store.database;
      const rows = await reader.select().from(visits).where(isLiveVisit).orderBy(visits.id);
      return attachPhotos(reader, rows);
    },
    readPhoto: (photoId: string) => store.photoDirectory.readFile(getPhotoFileName(photoId)),
  };
  return device;
}
