import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import {
  Camera,
  MapView,
  setAccessToken,
  setCamera,
  setNativeProps,
  setTelemetryEnabled,
} from "@/tests/platform/support/mapbox-mock";
import { getMapProps, renderMap } from "@/tests/platform/support/render-map";

jest.mock("@rnmapbox/maps", () => require("@/tests/platform/support/mapbox-mock"));

const CONTENT_INSETS = { top: 100, right: 0, bottom: 180, left: 0 };
const PADDING = { paddingTop: 100, paddingRight: 0, paddingBottom: 180, paddingLeft: 0 };
const BOUNDS = { south: 34, west: 135, north: 35, east: 136 };
const VIEWPORT = { center: { lat: 34.5, lng: 135.5 }, bounds: BOUNDS, zoom: 9 };

beforeEach(() => jest.clearAllMocks());

describe("set-up", () => {
  test("turns telemetry off once the token is set", async () => {
    renderMap();
    expect(setAccessToken).toHaveBeenCalledWith("pk.test");
    expect(setTelemetryEnabled).not.toHaveBeenCalled();
    await act(async () => {});

    expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
  });

  test("reports a failure and creates no Mapbox view without a token", () => {
    const onLoadStateChange = jest.fn();
    renderMap({ onLoadStateChange }, "");

    expect(onLoadStateChange).toHaveBeenCalledWith("failed");
    expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
    expect(setAccessToken).not.toHaveBeenCalled();
  });

  test.each([
    ["light", "en", "mapbox://styles/mapbox/streets-v12"],
    ["dark", "ja", "mapbox://styles/mapbox/dark-v11"],
  ] as const)("uses a classic %s style with %s labels", (themeName, language, styleURL) => {
    renderMap({ themeName, language });

    expect(getMapProps()).toMatchObject({ styleURL, localizeLabels: { locale: language } });
  });

  test("sends iOS the projection again after a style has loaded", () => {
    renderMap();
    act(() => getMapProps().onDidFinishLoadingStyle());

    expect(setNativeProps.mock.calls).toEqual(
      Platform.OS === "ios" ? [[{ projection: "mercator" }]] : [],
    );
  });

  test("disables every gesture when it is not interactive", () => {
    renderMap({ isInteractive: false });

    expect(getMapProps()).toMatchObject({
      scrollEnabled: false,
      zoomEnabled: false,
      rotateEnabled: false,
      pitchEnabled: false,
    });
  });

  test("keeps the logo and attribution above the covered edge", () => {
    renderMap({ contentInsets: CONTENT_INSETS });
    const bottom = Platform.OS === "ios" ? 180 - 83 + 8 : 180 + 8;

    expect(getMapProps()).toMatchObject({
      logoPosition: { bottom },
      attributionPosition: { bottom },
    });
  });
});

describe("camera", () => {
  test("starts at the first camera without an animation", () => {
    renderMap();

    expect(screen.UNSAFE_getByType(Camera).props.defaultSettings).toEqual({
      centerCoordinate: [expect.closeTo(135.7, 6), expect.closeTo(35, 6)],
      zoomLevel: 12,
    });
    expect(setCamera).not.toHaveBeenCalled();
  });

  test("centres a position inside the content insets without leaving padding on the map", () => {
    const updateMap = renderMap({ contentInsets: { top: 100, right: 0, bottom: 180, left: 20 } });
    updateMap({ camera: { center: { lat: 0, lng: 135 }, zoom: 10 } });
    const degreesPerPoint = 360 / (512 * 2 ** 10);
    const [stop] = setCamera.mock.lastCall;

    expect(stop.centerCoordinate).toEqual([
      expect.closeTo(135 - 10 * degreesPerPoint, 6),
      expect.closeTo(-40 * degreesPerPoint, 6),
    ]);
    expect(stop).not.toHaveProperty("padding");
  });

  test("keeps the native map, and with it the user's pan, when the theme changes", () => {
    const updateMap = renderMap({ themeName: "light" });
    const { instance } = screen.UNSAFE_getByType(MapView);
    updateMap({ themeName: "dark" });

    expect(screen.UNSAFE_getByType(MapView).instance).toBe(instance);
    expect(setCamera).not.toHaveBeenCalled();
  });

  test("fits new bounds inside the content insets", () => {
    const updateMap = renderMap({ contentInsets: CONTENT_INSETS });
    updateMap({ camera: { bounds: BOUNDS } });

    expect(setCamera).toHaveBeenCalledWith(
      expect.objectContaining({ bounds: { ne: [136, 35], sw: [135, 34] }, padding: PADDING }),
    );
  });

  test("moves again for an equal camera, since the user may have panned", () => {
    const updateMap = renderMap({ camera: { bounds: BOUNDS } });
    updateMap({ camera: { bounds: BOUNDS } });

    expect(setCamera).toHaveBeenCalledTimes(1);
  });

  test("stays where it is when only the content insets change", () => {
    const updateMap = renderMap();
    updateMap({ contentInsets: CONTENT_INSETS });

    expect(setCamera).not.toHaveBeenCalled();
  });
});

describe("events", () => {
  test("reports the viewport when the camera moves", () => {
    const onViewportChange = jest.fn();
    renderMap({ onViewportChange });
    getMapProps().onCameraChanged({
      properties: { center: [135.5, 34.5], bounds: { ne: [136, 35], sw: [135, 34] }, zoom: 9 },
    });

    expect(onViewportChange).toHaveBeenCalledWith(VIEWPORT);
  });

  test.each(["onDidFinishLoadingStyle", "onMapLoadingError"])(
    "reports the first viewport after %s",
    async (eventName) => {
      const onViewportChange = jest.fn();
      renderMap({ onViewportChange });
      await act(async () => getMapProps()[eventName]());

      expect(onViewportChange).toHaveBeenCalledWith(VIEWPORT);
    },
  );

  test.each([
    ["onDidFinishLoadingMap", "loaded"],
    ["onMapLoadingError", "failed"],
  ])("reports %s as %s", (eventName, expected) => {
    const onLoadStateChange = jest.fn();
    renderMap({ onLoadStateChange });
    act(() => getMapProps()[eventName]());

    expect(onLoadStateChange).toHaveBeenCalledWith(expected);
  });

  test("reports a press on the map", () => {
    const onMapPress = jest.fn();
    renderMap({ onMapPress });
    getMapProps().onPress();

    expect(onMapPress).toHaveBeenCalledTimes(1);
  });

  test("reports the position of a long press", () => {
    const onMapLongPress = jest.fn();
    renderMap({ onMapLongPress });
    getMapProps().onLongPress({ geometry: { coordinates: [135.7, 35] } });

    expect(onMapLongPress).toHaveBeenCalledWith({ lat: 35, lng: 135.7 });
  });
});
