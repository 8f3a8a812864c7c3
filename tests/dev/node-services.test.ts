import { fileURLToPath } from "node:url";

import sharp from "sharp";

import { createImageFile } from "@/tests/support/image-files";
import { createNodeDocuments } from "@/tests/support/node-documents";
import { createTestStore } from "@/tests/support/test-store";

test("the image service decodes a sideways photo upright", async () => {
  const { images } = await createTestStore();
  const { uri } = await createImageFile({ width: 40, height: 30, orientation: 6 });

  expect(await images.decodeImage(uri)).toMatchObject({ width: 30, height: 40 });
});

test("the image service crops in pixels of the rotated image", async () => {
  const { images } = await createTestStore();
  const image = await images.decodeImage((await createImageFile({ width: 40, height: 30 })).uri);

  const uri = await image.saveJpeg({
    rotationDegrees: 90,
    crop: { x: 0, y: 20, width: 30, height: 20 },
    size: { width: 15, height: 10 },
    quality: 0.8,
  });

  expect(await sharp(fileURLToPath(uri)).metadata()).toMatchObject({ width: 15, height: 10 });
});

test("a written document can be picked and read at an offset", async () => {
  const documents = createNodeDocuments();
  const writer = await documents.createDocument("archive.zip");
  await writer.write(Uint8Array.of(1, 2));
  await writer.write(Uint8Array.of(3));
  documents.pickedFilePath = fileURLToPath(await writer.finish());

  const reader = await documents.pickDocument();

  expect(await reader?.read(1, 5)).toEqual(Uint8Array.of(2, 3));
  await reader?.close();
});
