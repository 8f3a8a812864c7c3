import type { Seed } from "@/dev/demo/seed";
import {
  includesSystemSetting,
  type DeviceSwitches,
  type Handoffs,
} from "@/dev/stand-ins/simulated-device";
import type { PlatformServices } from "@/platform/services";

import { device } from "./device";
import { PENDING_SEED_KEY } from "./storage-keys";

/** What the panel and the browser tests control, as `window.preview`. */
export type PreviewApi = {
  getSwitches(): DeviceSwitches;
  setSwitches(changes: Partial<DeviceSwitches>): void;
  getHandoffs(): Handoffs;
  /** Calls `listener` when the switches or the handoffs change. */
  subscribe(listener: () => void): () => void;
  /** Reloads the app, which writes `seed` before it starts. */
  loadSeed(seed: Seed): void;
  /** Returns the SHA-256 digest of each photo file, by file name. */
  getPhotoDigests(): Promise<Record<string, string>>;
};

declare global {
  interface Window {
    preview: PreviewApi;
  }
}

function returnToForeground(): void {
  // React Native's AppState follows this event in a browser.
  document.dispatchEvent(new Event("visibilitychange"));
}

export function createPreviewApi({ photoDirectory }: PlatformServices): PreviewApi {
  async function calculateDigest(fileName: string): Promise<[string, string]> {
    const bytes = await photoDirectory.readFile(fileName);
    const digest = new Uint8Array(await crypto.subtle.digest("SHA-256", bytes.slice()));
    return [fileName, Array.from(digest, (byte) => byte.toString(16).padStart(2, "0")).join("")];
  }

  return {
    getSwitches: device.switches.getState,
    setSwitches(changes) {
      device.switches.setState(changes);
      if (includesSystemSetting(changes)) returnToForeground();
    },
    getHandoffs: device.handoffs.getState,
    subscribe(listener) {
      const subscriptions = [device.switches, device.handoffs].map((store) =>
        store.subscribe(listener),
      );
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    loadSeed(seed) {
      localStorage.setItem(PENDING_SEED_KEY, JSON.stringify(seed));
      location.reload();
    },
    async getPhotoDigests() {
      const fileNames = await photoDirectory.listFileNames();
      return Object.fromEntries(await Promise.all(fileNames.map(calculateDigest)));
    },
  };
}
