type Size = { width: number; height: number };

const MAX_PHOTO_EDGE = 2048;
const THUMBNAIL_SHORT_EDGE = 400;

export const JPEG_QUALITY = 0.8;

function shrinkSize(size: Size, scale: number): Size {
  const boundedScale = Math.min(1, scale);
  return {
    width: Math.max(1, Math.round(size.width * boundedScale)),
    height: Math.max(1, Math.round(size.height * boundedScale)),
  };
}

/** Limits the long edge and never enlarges. */
export function calculatePhotoSize(source: Size): Size {
  return shrinkSize(source, MAX_PHOTO_EDGE / Math.max(source.width, source.height));
}

/** Limits the short edge, so that a thumbnail stays sharp when it is cropped to a square. */
export function calculateThumbnailSize(photo: Size): Size {
  return shrinkSize(photo, THUMBNAIL_SHORT_EDGE / Math.min(photo.width, photo.height));
}
