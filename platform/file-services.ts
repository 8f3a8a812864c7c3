import type { PermissionStatus } from "@/platform/device-services";

export type ImageSize = { width: number; height: number };

export type CropRectangle = ImageSize & { x: number; y: number };

export type JpegOptions = {
  /** Clockwise, applied first. */
  rotationDegrees?: 0 | 90 | 180 | 270;
  /** In pixels of the rotated image. */
  crop?: CropRectangle;
  size: ImageSize;
  /** From 0 to 1. */
  quality: number;
};

/** A decoded, upright image. It holds its full bitmap until `release` is called. */
export type DecodedImage = ImageSize & {
  /** Writes a temporary JPEG file without metadata and returns its URI. */
  saveJpeg(options: JpegOptions): Promise<string>;
  release(): void;
};

export type ImageService = {
  /** Rejects when `uri` is not a readable image. */
  decodeImage(uri: string): Promise<DecodedImage>;
};

export type PhotoSource = "camera" | "gallery";

export type PickedImage = {
  uri: string;
  /** EXIF DateTimeOriginal as stored, such as "2024:05:16 10:52:38". */
  exifDateTime: string | null;
};

export type ImagePickerService = {
  getPermission(source: PhotoSource): Promise<PermissionStatus>;
  requestPermission(source: PhotoSource): Promise<PermissionStatus>;
  /** Resolves to an empty array when the user cancels. `maxCount` is at least 1. */
  pickImages(source: PhotoSource, maxCount: number): Promise<PickedImage[]>;
  /** Returns the images of a pick during which Android destroyed the activity. */
  getInterruptedImages(): Promise<PickedImage[]>;
};

/** A value that the runtime's `FormData` accepts as a file. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

/** The app's photo files, addressed by name because the directory's path can change. */
export type PhotoDirectory = {
  getUri(fileName: string): string;
  listFileNames(): Promise<string[]>;
  /** Moves a temporary file into the directory, replacing a file of that name. */
  moveFile(temporaryUri: string, fileName: string): Promise<void>;
  readFile(fileName: string): Promise<Uint8Array>;
  /** The file appears complete or not at all. */
  writeFile(fileName: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing when the file is absent. */
  deleteFile(fileName: string): Promise<void>;
  createUploadPart(fileName: string): Promise<UploadPart>;
  getFreeByteCount(): Promise<number>;
};

export type DocumentReader = {
  byteCount: number;
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
};

export type DocumentWriter = {
  write(bytes: Uint8Array): Promise<void>;
  /** Closes the file and returns its URI. */
  finish(): Promise<string>;
  /** Closes and deletes the file. */
  discard(): Promise<void>;
};

export type DocumentService = {
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<DocumentReader | null>;
  /** Creates a temporary file, replacing the one that the previous call created. */
  createDocument(fileName: string): Promise<DocumentWriter>;
  /** Deletes the last export and the copies that the pickers left, which may hold GPS tags. */
  deleteTemporaryFiles(): Promise<void>;
  shareFile(uri: string, mimeType: string): Promise<void>;
};
