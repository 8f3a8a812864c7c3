import { calculatePhotoSize, calculateThumbnailSize } from "@/model/photo-size";

test.each([
  [4032, 3024, 2048, 1536],
  [3024, 4032, 1536, 2048],
  [2048, 100, 2048, 100],
  [640, 480, 640, 480],
  [30000, 2, 2048, 1],
])("a %i×%i image becomes a %i×%i photo", (width, height, expectedWidth, expectedHeight) => {
  expect(calculatePhotoSize({ width, height })).toEqual({
    width: expectedWidth,
    height: expectedHeight,
  });
});

test("a thumbnail has a short edge of 400 px", () => {
  expect(calculateThumbnailSize({ width: 1536, height: 2048 })).toEqual({
    width: 400,
    height: 533,
  });
});

test("a small photo's thumbnail is not enlarged", () => {
  expect(calculateThumbnailSize({ width: 90, height: 60 })).toEqual({ width: 90, height: 60 });
});
