import { pickBy } from "es-toolkit";

import type { Seed } from "@/dev/demo/seed";

import type { AppDriver } from "./app-driver";
import { expect } from "./fixtures";

/** One record of each kind that a restore must bring back. */
export const RESTORE_SEED: Seed = {
  visits: [{ shrine: "八坂神社", notes: "初詣", pictures: ["day", "goshuin"] }],
  savedShrines: ["貴船神社"],
  customShrines: [
    {
      id: "custom-00000000-0000-4000-8000-000000000001",
      name: "森の祠",
      prefectureCode: 26,
      lat: 35.01,
      lng: 135.78,
    },
  ],
};

/** Thumbnails are left out, because a restore makes its own. */
export async function getOriginalDigests(app: AppDriver) {
  return pickBy(await app.getPhotoDigests(), (_digest, name) => !name.includes("thumb"));
}

/** Looks for each record of `RESTORE_SEED`, starting from any tab. */
export async function expectRestoredSeed(app: AppDriver) {
  const { page } = app;
  await app.openTab("visits");
  await expect(page.getByRole("button", { name: /Yasaka Jinja/ })).toBeVisible();
  await page.getByRole("radio", { name: "Goshuin" }).click();
  await expect(page.getByText("1 / 1")).toBeVisible();
  await app.openTab("list");
  await expect(page.getByRole("button", { name: /森の祠/ })).toBeVisible();
  await page.getByRole("checkbox", { name: app.t("list.wishList") }).click();
  await expect(page.getByRole("button", { name: /Kifune Jinja/ })).toBeVisible();
  await expect(app.getText("list.count", { count: 1 })).toBeVisible();
}
