import { randomUUID } from "node:crypto";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

import sharp from "sharp";

import type { ImageService } from "@/platform/file-services";

import { createTemporaryDirectory } from "./temporary-files";

/** Like the phone's image service, it applies the EXIF orientation and writes no metadata. */
export function createNodeImages(outputDirectory = createTemporaryDirectory()): ImageService {
  return {
    async decodeImage(uri) {
      const { data, info } = await sharp(fileURLToPath(uri))
        .autoOrient()
        .raw()
        .toBuffer({ resolveWithObject: true });
      const { width, height, channels } = info;
      let isReleased = false;

      return {
        width,
        height,
        async saveJpeg({ rotationDegrees = 0, crop, size, quality }) {
          if (isReleased) throw new Error(`saveJpeg was called after release for ${uri}.`);
          const image = sharp(data, { raw: { width, height, channels } }).rotate(rotationDegrees);
          if (crop) {
            image.extract({ left: crop.x, top: crop.y, width: crop.width, height: crop.height });
          }
          const outputPath = path.join(outputDirectory, `${randomUUID()}.jpg`);
          await image
            .resize(size.width, size.height, { fit: "fill" })
            .jpeg({ quality: Math.round(quality * 100) })
            .toFile(outputPath);
          return pathToFileURL(outputPath).href;
        },
        release() {
          isReleased = true;
        },
      };
    },
  };
}
