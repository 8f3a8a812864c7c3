import { assertReleaseSettings, isReleaseBuild } from "@/scripts/release-settings";

const SETTINGS = {
  EXPO_PUBLIC_API_URL: "https://api.example.test/v1",
  EXPO_PUBLIC_MAPBOX_TOKEN: "pk.test",
};

test("accepts an HTTPS address and a public token", () => {
  expect(() => assertReleaseSettings(SETTINGS)).not.toThrow();
});

test.each([
  undefined,
  "",
  "http://api.example.test",
  "api.example.test",
  "https://",
  "https://a.test?x",
])("refuses the API address %j", (apiUrl) => {
  expect(() => assertReleaseSettings({ ...SETTINGS, EXPO_PUBLIC_API_URL: apiUrl })).toThrow(
    "EXPO_PUBLIC_API_URL",
  );
});

test.each([undefined, "", "pk.", "sk.secret"])("refuses the Mapbox token %j", (token) => {
  expect(() => assertReleaseSettings({ ...SETTINGS, EXPO_PUBLIC_MAPBOX_TOKEN: token })).toThrow(
    "EXPO_PUBLIC_MAPBOX_TOKEN",
  );
});

test.each([
  [{}, false],
  [{ NODE_ENV: "development", EAS_BUILD_PROFILE: "development" }, false],
  [{ NODE_ENV: "production" }, true],
  [{ NODE_ENV: "development", EAS_BUILD_PROFILE: "preview" }, true],
])("treats %j as a release: %s", (environment, expected) => {
  expect(isReleaseBuild(environment)).toBe(expected);
});
