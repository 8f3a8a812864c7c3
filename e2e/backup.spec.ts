import { expect, test } from "./support/fixtures";
import { expectRestoredSeed, getOriginalDigests, RESTORE_SEED } from "./support/restore-steps";
import { signIn } from "./support/sign-in";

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
    seed: RESTORE_SEED,
  });
  await signIn(app, email);
  await expect(app.getText("backup.done")).toBeVisible();
  const expectedDigests = await getOriginalDigests(app);
  expect(Object.keys(expectedDigests)).toHaveLength(2);

  await secondApp.open({ route: "/visits" });
  await secondApp.getButton("visits.empty.restore").click();
  await secondApp.getButton("archive.newPhone.signIn").click();
  await secondApp.getField("signIn.email.label").fill(email);
  await secondApp.getButton("signIn.email.submit").click();
  await secondApp.getField("signIn.code.label").fill(await secondApp.waitForCode(email));

  await expect.poll(() => getOriginalDigests(secondApp)).toEqual(expectedDigests);
  await expectRestoredSeed(secondApp);
});
