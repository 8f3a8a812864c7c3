import { recordVisit } from "@/tests/support/visit-edits";

import { EMAIL, setUpSyncFixture } from "./support/sync-fixture";

const fixture = setUpSyncFixture();

test("a failure of SQLite during a run is reported as the device's", async () => {
  const device = await fixture.signInDevice();
  jest.spyOn(device.store.database, "write").mockRejectedValue(new Error("disk I/O error"));

  await device.sync();

  expect(device.getStatus()).toMatchObject({ state: "waitingToRetry", interruption: "device" });
});

test("a download that cannot be written is reported as the device's failure", async () => {
  await fixture.shareVisit(1);
  const device = await fixture.startDevice();
  jest.spyOn(device.store.photoDirectory, "writeFile").mockRejectedValue(new Error("EIO"));

  await device.signIn(EMAIL);

  expect(device.getStatus()).toMatchObject({ interruption: "device", pendingDownloadCount: 1 });
});

test("a token that cannot be read does not prevent signing out", async () => {
  const device = await fixture.signInDevice();
  await recordVisit(device.store);
  jest.spyOn(device.tokenStorage, "getToken").mockRejectedValue(new Error("Decryption failed."));

  await device.engine.signOut({ keepLocalData: true });

  expect(device.getStatus().state).toBe("signedOut");
});
