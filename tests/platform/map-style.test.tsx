import { act } from "@testing-library/react-native";

import { getMapProps, renderMap } from "@/tests/platform/support/render-map";

jest.mock("@rnmapbox/maps", () => require("@/tests/platform/support/mapbox-mock"));

const LIGHT_STYLE_URL = "mapbox://styles/mapbox/streets-v12";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function emitEvents(...eventNames: string[]) {
  for (const eventName of eventNames) act(() => getMapProps()[eventName]());
}

/** Renders a map offline whose style is not cached, and lets the blank style load. */
function renderBlankMap() {
  const onLoadStateChange = jest.fn();
  const updateMap = renderMap({ isOnline: false, onLoadStateChange });
  emitEvents("onMapLoadingError", "onDidFinishLoadingStyle", "onDidFinishLoadingMap");
  return { onLoadStateChange, updateMap };
}

test("offline, a style that is not cached is replaced by one that needs no download", () => {
  renderBlankMap();

  expect(getMapProps().styleURL).toBeUndefined();
  expect(JSON.parse(getMapProps().styleJSON)).toMatchObject({ version: 8, sources: {} });
});

test("offline, a style that neither loads nor fails is replaced after a timeout", () => {
  renderMap({ isOnline: false });

  act(() => jest.advanceTimersByTime(3000));

  expect(getMapProps().styleJSON).toBeDefined();
});

test("offline, a cached style stays past the timeout", () => {
  renderMap({ isOnline: false });
  emitEvents("onDidFinishLoadingStyle");

  act(() => jest.advanceTimersByTime(3000));

  expect(getMapProps().styleURL).toBe(LIGHT_STYLE_URL);
});

test("the blank style does not count as a loaded map", () => {
  const { onLoadStateChange } = renderBlankMap();

  expect(onLoadStateChange.mock.calls).toEqual([["failed"]]);
});

test("a tile's error keeps the style that has loaded", () => {
  renderMap({ isOnline: false });

  emitEvents("onDidFinishLoadingStyle", "onMapLoadingError");

  expect(getMapProps().styleURL).toBe(LIGHT_STYLE_URL);
});

test("the theme's style loads once the phone is online", () => {
  const { onLoadStateChange, updateMap } = renderBlankMap();

  updateMap({ isOnline: true });
  emitEvents("onDidFinishLoadingStyle");

  expect(getMapProps().styleURL).toBe(LIGHT_STYLE_URL);
  expect(onLoadStateChange).toHaveBeenLastCalledWith("loaded");
});

test("the other theme's style loads if it is cached", () => {
  const { onLoadStateChange, updateMap } = renderBlankMap();

  updateMap({ themeName: "dark" });
  emitEvents("onDidFinishLoadingStyle");

  expect(getMapProps().styleURL).toBe("mapbox://styles/mapbox/dark-v11");
  expect(onLoadStateChange).toHaveBeenLastCalledWith("loaded");
});
