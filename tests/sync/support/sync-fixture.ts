import type { Fault } from "@/dev/memory-server/faults";
import { type MemoryServer, startMemoryServer } from "@/dev/memory-server/memory-server";
import {
  startTestDevice,
  type TestDevice,
  type TestDeviceOptions,
} from "@/tests/support/test-device";
import { createSmallPhoto, recordVisit } from "@/tests/support/visit-edits";

export const EMAIL = "aoi@example.com";
export const OTHER_EMAIL = "ren@example.com";
export const HOUR_MS = 3_600_000;

/** Gives each test of the file a new in-memory server, and stops its devices afterwards. */
export function setUpSyncFixture() {
  const devices: TestDevice[] = [];

  const fixture = {
    server: undefined as unknown as MemoryServer,
    /** Each request as "METHOD /path". */
    requests: [] as string[],

    async startDevice(options?: TestDeviceOptions) {
      const device = await startTestDevice(fixture.server, options);
      devices.push(device);
      return device;
    },
    async signInDevice(email = EMAIL) {
      const device = await fixture.startDevice();
      await device.signIn(email);
      return device;
    },
    /** Returns two devices that both hold one synced visit. */
    async shareVisit(photoCount = 0) {
      const [deviceA, deviceB] = [await fixture.signInDevice(), await fixture.signInDevice()];
      const { id, photos } = await recordVisitWithPhotos(deviceA, photoCount);
      await deviceA.sync();
      await deviceB.sync();
      return { deviceA, deviceB, id, photos };
    },
    /** Replaces the current fault. `selectFault` runs for each request that starts with `prefix`. */
    interceptRequests(prefix: string, selectFault: () => Promise<Fault | undefined>) {
      fixture.server.setFaultSelector(async (request) => {
        fixture.requests.push(request);
        return request.startsWith(prefix) ? selectFault() : undefined;
      });
    },
    failRequests: (prefix: string, fault: Fault) =>
      fixture.interceptRequests(prefix, async () => fault),
    clearFaults: () => fixture.interceptRequests("", async () => undefined),
    /** Resolves when a matching request arrives, to the function that lets it continue. */
    stallRequest: (prefix: string) =>
      new Promise<(fault?: Fault) => void>((onArrival) =>
        fixture.interceptRequests(prefix, () => {
          fixture.clearFaults();
          return new Promise(onArrival);
        }),
      ),
    countRequests: (prefix: string) =>
      fixture.requests.filter((request) => request.startsWith(prefix)).length,
  };

  beforeEach(async () => {
    fixture.server = await startMemoryServer();
    fixture.requests = [];
    fixture.clearFaults();
  });

  afterEach(async () => {
    await Promise.all(devices.splice(0).map((device) => device.engine.stop()));
    await fixture.server.stop();
  });

  return fixture;
}

export async function recordVisitWithPhotos({ store }: TestDevice, photoCount: number) {
  const photos = [];
  for (let index = 0; index < photoCount; index++) {
    photos.push(await createSmallPhoto(store, `hsl(${index * 40}, 60%, 60%)`));
  }
  return { id: await recordVisit(store, { photos }), photos };
}
