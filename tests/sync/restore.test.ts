import type { Store } from "@/store/store";
import { deleteVisit } from "@/store/visits";
import { editVisit, listPhotoIds, recordVisit } from "@/tests/support/visit-edits";

import { EMAIL, recordVisitWithPhotos, setUpSyncFixture } from "./support/sync-fixture";

const fixture = setUpSyncFixture();

describe("on a new device", () => {
  async function backUpVisit(photoCount: number) {
    const oldDevice = await fixture.signInDevice();
    const visit = await recordVisitWithPhotos(oldDevice, photoCount);
    await oldDevice.sync();
    return { oldDevice, newDevice: await fixture.startDevice(), ...visit };
  }

  test("visits appear before their photos are downloaded", async () => {
    const { newDevice } = await backUpVisit(1);
    const stall = fixture.stallRequest("GET /photos");

    const signIn = newDevice.signIn(EMAIL);
    const resumeRequest = await stall;

    expect(await newDevice.listVisits()).toMatchObject([{ photos: [{ hasLocalFile: false }] }]);
    expect(newDevice.getStatus().progress).toMatchObject({ phase: "downloading", totalCount: 1 });
    resumeRequest();
    await signIn;
  });

  test("a backup of several pages arrives whole", async () => {
    const oldDevice = await fixture.startDevice();
    for (let index = 0; index < 230; index++) await recordVisit(oldDevice.store);
    await oldDevice.signIn(EMAIL);

    const newDevice = await fixture.signInDevice();

    expect(await newDevice.listVisits()).toHaveLength(230);
  });

  test("an interrupted restore downloads only the photos that it still lacks", async () => {
    const { oldDevice, newDevice, photos } = await backUpVisit(3);
    fixture.failRequests(`GET /photos/${photos[1]!.id}`, "dropRequest");
    await newDevice.signIn(EMAIL);
    fixture.clearFaults();
    fixture.requests = [];

    await newDevice.restart();
    await newDevice.sync();

    expect(fixture.countRequests("GET /photos")).toBe(1);
    expect(await newDevice.listVisits()).toEqual(await oldDevice.listVisits());
  });

  test("a truncated download is not kept", async () => {
    const { newDevice } = await backUpVisit(1);
    newDevice.http.interceptors.response.use((response) =>
      response.config.responseType === "arraybuffer"
        ? { ...response, data: response.data.subarray(0, -20) }
        : response,
    );

    await newDevice.signIn(EMAIL);

    expect(await newDevice.store.photoDirectory.listFileNames()).toEqual([]);
    expect(newDevice.getStatus()).toMatchObject({
      state: "waitingToRetry",
      interruption: "unreachable",
      pendingDownloadCount: 1,
    });
  });

  test("a full disk is named, and the restore finishes once there is space", async () => {
    const { newDevice, photos } = await backUpVisit(2);
    newDevice.store.photoDirectory.isDiskFull = true;
    await newDevice.signIn(EMAIL);
    expect(newDevice.getStatus()).toMatchObject({ interruption: "diskFull", failedCount: 0 });

    newDevice.store.photoDirectory.isDiskFull = false;
    await newDevice.sync();

    expect(await newDevice.listVisits()).toMatchObject([{ photos }]);
  });

  test("a photo that the server cannot serve fails until a manual retry", async () => {
    const { newDevice, photos } = await backUpVisit(1);
    fixture.failRequests("GET /photos", 404);
    await newDevice.signIn(EMAIL);
    expect(newDevice.getStatus()).toMatchObject({ state: "idle", failureCause: "photoMissing" });

    fixture.clearFaults();
    await newDevice.engine.retryFailed();

    expect(await newDevice.listVisits()).toMatchObject([{ photos, syncState: "synced" }]);
  });

  test.each([
    { subject: "visit", deleteSubject: deleteVisit, expectedVisits: [] },
    {
      subject: "photo",
      deleteSubject: (store: Store, id: string, photoId: string) =>
        editVisit(store, id, {}, [photoId]),
      expectedVisits: [{ photos: [], syncState: "synced" }],
    },
  ])(
    "a $subject that another device deletes during the restore is never shown as failed",
    async ({ deleteSubject, expectedVisits }) => {
      const { oldDevice, newDevice, id, photos } = await backUpVisit(1);
      const stall = fixture.stallRequest("GET /photos");
      const signIn = newDevice.signIn(EMAIL);
      const resumeRequest = await stall;
      const failedCounts = new Set<number>();
      newDevice.engine.statusStore.subscribe(({ failedCount }) => failedCounts.add(failedCount));

      await deleteSubject(oldDevice.store, id, photos[0]!.id);
      await oldDevice.sync();
      resumeRequest();
      await signIn;

      expect(failedCounts).toEqual(new Set([0]));
      expect(await newDevice.listVisits()).toMatchObject(expectedVisits);
    },
  );

  test("deleting a visit during its photo's download leaves no file", async () => {
    const { newDevice, id } = await backUpVisit(1);
    const stall = fixture.stallRequest("GET /photos");
    const signIn = newDevice.signIn(EMAIL);
    const resumeRequest = await stall;

    await deleteVisit(newDevice.store, id);
    resumeRequest();
    await signIn;

    expect(await newDevice.store.photoDirectory.listFileNames()).toEqual([]);
  });
});

describe("after the server has lost data", () => {
  test("all synced visits and photos are kept and uploaded again", async () => {
    const device = await fixture.signInDevice();
    const restoreEmptyBackup = fixture.server.createBackup();
    for (let index = 0; index < 3; index++) await recordVisitWithPhotos(device, 1);
    await device.sync();
    const expectedVisits = await device.listVisits();

    restoreEmptyBackup();
    await device.sync();

    expect(expectedVisits).toHaveLength(3);
    expect(await device.listVisits()).toEqual(expectedVisits);
    expect(await (await fixture.signInDevice()).listVisits()).toEqual(expectedVisits);
  });

  test("what was deleted after the server's backup is deleted again", async () => {
    const { deviceA, id, photos } = await fixture.shareVisit(2);
    const deletedId = await recordVisit(deviceA.store);
    await deviceA.sync();
    const restoreBackup = fixture.server.createBackup();
    await deleteVisit(deviceA.store, deletedId);
    await editVisit(deviceA.store, id, {}, [photos[0]!.id]);
    await deviceA.sync();

    restoreBackup();
    await deviceA.sync();

    const newDevice = await fixture.signInDevice();
    expect(await newDevice.listVisits()).toMatchObject([{ id }]);
    expect(await listPhotoIds(newDevice.store, id)).toEqual([photos[1]!.id]);
  });

  test("what the server still has is not sent again", async () => {
    const { deviceA } = await fixture.shareVisit(2);
    fixture.server.createBackup()();
    fixture.requests = [];

    await deviceA.sync();

    expect(fixture.requests).toEqual(["GET /visits", "GET /visits"]);
  });

  test("a photo that only another device holds arrives once that device has synced", async () => {
    const deviceA = await fixture.signInDevice();
    const restoreEmptyBackup = fixture.server.createBackup();
    const { photos } = await recordVisitWithPhotos(deviceA, 1);
    await deviceA.sync();
    fixture.failRequests("GET /photos", "dropRequest");
    const deviceB = await fixture.signInDevice();
    restoreEmptyBackup();
    fixture.clearFaults();

    for (const device of [deviceB, deviceA, deviceB]) await device.sync();

    expect(await deviceB.listVisits()).toMatchObject([{ photos, syncState: "synced" }]);
  });
});
