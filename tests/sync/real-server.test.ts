import { randomUUID } from "node:crypto";

import { format } from "date-fns";

import { startTestBackend, type TestBackend } from "@/dev/servers/test-backend";
import { createCustomShrineId, saveCustomShrine } from "@/store/custom-shrines";
import { setShrineSaved } from "@/store/saved-shrines";
import { countUserData } from "@/store/user-data";
import { startTestDevice, type TestDevice } from "@/tests/support/test-device";
import { runInTimeZone } from "@/tests/support/time-zone";
import { editVisit, recordVisit, SHRINE_SNAPSHOT } from "@/tests/support/visit-edits";

import { recordVisitWithPhotos } from "./support/sync-fixture";

let backend: TestBackend;
let email: string;
let deviceA: TestDevice;
let deviceB: TestDevice;

beforeAll(async () => {
  backend = await startTestBackend({ CODES_PER_ADDRESS_PER_HOUR: "2" });
});
afterAll(() => backend.stop());

beforeEach(async () => {
  email = `${randomUUID()}@example.com`;
  [deviceA, deviceB] = [await startTestDevice(backend), await startTestDevice(backend)];
  await deviceA.signIn(email);
});
afterEach(() => Promise.all([deviceA.engine.stop(), deviceB.engine.stop()]));

/** Records a visit on A in one time zone and edits its note on B in another. */
async function editInOtherTimeZone(visitDate: string, timeZoneA: string, timeZoneB: string) {
  const id = await runInTimeZone(timeZoneA, async () => {
    const visitId = await recordVisit(deviceA.store, { visitDate });
    await deviceA.sync();
    return visitId;
  });
  await runInTimeZone(timeZoneB, async () => {
    await deviceB.signIn(email);
    await editVisit(deviceB.store, id, { notes: "edited" });
    await deviceB.sync();
  });
  await runInTimeZone(timeZoneA, deviceA.sync);
  return [...(await deviceA.listVisits()), ...(await deviceB.listVisits())];
}

test("a visit's date survives sync and an edit in New York", async () => {
  const visits = await editInOtherTimeZone("2024-06-15", "America/New_York", "America/New_York");

  const expectedVisit = { visitDate: "2024-06-15", notes: "edited" };
  expect(visits).toMatchObject([expectedVisit, expectedVisit]);
});

test("today's visit can be edited in Honolulu, where that date has not begun", async () => {
  const getToday = async () => format(new Date(), "yyyy-MM-dd");
  // Kiritimati is 24 hours ahead of Honolulu, so the dates differ whenever this test runs.
  const visitDate = await runInTimeZone("Pacific/Kiritimati", getToday);
  expect(await runInTimeZone("Pacific/Honolulu", getToday)).not.toBe(visitDate);

  const visits = await editInOtherTimeZone(visitDate, "Pacific/Kiritimati", "Pacific/Honolulu");

  const expectedVisit = { visitDate, notes: "edited", syncState: "synced" };
  expect(visits).toMatchObject([expectedVisit, expectedVisit]);
});

test("a second device gets everything back, the photos byte for byte", async () => {
  const { photos } = await recordVisitWithPhotos(deviceA, 2);
  const id = createCustomShrineId(deviceA.store);
  await saveCustomShrine(deviceA.store, { id, ...SHRINE_SNAPSHOT });
  await setShrineSaved(deviceA.store, id, true);
  await deviceA.sync();

  await deviceB.signIn(email);

  expect(await deviceB.listVisits()).toEqual(await deviceA.listVisits());
  expect(await countUserData(deviceB.store.database.reader)).toEqual({
    visitCount: 1,
    photoCount: 2,
    savedShrineCount: 1,
    customShrineCount: 1,
    notBackedUpCount: 0,
  });
  for (const photo of photos) {
    expect(await deviceB.readPhoto(photo.id)).toEqual(await deviceA.readPhoto(photo.id));
  }
});

test("too many code requests report the seconds to wait", async () => {
  await deviceB.engine.requestCode(email, "en");

  await expect(deviceB.engine.requestCode(email, "en")).rejects.toMatchObject({
    code: "rateLimited",
    retryAfterSeconds: expect.any(Number),
  });
});
