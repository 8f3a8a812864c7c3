import fs from "node:fs/promises";

import { strToU8 } from "fflate";

import type { Seed } from "@/dev/demo/seed";
import { getSeedVisitId } from "@/dev/demo/seed-visit-id";
import { rewriteManifest, writeTemporaryFile } from "@/tests/support/archive-edits";

import type { AppDriver } from "../support/app-driver";
import { defineScene } from "../support/scene";

const seed: Seed = {
  visits: [
    { shrine: "八坂神社", pictures: ["day", "goshuin"] },
    { shrine: "伏見稲荷大社", pictures: ["sunset"] },
  ],
  savedShrines: ["貴船神社"],
};

async function chooseArchive(app: AppDriver, bytes: Uint8Array) {
  await app.chooseFiles(app.getText("archive.import.action"), [await writeTemporaryFile(bytes)]);
}

async function exportArchive(app: AppDriver) {
  const download = await app.receiveSharedFile(app.getButton("archive.export.action"));
  return new Uint8Array(await fs.readFile(await download.path()));
}

defineScene("import-stop", async (app, capture) => {
  const { page } = app;
  await app.open({ route: "/export-import", seed });
  await app.getButton("archive.export.action").waitFor();
  await capture("export-menu");
  const bytes = await exportArchive(app);
  await capture("export-ready");
  await app.getButton("common.done").click();
  await chooseArchive(app, bytes);
  await app.getText("archive.nothingNew.title").waitFor();
  await capture("import-nothing-new");
  await app.getButton("common.done").click();

  const refusedFiles = {
    foreign: strToU8("Date,Shrine"),
    damaged: bytes.slice(0, -30),
    newer: rewriteManifest(bytes, (manifest) => (manifest.version = 2)),
    invalid: rewriteManifest(bytes, ({ visits }) => (visits[0].rating = 9)),
    tooLarge: rewriteManifest(bytes, (manifest) => (manifest.visits = Array(200_000).fill(0))),
  };
  for (const cause of Object.keys(refusedFiles) as (keyof typeof refusedFiles)[]) {
    await chooseArchive(app, refusedFiles[cause]);
    await app.getText(`archive.error.${cause}.title`).waitFor();
    await capture(`import-refused-${cause}`);
    await app.getButton("common.close").click();
  }

  await app.open({ route: `/visit/${getSeedVisitId(0)}` });
  await app.getButton("visit.delete.action").click();
  await app.getDialogButton("common.delete").click();
  await app.openTab("settings");
  await app.getText("settings.exportImport").click();
  await chooseArchive(app, bytes);
  await page.getByRole("checkbox").waitFor();
  await capture("import-preview");
  await page.getByRole("checkbox").click();
  await app.getButton("archive.preview.confirm").click();
  await app.getText("archive.imported.title").waitFor();
  await capture("import-complete");
  await app.getButton("common.done").click();

  await app.setSwitches({ isDiskFull: true });
  await app.getButton("archive.export.action").click();
  await app.getText("archive.error.diskFull.title").waitFor();
  await capture("export-disk-full");
  await app.setSwitches({ isDiskFull: false });

  await app.getButton("common.back").click();
  await app.getText("deleteAll.action").click();
  await app.getDialogButton("deleteAll.confirm").click();
  await app.getDialogButton("common.ok").click();
  await app.getText("settings.exportImport").click();
  await app.getText("archive.empty.title").waitFor();
  await capture("export-empty");

  await chooseArchive(app, bytes);
  await app.getButton("archive.preview.confirm").waitFor();
  // Stalls the read of the second photo, which is the fourth read from here.
  await page.evaluate(() => {
    const { slice } = File.prototype;
    const stalledBlob = Object.assign(new Blob(), { arrayBuffer: () => new Promise(() => {}) });
    let readCount = 0;
    File.prototype.slice = function (...range) {
      return ++readCount === 4 ? stalledBlob : slice.apply(this, range);
    };
  });
  await app.getButton("archive.preview.confirm").click();
  await app.getText("archive.working.count", { completedCount: 1, totalCount: 3 }).waitFor();
  await capture("import-progress");
  await app.getButton("common.back").click();
  await app.getDialogButton("archive.stop.confirm").waitFor();
});
