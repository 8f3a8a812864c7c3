import type { AxiosInstance } from "axios";

import type {
  DialogService,
  LinkService,
  LocationService,
  NetworkService,
  TokenStorage,
} from "@/platform/device-services";
import type {
  DocumentService,
  ImagePickerService,
  ImageService,
  PhotoDirectory,
} from "@/platform/file-services";
import type { PlatformViews } from "@/platform/views";
import type { SqliteConnection } from "@/store/sqlite-connection";

/** Everything that differs between a phone, the browser preview and the tests. */
export type PlatformServices = {
  openSqlite(): Promise<SqliteConnection>;
  /** An axios instance whose `baseURL` is the server's address. */
  http: AxiosInstance;
  createUuid(): string;
  dialogs: DialogService;
  documents: DocumentService;
  imagePicker: ImagePickerService;
  images: ImageService;
  links: LinkService;
  location: LocationService;
  network: NetworkService;
  photoDirectory: PhotoDirectory;
  tokenStorage: TokenStorage;
  views: PlatformViews;
};
