import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";

import { KYOTO_POSITION, SYSTEM_SETTINGS_URL } from "@/dev/stand-ins/simulated-device";
import { calculateDistance, MAIN_ISLANDS_BOUNDS } from "@/model/geo";
import { pressButton } from "@/tests/support/press-button";
import { renderApp, type RenderAppOptions } from "@/tests/support/render-app";
import { SMALL_CATALOGUE } from "@/tests/support/small-catalogue";

const LONDON_POSITION = { lat: 51.5, lng: -0.12 };

function renderMap(options: RenderAppOptions = {}) {
  return renderApp({ catalogue: SMALL_CATALOGUE, ...options });
}

function getMapProps() {
  return screen.getByTestId("map").props;
}

describe("pins", () => {
  const seed = { visits: [{ shrine: "八坂神社" }], savedShrines: ["賀茂御祖神社"] };

  test.each([
    "Yasaka Jinja, visited",
    "Kamo Mioya Jinja, saved",
    "Fushimi Inari Taisha, unvisited",
  ])("show the status: %s", async (name) => {
    await renderMap({ seed });

    expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
  });

  test("the Visited filter hides unvisited pins", async () => {
    await renderMap({ seed });
    await screen.findByRole("button", { name: "Fushimi Inari Taisha, unvisited" });

    await userEvent.press(screen.getByRole("radio", { name: "Visited" }));

    await waitFor(() => expect(getMapProps().markers).toMatchObject([{ id: "yasaka" }]));
  });

  test("a pin opens a card with the name, distance and visited badge", async () => {
    await renderMap({ seed });

    await pressButton("Yasaka Jinja, visited");

    const card = await screen.findByRole("button", { name: /八坂神社/ });
    expect(card).toHaveTextContent(/Yasaka Jinja.*638 m.*Visited/);
  });

  test("the card opens the shrine's page", async () => {
    await renderMap({ seed });
    await pressButton("Yasaka Jinja, visited");

    await pressButton(/八坂神社/);

    await waitFor(() => expect(screen).toHavePathname("/shrine/yasaka"));
  });

  test("a pin that its card would cover moves to the centre", async () => {
    await renderMap({ seed });

    await pressButton("Fushimi Inari Taisha, unvisited");

    expect(getMapProps().camera.center.lat).toBeCloseTo(34.9671, 3);
  });

  if (Platform.OS === "android") {
    test("Android's Back closes the card", async () => {
      const addListener = jest.spyOn(BackHandler, "addEventListener");
      await renderMap({ seed });
      await pressButton("Yasaka Jinja, visited");
      await screen.findByRole("button", { name: /八坂神社/ });

      await act(async () => addListener.mock.lastCall![1]());

      expect(screen.queryByRole("button", { name: /八坂神社/ })).toBeNull();
    });
  }

  test("a cluster zooms in on its shrines", async () => {
    await renderMap({ switches: { locationPermission: "denied" } });

    await pressButton(/^\d shrines, unvisited/);

    expect(getMapProps().camera).toMatchObject({ center: { lat: expect.closeTo(35, 0) } });
  });
});

describe("Near me", () => {
  test("asks for permission and shows 5 km around the user", async () => {
    await renderMap({ switches: { locationPermission: "undetermined" } });

    await pressButton("Near me");

    await waitFor(() => {
      const northEdge = { ...KYOTO_POSITION, lat: getMapProps().camera.bounds.north };
      expect(calculateDistance(KYOTO_POSITION, northEdge)).toBeCloseTo(5000, 0);
    });
  });

  test("shows a banner that links to the settings when location is denied", async () => {
    const app = await renderMap({ switches: { locationPermission: "denied" } });

    await pressButton("Near me");
    await screen.findByText("Location access is off");
    await pressButton("Open Settings");

    expect(app.getHandoffs().openedUrls).toEqual([SYSTEM_SETTINGS_URL]);
  });

  test("drops the banner when the user returns with permission granted", async () => {
    const app = await renderMap({ switches: { locationPermission: "denied" } });
    await pressButton("Near me");
    await screen.findByText("Location access is off");

    await app.setSwitches({ locationPermission: "granted" });

    await waitFor(() => expect(screen.queryByText("Location access is off")).toBeNull());
  });

  test("tells location being off for the device from being denied", async () => {
    await renderMap({ switches: { isLocationEnabled: false } });

    await pressButton("Near me");

    expect(await screen.findByText("Location Services are off")).toBeOnTheScreen();
  });

  test("offers the way back to Japan from abroad", async () => {
    await renderMap({ switches: { position: LONDON_POSITION } });
    await pressButton("Near me");
    await waitFor(() => expect(getMapProps().camera.bounds.east).toBeLessThan(0));

    await pressButton("Show Japan");

    expect(getMapProps().camera).toEqual({ bounds: MAIN_ISLANDS_BOUNDS });
  });
});

test("the map stays on Japan at a launch abroad", async () => {
  await renderMap({ switches: { position: LONDON_POSITION } });

  await waitFor(() => expect(getMapProps().userPosition).toEqual(LONDON_POSITION));

  expect(getMapProps().camera).toEqual({ bounds: MAIN_ISLANDS_BOUNDS });
});

test("the location dot follows a user who walks", async () => {
  const app = await renderMap();
  await waitFor(() => expect(getMapProps().userPosition).toEqual(KYOTO_POSITION));
  const position = { ...KYOTO_POSITION, lat: 35.005 };

  await app.setSwitches({ position });

  await waitFor(() => expect(getMapProps().userPosition).toEqual(position), { timeout: 30_000 });
});

test("a banner says when the map cannot load offline", async () => {
  await renderMap({ switches: { isOffline: true } });

  expect(await screen.findByText("Map unavailable offline")).toBeOnTheScreen();
});

test("a failed tile leaves no banner over a loaded map while online", async () => {
  await renderMap();
  await screen.findByRole("button", { name: "Yasaka Jinja, unvisited" });

  fireEvent(screen.getByTestId("map"), "loadStateChange", "failed");

  expect(screen.queryByText("Couldn’t load the map")).not.toBeOnTheScreen();
});

test("the offline banner can be closed", async () => {
  await renderMap({ switches: { isOffline: true } });
  await screen.findByText("Map unavailable offline");

  await pressButton("Close");

  expect(screen.queryByText("Map unavailable offline")).not.toBeOnTheScreen();
});

test("pins that fail to load come back on a retry", async () => {
  const app = await renderMap();
  await screen.findByRole("button", { name: "Yasaka Jinja, unvisited" });
  await app.setSwitches({ databaseFault: "error" });
  await userEvent.press(screen.getByRole("radio", { name: "Unvisited" }));
  await screen.findByText("Couldn’t load the pins");
  await app.setSwitches({ databaseFault: "none" });

  await pressButton("Try again");

  expect(await screen.findByRole("button", { name: "Yasaka Jinja, unvisited" })).toBeOnTheScreen();
});
