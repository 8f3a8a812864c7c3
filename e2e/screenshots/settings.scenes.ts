import { randomUUID } from "node:crypto";

import type { Route } from "@playwright/test";

import { SMALL_CATALOGUE } from "@/tests/support/small-catalogue";

import type { AppDriver } from "../support/app-driver";
import { defineScene } from "../support/scene";
import { serveCatalogue } from "../support/serve-catalogue";
import { signIn } from "../support/sign-in";

const seed = {
  visits: [{ shrine: "八坂神社", pictures: ["day" as const, "goshuin" as const] }],
  savedShrines: ["貴船神社"],
};

function createEmail(): string {
  return `visitor${randomUUID().slice(0, 5)}@example.com`;
}

async function answerUploads(app: AppDriver, status: number) {
  await app.page.route("**/api/visits/*", (route) => route.fulfill({ status, json: {} }));
}

defineScene("settings-deleted", async (app, capture) => {
  await app.open({ route: "/settings", seed });
  await app.page.getByText(app.t("settings.catalogue.upToDate")).waitFor();
  await capture("settings");
  await app.page
    .getByRole("button", { name: app.t("settings.language.label", { language: "" }) })
    .click();
  await capture("settings-language-menu");
  await app.getMenuItem("settings.language.system").click();
  await capture("settings-end", app.getText("deleteAll.action"));
  await app.setSwitches({ isOffline: true });
  await app.getText("settings.checkForUpdate").click();
  await capture("settings-update-failed", app.getText("settings.catalogue.failed.unreachable"));
  await app.setSwitches({ isOffline: false });
  await serveCatalogue(app.page, SMALL_CATALOGUE);
  await app.page.route("**/api/catalogue", () => {});
  await app.getText("settings.checkForUpdate").click();
  await capture("settings-updating", app.getText("catalogueProgress.downloading"));
  await app.getText("sources.title").click();
  await capture("data-sources");
  await app.getButton("common.back").click();
  await app.getText("privacy.title").click();
  await capture("privacy");
  await app.getButton("common.back").click();
  await app.getText("deleteAll.action").click();
  await capture("settings-delete-all", app.getDialogButton("deleteAll.confirm"));
  await app.getDialogButton("deleteAll.confirm").click();
  await app.getText("deleteAll.done.device").waitFor();
});

defineScene("visits-session-expired", async (app, capture) => {
  const email = createEmail();
  await answerUploads(app, 422);
  await app.open({ route: "/settings", seed });
  await app.getText("signIn.action").click();
  await capture("sign-in-email");
  await app.getButton("signIn.email.submit").click();
  await capture("sign-in-email-error", app.getText("signIn.error.invalidEmail"));
  await app.getField("signIn.email.label").fill(email);
  await app.getButton("signIn.email.submit").click();
  const code = await app.waitForCode(email);
  await capture("sign-in-code", app.getField("signIn.code.label"));
  await app.getField("signIn.code.label").fill(code === "000000" ? "111111" : "000000");
  await capture("sign-in-code-error", app.getText("signIn.error.invalidCode"));
  await app.getField("signIn.code.label").fill(code);
  await app.getText("backup.failure.refused").waitFor();
  await capture("backup-failed");

  await answerUploads(app, 500);
  await app.getText("common.retry").click();
  await app.getText("backup.interruption.unreachable").waitFor();
  await capture("backup-waiting");
  await app.getText("signOut.action").click();
  await capture("sign-out");
  await app.getDialogButton("common.cancel").click();

  await app.page.unroute("**/api/visits/*");
  const heldUpload = new Promise<Route>((resolve) => {
    void app.page.route("**/api/photos", resolve, { times: 1 });
  });
  await app.getText("backup.syncNow").click();
  const upload = await heldUpload;
  await capture("backup-in-progress");
  await upload.continue();
  await app.getText("backup.done").waitFor();
  await capture("backup-done");

  await app.page.route("**/api/visits*", (route) => route.fulfill({ status: 401, json: {} }));
  await app.getText("backup.syncNow").click();
  await app.getText("backup.sessionExpired.detail").waitFor();
  await capture("backup-session-expired");
  await app.openTab("visits");
  await app.getButton("visits.add").waitFor();
});

defineScene("sign-in-other-account", async (app, capture) => {
  await app.open({ route: "/settings", seed });
  await signIn(app, createEmail());
  await app.getText("backup.done").waitFor();
  await app.page.route("**/api/account", (route) => route.abort());
  await app.getText("deleteAll.action").click();
  await capture("settings-delete-account");
  await app.getDialogButton("deleteAll.confirm").click();
  await app.getText("deleteAll.failed.title").waitFor();
  await capture("settings-delete-failed");
  await app.getDialogButton("common.ok").click();

  await app.getText("signOut.action").click();
  await app.getDialogButton("signOut.keep").click();
  const email = createEmail();
  await app.getText("signIn.action").click();
  await app.getField("signIn.email.label").fill(email);
  await app.getButton("signIn.email.submit").click();
  await app.getField("signIn.code.label").fill(await app.waitForCode(email));
  await app.getDialogButton("signIn.otherData.upload").waitFor();
});
