import { MapView } from "@/dev/map/map-view";
import { Menu } from "@/dev/stand-ins/menu";
import { failRequestsWhileOffline } from "@/dev/stand-ins/offline-requests";
import { injectSqliteFaults } from "@/dev/stand-ins/sqlite-faults";
import { Tabs } from "@/dev/stand-ins/tabs";
import type { DialogService } from "@/platform/device-services";
import { createHttpClient } from "@/platform/native/http";
import { images } from "@/platform/native/images";
import { openSqlite } from "@/platform/native/sqlite";
import type { PlatformServices } from "@/platform/services";

import { DatePicker } from "./date-picker";
import { device } from "./device";
import { createDocuments } from "./documents";
import { createImagePicker } from "./image-picker";
import { Pager } from "./pager";
import { openPhotoDirectory } from "./photo-directory";
import { TOKEN_KEY } from "./storage-keys";

export async function createPreviewServices(dialogs: DialogService): Promise<PlatformServices> {
  // The preview's own server forwards /api, so the real server needs no CORS headers.
  const http = createHttpClient("/api");
  failRequestsWhileOffline(http, device);

  return {
    openSqlite: async () => injectSqliteFaults(await openSqlite(), device),
    http,
    createUuid: () => crypto.randomUUID(),
    dialogs,
    documents: createDocuments(device),
    imagePicker: createImagePicker(device),
    images,
    links: device.links,
    location: device.location,
    network: device.network,
    photoDirectory: await openPhotoDirectory(device),
    tokenStorage: {
      getToken: async () => localStorage.getItem(TOKEN_KEY),
      setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
      deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
    },
    views: { DatePicker, MapView, Menu, Pager, Tabs },
  };
}
