import { parse } from "exifr/dist/lite.umd.js";

import type { SimulatedDevice } from "@/dev/stand-ins/simulated-device";
import type { ImagePickerService, PickedImage } from "@/platform/file-services";

import { chooseFiles } from "./file-input";

async function convertToPickedImage(file: File): Promise<PickedImage> {
  // A file that is not a photo has no date; decoding reports that it is unreadable.
  const tags = await parse(file, { reviveValues: false }).catch(() => undefined);
  return { uri: URL.createObjectURL(file), exifDateTime: tags?.DateTimeOriginal ?? null };
}

export function createImagePicker(device: SimulatedDevice): ImagePickerService {
  return {
    ...device.photoPermissions,
    async pickImages(source, maxCount) {
      const files = await chooseFiles({ accept: "image/*", multiple: source === "gallery" });
      return Promise.all(files.slice(0, maxCount).map(convertToPickedImage));
    },
    getInterruptedImages: async () => [],
  };
}
