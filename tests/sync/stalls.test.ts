import type { TestDevice } from "@/tests/support/test-device";
import { recordVisit } from "@/tests/support/visit-edits";

import { EMAIL, recordVisitWithPhotos, setUpSyncFixture } from "./support/sync-fixture";

const fixture = setUpSyncFixture();

const listBackup = async () => (await fixture.signInDevice()).listVisits();

async function startSerialDevice() {
  const device = await fixture.startDevice({ concurrency: 1 });
  await device.signIn(EMAIL);
  device.setOnline(false);
  return device;
}

function failRequestsForIds(ids: string[]) {
  fixture.server.setFaultSelector(async (request) =>
    ids.some((id) => request.endsWith(id)) ? 500 : undefined,
  );
}

async function listDownloadedIds(device: TestDevice) {
  const photos = (await device.listVisits()).flatMap((visit) => visit.photos);
  return photos.filter((photo) => photo.hasLocalFile).map((photo) => photo.id);
}

describe("a pull that keeps failing", () => {
  test.each([500, 200])("with the fault %s does not block the backup", async (fault) => {
    const device = await fixture.signInDevice();
    fixture.failRequests("GET /visits", fault);
    const { id, photos } = await recordVisitWithPhotos(device, 1);

    await device.sync();

    expect(device.getStatus()).toMatchObject({ state: "waitingToRetry", pendingCount: 0 });
    fixture.clearFaults();
    expect(await listBackup()).toMatchObject([{ id, photos }]);
  });

  test.each([503, 404, "dropRequest"] as const)("with the fault %s ends the run", async (fault) => {
    const device = await fixture.signInDevice();
    fixture.failRequests("", fault);
    await recordVisit(device.store);

    await device.sync();

    expect(fixture.countRequests("PUT /visits")).toBe(0);
  });
});

describe("five items that keep failing", () => {
  test("do not block the visit that is queued after them", async () => {
    const device = await startSerialDevice();
    const failingIds = [];
    for (let index = 0; index < 5; index++) failingIds.push(await recordVisit(device.store));
    const id = await recordVisit(device.store);
    await device.sync();
    failRequestsForIds(failingIds);

    await device.reconnect();
    await device.sync();

    expect(await listBackup()).toMatchObject([{ id }]);
  });

  test("do not block the download that is queued after them", async () => {
    const device = await startSerialDevice();
    const { photos } = await fixture.shareVisit(6);
    failRequestsForIds(photos.slice(0, 5).map((photo) => photo.id));

    await device.reconnect();
    await device.sync();

    expect(await listDownloadedIds(device)).toEqual([photos[5]!.id]);
  });

  test("do not block the downloads if they are uploads", async () => {
    const device = await startSerialDevice();
    const { photos } = await fixture.shareVisit(1);
    await recordVisitWithPhotos(device, 5);
    fixture.failRequests("POST /photos", 503);

    await device.reconnect();

    expect(await listDownloadedIds(device)).toContain(photos[0]!.id);
  });
});

describe("a visit that is saved during", () => {
  async function listWritesAndTransfers(device: TestDevice, transferPrefix: string) {
    const stall = fixture.stallRequest(transferPrefix);
    device.setOnline(true);
    const resumeRequest = await stall;
    fixture.requests = [];
    await recordVisit(device.store);
    resumeRequest();
    await device.sync();
    return fixture.requests.flatMap((request) =>
      ["PUT /visits", transferPrefix].filter((prefix) => request.startsWith(prefix)),
    );
  }

  test("a restore is pushed before the remaining downloads", async () => {
    const device = await startSerialDevice();
    await fixture.shareVisit(3);

    const requests = await listWritesAndTransfers(device, "GET /photos");

    expect(requests).toEqual(["PUT /visits", "GET /photos", "GET /photos"]);
  });

  test("a backup is pushed before the remaining uploads", async () => {
    const device = await startSerialDevice();
    await recordVisitWithPhotos(device, 3);
    await device.sync();

    const requests = await listWritesAndTransfers(device, "POST /photos");

    expect(requests).toEqual(["PUT /visits", "POST /photos", "POST /photos"]);
  });
});

test("a visit whose createdAt has a UTC offset is pulled", async () => {
  const { deviceA, deviceB, id } = await fixture.shareVisit();
  const [visit] = await deviceA.listVisits();
  await deviceA.http.put(
    `/visits/${id}`,
    { ...visit, createdAt: "2024-05-16T09:00:00+09:00", updatedAt: "2999-01-01T00:00:00.000Z" },
    { headers: { Authorization: `Bearer ${await deviceA.tokenStorage.getToken()}` } },
  );

  await deviceB.sync();

  expect(await deviceB.listVisits()).toMatchObject([{ createdAt: Date.UTC(2024, 4, 16) }]);
});
