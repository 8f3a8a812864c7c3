import { createSimulatedDevice, KYOTO_POSITION } from "@/dev/stand-ins/simulated-device";
import { readLocation } from "@/hooks/location/read-location";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a fix that never arrives ends as unavailable", async () => {
  const { location } = createSimulatedDevice({ position: null });

  const state = readLocation(location, jest.fn());
  await jest.runAllTimersAsync();

  expect(await state).toEqual({ status: "unavailable", position: null });
});

test("the last known position is reported before a fresh fix arrives", async () => {
  const { location } = createSimulatedDevice({});
  const onLastKnown = jest.fn();

  void readLocation({ ...location, getCurrentPosition: () => new Promise(() => {}) }, onLastKnown);
  await jest.advanceTimersByTimeAsync(0);

  expect(onLastKnown).toHaveBeenCalledWith({ status: "available", position: KYOTO_POSITION });
});
