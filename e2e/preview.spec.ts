import { expect, test } from "./support/fixtures";

test("the preview switches tabs", async ({ app, page }) => {
  await app.open();

  await app.openTab("visits");

  await expect(page).toHaveURL("/visits");
});

test("a switch of the preview survives a reload", async ({ app, page }) => {
  await app.open({ route: "/settings", switches: { hasDialer: false } });
  await app.setSwitches({ isOffline: true });

  await app.reload();

  expect(await page.evaluate(() => window.preview.getSwitches())).toMatchObject({
    hasDialer: false,
    isOffline: true,
  });
});

test("the preview reaches the real server and its inbox", async ({ app, page, email }) => {
  await page.request.post("/api/auth/code", { data: { email } });

  const code = await app.waitForCode(email);

  await expect(await page.request.post("/api/auth/verify", { data: { email, code } })).toBeOK();
});

test("a second device has its own storage", async ({ app, secondApp }) => {
  const seed = { visits: [{ shrine: "八坂神社", pictures: ["day" as const] }] };
  await app.open({ route: "/guide", seed });

  await secondApp.open({ route: "/guide" });

  expect(await app.getPhotoDigests()).not.toEqual({});
  expect(await secondApp.getPhotoDigests()).toEqual({});
});
