import { AxiosError, create, type InternalAxiosRequestConfig } from "axios";

import { downloadPhoto, uploadPhoto } from "@/api/photos-api";
import type { ApiClient } from "@/api/request";

const MINUTE_MS = 60_000;

const PHOTO = {
  id: "photo",
  visitId: "visit",
  width: 40,
  height: 30,
  takenAt: null,
  isGoshuin: false,
  sortIndex: 0,
  updatedAt: 0,
  deleted: false,
};

const TRANSFERS = {
  upload: (client: ApiClient) => uploadPhoto(client, PHOTO, new Blob([])),
  download: (client: ApiClient) => downloadPhoto(client, PHOTO.id),
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Replies after ten minutes. Like XMLHttpRequest's, its `timeout` limits the whole request. */
function createSlowHttp(progressMinuteCount: number) {
  const adapter = (config: InternalAxiosRequestConfig) =>
    new Promise((resolve, reject) => {
      const isUpload = config.method === "post";
      const onProgress = isUpload ? config.onUploadProgress : config.onDownloadProgress;
      const data = isUpload ? { remoteKey: PHOTO.id } : Uint8Array.of(0xff, 0xd9).buffer;
      for (let minute = 1; minute <= progressMinuteCount; minute++) {
        setTimeout(() => onProgress?.({ loaded: minute }), minute * MINUTE_MS);
      }
      setTimeout(() => resolve({ status: 200, data, config }), 10 * MINUTE_MS);
      if (config.timeout) setTimeout(() => reject(new AxiosError("Timeout")), config.timeout);
      config.signal?.addEventListener("abort", () => reject(new AxiosError("Aborted")));
    });
  return create({ adapter, timeout: 30_000 });
}

describe.each(Object.entries(TRANSFERS))("a photo's %s", (_name, startTransfer) => {
  async function getOutcome(client: ApiClient) {
    const outcome = startTransfer(client).then(
      () => "completed",
      (error) => error.kind,
    );
    await jest.runAllTimersAsync();
    return outcome;
  }

  test("completes on a slow link", async () => {
    expect(await getOutcome({ http: createSlowHttp(9) })).toBe("completed");
  });

  test("times out when it stops making progress", async () => {
    expect(await getOutcome({ http: createSlowHttp(2) })).toBe("transient");
  });

  test("ends when its run is aborted", async () => {
    const controller = new AbortController();
    setTimeout(() => controller.abort(), MINUTE_MS);

    expect(await getOutcome({ http: createSlowHttp(9), signal: controller.signal })).toBe(
      "transient",
    );
  });

  test("does not start after its run was aborted", async () => {
    const controller = new AbortController();
    controller.abort();

    expect(await getOutcome({ http: createSlowHttp(9), signal: controller.signal })).toBe(
      "transient",
    );
  });
});
