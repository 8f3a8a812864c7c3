import { randomUUID } from "node:crypto";
import path from "node:path";

import { AxiosError, create as createAxios, type AxiosInstance } from "axios";
import { useStore } from "zustand";

import { createDialogs } from "@/dev/stand-ins/dialogs";
import { Menu } from "@/dev/stand-ins/menu";
import { failRequestsWhileOffline } from "@/dev/stand-ins/offline-requests";
import { createSimulatedDevice, type DeviceSwitches } from "@/dev/stand-ins/simulated-device";
import { injectSqliteFaults } from "@/dev/stand-ins/sqlite-faults";
import { Tabs } from "@/dev/stand-ins/tabs";
import type { PickedImage } from "@/platform/file-services";
import type { PlatformServices } from "@/platform/services";
import type { MapViewProps } from "@/platform/views";

import { FakeDatePicker, FakeMapView, FakePager } from "./fake-views";
import { createMemoryTokenStorage } from "./memory-token-storage";
import { createNodeDocuments } from "./node-documents";
import { createNodeImages } from "./node-images";
import { createNodePhotoDirectory } from "./node-photo-directory";
import { openNodeSqlite } from "./node-sqlite";
import { createTemporaryDirectory } from "./temporary-files";

export type FakePhone = ReturnType<typeof createFakePhone>;

export type FakePhoneOptions = {
  switches?: Partial<DeviceSwitches>;
  /** A test server's address. Without one, every request fails as a network error. */
  apiUrl?: string;
};

function createHttpClient(apiUrl: string | undefined): AxiosInstance {
  if (apiUrl) return createAxios({ baseURL: apiUrl, adapter: "http", proxy: false });
  return createAxios({
    adapter: (config) =>
      Promise.reject(new AxiosError("Network Error", AxiosError.ERR_NETWORK, config)),
  });
}

/** Returns a phone with real SQLite and files, whose storage outlives a launch of the app. */
export function createFakePhone({ switches = {}, apiUrl }: FakePhoneOptions = {}) {
  const device = createSimulatedDevice(switches);
  const { dialogs, DialogHost } = createDialogs();
  const databasePath = path.join(createTemporaryDirectory(), "yashiro.db");
  const documents = createNodeDocuments();
  /** The next pick takes `pickedImages`; the next launch takes `interruptedImages`. */
  const picker = { pickedImages: [] as PickedImage[], interruptedImages: [] as PickedImage[] };

  const photoDirectory = createNodePhotoDirectory();
  photoDirectory.isDiskFull = device.switches.getState().isDiskFull;
  device.switches.subscribe(({ isDiskFull }) => (photoDirectory.isDiskFull = isDiskFull));

  const http = createHttpClient(apiUrl);
  failRequestsWhileOffline(http, device);

  function MapView(props: MapViewProps) {
    const isOffline = useStore(device.switches, (state) => state.isOffline);
    return <FakeMapView {...props} isOffline={isOffline} />;
  }

  const services: PlatformServices = {
    openSqlite: async () => injectSqliteFaults(openNodeSqlite(databasePath), device),
    http,
    createUuid: randomUUID,
    dialogs,
    documents,
    imagePicker: {
      ...device.photoPermissions,
      // Ignores `maxCount`, so that tests exercise the editor's own limit.
      pickImages: async () => picker.pickedImages.splice(0),
      getInterruptedImages: async () => picker.interruptedImages.splice(0),
    },
    images: createNodeImages(),
    links: device.links,
    location: device.location,
    network: device.network,
    photoDirectory,
    tokenStorage: createMemoryTokenStorage(),
    views: { DatePicker: FakeDatePicker, MapView, Menu, Pager: FakePager, Tabs },
  };

  return { device, services, databasePath, documents, photoDirectory, picker, DialogHost };
}
