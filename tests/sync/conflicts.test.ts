import { createCustomShrineId, deleteCustomShrine, saveCustomShrine } from "@/store/custom-shrines";
import { setShrineSaved } from "@/store/saved-shrines";
import { countUserData } from "@/store/user-data";
import { deleteVisit, setPhotoGoshuin } from "@/store/visits";
import type { TestDevice } from "@/tests/support/test-device";
import { createSmallPhoto, editVisit, listPhotoIds, openEditor } from "@/tests/support/visit-edits";

import { HOUR_MS, recordVisitWithPhotos, setUpSyncFixture } from "./support/sync-fixture";

const fixture = setUpSyncFixture();

async function syncInOrder(...devices: TestDevice[]) {
  for (const device of devices) await device.reconnect();
}

describe("visits", () => {
  test("an offline edit reaches a device that synced after the edit was made", async () => {
    const { deviceA, deviceB, id } = await fixture.shareVisit();
    deviceA.setOnline(false);
    await editVisit(deviceA.store, id, { notes: "09:00" });
    deviceB.clock.offsetMs = HOUR_MS;
    await recordVisitWithPhotos(deviceB, 0);

    await syncInOrder(deviceB, deviceA, deviceB);

    expect(await deviceB.listVisits()).toContainEqual(expect.objectContaining({ notes: "09:00" }));
  });

  test("the later of two offline edits wins although it is pushed first", async () => {
    const { deviceA, deviceB, id } = await fixture.shareVisit();
    deviceA.setOnline(false);
    await editVisit(deviceA.store, id, { notes: "earlier" });
    deviceB.clock.offsetMs = HOUR_MS;
    await editVisit(deviceB.store, id, { notes: "later" });

    await syncInOrder(deviceB, deviceA);

    expect(await deviceA.listVisits()).toMatchObject([{ notes: "later", syncState: "synced" }]);
  });

  test("an edit wins over the one before it from a clock that is a year ahead", async () => {
    const { deviceA, deviceB, id } = await fixture.shareVisit();
    deviceA.clock.offsetMs = 365 * 24 * HOUR_MS;
    await editVisit(deviceA.store, id, { notes: "from the future" });
    await syncInOrder(deviceA, deviceB);

    await editVisit(deviceB.store, id, { notes: "corrected" });
    await syncInOrder(deviceB, deviceA);

    expect(await deviceA.listVisits()).toMatchObject([{ notes: "corrected", syncState: "synced" }]);
  });

  test("on equal updatedAt the edit that the server stored first stays", async () => {
    const { deviceA, deviceB, id } = await fixture.shareVisit();
    for (const [device, notes] of [
      [deviceA, "first"],
      [deviceB, "second"],
    ] as const) {
      device.setOnline(false);
      device.clock.offsetMs = -HOUR_MS;
      await editVisit(device.store, id, { notes });
    }

    await syncInOrder(deviceA, deviceB);

    expect(await deviceB.listVisits()).toMatchObject([{ notes: "first", syncState: "synced" }]);
  });

  test.each(["PUT /visits", "GET /visits"])(
    "an edit made while %s is stalled survives and stays pending",
    async (request) => {
      const { deviceA, deviceB, id } = await fixture.shareVisit();
      deviceB.clock.offsetMs = -HOUR_MS;
      await editVisit(deviceB.store, id, { notes: "remote" });
      await deviceB.sync();
      deviceA.clock.offsetMs = HOUR_MS;
      const stall = fixture.stallRequest(request);
      await editVisit(deviceA.store, id, { notes: "in flight" });
      const resumeRequest = await stall;

      await editVisit(deviceA.store, id, { notes: "newest" });
      fixture.failRequests("PUT /visits", 500);
      resumeRequest();
      await deviceA.sync();

      expect(await deviceA.listVisits()).toMatchObject([{ notes: "newest", syncState: "pending" }]);
    },
  );
});

describe("deletions", () => {
  test("a deleted visit and its files go from a device that did not change it", async () => {
    const { deviceA, deviceB, id } = await fixture.shareVisit(1);
    await deleteVisit(deviceA.store, id);

    await syncInOrder(deviceA, deviceB, deviceA);

    expect([await deviceA.listVisits(), await deviceB.listVisits()]).toEqual([[], []]);
    expect(await deviceB.store.photoDirectory.listFileNames()).toEqual([]);
  });

  test("a later offline edit brings a deleted visit and its photos back", async () => {
    const { deviceA, deviceB, id, photos } = await fixture.shareVisit(2);
    deviceB.setOnline(false);
    await deleteVisit(deviceA.store, id);
    deviceB.clock.offsetMs = HOUR_MS;
    await editVisit(deviceB.store, id, { notes: "11:00" });

    await syncInOrder(deviceA, deviceB, deviceA);

    expect(await deviceA.listVisits()).toMatchObject([{ notes: "11:00", photos }]);
    expect(await deviceB.listVisits()).toEqual(await deviceA.listVisits());
    expect(await deviceA.readPhoto(photos[0]!.id)).toEqual(await deviceB.readPhoto(photos[0]!.id));
  });

  test("saving an editor whose visit was deleted elsewhere restores the photos too", async () => {
    const { deviceA, deviceB, id, photos } = await fixture.shareVisit(1);
    const save = await openEditor(deviceB.store, id);
    await deleteVisit(deviceA.store, id);
    await syncInOrder(deviceA, deviceB);

    await save({ notes: "kept" });
    await deviceB.sync();

    expect(await deviceB.listVisits()).toMatchObject([{ notes: "kept", photos }]);
  });

  test("a visit that is deleted before its first upload sends no photo", async () => {
    const device = await fixture.signInDevice();
    device.setOnline(false);
    await deleteVisit(device.store, (await recordVisitWithPhotos(device, 2)).id);

    await device.reconnect();

    expect(fixture.countRequests("POST /photos")).toBe(0);
    expect(device.getStatus()).toMatchObject({ state: "idle", pendingCount: 0, failedCount: 0 });
  });
});

