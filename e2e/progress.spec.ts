import { FIFTY_IN_KYOTO } from "@/tests/support/small-catalogue";

import type { AppDriver } from "./support/app-driver";
import { expect, test } from "./support/fixtures";
import { serveCatalogue } from "./support/serve-catalogue";

/** Records a visit on the open shrine page and waits until the page counts `visitCount`. */
async function recordVisit(app: AppDriver, visitCount: number) {
  await app.getButton("detail.record").click();
  await app.page.getByRole("radio", { name: "4 of 5 stars" }).click();
  await app.getButton("common.save").click();
  await expect(app.getText("detail.visitCount", { count: visitCount })).toBeVisible();
}

async function openKyotoRow(app: AppDriver) {
  await app.openTab("progress");
  await app.page.getByRole("button", { name: /^Kinki/ }).click();
  return app.page.getByRole("button", { name: /^Kyoto/ });
}

test("one visit in a prefecture of 50 shrines shows 1 / 50 and 2.0%", async ({ app, page }) => {
  await serveCatalogue(page, FIFTY_IN_KYOTO);
  await app.open({ route: "/shrine/kyoto-0" });

  await recordVisit(app, 1);
  await app.getButton("common.back").click();

  await expect(await openKyotoRow(app)).toContainText(/1 \/ 50\s*2\.0%/);
});

test("a repeat visit adds a row and leaves the prefecture's count", async ({ app, page }) => {
  await app.open({ route: "/shrine/yasaka-jinja", seed: { visits: [{ shrine: "yasaka-jinja" }] } });

  await recordVisit(app, 2);
  await app.getButton("common.back").click();
  await app.openTab("visits");

  await expect(page.getByRole("button", { name: /Yasaka Jinja.*八坂神社/ })).toHaveCount(2);
  await expect(await openKyotoRow(app)).toContainText(/京都府\s*1 \/ \d+/);
});

test("a fresh install has no visits and 0.0% in every region", async ({ app, page }) => {
  await app.open({ route: "/visits" });
  await expect(page.getByText("No visits yet")).toBeVisible();

  await app.openTab("progress");

  await expect(page.getByText("0.0%", { exact: true })).toHaveCount(8);
});

test("a prefecture opens the List with a chip that can be removed", async ({ app, page }) => {
  await app.open({ route: "/progress" });
  await page.getByRole("button", { name: /Shikoku/ }).click();

  await page.getByRole("button", { name: /^Kagawa/ }).click();
  await expect(page.getByText("Kotohira").first()).toBeVisible();
  await app.getButton("list.removePrefecture", { name: "Kagawa" }).click();

  await expect(page.getByRole("button", { name: /八坂神社/ }).first()).toBeVisible();
});

test("visiting every shrine of a collection earns its seal", async ({ app, page }) => {
  const visits = ["熊野本宮大社", "熊野速玉大社", "熊野那智大社"].map((shrine) => ({ shrine }));
  await app.open({ route: "/progress", seed: { visits } });

  await page.getByRole("button", { name: /Kumano Sanzan/ }).click();

  await expect(page.getByRole("img", { name: app.t("collection.complete") })).toBeVisible();
});
