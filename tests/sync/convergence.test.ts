import fc from "fast-check";

import type { Fault } from "@/dev/memory-server/faults";
import { startMemoryServer } from "@/dev/memory-server/memory-server";
import { getRowsById } from "@/store/sync/rows";
import { visits } from "@/store/user-tables";
import { deleteVisit, setPhotoGoshuin } from "@/store/visits";
import { startTestDevice, type TestDevice } from "@/tests/support/test-device";
import { createSmallPhoto, editVisit, recordVisit } from "@/tests/support/visit-edits";

import { EMAIL, HOUR_MS } from "./support/sync-fixture";

const EDIT_KINDS = ["create", "edit", "addPhoto", "removePhoto", "markPhoto", "delete"] as const;

type EditKind = (typeof EDIT_KINDS)[number];

/** What each request of a run meets, in order. At "kill" the app restarts before the reply. */
type RequestOutcome = Fault | "kill" | undefined;

/** One device's version of a visit after an edit. `notes` is null for a deletion. */
type Write = { visitId: string; updatedAt: number; notes: string | null; photoIds: string[] };

const outcomeArbitrary = fc.oneof(
  { weight: 2, arbitrary: fc.constant(undefined) },
  {
    weight: 1,
    arbitrary: fc.constantFrom<RequestOutcome>("dropRequest", "dropReply", 500, "kill"),
  },
);
const deviceIndex = fc.nat(2);
const stepArbitrary = fc.oneof(
  fc.record({
    deviceIndex,
    kind: fc.constantFrom(...EDIT_KINDS),
    visitIndex: fc.constantFrom(0, 0, 1, 2),
  }),
  fc.record({ deviceIndex, outcomes: fc.array(outcomeArbitrary, { maxLength: 6 }) }),
);
const skewArbitrary = fc.constantFrom(-HOUR_MS, -2, 0, 3, 365 * 24 * HOUR_MS);

function createHistory() {
  return {
    writes: [] as Write[],
    photoBytes: new Map<string, Uint8Array>(),
    removedPhotoIds: new Set<string>(),
  };
}

type History = ReturnType<typeof createHistory>;

async function applyEdit(device: TestDevice, history: History, kind: EditKind, visitIndex: number) {
  const { store } = device;
  const notes = `write ${history.writes.length}`;
  const localVisits = await device.listVisits();
  const visit = localVisits[visitIndex % localVisits.length];
  const photo = visit?.photos[0];

  async function addPhoto() {
    const added = await createSmallPhoto(store, `hsl(${history.photoBytes.size * 23}, 60%, 60%)`);
    history.photoBytes.set(added.id, await device.readPhoto(added.id));
    return added;
  }

  let visitId = visit?.id ?? "";
  if (!visit || kind === "create") {
    visitId = await recordVisit(store, { notes, photos: [await addPhoto()] });
  } else if (kind === "delete") {
    await deleteVisit(store, visitId);
  } else if (kind === "addPhoto") {
    await editVisit(store, visitId, { notes, photos: [await addPhoto(), ...visit.photos] });
  } else if (kind === "removePhoto" && photo) {
    history.removedPhotoIds.add(photo.id);
    await editVisit(store, visitId, { notes }, [photo.id]);
  } else {
    if (kind === "markPhoto" && photo) await setPhotoGoshuin(store, photo.id, !photo.isGoshuin);
    await editVisit(store, visitId, { notes });
  }

  const row = (await getRowsById(store.database.reader, visits, [visitId])).get(visitId)!;
  const edited = (await device.listVisits()).find(({ id }) => id === visitId);
  history.writes.push({
    visitId,
    updatedAt: row.updatedAt,
    notes: edited?.notes ?? null,
    photoIds: edited?.photos.filter((entry) => entry.hasLocalFile).map(({ id }) => id) ?? [],
  });
}

