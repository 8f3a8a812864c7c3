import { screen, userEvent } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import type { Seed } from "@/dev/demo/seed";
import { getSeedVisitId } from "@/dev/demo/seed-visit-id";
import { pressButton } from "@/tests/support/press-button";
import { renderApp } from "@/tests/support/render-app";
import { SMALL_CATALOGUE } from "@/tests/support/small-catalogue";
import { answerDialog } from "@/tests/support/visit-screens";

const SEED: Seed = {
  visits: [
    { shrine: "fushimi", visitDate: "2019-05-01", pictures: ["goshuin"] },
    { shrine: "yasaka", visitDate: "2019-04-30", pictures: ["goshuin"] },
  ],
};

const FIRST_PAGE = "Fushimi Inari Taisha, 1 May 2019, page 1 of 2";
const LAST_PAGE = "Yasaka Jinja, 30 Apr 2019, page 2 of 2";

async function renderBook(seed = SEED) {
  await renderApp({ route: "/visits", catalogue: SMALL_CATALOGUE, seed });
  await userEvent.press(await screen.findByRole("radio", { name: "Goshuin" }));
}

test("the book opens on the newest goshuin, uncropped, with its era date", async () => {
  await renderBook();

  expect(await screen.findByText("令和元年5月1日")).toBeOnTheScreen();
  expect(screen.getByText("1 / 2")).toBeOnTheScreen();
  expect(screen.getByTestId("photo-image")).toHaveProp("contentFit", "contain");
});

test("turning to the last page changes the caption and disables Next", async () => {
  await renderBook();

  await pressButton("Next page");

  expect(screen.getByText("平成31年4月30日")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Next page" })).toBeDisabled();
});

test("a screen reader hears the turned page and reaches no other", async () => {
  await renderBook();

  await pressButton("Next page");

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(LAST_PAGE);
  expect(screen.queryByRole("button", { name: FIRST_PAGE })).toBeNull();
});

test("a page opens its visit", async () => {
  await renderBook();

  await pressButton(FIRST_PAGE);

  expect(screen).toHavePathname(`/visit/${getSeedVisitId(0)}`);
});

test("deleting the visit of the last page opens the page before it", async () => {
  await renderBook();
  await pressButton("Next page");
  await pressButton(LAST_PAGE);

  await pressButton("Delete visit");
  await answerDialog("Delete");

  expect(await screen.findByText("1 / 1")).toBeOnTheScreen();
});

test("the grid shows every goshuin at once", async () => {
  await renderBook();

  await pressButton("Show as a grid");

  expect(await screen.findByRole("button", { name: FIRST_PAGE })).toHaveTextContent(/令和元年/);
  expect(screen.getByRole("button", { name: LAST_PAGE })).toHaveTextContent(/平成31年/);
});

test("an empty book says how to mark a photo", async () => {
  await renderBook({ visits: [{ shrine: "yasaka", tags: ["goshuin"] }] });

  expect(await screen.findByText(/Mark as goshuin/)).toBeOnTheScreen();
});
