import { screen, userEvent } from "@testing-library/react-native";

import { renderApp } from "@/tests/support/render-app";

test("a press on a tab opens its screen", async () => {
  await renderApp();

  await userEvent.press(screen.getByRole("tab", { name: "Visits" }));

  expect(screen).toHavePathname("/visits");
});

test("the app starts in the stored language", async () => {
  await renderApp({ language: "ja" });

  expect(screen.getByRole("tab", { name: "設定" })).toBeOnTheScreen();
});
