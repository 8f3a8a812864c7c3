import {
  createLargestCrop,
  moveCrop,
  resizeCrop,
  scaleCrop,
  type AspectRatio,
  type Corner,
  type Point,
  type Rectangle,
  type Size,
} from "@/model/crop-geometry";

export const CROP_SHAPES = ["free", "square", "goshuin"] as const;

export type CropShape = (typeof CROP_SHAPES)[number];

/** A page of a standard goshuin book is 11 by 16 cm. */
const ASPECT_RATIOS: Record<CropShape, AspectRatio> = { free: null, square: 1, goshuin: 11 / 16 };

const NEXT_ROTATION = { 0: 90, 90: 180, 180: 270, 270: 0 } as const;

/** Sizes and positions are in pixels of the rotated image. */
export type CropState = {
  shape: CropShape;
  rotationDegrees: keyof typeof NEXT_ROTATION;
  bounds: Size;
  crop: Rectangle;
  cropAtDragStart: Rectangle;
};

export type CropAction =
  | { type: "selectShape"; shape: CropShape }
  | { type: "rotate" }
  | { type: "scale"; factor: number }
  | { type: "startDrag" }
  /** `offset` is measured from the start of the drag. Without `corner` the whole crop moves. */
  | { type: "drag"; offset: Point; corner?: Corner };

export function createCropState({ width, height }: Size): CropState {
  const bounds = { width, height };
  const crop = createLargestCrop(bounds, null);
  return { shape: "free", rotationDegrees: 0, bounds, crop, cropAtDragStart: crop };
}

export function reduceCropState(state: CropState, action: CropAction): CropState {
  const { bounds, crop, cropAtDragStart } = state;
  const aspectRatio = ASPECT_RATIOS[state.shape];
  switch (action.type) {
    case "selectShape": {
      const { shape } = action;
      if (shape === "free") return { ...state, shape };
      return { ...state, shape, crop: createLargestCrop(bounds, ASPECT_RATIOS[shape]) };
    }
    case "rotate": {
      const rotatedBounds = { width: bounds.height, height: bounds.width };
      return {
        ...state,
        rotationDegrees: NEXT_ROTATION[state.rotationDegrees],
        bounds: rotatedBounds,
        crop: createLargestCrop(rotatedBounds, aspectRatio),
      };
    }
    case "scale":
      return { ...state, crop: scaleCrop(crop, action.factor, bounds) };
    case "startDrag":
      return { ...state, cropAtDragStart: crop };
    case "drag":
      return {
        ...state,
        crop: action.corner
          ? resizeCrop(cropAtDragStart, action.corner, action.offset, bounds, aspectRatio)
          : moveCrop(cropAtDragStart, action.offset, bounds),
      };
  }
}

export function isImageUnchanged({ rotationDegrees, crop, bounds }: CropState): boolean {
  return rotationDegrees === 0 && crop.width === bounds.width && crop.height === bounds.height;
}
