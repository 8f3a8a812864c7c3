import { setShrineSaved } from "@/store/saved-shrines";
import { countUserData } from "@/store/user-data";
import { recordVisit } from "@/tests/support/visit-edits";

import {
  EMAIL,
  HOUR_MS,
  OTHER_EMAIL,
  recordVisitWithPhotos,
  setUpSyncFixture,
} from "./support/sync-fixture";

const fixture = setUpSyncFixture();

const listBackup = async (email: string) => (await fixture.signInDevice(email)).listVisits();

test("a signed-out device sends no request", async () => {
  const device = await fixture.startDevice();
  await recordVisitWithPhotos(device, 1);

  await device.sync();

  expect(fixture.requests).toEqual([]);
});

describe("signing in", () => {
  test("backs up the visits that were made while signed out", async () => {
    const device = await fixture.startDevice();
    const { id, photos } = await recordVisitWithPhotos(device, 1);

    await device.signIn(EMAIL);

    expect(await listBackup(EMAIL)).toMatchObject([{ id, photos }]);
    expect(device.getStatus()).toMatchObject({ state: "idle", lastBackupAt: expect.any(Number) });
  });

  test("accepts an address and a code typed with spaces, capitals and full-width forms", async () => {
    const { engine, getStatus } = await fixture.startDevice();
    await engine.requestCode(" Ａｏｉ＠Example.com　", "ja");
    const code = await fixture.server.waitForCode(EMAIL);
    const fullWidthCode = [...code].map((digit) => "０１２３４５６７８９"[Number(digit)]).join(" ");

    await engine.verifyCode("AOI@example.com", fullWidthCode, jest.fn());

    expect(getStatus().email).toBe(EMAIL);
  });

  test("refuses a malformed address without a request", async () => {
    const { engine } = await fixture.startDevice();

    await expect(engine.requestCode("aoi", "en")).rejects.toMatchObject({ code: "invalidEmail" });
    expect(fixture.requests).toEqual([]);
  });

  test.each([
    [400, "invalidEmail"],
    [429, "rateLimited"],
    [500, "unreachable"],
    [200, "unreachable"],
    ["dropRequest", "unreachable"],
  ] as const)("reports the fault %s as %s", async (fault, code) => {
    const { engine } = await fixture.startDevice();
    fixture.failRequests("POST /auth/code", fault);

    await expect(engine.requestCode(EMAIL, "en")).rejects.toMatchObject({ code });
  });

  test("a wrong code leaves the device signed out", async () => {
    const { engine, getStatus } = await fixture.startDevice();

    await expect(engine.verifyCode(EMAIL, "123456", jest.fn())).rejects.toMatchObject({
      code: "invalidCode",
    });
    expect(getStatus().state).toBe("signedOut");
  });
});

describe("the keychain", () => {
  test("a token that outlived the database is dropped", async () => {
    const device = await fixture.startDevice({ token: "from-an-earlier-install" });

    expect(await device.tokenStorage.getToken()).toBeNull();
  });

  test("a database that outlived the token asks for a new sign-in", async () => {
    const device = await fixture.signInDevice();
    await device.tokenStorage.deleteToken();

    await device.restart();
    await device.sync();

    expect(device.getStatus().state).toBe("sessionExpired");
  });
});

describe("signing out", () => {
  test("works offline and keeps the data when asked to", async () => {
    const device = await fixture.signInDevice();
    fixture.failRequests("", "dropRequest");
    await recordVisit(device.store);

    await device.engine.signOut({ keepLocalData: true });

    expect(device.getStatus()).toMatchObject({ state: "signedOut", email: null });
    expect(await device.listVisits()).toMatchObject([{ syncState: "local" }]);
  });

  test("deleting all wipes the device, and the next sign-in restores the backup", async () => {
    const { deviceA, id, photos } = await fixture.shareVisit(1);
    await deviceA.engine.signOut({ keepLocalData: false });
    expect(await deviceA.listVisits()).toEqual([]);

    await deviceA.signIn(EMAIL);

    expect(await deviceA.listVisits()).toMatchObject([{ id, photos }]);
  });

  test("deleting all during a download leaves no row and no file", async () => {
    await fixture.shareVisit(3);
    const device = await fixture.startDevice();
    const stall = fixture.stallRequest("GET /photos");
    const signIn = device.signIn(EMAIL);
    const resumeRequest = await stall;

    await device.engine.signOut({ keepLocalData: false });
    resumeRequest();
    await signIn;

    expect(await device.listVisits()).toEqual([]);
    expect(await device.store.photoDirectory.listFileNames()).toEqual([]);
  });
});

