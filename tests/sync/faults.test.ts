import { getPhotoFileName } from "@/store/photo-files";
import type { TestDevice } from "@/tests/support/test-device";
import { editVisit, listPhotoIds, recordVisit } from "@/tests/support/visit-edits";

import { EMAIL, recordVisitWithPhotos, setUpSyncFixture } from "./support/sync-fixture";

const fixture = setUpSyncFixture();

let device: TestDevice;

beforeEach(async () => {
  device = await fixture.signInDevice();
});

function waitForState(expectedState: string) {
  return new Promise<void>((resolve) =>
    device.engine.statusStore.subscribe(({ state, pendingCount }) => {
      if (state === expectedState && pendingCount === 0) resolve();
    }),
  );
}

describe("triggers", () => {
  test("a save starts a run", async () => {
    const stall = fixture.stallRequest("PUT /visits");
    await recordVisit(device.store);
    const resumeRequest = await stall;

    expect(device.getStatus()).toMatchObject({
      state: "syncing",
      progress: { phase: "pushing", completedCount: 0, totalCount: 1 },
    });
    resumeRequest();
  });

  test("a visit saved offline is pending, and syncs on reconnect", async () => {
    device.setOnline(false);
    await recordVisit(device.store);
    await device.sync();
    expect(device.getStatus()).toMatchObject({ state: "offline", pendingCount: 1 });
    expect(await device.listVisits()).toMatchObject([{ syncState: "pending" }]);

    device.setOnline(true);
    await waitForState("idle");

    expect(await device.listVisits()).toMatchObject([{ syncState: "synced" }]);
  });
});

describe("transient failures", () => {
  test.each([500, 503, 408, 200, "dropRequest", "dropReply"] as const)(
    "the fault %s leaves the visit pending, waiting for a retry",
    async (fault) => {
      const { lastBackupAt } = device.getStatus();
      fixture.failRequests("", fault);
      await recordVisit(device.store);
      await device.sync();

      expect(device.getStatus()).toMatchObject({
        state: "waitingToRetry",
        interruption: "unreachable",
        pendingCount: 1,
        lastBackupAt,
      });
    },
  );

  test("a timeout leaves the visit pending", async () => {
    device.http.defaults.timeout = 50;
    fixture.interceptRequests("", () => new Promise(() => undefined));
    await recordVisit(device.store);
    await device.sync();

    expect(device.getStatus()).toMatchObject({ state: "waitingToRetry", pendingCount: 1 });
  });

  test("a visit that always gets a 500 holds back no other visit or photo", async () => {
    device.setOnline(false);
    fixture.failRequests(`PUT /visits/${await recordVisit(device.store)}`, 500);
    const { id, photos } = await recordVisitWithPhotos(device, 1);

    await device.reconnect();

    expect(await (await fixture.signInDevice()).listVisits()).toMatchObject([{ id, photos }]);
  });

  test("a run stops early when every request fails", async () => {
    device.setOnline(false);
    for (let index = 0; index < 40; index++) await recordVisit(device.store);
    fixture.failRequests("PUT /visits", 500);

    await device.reconnect();

    expect(fixture.countRequests("PUT /visits")).toBeLessThan(10);
  });

  test("retrying an upload whose reply was lost makes one photo", async () => {
    const stall = fixture.stallRequest("POST /photos");
    const { id, photos } = await recordVisitWithPhotos(device, 1);
    const resumeRequest = await stall;
    fixture.failRequests("GET /visits", "dropRequest");
    resumeRequest("dropReply");
    await device.sync();
    fixture.clearFaults();

    await device.sync();

    expect(await device.listVisits()).toMatchObject([{ syncState: "synced" }]);
    expect(await listPhotoIds((await fixture.signInDevice()).store, id)).toEqual([photos[0]!.id]);
  });

  test("a photo that is removed during its upload stays deleted", async () => {
    const stall = fixture.stallRequest("POST /photos");
    const { id, photos } = await recordVisitWithPhotos(device, 1);
    const resumeRequest = await stall;

    await editVisit(device.store, id, {}, [photos[0]!.id]);
    resumeRequest("dropReply");
    await device.sync();

    expect(await listPhotoIds(device.store, id)).toEqual([]);
    expect(await listPhotoIds((await fixture.signInDevice()).store, id)).toEqual([]);
  });

  test("after a kill between a visit and its photos, the next launch sends them all", async () => {
    fixture.failRequests("POST /photos", "dropRequest");
    const { photos } = await recordVisitWithPhotos(device, 3);
    await device.sync();
    const otherDevice = await fixture.signInDevice();
    expect(await otherDevice.listVisits()).toMatchObject([{ photos: [] }]);

    fixture.clearFaults();
    await device.restart();
    await waitForState("idle");
    await otherDevice.sync();

    expect(await otherDevice.listVisits()).toMatchObject([{ photos }]);
  });
});

describe("refusals", () => {
  async function recordRefusedVisit() {
    device.setOnline(false);
    const id = await recordVisit(device.store);
    fixture.failRequests(`PUT /visits/${id}`, 400);
    return id;
  }

  test("a refused visit fails without blocking another", async () => {
    const refusedId = await recordRefusedVisit();
    const acceptedId = await recordVisit(device.store);

    await device.reconnect();

    const states = (await device.listVisits()).map((visit) => [visit.id, visit.syncState]);
    expect(Object.fromEntries(states)).toEqual({ [refusedId]: "failed", [acceptedId]: "synced" });
    expect(device.getStatus()).toMatchObject({ failedCount: 1, failureCause: "refused" });
  });

  test("a failed visit is sent again only by a manual retry", async () => {
    await recordRefusedVisit();
    await device.reconnect();
    fixture.clearFaults();
    await device.sync();
    expect(await device.listVisits()).toMatchObject([{ syncState: "failed" }]);

    await device.engine.retryFailed();

    expect(await device.listVisits()).toMatchObject([{ syncState: "synced" }]);
  });

  test("a photo whose file is gone fails with that cause", async () => {
    device.setOnline(false);
    const { photos } = await recordVisitWithPhotos(device, 2);
    await device.store.photoDirectory.deleteFile(getPhotoFileName(photos[0]!.id));

    await device.reconnect();

    expect(device.getStatus()).toMatchObject({
      pendingCount: 0,
      failedCount: 1,
      failureCause: "photoMissing",
    });
  });

  test("a 401 ends the session and keeps the data, which syncs after the next sign-in", async () => {
    fixture.failRequests("PUT /visits", 401);
    await recordVisit(device.store);
    await device.sync();
    expect(device.getStatus()).toMatchObject({ state: "sessionExpired", email: EMAIL });
    expect(await device.tokenStorage.getToken()).toBeNull();

    fixture.clearFaults();
    await device.signIn(EMAIL);

    expect(await device.listVisits()).toMatchObject([{ syncState: "synced" }]);
  });
});
