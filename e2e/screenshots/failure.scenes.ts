import { defineScene } from "../support/scene";

defineScene("startup-failed", async (app) => {
  await app.open({ switches: { databaseFault: "error" } });
  await app.getText("error.startup.title").waitFor();
});

defineScene("unexpected-error", async (app) => {
  await app.open({ route: "/settings" });
  // The figures on Progress call this method while they render.
  await app.page.evaluate(() => {
    // eslint-disable-next-line no-extend-native -- The fault exists only in this page.
    Number.prototype.toLocaleString = () => {
      throw new Error("Simulated render error.");
    };
  });
  await app.openTab("progress");
  await app.getText("error.unexpected.title").waitFor();
});

defineScene("page-load-failed", async (app, capture) => {
  await app.open({ route: "/list" });
  const row = app.page.getByRole("button", { name: /八坂神社/ }).first();
  await row.waitFor();
  await app.setSwitches({ databaseFault: "stall" });
  await row.click();
  await capture("page-loading");
  await app.setSwitches({ databaseFault: "error" });
  await app.getText("error.load.title").waitFor();
});

defineScene("tab-load-failed", async (app, capture) => {
  await app.open({ route: "/settings" });
  await app.page.getByText(app.t("settings.catalogue.upToDate")).waitFor();
  await app.setSwitches({ databaseFault: "stall" });
  await app.openTab("list");
  await capture("list-loading");
  await app.setSwitches({ databaseFault: "error" });
  await capture("list-load-failed", app.getText("error.load.title"));
  await app.openTab("visits");
  await app.getText("error.load.title").last().waitFor();
});
