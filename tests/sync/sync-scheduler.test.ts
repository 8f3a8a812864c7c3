import { createSyncScheduler } from "@/sync/sync-scheduler";

const DAY_MS = 86_400_000;

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

/** Each run takes `durationMs`, or until it is aborted, and the first `failureCount` runs fail. */
function createScheduler({ failureCount = Infinity, durationMs = 0 } = {}) {
  const startSeconds: number[] = [];
  const onRunFailed = jest.fn();
  const scheduler = createSyncScheduler({
    onRunFailed,
    async executeRun(signal) {
      startSeconds.push(Date.now() / 1000);
      if (durationMs > 0) {
        await new Promise((resolve, reject) => {
          setTimeout(resolve, durationMs);
          signal.addEventListener("abort", reject);
        });
      }
      if (startSeconds.length <= failureCount) throw new Error("The run failed.");
    },
  });
  return { ...scheduler, startSeconds, onRunFailed };
}

test("a failed run is retried after 30 s, 2 min and 10 min, and then no more", async () => {
  const { requestRun, startSeconds, onRunFailed } = createScheduler();

  await requestRun();
  await jest.advanceTimersByTimeAsync(DAY_MS);

  expect(startSeconds).toEqual([0, 30, 150, 750]);
  expect(onRunFailed).toHaveBeenCalledTimes(4);
});

test("a successful retry ends the schedule", async () => {
  const { requestRun, startSeconds } = createScheduler({ failureCount: 1 });

  await requestRun();
  await jest.advanceTimersByTimeAsync(DAY_MS);

  expect(startSeconds).toEqual([0, 30]);
});

test("a trigger runs at once and restarts the schedule", async () => {
  const { requestRun, startSeconds } = createScheduler();
  await requestRun();
  await jest.advanceTimersByTimeAsync(40_000);

  await requestRun();
  await jest.advanceTimersByTimeAsync(DAY_MS);

  expect(startSeconds).toEqual([0, 30, 40, 70, 190, 790]);
});

test("triggers during a run share one run after it", async () => {
  const { requestRun, startSeconds } = createScheduler({ failureCount: 0, durationMs: 5000 });

  for (let index = 0; index < 4; index++) {
    void requestRun();
    await jest.advanceTimersByTimeAsync(1000);
  }
  await jest.advanceTimersByTimeAsync(DAY_MS);

  expect(startSeconds).toEqual([0, 5]);
});

test("a suspension aborts the run and drops the queued one, with no retry", async () => {
  const { requestRun, runSuspended, startSeconds } = createScheduler({ durationMs: 5000 });
  void requestRun();
  await jest.advanceTimersByTimeAsync(1000);
  void requestRun();

  await runSuspended(async () => undefined);
  await jest.advanceTimersByTimeAsync(DAY_MS);

  expect(startSeconds).toEqual([0]);
});
