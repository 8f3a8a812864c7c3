import { clamp } from "es-toolkit";

export type Size = { width: number; height: number };
export type Point = { x: number; y: number };
export type Rectangle = Point & Size;

/** The direction of a corner from the centre of its rectangle. */
export type Corner = { x: -1 | 1; y: -1 | 1 };

/** Width divided by height, or null when the sides are independent. */
export type AspectRatio = number | null;

/** The shortest side of a crop, as a fraction of the image's short side. */
const MIN_SIDE_FRACTION = 0.1;

/** Returns the largest centred rectangle of `aspectRatio`. */
export function createLargestCrop(bounds: Size, aspectRatio: AspectRatio): Rectangle {
  const width = Math.min(bounds.width, aspectRatio ? bounds.height * aspectRatio : Infinity);
  const height = aspectRatio ? width / aspectRatio : bounds.height;
  return { x: (bounds.width - width) / 2, y: (bounds.height - height) / 2, width, height };
}

export function moveCrop(crop: Rectangle, offset: Point, bounds: Size): Rectangle {
  return {
    ...crop,
    x: clamp(crop.x + offset.x, 0, bounds.width - crop.width),
    y: clamp(crop.y + offset.y, 0, bounds.height - crop.height),
  };
}

function constrainSize(size: Size, maxSize: Size, bounds: Size, aspectRatio: AspectRatio): Size {
  const minSide = Math.min(bounds.width, bounds.height) * MIN_SIDE_FRACTION;
  if (!aspectRatio) {
    return {
      width: clamp(size.width, minSide, maxSize.width),
      height: clamp(size.height, minSide, maxSize.height),
    };
  }
  const meanWidth = (size.width + size.height * aspectRatio) / 2;
  const width = clamp(meanWidth, minSide, Math.min(maxSize.width, maxSize.height * aspectRatio));
  return { width, height: width / aspectRatio };
}

/** Moves `corner` by `offset` and keeps the opposite corner fixed. */
export function resizeCrop(
  crop: Rectangle,
  corner: Corner,
  offset: Point,
  bounds: Size,
  aspectRatio: AspectRatio,
): Rectangle {
  const right = crop.x + crop.width;
  const bottom = crop.y + crop.height;
  const size = constrainSize(
    { width: crop.width + offset.x * corner.x, height: crop.height + offset.y * corner.y },
    {
      width: corner.x > 0 ? bounds.width - crop.x : right,
      height: corner.y > 0 ? bounds.height - crop.y : bottom,
    },
    bounds,
    aspectRatio,
  );
  return {
    ...size,
    x: corner.x > 0 ? crop.x : right - size.width,
    y: corner.y > 0 ? crop.y : bottom - size.height,
  };
}

/** Scales `crop` about its centre and keeps its shape. */
export function scaleCrop(crop: Rectangle, factor: number, bounds: Size): Rectangle {
  const scaledSize = { width: crop.width * factor, height: crop.height * factor };
  const size = constrainSize(scaledSize, bounds, bounds, crop.width / crop.height);
  const offset = { x: (crop.width - size.width) / 2, y: (crop.height - size.height) / 2 };
  return moveCrop({ ...crop, ...size }, offset, bounds);
}

/** Returns whole pixels inside `bounds`, because the native encoders reject any other crop. */
export function roundCrop(crop: Rectangle, bounds: Size): Rectangle {
  const width = clamp(Math.round(crop.width), 1, bounds.width);
  const height = clamp(Math.round(crop.height), 1, bounds.height);
  const rounded = { x: Math.round(crop.x), y: Math.round(crop.y), width, height };
  return moveCrop(rounded, { x: 0, y: 0 }, bounds);
}
