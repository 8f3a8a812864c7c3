import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import type { Seed } from "@/dev/demo/seed";
import { pressButton } from "@/tests/support/press-button";
import { renderApp, type RenderAppOptions } from "@/tests/support/render-app";
import { SMALL_CATALOGUE } from "@/tests/support/small-catalogue";

const SEED: Seed = {
  visits: [
    { shrine: "yasaka", visitDate: "2025-07-17" },
    { shrine: "anamori", visitDate: "2026-04-04", pictures: ["goshuin"] },
    { shrine: "yasaka", visitDate: "2026-04-05" },
    { shrine: "fushimi", visitDate: "2026-04-05" },
  ],
};

function renderRoute(route: string, options: RenderAppOptions = {}) {
  return renderApp({ route, catalogue: SMALL_CATALOGUE, seed: SEED, ...options });
}

async function renderJourneys() {
  await renderRoute("/visits");
  await userEvent.press(await screen.findByRole("radio", { name: "Journeys" }));
}

async function findMapProps() {
  return (await screen.findByTestId("map")).props;
}

function listIds(shrines: { id: string }[]) {
  return shrines.map((shrine) => shrine.id);
}

test("a journey's card has its prefectures, length and dates", async () => {
  await renderJourneys();

  const card = await screen.findByRole("button", { name: /Tokyo, Kyoto/ });

  expect(card).toHaveTextContent(/2 days · 3 shrines.*4 – 5 Apr 2026/);
});

test("a year's card counts visits, new shrines, new prefectures and goshuin", async () => {
  await renderJourneys();

  const card = await screen.findByRole("button", { name: /令和8年/ });

  expect(card).toHaveTextContent(/3visits2new shrines1new prefecture1goshuin/);
});

test.each([
  [/Tokyo, Kyoto/, "/journey/2026-04-04"],
  [/令和7年/, "/year/2025"],
])("the card %s opens %s", async (name, pathname) => {
  await renderJourneys();

  await pressButton(name);

  expect(screen).toHavePathname(pathname);
});

test("a journey's map joins its shrines in the order visited", async () => {
  await renderRoute("/journey/2026-04-04");

  expect(listIds((await findMapProps()).route)).toEqual(["anamori", "yasaka", "fushimi"]);
});

test("a journey lists its visits by day", async () => {
  await renderRoute("/journey/2026-04-04");

  const headings = await screen.findAllByRole("heading", { name: /^Day/ });

  expect(headings.map(({ props }) => props.children)).toEqual(["Day 1 · 4 Apr", "Day 2 · 5 Apr"]);
});

test("a journey's photo opens in the viewer", async () => {
  await renderRoute("/journey/2026-04-04");

  await pressButton("Photo 1, Anamori Inari Jinja, goshuin");

  expect(await screen.findByText("1 / 1")).toBeOnTheScreen();
});

test("the full map is interactive and keeps the route", async () => {
  await renderRoute("/journey/2026-04-04");

  await pressButton("Open the full map");

  expect(await findMapProps()).toMatchObject({ isInteractive: true, route: { length: 3 } });
});

test.each(["/journey/2026-04-04", "/year/2025"])(
  "a double tap on the map of %s opens one full map",
  async (route) => {
    await renderRoute(route);
    const expandButton = await screen.findByRole("button", { name: "Open the full map" });

    fireEvent.press(expandButton);
    fireEvent.press(expandButton);
    await findMapProps();
    await pressButton("Back");

    expect(screen).toHavePathname(route);
  },
);

test("offline, a journey says that its map is unavailable", async () => {
  await renderRoute("/journey/2026-04-04", { switches: { isOffline: true } });

  expect(await screen.findByText("Map unavailable offline")).toBeOnTheScreen();
});

test("a year's map has a pin for each shrine of that year alone", async () => {
  await renderRoute("/year/2025");

  expect(listIds((await findMapProps()).markers)).toEqual(["yasaka"]);
});

test.each(["/journey/2020-01-01", "/year/2020", "/year/x"])("%s is not found", async (route) => {
  await renderRoute(route);

  expect(await screen.findByText("Nothing here")).toBeOnTheScreen();
});
