import { expect, test } from "./support/fixtures";
import { expectRestoredSeed, getOriginalDigests, RESTORE_SEED } from "./support/restore-steps";

test("export, delete all and import bring everything back", async ({ app, page }) => {
  await app.open({ route: "/settings", seed: RESTORE_SEED });
  const expectedDigests = await getOriginalDigests(app);
  expect(Object.keys(expectedDigests)).toHaveLength(2);
  await app.getText("settings.exportImport").click();
  const download = await app.receiveSharedFile(app.getButton("archive.export.action"));
  const archivePath = await download.path();
  await app.getButton("common.back").click();

  await app.getText("deleteAll.action").click();
  await app.getDialogButton("deleteAll.confirm").click();
  await app.getDialogButton("common.ok").click();
  expect(await app.getPhotoDigests()).toEqual({});

  await app.getText("settings.exportImport").click();
  await app.chooseFiles(app.getButton("archive.import.action"), [archivePath]);
  await app.getButton("archive.preview.confirm").click();
  await app.getButton("archive.imported.openVisits").click();

  expect(await getOriginalDigests(app)).toEqual(expectedDigests);
  await expectRestoredSeed(app);
});
