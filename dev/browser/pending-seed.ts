import { writeSeed } from "@/dev/demo/seed";
import type { ImageService } from "@/platform/file-services";
import type { PlatformServices } from "@/platform/services";
import { installBundledCatalogue } from "@/store/catalogue/install-catalogue";
import { openDatabase } from "@/store/database";

import { PENDING_SEED_KEY } from "./storage-keys";

/** Rasterizes at the requested size, which is far quicker than the image manipulator's resampling. */
const svgImages: ImageService = {
  async decodeImage(uri) {
    const image = Object.assign(new Image(), { src: uri });
    await image.decode();
    return {
      width: image.width,
      height: image.height,
      async saveJpeg({ size, quality }) {
        const canvas = Object.assign(document.createElement("canvas"), size);
        const context = canvas.getContext("2d", { willReadFrequently: true });
        context?.drawImage(image, 0, 0, size.width, size.height);
        return canvas.toDataURL("image/jpeg", quality);
      },
      release() {},
    };
  },
};

/** Writes the seed that the panel or a test left in localStorage, before the app opens SQLite. */
export async function writePendingSeed(services: PlatformServices): Promise<void> {
  const seedJson = localStorage.getItem(PENDING_SEED_KEY);
  if (seedJson === null) return;
  localStorage.removeItem(PENDING_SEED_KEY);

  const { photoDirectory, createUuid } = services;
  const database = await openDatabase(await services.openSqlite());
  try {
    await installBundledCatalogue(database);
    await writeSeed(
      { database, photoDirectory, images: svgImages, createUuid, getTime: Date.now },
      JSON.parse(seedJson),
      (svg) => `data:image/svg+xml,${encodeURIComponent(svg)}`,
    );
  } finally {
    await database.close();
  }
}
