import { pathToFileURL } from "node:url";

import sharp from "sharp";

import type { PickedImage } from "@/platform/file-services";

import { writeTemporaryFile } from "./temporary-files";

export type ImageFile = PickedImage & { filePath: string };

export type ImageFileOptions = {
  width?: number;
  height?: number;
  /** The sky's CSS colour. Different colours give different bytes. */
  color?: string;
  format?: "jpeg" | "png";
  /** The EXIF orientation, from 1 to 8. */
  orientation?: number;
  /** EXIF DateTimeOriginal, such as "2024:05:16 10:52:38". */
  exifDateTime?: string;
  hasGps?: boolean;
};

const GPS_TAGS = {
  GPSLatitudeRef: "N",
  GPSLatitude: "34/1 58/1 2/1",
  GPSLongitudeRef: "E",
  GPSLongitude: "135/1 46/1 22/1",
};

function writeImageFile(
  extension: string,
  content: Uint8Array | string,
  exifDateTime: string | null,
): ImageFile {
  const filePath = writeTemporaryFile(`image.${extension}`, content);
  return { filePath, uri: pathToFileURL(filePath).href, exifDateTime };
}

/** Writes a picture of a hill under a sun. It is asymmetric, so a rotation or crop shows. */
export async function createImageFile(options: ImageFileOptions = {}): Promise<ImageFile> {
  const { width = 640, height = 480, color = "#9CC4E4", format = "jpeg" } = options;
  const { orientation = 1, exifDateTime = null, hasGps = false } = options;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    viewBox="0 0 40 30" preserveAspectRatio="xMidYMid slice">
    <rect width="40" height="30" fill="${color}"/>
    <circle cx="15" cy="9" r="4" fill="#D9452B"/>
    <path d="M0 24Q12 16 22 21T40 17V30H0Z" fill="#3F6B4A"/>
  </svg>`;
  const bytes = await sharp(Buffer.from(svg))
    .withMetadata({ orientation })
    .withExifMerge({
      ...(exifDateTime && { IFD2: { DateTimeOriginal: exifDateTime } }),
      ...(hasGps && { IFD3: GPS_TAGS }),
    })
    .toFormat(format)
    .toBuffer();
  return writeImageFile(format, bytes, exifDateTime);
}

export function createUnreadableImageFile(): ImageFile {
  return writeImageFile("jpeg", "This is not an image.", null);
}
