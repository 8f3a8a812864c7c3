import { createStore, type StoreApi } from "zustand/vanilla";

import type { Coordinates } from "@/model/geo";
import type {
  LinkService,
  LocationService,
  NetworkService,
  PermissionStatus,
} from "@/platform/device-services";
import type { ImagePickerService } from "@/platform/file-services";

/** The conditions of the simulated phone, shared by the preview and the screen tests. */
export type DeviceSwitches = {
  isOffline: boolean;
  locationPermission: PermissionStatus;
  cameraPermission: PermissionStatus;
  galleryPermission: PermissionStatus;
  /** What the user answers when the app requests an undetermined permission. */
  permissionAnswer: "granted" | "denied";
  isLocationEnabled: boolean;
  /** While null the device has no fix, and a request for the current position never settles. */
  position: Coordinates | null;
  hasDialer: boolean;
  /** While false, opening a link or the share sheet fails. */
  canOpenApps: boolean;
  /** Makes the map fail to load although the device is online. */
  isMapServiceDown: boolean;
  isDiskFull: boolean;
  /** Brings up the loading and error states of screens. */
  databaseFault: "none" | "stall" | "error";
  /** The system text size, 1 by default. */
  textScale: number;
};

type PermissionSwitch = "locationPermission" | "cameraPermission" | "galleryPermission";

/** What the app has handed to other apps. */
export type Handoffs = { openedUrls: string[]; sharedTexts: string[] };

export type SimulatedDevice = {
  switches: StoreApi<DeviceSwitches>;
  handoffs: StoreApi<Handoffs>;
  links: LinkService;
  location: LocationService;
  network: NetworkService;
  photoPermissions: Pick<ImagePickerService, "getPermission" | "requestPermission">;
};

export const KYOTO_POSITION: Coordinates = { lat: 35.0037, lng: 135.7715 };

const DEFAULT_SWITCHES: DeviceSwitches = {
  isOffline: false,
  locationPermission: "granted",
  cameraPermission: "granted",
  galleryPermission: "granted",
  permissionAnswer: "granted",
  isLocationEnabled: true,
  position: KYOTO_POSITION,
  hasDialer: true,
  canOpenApps: true,
  isMapServiceDown: false,
  isDiskFull: false,
  databaseFault: "none",
  textScale: 1,
};

/** `openSystemSettings` is recorded as this URL. */
export const SYSTEM_SETTINGS_URL = "app-settings:";

export function createSimulatedDevice(initialSwitches: Partial<DeviceSwitches>): SimulatedDevice {
  const switches = createStore(() => ({ ...DEFAULT_SWITCHES, ...initialSwitches }));
  const handoffs = createStore<Handoffs>(() => ({ openedUrls: [], sharedTexts: [] }));

  function recordHandoff(kind: keyof Handoffs, value: string): void {
    handoffs.setState((state) => ({ [kind]: [...state[kind], value] }));
  }

  async function requestPermission(name: PermissionSwitch): Promise<PermissionStatus> {
    const { [name]: status, permissionAnswer } = switches.getState();
    if (status !== "undetermined") return status;
    switches.setState({ [name]: permissionAnswer });
    return permissionAnswer;
  }

  async function readPosition(): Promise<Coordinates | null> {
    const { locationPermission, isLocationEnabled, position } = switches.getState();
    if (locationPermission !== "granted") throw new Error("Location permission is not granted.");
    return isLocationEnabled ? position : null;
  }

  return {
    switches,
    handoffs,
    links: {
      async openUrl(url) {
        const { canOpenApps, hasDialer } = switches.getState();
        if (!canOpenApps || (url.startsWith("tel:") && !hasDialer)) {
          throw new Error(`No app handles ${url}.`);
        }
        recordHandoff("openedUrls", url);
      },
      openSystemSettings: async () => recordHandoff("openedUrls", SYSTEM_SETTINGS_URL),
      shareText: async (text) => recordHandoff("sharedTexts", text),
    },
    location: {
      getPermission: async () => switches.getState().locationPermission,
      requestPermission: () => requestPermission("locationPermission"),
      isEnabled: async () => switches.getState().isLocationEnabled,
      getLastKnownPosition: readPosition,
      getCurrentPosition: async () => (await readPosition()) ?? new Promise(() => {}),
    },
    network: {
      subscribe(listener) {
        listener(!switches.getState().isOffline);
        return switches.subscribe(({ isOffline }, previous) => {
          if (isOffline !== previous.isOffline) listener(!isOffline);
        });
      },
    },
    photoPermissions: {
      getPermission: async (source) => switches.getState()[`${source}Permission`],
      requestPermission: (source) => requestPermission(`${source}Permission`),
    },
  };
}

/** True when `changes` holds a switch that a user changes in the system settings, outside the app. */
export function includesSystemSetting(changes: Partial<DeviceSwitches>): boolean {
  return Object.keys(changes).some(
    (name) => name.endsWith("Permission") || name === "isLocationEnabled",
  );
}
