import * as Location from "expo-location";

import { location } from "@/platform/native/location";

jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: async () => ({ status: "undetermined" }),
  requestForegroundPermissionsAsync: async () => ({ status: "denied" }),
  hasServicesEnabledAsync: async () => false,
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const POSITION = { coords: { latitude: 35, longitude: 135.7 } } as Location.LocationObject;

test("reads the foreground permission without prompting", async () => {
  expect(await location.getPermission()).toBe("undetermined");
});

test("returns the answer to the permission prompt", async () => {
  expect(await location.requestPermission()).toBe("denied");
});

test("reports that location is switched off", async () => {
  expect(await location.isEnabled()).toBe(false);
});

test.each([
  [POSITION, { lat: 35, lng: 135.7 }],
  [null, null],
])("converts the last known position %j", async (position, expected) => {
  jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(position);

  expect(await location.getLastKnownPosition()).toEqual(expected);
});

test("reads the current position without Android's settings dialog", async () => {
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue(POSITION);

  expect(await location.getCurrentPosition()).toEqual({ lat: 35, lng: 135.7 });
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});
