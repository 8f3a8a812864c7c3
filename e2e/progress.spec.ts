import { expect, test } from "./support/fixtures";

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
