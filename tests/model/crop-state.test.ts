import fc from "fast-check";

import { roundCrop } from "@/model/crop-geometry";
import {
  createCropState,
  CROP_SHAPES,
  isImageUnchanged,
  reduceCropState,
  type CropAction,
} from "@/model/crop-state";

const ROTATE: CropAction = { type: "rotate" };

function applyActions(actions: CropAction[], size = { width: 2000, height: 1500 }) {
  return actions.reduce(reduceCropState, createCropState(size));
}

test("a free crop takes any rectangle and keeps the opposite corner", () => {
  const { crop } = applyActions([
    { type: "startDrag" },
    { type: "drag", corner: { x: -1, y: -1 }, offset: { x: 1700, y: 100 } },
  ]);

  expect(crop).toEqual({ x: 1700, y: 100, width: 300, height: 1400 });
});

test("a square stays square while a corner moves along one axis", () => {
  const { crop } = applyActions([
    { type: "selectShape", shape: "square" },
    { type: "startDrag" },
    { type: "drag", corner: { x: 1, y: 1 }, offset: { x: -1000, y: 0 } },
  ]);

  expect(crop).toEqual({ x: 250, y: 0, width: 1000, height: 1000 });
});

test("a moved crop stops at the edge of the image", () => {
  const { crop } = applyActions([
    { type: "selectShape", shape: "square" },
    { type: "startDrag" },
    { type: "drag", offset: { x: 9000, y: -9000 } },
  ]);

  expect(crop).toEqual({ x: 500, y: 0, width: 1500, height: 1500 });
});

test.each([
  [1, false],
  [2, false],
  [4, true],
])("after %i rotations, that the image is unchanged is %p", (rotationCount, expected) => {
  expect(isImageUnchanged(applyActions(Array(rotationCount).fill(ROTATE)))).toBe(expected);
});

test("any sequence of actions gives whole pixels inside the image", () => {
  const side = fc.integer({ min: 1, max: 2048 });
  const distance = fc.double({ min: -3000, max: 3000, noNaN: true });
  const direction = fc.constantFrom(-1 as const, 1 as const);
  const action = fc.oneof(
    fc.constantFrom<CropAction>(ROTATE, { type: "startDrag" }),
    fc.constantFrom(...CROP_SHAPES).map((shape): CropAction => ({ type: "selectShape", shape })),
    fc.constantFrom(0.5, 2).map((factor): CropAction => ({ type: "scale", factor })),
    fc.record({
      type: fc.constant("drag" as const),
      offset: fc.record({ x: distance, y: distance }),
      corner: fc.option(fc.record({ x: direction, y: direction }), { nil: undefined }),
    }),
  );

  fc.assert(
    fc.property(fc.record({ width: side, height: side }), fc.array(action), (size, actions) => {
      const { crop, bounds } = applyActions(actions, size);
      const { x, y, width, height } = roundCrop(crop, bounds);
      expect([x, y, width, height].every(Number.isInteger)).toBe(true);
      expect(Math.min(x, y, width - 1, height - 1)).toBeGreaterThanOrEqual(0);
      expect(x + width).toBeLessThanOrEqual(bounds.width);
      expect(y + height).toBeLessThanOrEqual(bounds.height);
    }),
    { seed: 1, numRuns: 500 },
  );
});
