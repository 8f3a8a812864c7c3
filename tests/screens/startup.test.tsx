import { screen, userEvent } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { Text } from "react-native";

import type { PlatformViews } from "@/platform/views";
import { openNodeSqlite } from "@/tests/support/node-sqlite";
import { renderApp } from "@/tests/support/render-app";

test.each(["/no-such-page", "/shrine/no-such-id", "/region/atlantis", "/collection/no-such-id"])(
  "the unknown link %s shows a page that leads back to the map",
  async (route) => {
    await renderApp({ route });

    await userEvent.press(await screen.findByRole("button", { name: "Open the map" }));

    expect(await screen.findByRole("button", { name: "Near me" })).toBeOnTheScreen();
  },
);

test("a database that will not open shows an error, and a retry starts the app", async () => {
  const openSqlite = jest
    .fn()
    .mockRejectedValueOnce(new Error("SQLITE_CANTOPEN"))
    .mockImplementation(async () => openNodeSqlite());
  await renderApp({ services: { openSqlite } });
  expect(screen.getByText("Couldn’t open your data")).toBeOnTheScreen();

  await userEvent.press(screen.getByRole("button", { name: "Try again" }));

  expect(await screen.findByRole("button", { name: "Near me" })).toBeOnTheScreen();
});

test("an unexpected error in a screen shows a page with a retry", async () => {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  function Tabs(): never {
    throw new Error("The tab bar failed to render.");
  }
  const views: Partial<PlatformViews> = { Tabs };

  await renderApp({ services: { views: views as PlatformViews } });

  expect(await screen.findByText("Something went wrong")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
});

test("a retry after an unexpected error does not open the database a second time", async () => {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  const Tabs = jest.fn<ReactElement, []>(() => {
    throw new Error("The tab bar failed to render.");
  });
  const openSqlite = jest.fn(async () => openNodeSqlite());
  const views: Partial<PlatformViews> = { Tabs };
  await renderApp({ services: { openSqlite, views: views as PlatformViews } });

  Tabs.mockImplementation(() => <Text>Tabs</Text>);
  await userEvent.press(await screen.findByRole("button", { name: "Try again" }));

  expect(await screen.findByText("Tabs")).toBeOnTheScreen();
  expect(openSqlite).toHaveBeenCalledTimes(1);
});
