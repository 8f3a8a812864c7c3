import type { Seed } from "@/dev/demo/seed";
import { getSeedVisitId } from "@/dev/demo/seed-visit-id";
import { VISIT_PAGE_SIZE } from "@/store/journal/visit-pages";

import { expect, test } from "./support/fixtures";
import { getStar } from "./support/visit-steps";

const SEED: Seed = {
  visits: [
    { shrine: "春日大社", visitDate: "2019-05-01", notes: "Deer", pictures: ["goshuin"] },
    { shrine: "八坂神社", visitDate: "2019-04-30", pictures: ["goshuin"] },
  ],
};

test("a visit at the gate takes four taps: plus, shrine, stars, Save", async ({ app, page }) => {
  await app.open({ route: "/visits" });

  await app.getButton("visits.add").click();
  await page
    .getByRole("button", { name: /^Yasaka Jinja/ })
    .first()
    .click();
  await getStar(app, 4).click();
  await app.getButton("common.save").click();

  await expect(page).toHaveURL(/\/visits$/);
  await expect(page.getByRole("button", { name: /^Yasaka Jinja.*4 of 5 stars/ })).toBeVisible();
});

test("scrolling the timeline loads the visits past its first page", async ({ app, page }) => {
  const visits = [
    { shrine: "春日大社" },
    ...Array(VISIT_PAGE_SIZE * 2).fill({ shrine: "八坂神社" }),
  ];
  await app.open({ route: "/visits", seed: { visits } });
  await page.getByText("Yasaka Jinja").first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText("Kasuga Taisha")).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test("a search by note leaves only its visit", async ({ app, page }) => {
  await app.open({ route: "/visits", seed: SEED });

  await app.getButton("visits.search.open").click();
  await app.getField("visits.search.label").fill("ｄｅｅｒ");

  await expect(page.getByRole("button", { name: /of 5 stars/ })).toHaveText([/^Kasuga Taisha/]);
});

test("scrolling the book turns to the next goshuin, which opens its visit", async ({
  app,
  page,
}) => {
  await app.open({ route: "/visits", seed: SEED });
  await page.getByRole("radio", { name: "Goshuin" }).click();
  await expect(page.getByText("令和元年5月1日")).toBeVisible();

  await page.getByRole("button", { name: /page 1 of 2/ }).hover();
  await page.mouse.wheel(page.viewportSize()!.width, 0);
  await expect(page.getByText("平成31年4月30日")).toBeVisible();
  await page.getByRole("button", { name: /page 2 of 2/ }).click();

  await expect(page).toHaveURL(`/visit/${getSeedVisitId(1)}`);
});

test("two days form a journey whose map leads to its shrines", async ({ app, page }) => {
  await app.open({ route: "/visits", seed: SEED });
  await page.getByRole("radio", { name: "Journeys" }).click();

  await page.getByRole("button", { name: /^Kyoto, Nara.*30 Apr – 1 May 2019/ }).click();
  await expect(page.getByRole("heading", { name: "Day 2 · 1 May" })).toBeVisible();
  await app.getButton("journey.openMap").click();
  await app.getPin("Kasuga Taisha", "visited").click();
  await page.getByRole("button", { name: /春日大社/ }).click();

  await expect(app.getButton("detail.record")).toBeVisible();
});
