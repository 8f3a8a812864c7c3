import { pickBy } from "es-toolkit";

import type { AppDriver } from "./support/app-driver";
import { expect, test } from "./support/fixtures";
import { signIn } from "./support/sign-in";

const CUSTOM_SHRINE = {
  id: "custom-00000000-0000-4000-8000-000000000001",
  name: "森の祠",
  prefectureCode: 26,
  lat: 35.01,
  lng: 135.78,
};

/** Thumbnails are left out, because each device makes its own. */
async function getOriginalDigests(app: AppDriver) {
  return pickBy(await app.getPhotoDigests(), (_digest, name) => !name.includes("thumb"));
}

test("a visit recorded offline is pending, and syncs on reconnect", async ({ app, email }) => {
  const { page } = app;
  await app.open({ route: "/settings" });
  await signIn(app, email);
  await app.setSwitches({ isOffline: true });
  await app.openTab("list");
  await page.getByRole("button", { name: /^Yasaka Jinja/ }).click();
  await app.getButton("detail.record").click();
  await page.getByLabel("4 of 5 stars").click();
  await app.getButton("common.save").click();
  await expect(app.getText("detail.visitCount", { count: 1 })).toBeVisible();
  await app.getButton("common.back").click();
  await app.openTab("settings");
  await expect(app.getText("backup.pending", { count: 1 })).toBeVisible();

  const upload = page.waitForResponse((response) => response.request().method() === "PUT");
  await app.setSwitches({ isOffline: false });

  expect(await (await upload).json()).toMatchObject({ shrineId: "yasaka-jinja", rating: 4 });
  await expect(app.getText("backup.done")).toBeVisible();
});

test("signing in on a second device restores everything", async ({ app, secondApp, email }) => {
  await app.open({
    route: "/settings",
    seed: {
      visits: [{ shrine: "八坂神社", notes: "初詣", pictures: ["day", "goshuin"] }],
      savedShrines: ["貴船神社"],
      customShrines: [CUSTOM_SHRINE],
    },
  });
  await signIn(app, email);
  await expect(app.getText("backup.done")).toBeVisible();
  const expectedDigests = await getOriginalDigests(app);
  expect(Object.keys(expectedDigests)).toHaveLength(2);

  await secondApp.open({ route: "/settings" });
  await signIn(secondApp, email);

  await expect.poll(() => getOriginalDigests(secondApp)).toEqual(expectedDigests);
  const { page } = secondApp;
  await secondApp.openTab("visits");
  await expect(page.getByRole("button", { name: /Yasaka Jinja/ })).toBeVisible();
  await page.getByRole("radio", { name: "Goshuin" }).click();
  await expect(page.getByText("1 / 1")).toBeVisible();
  await secondApp.openTab("list");
  await expect(page.getByRole("button", { name: /森の祠/ })).toBeVisible();
  await page.getByRole("checkbox", { name: app.t("list.wishList") }).click();
  await expect(page.getByRole("button", { name: /Kifune Jinja/ })).toBeVisible();
  await expect(secondApp.getText("list.count", { count: 1 })).toBeVisible();
});
