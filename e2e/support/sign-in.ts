import { randomUUID } from "node:crypto";

import type { AppDriver } from "./app-driver";

/** Signs in from Settings with the code that the server mails. */
export async function signIn(app: AppDriver, email: string): Promise<void> {
  await app.getText("signIn.action").click();
  await app.getField("signIn.email.label").fill(email);
  await app.getButton("signIn.email.submit").click();
  await app.getField("signIn.code.label").fill(await app.waitForCode(email));
  await app.getText("signOut.action").waitFor();
}

/** Backs up from Settings, deletes the local data, and restores it with photo downloads stalled. */
export async function restoreWithoutPhotos(app: AppDriver): Promise<void> {
  const email = `visitor-${randomUUID()}@example.com`;
  await signIn(app, email);
  await app.getText("backup.done").waitFor();
  await app.getText("signOut.action").click();
  await app.getDialogButton("deleteAll.confirm").click();
  await app.page.route("**/api/photos/*", () => {});
  await signIn(app, email);
}
