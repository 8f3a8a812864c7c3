import { randomUUID } from "node:crypto";
import fs from "node:fs/promises";

import { strToU8, zipSync } from "fflate";

import type { Seed } from "@/dev/demo/seed";
import { getSeedVisitId } from "@/dev/demo/seed-visit-id";
import {
  patchHeader,
  readManifestJson,
  rewriteFiles,
  rewriteManifest,
} from "@/tests/support/archive-edits";
import { writeTemporaryFile } from "@/tests/support/temporary-files";

import type { AppDriver } from "../support/app-driver";
import { defineScene } from "../support/scene";
import { restoreWithoutPhotos, signIn } from "../support/sign-in";
import { getPhotoTile } from "../support/visit-steps";

const seed: Seed = {
  visits: [
    { shrine: "八坂神社", pictures: ["day", "goshuin"] },
    { shrine: "伏見稲荷大社", pictures: ["sunset"] },
  ],
  savedShrines: ["貴船神社"],
};

const FIXTURE_PATH = "tests/store/archive/fixtures/version-1.zip";

async function chooseArchive(app: AppDriver, bytes: Uint8Array) {
  const filePath = writeTemporaryFile("archive.zip", bytes);
  await app.chooseFiles(app.getText("archive.import.action"), [filePath]);
}

async function exportArchive(app: AppDriver) {
  const download = await app.receiveSharedFile(app.getButton("archive.export.action"));
  return new Uint8Array(await fs.readFile(await download.path()));
}

/** The preview opens the picker and the share sheet by clicking an element. */
function rejectSystemSheets(app: AppDriver) {
  return app.page.evaluate(() => {
    HTMLElement.prototype.click = () => {
      throw new Error("The system sheet did not open.");
    };
  });
}

/** Lets `readCount` more reads of the picked file finish, and stalls the next one. */
function stallReadAfter(app: AppDriver, readCount: number) {
  return app.page.evaluate((remainingCount) => {
    const { slice } = File.prototype;
    const stalledBlob = Object.assign(new Blob(), { arrayBuffer: () => new Promise(() => {}) });
    File.prototype.slice = function (...range) {
      return remainingCount-- === 0 ? stalledBlob : slice.apply(this, range);
    };
  }, readCount);
}

defineScene("export-share-failed", async (app, capture) => {
  await app.open({ route: "/settings", seed });
  await app.getText("settings.exportImport").waitFor();
  await app.setSwitches({ databaseFault: "stall" });
  await app.getText("settings.exportImport").click();
  await capture("export-loading");
  await app.setSwitches({ databaseFault: "error" });
  await capture("export-load-failed", app.getText("error.load.title"));
  await app.setSwitches({ databaseFault: "none" });
  await app.getButton("common.retry").click();
  await app.getButton("archive.export.action").waitFor();
  await capture("export-menu");
  await capture("export-menu-end", app.getText("archive.other.geoJson"));

  await app.setSwitches({ databaseFault: "stall" });
  await app.getButton("archive.export.action").click();
  await app.getText("archive.working.exporting").waitFor();
  await capture("export-working");
  await app.setSwitches({ databaseFault: "error" });
  await app.getText("archive.error.unexpected.title").waitFor();
  await capture("export-unexpected");

  await app.setSwitches({ databaseFault: "none", isDiskFull: true });
  await app.getButton("common.retry").click();
  await app.getText("archive.error.diskFull.title").waitFor();
  await capture("export-disk-full");

  await app.setSwitches({ isDiskFull: false });
  await app.receiveSharedFile(app.getButton("common.retry"));
  await capture("export-ready");
  await rejectSystemSheets(app);
  await app.getButton("archive.exported.share").click();
  await app.getText("error.action.title").waitFor();
});

defineScene("export-ready-omitted", async (app, capture) => {
  await app.open({ route: "/settings", seed });
  await restoreWithoutPhotos(app);
  await app.getText("settings.exportImport").click();

  const banner = app.getText("archive.omitted.title", { count: 3 });
  await capture("export-menu-omitted", banner);
  await exportArchive(app);
  return banner;
});