async function expectWinningWrites(device: TestDevice, history: History) {
  const finalVisits = await device.listVisits();
  const visitIds = new Set(history.writes.map((write) => write.visitId));
  expect(finalVisits.filter((visit) => !visitIds.has(visit.id))).toEqual([]);

  for (const visitId of visitIds) {
    const writes = history.writes.filter((write) => write.visitId === visitId);
    const latestTime = Math.max(...writes.map((write) => write.updatedAt));
    const latestWrites = writes.filter((write) => write.updatedAt === latestTime);
    const visit = finalVisits.find(({ id }) => id === visitId);
    expect(latestWrites.map((write) => write.notes)).toContain(visit?.notes ?? null);
    if (!visit) continue;

    // A deletion may take photos that were never uploaded, but not those of the winning write.
    const wasDeleted = writes.some((write) => write.notes === null);
    const expectedPhotoIds = writes
      .filter((write) => !wasDeleted || write.notes === visit.notes)
      .flatMap((write) => write.photoIds)
      .filter((id) => !history.removedPhotoIds.has(id));
    const photoIds = visit.photos.map(({ id }) => id);
    expect(photoIds).toEqual(expect.arrayContaining(expectedPhotoIds));
    expect(photoIds.filter((id) => history.removedPhotoIds.has(id))).toEqual([]);
    for (const id of photoIds) {
      expect(await device.readPhoto(id)).toEqual(history.photoBytes.get(id));
    }
  }
  const photoCount = finalVisits.flatMap((visit) => visit.photos).length;
  expect(await device.store.photoDirectory.listFileNames()).toHaveLength(photoCount * 2);
}

test("three devices with skewed clocks converge on the winning writes despite faults", async () => {
  const property = fc.asyncProperty(
    fc.tuple(skewArbitrary, skewArbitrary, skewArbitrary),
    fc.array(stepArbitrary, { minLength: 20, maxLength: 40 }),
    async (skews, steps) => {
      const server = await startMemoryServer();
      const history = createHistory();
      const devices: TestDevice[] = [];
      let now = Date.UTC(2025, 0, 1);
      let uuidCount = 0;
      const createUuid = () => `00000000-0000-4000-8000-${String(uuidCount++).padStart(12, "0")}`;

      /** One request at a time, and only when asked to, keeps a seed's course repeatable. */
      async function runSync(device: TestDevice, outcomes: RequestOutcome[]) {
        let restart: Promise<void> | undefined;
        const remainingOutcomes = [...outcomes];
        server.setFaultSelector(async () => {
          const outcome = remainingOutcomes.shift();
          if (outcome !== "kill") return outcome;
          device.setOnline(false);
          restart = device.restart();
          return "dropReply";
        });
        await device.reconnect();
        await restart;
        device.setOnline(false);
      }

      try {
        for (const skew of skews) {
          const options = { concurrency: 1, createUuid, getTime: () => now + skew };
          const device = await startTestDevice(server, options);
          devices.push(device);
          await device.signIn(EMAIL);
          device.setOnline(false);
        }
        // A visit that all three hold from the start makes conflicts frequent.
        for (const kind of ["create", "addPhoto", "addPhoto"] as const) {
          await applyEdit(devices[0]!, history, kind, 0);
        }
        for (const device of devices) await runSync(device, []);

        for (const step of steps) {
          now += 1;
          const device = devices[step.deviceIndex]!;
          if ("outcomes" in step) await runSync(device, step.outcomes);
          else await applyEdit(device, history, step.kind, step.visitIndex);
        }
        for (const device of [...devices, ...devices]) await runSync(device, []);

        for (const device of devices) {
          expect(await device.listVisits()).toEqual(await devices[0]!.listVisits());
          expect(device.getStatus()).toMatchObject({ pendingCount: 0, failedCount: 0 });
          await expectWinningWrites(device, history);
        }
      } finally {
        await Promise.all(devices.map((device) => device.engine.stop()));
        await server.stop();
      }
    },
  );

  await fc.assert(property, { seed: 20250101, numRuns: 12, endOnFailure: true });
});
