import type { Locator } from "@playwright/test";

import type { AppDriver, OpenOptions } from "./app-driver";

export const SHRINE_NAME = "八坂神社";
export const SHRINE_ID = "yasaka-jinja";

/** A shrine that no catalogue lists, with a name longer than any real one. */
export const LONG_NAMED_SHRINE = {
  id: "removed",
  name: "天手長男神社奥宮飛鳥川上坐宇須多岐比賣命神社",
  nameEn: "Asukakawakami ni Imasu Usutakihime no Mikoto Jinja Okumiya",
  prefectureCode: 29,
  lat: 34.44,
  lng: 135.83,
};

/** Opens the editor of a new visit from the shrine's page. */
export async function openNewVisit(app: AppDriver, options: OpenOptions = {}): Promise<void> {
  await app.open({ route: `/shrine/${SHRINE_ID}`, ...options });
  await app.getButton("detail.record").click();
  await app.getField("visit.field.notes").waitFor();
}

export function getStar(app: AppDriver, rating: number): Locator {
  return app.page.getByRole("radio", { name: app.t("rating.value", { rating }) });
}

/** Also finds a tile whose label ends with the goshuin mark. */
export function getPhotoTile(app: AppDriver, number: number, total: number): Locator {
  return app.page.getByRole("button", { name: app.t("photo.position", { number, total }) });
}

export function pickFromGallery(app: AppDriver, files: { filePath: string }[]): Promise<void> {
  const filePaths = files.map((file) => file.filePath);
  return app.chooseFiles(app.getButton("photo.source.gallery"), filePaths);
}
