import { randomUUID } from "expo-crypto";

import { DatePicker } from "@/platform/native/date-picker";
import { dialogs } from "@/platform/native/dialogs";
import { documents } from "@/platform/native/documents";
import { createHttpClient } from "@/platform/native/http";
import { imagePicker } from "@/platform/native/image-picker";
import { images } from "@/platform/native/images";
import { links } from "@/platform/native/links";
import { location } from "@/platform/native/location";
import { createMapView } from "@/platform/native/map/map-view";
import { Menu } from "@/platform/native/menu";
import { createNetwork } from "@/platform/native/network";
import { Pager } from "@/platform/native/pager";
import { createPhotoDirectory } from "@/platform/native/photo-directory";
import { openSqlite } from "@/platform/native/sqlite";
import { Tabs } from "@/platform/native/tabs";
import { tokenStorage } from "@/platform/native/token-storage";
import type { PlatformServices } from "@/platform/services";

type NativeSettings = { apiUrl: string; mapboxToken: string | undefined };

export function createNativeServices({ apiUrl, mapboxToken }: NativeSettings): PlatformServices {
  const baseUrl = apiUrl.replace(/\/+$/, "");
  return {
    openSqlite,
    http: createHttpClient(baseUrl),
    createUuid: randomUUID,
    dialogs,
    documents,
    imagePicker,
    images,
    links,
    location,
    network: createNetwork(baseUrl),
    photoDirectory: createPhotoDirectory(),
    tokenStorage,
    views: { DatePicker, MapView: createMapView(mapboxToken), Menu, Pager, Tabs },
  };
}
