import type { SeedVisit } from "@/dev/demo/seed";
import { getSeedVisitId } from "@/dev/demo/seed-visit-id";
import { createImageFile, createUnreadableImageFile } from "@/tests/support/image-files";

import { defineScene } from "../support/scene";
import {
  getPhotoTile,
  getStar,
  openNewVisit,
  pickFromGallery,
  SHRINE_ID,
  SHRINE_NAME,
} from "../support/visit-steps";

const EDITOR_ROUTE = `/visit-editor?visitId=${getSeedVisitId(0)}`;

/** The import scene never finishes encoding an image of this width. */
const STALLED_IMAGE_WIDTH = 701;

const NOTES = {
  en: "Snow on the lantern steps. Floated a water fortune and drew great luck.",
  ja: "灯籠の石段に雪が積もっていた。水みくじは大吉。",
};

defineScene("editor-seal", async (app, capture) => {
  await openNewVisit(app);
  await capture("editor-new");
  await app.getField("visit.field.date").fill("2099-01-01");
  await app.getButton("common.save").click();
  await app.getText("visit.error.ratingRequired").waitFor();
  await capture("editor-errors", app.getText("visit.error.ratingRequired"));
  await app.getButton("common.close").click();
  await capture("editor-discard-dialog");
  await app.getDialogButton("discard.keep").click();

  await app.getField("visit.field.date").fill("2026-01-03");
  await getStar(app, 4).click();
  // The seal hides itself after two seconds, which is less than the captures take.
  await app.page.evaluate(() => {
    const setTimer = window.setTimeout;
    Object.assign(window, {
      setTimeout: (callback: () => void, delay = 0) => delay < 2000 && setTimer(callback, delay),
    });
  });
  await app.getButton("common.save").click();
  await app.page.getByText("初上陸").waitFor();
});

defineScene("editor-crop-failed", async (app, capture) => {
  const visit: SeedVisit = {
    shrine: SHRINE_NAME,
    visitDate: "2026-01-03",
    tags: ["new_year"],
    notes: NOTES[app.language],
    pictures: ["goshuin", "night", "mist"],
  };
  await app.open({ route: EDITOR_ROUTE, seed: { visits: [visit] } });
  await getPhotoTile(app, 1, 3).waitFor();
  await capture("editor-filled");
  await getPhotoTile(app, 2, 3).click();
  await capture("editor-photo-menu");
  await app.getMenuItem("photo.action.crop").click();
  await app.page.getByRole("radio", { name: app.t("photo.crop.shape.goshuin") }).click();
  await capture("editor-crop");
  await app.setSwitches({ isDiskFull: true });
  await app.getButton("common.done").click();
  await app.getText("photo.failure.diskFull").waitFor();
});

defineScene("editor-waiting-draft", async (app, capture) => {
  await openNewVisit(app, { switches: { cameraPermission: "denied" } });
  await capture("editor-camera-denied", app.getButton("common.openSettings"));
  await pickFromGallery(app, [
    await createImageFile({ exifDateTime: "2024:05:16 10:52:38" }),
    createUnreadableImageFile(),
  ]);
  await app.getText("photo.failure.unreadable").waitFor();
  await capture("editor-unreadable-photo", getPhotoTile(app, 1, 1));
  await app.setSwitches({ isDiskFull: true });
  await pickFromGallery(app, [await createImageFile()]);
  await app.getText("photo.failure.diskFull").waitFor();
  await capture("editor-disk-full", app.getText("photo.failure.diskFull"));
  await app.open({ route: `/visit-editor?shrineId=${SHRINE_ID}`, switches: {} });
  await app.getText("visit.draft.restored").waitFor();
  await capture("editor-restored");
  await app.open({ route: EDITOR_ROUTE });
  await app.getText("visit.draft.waiting.title").waitFor();
});

defineScene("editor-save-failed", async (app, capture) => {
  const seed = { visits: [{ shrine: "貴船神社", visitDate: "2017-11-23" }] };
  await openNewVisit(app, { seed });
  await capture("editor-recent-date");
  await app.page.getByRole("button", { name: /2017/ }).click();
  await getStar(app, 5).click();
  await app
    .getField("visit.field.notes")
    .fill(NOTES[app.language].padEnd(2014, NOTES[app.language]));
  await capture("editor-long-notes", app.page.getByRole("alert"));
  await app.getField("visit.field.notes").clear();
  await app.setSwitches({ databaseFault: "error" });
  await app.getButton("common.save").click();
  await app.getText("visit.editor.saveFailed.title").waitFor();
});

defineScene("editor-importing", async (app) => {
  await openNewVisit(app);
  const image = await createImageFile();
  const wideImage = await createImageFile({ width: STALLED_IMAGE_WIDTH });
  await app.page.evaluate((stalledWidth) => {
    const { toBlob } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.toBlob = function (...args) {
      if (this.width !== stalledWidth) toBlob.apply(this, args);
    };
  }, STALLED_IMAGE_WIDTH);
  await pickFromGallery(app, [image, image, wideImage, image]);
  await getPhotoTile(app, 2, 2).waitFor();
  return app.page.getByRole("progressbar");
});

defineScene("editor-twenty-photos", async (app) => {
  const kinds = ["day", "sunset", "autumn", "spring", "goshuin"] as const;
  const pictures = Array.from({ length: 4 }, () => kinds).flat();
  await app.open({ route: EDITOR_ROUTE, seed: { visits: [{ shrine: SHRINE_NAME, pictures }] } });
  await getPhotoTile(app, 20, 20).waitFor();
  return app.getButton("visit.delete.action");
});
