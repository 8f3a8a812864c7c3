import type { Locator } from "@playwright/test";

import { SYSTEM_SETTINGS_URL } from "@/dev/stand-ins/simulated-device";

import { expect, test } from "./support/fixtures";

/** FlashList recycles its cells, so document order is not screen order. */
function getTopRowText(rows: Locator) {
  return rows.evaluateAll((elements) => {
    elements.sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top);
    return elements[0]?.textContent ?? "";
  });
}

test("search lists only shrines whose name contains the text", async ({ app, page }) => {
  await app.open({ route: "/list" });
  const rows = page.getByRole("button", { name: /·/ });
  await expect(rows.filter({ hasNotText: "稲荷" }).first()).toBeVisible();

  await app.getField("list.search.label").fill("稲荷");

  await expect(rows.filter({ hasNotText: "稲荷" })).toHaveCount(0);
  await expect.poll(() => getTopRowText(rows)).toContain("Fushimi Inari Taisha");
});

test("scrolling loads pages up to the farthest shrine", async ({ app, page }) => {
  await app.open({ route: "/list" });
  await page.getByText("Yasaka Jinja").first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 6000);
    await expect(page.getByText(/, Okinawa$/).first()).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [100] });
});

test("with location denied, Near me links to settings and the List sorts by name", async ({
  app,
}) => {
  await app.open({ switches: { locationPermission: "denied" } });

  await app.getButton("map.nearMe").click();
  await app.getButton("common.openSettings").click();
  await app.openTab("list");

  expect((await app.getHandoffs()).openedUrls).toEqual([SYSTEM_SETTINGS_URL]);
  await expect(app.getButton("list.sort.label", { order: "Name" })).toBeVisible();
});

test("Directions opens a route to the shrine's coordinates", async ({ app }) => {
  await app.open({ route: "/shrine/fushimi-inari-taisha" });

  await app.getButton("detail.directions").click();

  expect((await app.getHandoffs()).openedUrls).toEqual([
    expect.stringMatching(/^https:\/\/www.google.com\/maps\/dir\/.*=34\.96\d+%2C135\.77\d+$/),
  ]);
});

test("a saved shrine gets its own pin and is on the wish list", async ({ app, page }) => {
  await app.open();
  await app.getPin("Fushimi Inari Taisha", "unvisited").click();
  await page.getByRole("button", { name: /伏見稲荷大社/ }).click();

  await app.getButton("detail.save").click();
  await app.getButton("common.back").click();

  await expect(app.getPin("Fushimi Inari Taisha", "saved")).toBeVisible();
  await app.openTab("list");
  await page.getByRole("checkbox", { name: app.t("list.wishList") }).click();
  await expect(app.getText("list.count", { count: 1 })).toBeVisible();
});

test("a missing shrine is added from an empty search and then found", async ({ app, page }) => {
  await app.open({ route: "/list" });
  await app.getField("list.search.label").fill("森の祠");
  await app.getButton("customShrine.add").click();
  await expect(app.getText("customShrine.nearby")).toBeVisible();

  await app.getButton("common.save").click();
  await app.getButton("common.back").click();

  await expect(page.getByRole("button", { name: /森の祠.*Added by you/ })).toBeVisible();
});

test("a visit recorded from the end of a shrine's page comes into view", async ({ app, page }) => {
  await app.open({ route: "/shrine/fushimi-inari-taisha" });
  await app.getText("guide.title").scrollIntoViewIfNeeded();

  await app.getButton("detail.record").click();
  await page.getByRole("radio", { name: "4 of 5 stars" }).click();
  await app.getButton("common.save").click();

  await expect(page.getByRole("heading", { name: "伏見稲荷大社" })).toBeInViewport();
});

test("the driver's card and the guide open offline", async ({ app }) => {
  await app.open({ route: "/shrine/yasaka-jinja", switches: { isOffline: true } });

  await app.getText("driverCard.title").click();
  await expect(app.getText("driverCard.request")).toBeVisible();
  await app.getButton("common.close").click();
  await app.getText("guide.title").click();

  await expect(app.getText("guide.goshuin")).toBeVisible();
});
