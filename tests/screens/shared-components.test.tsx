import { render, screen, userEvent } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { renderApp } from "@/tests/support/render-app";

test.each(["title", "label", "caption"] as const)(
  "%s text asks both systems to avoid a last line of one character",
  (variant) => {
    render(<AppText variant={variant}>ページが見つかりません</AppText>);

    expect(screen.getByText("ページが見つかりません").props).toMatchObject({
      lineBreakStrategyIOS: "standard",
      textBreakStrategy: "balanced",
    });
  },
);

test("a page that fails to load announces the error", async () => {
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility");
  const app = await renderApp({ route: "/settings" });
  await app.setSwitches({ databaseFault: "error" });

  await userEvent.press(await screen.findByRole("tab", { name: "Progress" }));

  await screen.findByText("Couldn’t load this page");
  expect(announce).toHaveBeenCalledWith("Couldn’t load this page");
});
