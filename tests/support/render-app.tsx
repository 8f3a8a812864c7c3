import { copyFileSync } from "node:fs";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import type { ReactNode } from "react";
import { AppState, Dimensions } from "react-native";
import { create } from "zustand";

import { findSeedShrine, type Seed } from "@/dev/demo/seed";
import { includesSystemSetting, type DeviceSwitches } from "@/dev/stand-ins/simulated-device";
import { LANGUAGE_STORAGE_KEY } from "@/hooks/use-language-preference";
import type { Catalogue } from "@/model/catalogue";
import type { Language } from "@/model/language";
import type { PlatformServices } from "@/platform/services";
import { ServicesContext } from "@/platform/services-context";
import type { Store } from "@/store/store";

import { getCatalogueTemplatePath } from "./catalogue-template";
import { createFakePhone, type FakePhone, type FakePhoneOptions } from "./fake-phone";
import { openNodeSqlite } from "./node-sqlite";
import { seedStore } from "./seed-store";
import { createTestStore } from "./test-store";

/** A function gets the id of a catalogue shrine from its name. */
type Route = string | ((getShrineId: (name: string) => Promise<string>) => Promise<string>);

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

export type RenderAppOptions = FakePhoneOptions & {
  route?: Route;
  language?: Language;
  /** Installed in place of the bundled catalogue. Only a national one stays installed. */
  catalogue?: Catalogue;
  seed?: Seed;
  /** Runs after the seed and before the launch. */
  prepare?(store: Store, phone: FakePhone): Promise<unknown>;
  /** Replaces single services, for example with ones that fail. */
  services?: Partial<PlatformServices>;
};

function setTextScale(fontScale: number) {
  const window = { width: 390, height: 844, scale: 3, fontScale };
  Dimensions.set({ window, screen: window });
}

function returnToForeground() {
  const subscribe = jest.mocked(AppState.addEventListener).mock;
  subscribe.calls.forEach(([type, listener], index) => {
    const isRemoved = subscribe.results[index]?.value.remove.mock.calls.length > 0;
    if (type === "change" && !isRemoved) listener("active");
  });
}

async function launchApp(phone: FakePhone, services: PlatformServices, initialUrl: string) {
  // renderRouter switches to fake timers, which would expire before real file operations end. So
  // the app mounts only after the real timers are back.
  const useHasRealTimers = create(() => false);
  function Wrapper({ children }: { children: ReactNode }) {
    if (!useHasRealTimers()) return null;
    return (
      <ServicesContext value={services}>
        {children}
        <phone.DialogHost />
      </ServicesContext>
    );
  }
  renderRouter("./app", { initialUrl, wrapper: Wrapper });
  jest.useRealTimers();
  await act(async () => useHasRealTimers.setState(true));
  await waitFor(() => expect(screen.queryAllByRole(/button|tab/)).not.toHaveLength(0));
}

/** Launches the real routes on a fake phone and waits for the first screen's controls. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { route = "/", language = "en", catalogue, seed = {}, prepare } = options;
  const phone = createFakePhone(options);
  const services = { ...phone.services, ...options.services };
  copyFileSync(await getCatalogueTemplatePath(catalogue), phone.databasePath);

  // The test's own connection: the app does not reload its screens after a write through it.
  const connection = openNodeSqlite(phone.databasePath);
  const store = await createTestStore({ connection, photoDirectory: phone.photoDirectory });
  const getShrineId = async (name: string) => (await findSeedShrine(store, name)).id;
  const resolveRoute = (target: Route) =>
    typeof target === "string" ? target : target(getShrineId);

  await seedStore(store, seed);
  await AsyncStorage.clear();
  await AsyncStorage.setItem(LANGUAGE_STORAGE_KEY, language);
  await prepare?.(store, phone);
  setTextScale(phone.device.switches.getState().textScale);
  await launchApp(phone, services, await resolveRoute(route));

  return {
    store,
    services,
    documents: phone.documents,
    picker: phone.picker,
    getShrineId,
    getHandoffs: phone.device.handoffs.getState,
    setSwitches: (changes: Partial<DeviceSwitches>) =>
      act(async () => {
        phone.device.switches.setState(changes);
        if (changes.textScale) setTextScale(changes.textScale);
        if (includesSystemSetting(changes)) returnToForeground();
      }),
    /** Kills the app and launches it again with the same storage. */
    async relaunch(nextRoute: Route = "/") {
      screen.unmount();
      // A new process has new services, and so a new runtime.
      await launchApp(phone, { ...services }, await resolveRoute(nextRoute));
    },
  };
}