defineScene("import-opening", async (app, capture) => {
  await app.open({ route: "/settings" });
  await signIn(app, `visitor-${randomUUID()}@example.com`);
  await app.getText("settings.exportImport").click();
  await app.getText("archive.empty.title").waitFor();
  await capture("export-empty");

  await stallReadAfter(app, 0);
  await chooseArchive(app, await fs.readFile(FIXTURE_PATH));
  await app.getText("archive.working.opening").waitFor();
});

defineScene("import-refused-unreadable", async (app, capture) => {
  const bytes = new Uint8Array(await fs.readFile(FIXTURE_PATH));
  const photoId = readManifestJson(bytes).visits[1].photos[0].id;
  const refusedFiles = {
    foreign: strToU8("Date,Shrine"),
    nested: zipSync({ "yashiro.zip": bytes }),
    unsupported: patchHeader(bytes, "manifest.json", "flags", 1),
    damaged: rewriteFiles(bytes, (files) => delete files[`photos/${photoId}.jpg`]),
    newer: rewriteManifest(bytes, (manifest) => (manifest.version = 2)),
    invalid: rewriteManifest(bytes, ({ visits }) => (visits[0].rating = 9)),
    tooLarge: rewriteManifest(bytes, (manifest) => (manifest.visits = Array(200_000).fill(0))),
  };
  await app.open({ route: "/export-import" });
  for (const cause of Object.keys(refusedFiles) as (keyof typeof refusedFiles)[]) {
    await chooseArchive(app, refusedFiles[cause]);
    await app.getText(`archive.error.${cause}.title`).waitFor();
    await capture(`import-refused-${cause}`);
    await app.getButton("common.close").click();
  }

  await rejectSystemSheets(app);
  await app.getButton("archive.import.action").click();
  await app.getText("archive.error.unreadable.title").waitFor();
});

defineScene("import-complete", async (app, capture) => {
  await app.open({ route: "/export-import", seed });
  const bytes = await exportArchive(app);
  await app.getButton("common.done").click();
  await chooseArchive(app, bytes);
  await app.getText("archive.nothingNew.title").waitFor();
  await capture("import-nothing-new");

  await app.open({ route: `/visit/${getSeedVisitId(1)}` });
  await app.getButton("common.edit").click();
  await getPhotoTile(app, 1, 1).last().click();
  await app.getMenuItem("photo.action.remove").click();
  await app.getButton("common.save").click();
  await app.getField("visit.field.notes").waitFor({ state: "hidden" });
  await app.open({ route: `/visit/${getSeedVisitId(0)}` });
  await app.getButton("visit.delete.action").click();
  await app.getDialogButton("common.delete").click();
  await app.openTab("settings");
  await app.getText("settings.exportImport").click();

  await chooseArchive(app, bytes);
  const checkbox = app.page.getByRole("checkbox");
  await checkbox.waitFor();
  await capture("import-preview-deleted");
  await checkbox.click();
  await capture("import-removed-photos", app.getText("archive.removedPhotos.title", { count: 1 }));
  await app.getButton("archive.preview.confirm").click();
  await app.getText("archive.imported.title").waitFor();
});

defineScene("import-stop", async (app, capture) => {
  await app.open({ route: "/settings" });
  await app.getText("settings.exportImport").click();
  await app.getText("archive.newPhone.title").waitFor();
  await capture("import-new-phone");
  await chooseArchive(app, await fs.readFile(FIXTURE_PATH));
  await app.getButton("archive.preview.confirm").waitFor();
  await capture("import-preview");

  // A photo takes two reads: its header and its bytes.
  await stallReadAfter(app, 2);
  await app.getButton("archive.preview.confirm").click();
  await app.getText("archive.working.count", { completedCount: 1, totalCount: 2 }).waitFor();
  await capture("import-progress");
  await app.getButton("common.back").click();
  await app.getDialogButton("archive.stop.confirm").waitFor();
});