describe("photos", () => {
  test("a later note edit from another device drops no photo", async () => {
    const { deviceA, deviceB, id } = await fixture.shareVisit();
    deviceB.setOnline(false);
    const photo = await createSmallPhoto(deviceA.store);
    await editVisit(deviceA.store, id, { photos: [photo] });
    deviceB.clock.offsetMs = HOUR_MS;
    await editVisit(deviceB.store, id, { notes: "later" });

    await syncInOrder(deviceA, deviceB);

    expect(await deviceB.listVisits()).toMatchObject([{ notes: "later", photos: [photo] }]);
  });

  test("a deleted photo stays deleted after a later reordering elsewhere", async () => {
    const { deviceA, deviceB, id, photos } = await fixture.shareVisit(2);
    deviceB.setOnline(false);
    await editVisit(deviceA.store, id, {}, [photos[0]!.id]);
    deviceB.clock.offsetMs = HOUR_MS;
    await editVisit(deviceB.store, id, { photos: [...photos].reverse() });

    await syncInOrder(deviceA, deviceB, deviceA);

    expect(await listPhotoIds(deviceB.store, id)).toEqual([photos[1]!.id]);
    expect(await deviceA.listVisits()).toEqual(await deviceB.listVisits());
  });

  test("an offline photo deletion beats a later reordering that is pushed first", async () => {
    const { deviceA, deviceB, id, photos } = await fixture.shareVisit(2);
    deviceA.setOnline(false);
    await editVisit(deviceA.store, id, {}, [photos[0]!.id]);
    deviceB.clock.offsetMs = HOUR_MS;
    await editVisit(deviceB.store, id, { photos: [...photos].reverse() });

    await syncInOrder(deviceB, deviceA, deviceB);

    expect(await listPhotoIds(deviceB.store, id)).toEqual([photos[1]!.id]);
  });

  test("the order and the goshuin mark reach the other device", async () => {
    const { deviceA, deviceB, id, photos } = await fixture.shareVisit(2);
    await editVisit(deviceA.store, id, { photos: [...photos].reverse() });
    await setPhotoGoshuin(deviceA.store, photos[0]!.id, true);

    await syncInOrder(deviceA, deviceB);

    expect(await deviceB.listVisits()).toMatchObject([
      { tags: ["goshuin"], photos: [photos[1], { ...photos[0], isGoshuin: true }] },
    ]);
  });
});

describe("an added and saved shrine", () => {
  async function syncCustomShrine() {
    const [deviceA, deviceB] = [await fixture.signInDevice(), await fixture.signInDevice()];
    const id = createCustomShrineId(deviceA.store);
    const shrine = { id, name: "山の神", prefectureCode: 20, lat: 36, lng: 138 };
    await saveCustomShrine(deviceA.store, shrine);
    await setShrineSaved(deviceA.store, id, true);
    await syncInOrder(deviceA, deviceB);
    return { deviceA, deviceB, id };
  }

  test("reaches the other device", async () => {
    const { deviceB } = await syncCustomShrine();

    const counts = await countUserData(deviceB.store.database.reader);
    expect(counts).toMatchObject({ savedShrineCount: 1, customShrineCount: 1 });
  });

  test("is deleted on the other device too", async () => {
    const { deviceA, deviceB, id } = await syncCustomShrine();

    await deleteCustomShrine(deviceA.store, id);
    await syncInOrder(deviceA, deviceB);

    const counts = await countUserData(deviceB.store.database.reader);
    expect(counts).toMatchObject({ savedShrineCount: 0, customShrineCount: 0 });
  });
});

test("a photo that is removed by the edit that revives its visit stays deleted", async () => {
  const { deviceA, deviceB, id, photos } = await fixture.shareVisit(2);
  const save = await openEditor(deviceB.store, id);
  await deleteVisit(deviceA.store, id);
  for (const device of [deviceA, deviceB]) await device.sync();

  await save({ photos: [photos[1]!] }, [photos[0]!.id]);
  await deviceB.sync();

  expect(await listPhotoIds(deviceB.store, id)).toEqual([photos[1]!.id]);
});
