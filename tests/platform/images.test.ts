import { ImageManipulator } from "expo-image-manipulator";

import { images } from "@/platform/native/images";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const SIZE = { width: 1536, height: 2048 };

function mockNextContext() {
  const operations: unknown[] = [];
  const image = {
    width: 3024,
    height: 4032,
    saveAsync: jest.fn(async () => ({ uri: "file:///cache/output.jpg" })),
    release: jest.fn(),
  };
  const context = {
    rotate: (degrees: number) => operations.push({ rotate: degrees }),
    crop: (rectangle: object) => operations.push({ crop: rectangle }),
    resize: (size: object) => operations.push({ resize: size }),
    renderAsync: jest.fn(async () => image),
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValueOnce(context as never);
  return { context, image, operations };
}

async function decodeImage() {
  const source = mockNextContext();
  return { source, decodedImage: await images.decodeImage("file:///input.heic") };
}

test("reports the size of the decoded bitmap", async () => {
  const { decodedImage } = await decodeImage();

  expect(decodedImage).toMatchObject({ width: 3024, height: 4032 });
});

test("rotates, then crops, then resizes", async () => {
  const { decodedImage } = await decodeImage();
  const { operations } = mockNextContext();
  const crop = { x: 10, y: 20, width: 30, height: 40 };
  await decodedImage.saveJpeg({ rotationDegrees: 90, crop, size: SIZE, quality: 0.8 });

  expect(operations).toEqual([
    { rotate: 90 },
    { crop: { originX: 10, originY: 20, width: 30, height: 40 } },
    { resize: SIZE },
  ]);
});

test("saves a JPEG from the bitmap that is already decoded", async () => {
  const { decodedImage, source } = await decodeImage();
  const { image } = mockNextContext();

  expect(await decodedImage.saveJpeg({ size: SIZE, quality: 0.8 })).toBe(
    "file:///cache/output.jpg",
  );
  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(source.image);
  expect(image.saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.8 });
});

test("releases every bitmap when saving fails", async () => {
  const { decodedImage, source } = await decodeImage();
  const output = mockNextContext();
  output.image.saveAsync.mockRejectedValue(new Error("ENOSPC"));

  await expect(decodedImage.saveJpeg({ size: SIZE, quality: 0.8 })).rejects.toThrow("ENOSPC");
  decodedImage.release();

  for (const { release } of [source.context, source.image, output.context, output.image]) {
    expect(release).toHaveBeenCalledTimes(1);
  }
});

test("rejects an unreadable image and releases its context", async () => {
  const { context } = mockNextContext();
  context.renderAsync.mockRejectedValue(new Error("Could not load the image"));

  await expect(images.decodeImage("file:///broken.jpg")).rejects.toThrow("Could not load");
  expect(context.release).toHaveBeenCalledTimes(1);
});