describe("another account", () => {
  async function signOutDuringUpload() {
    const device = await fixture.signInDevice();
    const stall = fixture.stallRequest("POST /photos");
    const visit = await recordVisitWithPhotos(device, 2);
    const resumeRequest = await stall;
    await device.engine.signOut({ keepLocalData: true });
    resumeRequest("dropRequest");
    return { device, ...visit };
  }

  test("gets nothing when the user cancels", async () => {
    const { device, id } = await signOutDuringUpload();
    const chooseLocalData = jest.fn(async () => "cancel" as const);

    expect(await device.signIn(OTHER_EMAIL, chooseLocalData)).toBe("cancelled");

    expect(chooseLocalData).toHaveBeenCalledWith({
      previousEmail: EMAIL,
      counts: expect.objectContaining({ visitCount: 1, photoCount: 2 }),
    });
    expect(await listBackup(OTHER_EMAIL)).toEqual([]);
    expect(await device.listVisits()).toMatchObject([{ id }]);
  });

  test("gets nothing when the user deletes the local data", async () => {
    const { device } = await signOutDuringUpload();

    await device.signIn(OTHER_EMAIL, async () => "delete");

    expect([await device.listVisits(), await listBackup(OTHER_EMAIL)]).toEqual([[], []]);
    expect(await listBackup(EMAIL)).toHaveLength(1);
  });

  test("gets every visit and photo when the user uploads them", async () => {
    const { device, id, photos } = await signOutDuringUpload();

    await device.signIn(OTHER_EMAIL, async () => "upload");

    expect(await listBackup(OTHER_EMAIL)).toMatchObject([{ id, photos }]);
  });

  test("does not get the photos that were never downloaded, which stay in their backup", async () => {
    const { photos } = await fixture.shareVisit(1);
    fixture.failRequests("GET /photos", "dropRequest");
    const device = await fixture.signInDevice();
    await device.engine.signOut({ keepLocalData: true });
    fixture.clearFaults();

    await device.signIn(OTHER_EMAIL, async () => "upload");

    expect(await device.listVisits()).toMatchObject([{ photos: [], syncState: "synced" }]);
    expect(await listBackup(EMAIL)).toMatchObject([{ photos }]);
  });

  test("keeps a saved shrine that the previous account removed from its own list", async () => {
    const otherDevice = await fixture.signInDevice(OTHER_EMAIL);
    await setShrineSaved(otherDevice.store, "meiji-jingu", true);
    await otherDevice.sync();
    const device = await fixture.signInDevice();
    device.clock.offsetMs = HOUR_MS;
    await setShrineSaved(device.store, "meiji-jingu", true);
    await setShrineSaved(device.store, "meiji-jingu", false);
    await device.engine.signOut({ keepLocalData: true });

    await device.signIn(OTHER_EMAIL);

    expect((await countUserData(device.store.database.reader)).savedShrineCount).toBe(1);
  });
});

describe("deleting the account", () => {
  test("removes the backup and the local data", async () => {
    const { deviceA } = await fixture.shareVisit(1);

    await deviceA.engine.deleteAccount();

    expect(deviceA.getStatus().state).toBe("signedOut");
    expect([await deviceA.listVisits(), await listBackup(EMAIL)]).toEqual([[], []]);
  });

  test.each([
    ["dropRequest", "unreachable"],
    [200, "unreachable"],
    [401, "sessionExpired"],
  ] as const)("keeps everything after the fault %s", async (fault, code) => {
    const { deviceA } = await fixture.shareVisit();
    fixture.failRequests("DELETE /account", fault);

    await expect(deviceA.engine.deleteAccount()).rejects.toMatchObject({ code });
    expect(await deviceA.listVisits()).toHaveLength(1);
  });

  test("another device asks before it fills a new account of the same address", async () => {
    const { deviceA, deviceB, id, photos } = await fixture.shareVisit(1);
    await deviceA.engine.deleteAccount();
    await deviceB.sync();
    const chooseLocalData = jest.fn(async () => "upload" as const);

    await deviceB.signIn(EMAIL, chooseLocalData);

    expect(chooseLocalData).toHaveBeenCalledTimes(1);
    expect(await listBackup(EMAIL)).toMatchObject([{ id, photos }]);
  });
});
