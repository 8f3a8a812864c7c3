import type { Locator } from "@playwright/test";
import sharp from "sharp";

import { createImageFile, type ImageFile } from "@/tests/support/image-files";

import type { AppDriver } from "./support/app-driver";
import { expect, test } from "./support/fixtures";
import {
  getPhotoTile,
  getStar,
  openNewVisit,
  pickFromGallery,
  SHRINE_ID,
  SHRINE_NAME,
} from "./support/visit-steps";

async function openVisitWithPhoto(app: AppDriver, image: ImageFile) {
  await openNewVisit(app);
  await getStar(app, 5).click();
  await pickFromGallery(app, [image]);
  await getPhotoTile(app, 1, 1).waitFor();
}

/** Saves the editor and returns the stored photo, as the viewer shares it. */
async function saveAndSharePhoto(app: AppDriver) {
  await app.getButton("common.save").click();
  await app.getButton("detail.photo", { number: 1 }).click();
  const download = await app.receiveSharedFile(app.getButton("common.share"));
  return sharp(await download.path());
}

async function dragBy(app: AppDriver, target: Locator, offsetX: number, offsetY: number) {
  await target.hover();
  const box = (await target.boundingBox())!;
  await app.page.mouse.down();
  await app.page.mouse.move(box.x + box.width / 2 + offsetX, box.y + box.height / 2 + offsetY, {
    steps: 10,
  });
  await app.page.mouse.up();
}

async function openViewer(app: AppDriver) {
  await app.open({
    route: `/shrine/${SHRINE_ID}/album`,
    seed: { visits: [{ shrine: SHRINE_NAME, pictures: ["day", "night", "snow", "goshuin"] }] },
  });
  await app.page.getByRole("button", { name: /^Photo 1,/ }).click();
  await app.page.getByText("1 / 4").waitFor();
}

test("a rotated camera photo is stored upright, resized and without GPS tags", async ({ app }) => {
  const options = { width: 4032, height: 3024, orientation: 6, hasGps: true };
  await openVisitWithPhoto(app, await createImageFile(options));

  const photo = await saveAndSharePhoto(app);

  const { format, width, height, exif } = await photo.metadata();
  expect({ format, width, height, exif }).toEqual({ format: "jpeg", width: 1536, height: 2048 });
  // Orientation 6 turns the green hill from the bottom edge to the left edge.
  const [red] = await photo.extract({ left: 20, top: 200, width: 1, height: 1 }).raw().toBuffer();
  expect(red).toBeLessThan(100);
});

test("a photo's EXIF date can become the visit's date", async ({ app }) => {
  await openVisitWithPhoto(app, await createImageFile({ exifDateTime: "2024:05:16 23:52:38" }));

  await app.getButton("visit.photoDate.accept").click();

  await expect(app.getField("visit.field.date")).toHaveValue("2024-05-16");
});

test("dragging a corner crops a photo to a free rectangle", async ({ app, page }) => {
  await openVisitWithPhoto(app, await createImageFile({ width: 1200, height: 900 }));
  await getPhotoTile(app, 1, 1).click();
  await app.getMenuItem("photo.action.crop").click();
  const frame = (await app.getField("photo.crop.area").boundingBox())!;

  await dragBy(app, page.getByTestId("crop-bottom-right"), -frame.width * 0.75, 0);
  await app.getButton("common.done").click();

  const { width, height } = await (await saveAndSharePhoto(app)).metadata();
  expect(height).toBe(900);
  expect(Math.abs(width - 300)).toBeLessThan(100);
  expect(Object.keys(await app.getPhotoDigests())).toHaveLength(2);
});

test("the viewer turns pages and decodes only the neighbouring ones", async ({ app, page }) => {
  const decodedPhotos = page.getByTestId("pager").locator("img");
  await openViewer(app);
  await expect(decodedPhotos).toHaveCount(2);

  await app.swipe("left");

  await expect(page.getByText("2 / 4")).toBeVisible();
  await expect(decodedPhotos).toHaveCount(3);
});

test("a double tap zooms the photo", async ({ app, page }) => {
  await openViewer(app);
  const photo = page.getByTestId("pager").locator("img").first();
  const fittedWidth = page.viewportSize()!.width;

  await photo.dblclick({ delay: 40 });

  await expect
    .poll(async () => (await photo.boundingBox())!.width)
    .toBeGreaterThan(fittedWidth * 2);
});
