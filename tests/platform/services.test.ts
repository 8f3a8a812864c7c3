import { configure } from "@react-native-community/netinfo";

import { createNativeServices } from "@/platform/native/services";

jest.mock("@react-native-community/netinfo", () => ({ configure: jest.fn() }));
jest.mock("@rnmapbox/maps", () => require("@/tests/platform/support/mapbox-mock"));
jest.mock("expo-file-system", () => require("@/tests/platform/support/file-system-mock"));
jest.mock("expo-image-manipulator", () => ({}));
jest.mock("expo-sqlite", () => ({}));

function createServices() {
  return createNativeServices({ apiUrl: "https://api.example.test/", mapboxToken: undefined });
}

test("checks reachability against our own server", () => {
  createServices();

  expect(configure).toHaveBeenCalledWith({
    reachabilityUrl: "https://api.example.test/health/live",
  });
});

test("sends requests to the server through XMLHttpRequest, with a timeout", () => {
  expect(createServices().http.defaults).toMatchObject({
    baseURL: "https://api.example.test",
    adapter: "xhr",
    timeout: 30_000,
  });
});
