import { getSeedVisitId } from "@/dev/demo/seed-visit-id";
import { createImageFile } from "@/tests/support/image-files";

import { expect, test } from "./support/fixtures";
import {
  getPhotoTile,
  getStar,
  openNewVisit,
  pickFromGallery,
  SHRINE_ID,
  SHRINE_NAME,
} from "./support/visit-steps";

const VISIT_ROUTE = `/visit/${getSeedVisitId(0)}`;

test("a visit with stars, a note and two photos shows on its shrine, pin and filter", async ({
  app,
  page,
}) => {
  await openNewVisit(app);
  await getStar(app, 4).click();
  await app.getField("visit.field.notes").fill("Lanterns at dusk");
  await pickFromGallery(app, [await createImageFile(), await createImageFile({ format: "png" })]);
  await getPhotoTile(app, 2, 2).waitFor();

  await app.getButton("common.save").dblclick();

  await expect(
    app.getText("visit.seal.firstPrefecture", { prefectureName: "Kyoto" }),
  ).toBeVisible();
  await expect(app.getText("detail.visitCount", { count: 1 })).toBeVisible();
  await expect(page.getByRole("img", { name: "4 of 5 stars" })).toBeVisible();
  await expect(page.getByRole("button", { name: /^Photo \d/ })).toHaveCount(2);
  await app.open();
  await page.getByRole("radio", { name: "Visited", exact: true }).click();
  await expect(app.getPin("Yasaka Jinja", "visited")).toBeVisible();
});

test("deleting the only visit makes the shrine unvisited and empties its album", async ({
  app,
  page,
}) => {
  await app.open({
    route: VISIT_ROUTE,
    seed: { visits: [{ shrine: SHRINE_NAME, pictures: ["day"] }] },
  });

  await app.getButton("visit.delete.action").click();
  await app.getDialogButton("common.delete").click();

  await app.openTab("list");
  await page.getByRole("radio", { name: "Unvisited" }).last().click();
  await expect(page.getByRole("button", { name: /Yasaka Jinja.*Higashiyama/ })).toBeVisible();
  expect(await app.getPhotoDigests()).toEqual({});
  await app.open({ route: `/shrine/${SHRINE_ID}/album` });
  await expect(app.getText("photo.album.empty.title")).toBeVisible();
});

test("an unsaved editor reopens with its photo after the app is killed", async ({ app }) => {
  await openNewVisit(app);
  await getStar(app, 3).click();
  await app.getField("visit.field.notes").fill("大吉でした");
  await pickFromGallery(app, [await createImageFile()]);
  await getPhotoTile(app, 1, 1).waitFor();
  // The picker opens only after the draft has been stored.
  await app.chooseFiles(app.getButton("photo.source.camera"), []);

  await app.open();

  await expect(app.getField("visit.field.notes")).toHaveValue("大吉でした");
  await expect(getStar(app, 3)).toBeChecked();
  await expect(getPhotoTile(app, 1, 1).locator("img")).toHaveJSProperty("naturalWidth", 533);
});

test.describe("in New York", () => {
  test.use({ timezoneId: "America/New_York" });

  test("a visit keeps its date through an edit", async ({ app, page }) => {
    const visits = [{ shrine: SHRINE_NAME, visitDate: "2026-06-15" }];
    await app.open({ route: VISIT_ROUTE, seed: { visits } });
    await app.getButton("common.edit").click();
    await expect(app.getField("visit.field.date")).toHaveValue("2026-06-15");
    await app.getField("visit.field.notes").fill("Edited");

    await app.getButton("common.save").click();

    await expect(page.getByRole("heading", { name: "Monday 15 June 2026" })).toBeVisible();
  });
});

test.describe("in Honolulu on 31 December", () => {
  test.use({ timezoneId: "Pacific/Honolulu" });
  test.beforeEach(({ page }) => page.clock.setSystemTime("2026-01-01T00:30:00+09:00"));

  test("a visit dated 1 January in Japan can be edited", async ({ app, page }) => {
    const visits = [{ shrine: SHRINE_NAME, visitDate: "2026-01-01" }];
    await app.open({ route: VISIT_ROUTE, seed: { visits } });
    await app.getButton("common.edit").click();
    await app.getField("visit.field.notes").fill("Edited");

    await app.getButton("common.save").click();

    await expect(page.getByRole("heading", { name: "Thursday 1 January 2026" })).toBeVisible();
  });

  test("tomorrow's date shows an inline error and saves nothing", async ({ app }) => {
    await openNewVisit(app);
    await getStar(app, 4).click();
    await app.getField("visit.field.date").fill("2026-01-01");

    await app.getButton("common.save").click();

    await expect(app.getText("visit.error.dateInFuture")).toBeInViewport();
    await app.getButton("common.close").click();
    await app.getDialogButton("discard.action").click();
    await expect(app.getButton("detail.record")).toBeVisible();
    await expect(app.getText("detail.visitCount", { count: 1 })).toBeHidden();
  });
});

test("an error outside the viewport is scrolled into view", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openNewVisit(app, { switches: { textScale: 2 } });
  await app.getButton("photo.source.gallery").scrollIntoViewIfNeeded();

  await app.getButton("common.save").click();

  await expect(app.getText("visit.error.ratingRequired")).toBeInViewport();
});
