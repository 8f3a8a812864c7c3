import type { AppDriver } from "./app-driver";

/** Signs in from Settings with the code that the server mails. */
export async function signIn(app: AppDriver, email: string): Promise<void> {
  await app.getText("signIn.action").click();
  await app.getField("signIn.email.label").fill(email);
  await app.getButton("signIn.email.submit").click();
  await app.getField("signIn.code.label").fill(await app.waitForCode(email));
  await app.getText("signOut.action").waitFor();
}
