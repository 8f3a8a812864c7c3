import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from "expo-image-manipulator";

import type { ImageService, JpegOptions } from "@/platform/file-services";

/** The context holds a bitmap of its own, so it is released as soon as it has rendered. */
async function renderImage(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function saveJpeg(source: ImageRef, options: JpegOptions): Promise<string> {
  const { rotationDegrees, crop, size, quality } = options;
  const context = ImageManipulator.manipulate(source);
  if (rotationDegrees) context.rotate(rotationDegrees);
  if (crop) {
    context.crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height });
  }
  context.resize(size);

  const image = await renderImage(context);
  try {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return uri;
  } finally {
    image.release();
  }
}

export const images: ImageService = {
  async decodeImage(uri) {
    // Loading applies the EXIF orientation, so the size is that of the upright image.
    const image = await renderImage(ImageManipulator.manipulate(uri));
    return {
      width: image.width,
      height: image.height,
      saveJpeg: (options) => saveJpeg(image, options),
      release: () => image.release(),
    };
  },
};
