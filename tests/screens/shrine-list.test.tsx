import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { createSimulatedDevice } from "@/dev/stand-ins/simulated-device";
import { renderApp, type RenderAppOptions } from "@/tests/support/render-app";
import { waitForShrineTitles } from "@/tests/support/shrine-titles";
import { SMALL_CATALOGUE } from "@/tests/support/small-catalogue";

function renderList(options: RenderAppOptions = {}) {
  return renderApp({ route: "/list", catalogue: SMALL_CATALOGUE, ...options });
}

function searchFor(text: string) {
  fireEvent.changeText(screen.getByLabelText("Search shrines"), text);
}

const BY_DISTANCE = [
  "Yasaka Jinja",
  "Kamo Mioya Jinja",
  "Fushimi Inari Taisha",
  "Hachiman Jinja",
  "Hachiman Jinja",
  "Anamori Inari Jinja",
];
const BY_NAME = [...BY_DISTANCE].sort();

describe("search", () => {
  test("updates the count of shrines", async () => {
    await renderList();
    await screen.findByText("6 shrines");

    searchFor("inari");

    expect(await screen.findByText("2 shrines")).toBeOnTheScreen();
  });

  test.each(["稲荷", "いなり", "inari"])(
    "lists only shrines whose name or reading contains %s",
    async (text) => {
      await renderList();

      searchFor(text);

      await waitForShrineTitles(["Fushimi Inari Taisha", "Anamori Inari Jinja"]);
    },
  );

  test("shows an alias match as a suggestion, with the alias", async () => {
    await renderList();

    searchFor("下鴨");

    expect(await screen.findByText("Also called 下鴨神社")).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "Suggestions" })).toBeOnTheScreen();
  });

  test("tells two namesakes in one prefecture apart by municipality", async () => {
    await renderList();

    searchFor("八幡神社");

    expect(await screen.findByText("八幡神社 · Kameoka, Kyoto")).toBeOnTheScreen();
    expect(screen.getByText("八幡神社 · Maizuru, Kyoto")).toBeOnTheScreen();
  });

  test("offers to add a missing shrine under its matches", async () => {
    await renderList();

    searchFor("yasaka");

    await waitForShrineTitles(["Yasaka Jinja"]);
    expect(screen.getByRole("button", { name: "Add a missing shrine" })).toBeOnTheScreen();
  });

  test("shows a spinner while a slow one leaves the earlier rows on screen", async () => {
    const app = await renderList();
    await waitForShrineTitles(BY_DISTANCE);
    await app.setSwitches({ databaseFault: "stall" });

    searchFor("inari");

    expect(await screen.findByLabelText("Searching")).toBeOnTheScreen();
  });

  test("clearing the filters of an empty result lists every shrine again", async () => {
    await renderList();
    searchFor("zzz");
    await screen.findByText("No shrines match");

    await userEvent.press(screen.getByRole("button", { name: "Clear filters" }));

    await waitForShrineTitles(BY_DISTANCE);
  });
});

describe("sort order", () => {
  test("is nearest first when the position is known", async () => {
    await renderList();

    await waitForShrineTitles(BY_DISTANCE);
  });

  test("changes to name through the menu", async () => {
    await renderList();

    await userEvent.press(await screen.findByRole("button", { name: "Sort by: Distance" }));
    await userEvent.press(screen.getByRole("menuitem", { name: "Name" }));

    await waitForShrineTitles(BY_NAME);
  });

  test("is by name when location is denied", async () => {
    await renderList({ switches: { locationPermission: "denied" } });

    await waitForShrineTitles(BY_NAME);
  });

  test("becomes distance when the user takes up the offer of location", async () => {
    await renderList({ switches: { locationPermission: "undetermined" } });

    await userEvent.press(await screen.findByRole("button", { name: "Use my location" }));

    await waitForShrineTitles(BY_DISTANCE);
  });

  test("is explained when no position can be found", async () => {
    const { location } = createSimulatedDevice({ position: null });
    const getCurrentPosition = () => Promise.reject(new Error("No fix."));

    await renderList({ services: { location: { ...location, getCurrentPosition } } });

    expect(await screen.findByText("Couldn’t find your position")).toBeOnTheScreen();
  });

  test("cannot be set to distance when location is denied", async () => {
    await renderList({ switches: { locationPermission: "denied" } });
    await waitForShrineTitles(BY_NAME);

    await userEvent.press(screen.getByRole("button", { name: "Sort by: Name" }));

    expect(screen.getByRole("menuitem", { name: "Distance" })).toBeDisabled();
  });
});

describe("filters", () => {
  const seed = { visits: [{ shrine: "八坂神社" }], savedShrines: ["伏見稲荷大社"] };

  test("Visited lists only visited shrines", async () => {
    await renderList({ seed });

    await userEvent.press(screen.getByRole("radio", { name: "Visited" }));

    await waitForShrineTitles(["Yasaka Jinja"]);
  });

  test("Unvisited leaves visited shrines out", async () => {
    await renderList({ seed });

    await userEvent.press(screen.getByRole("radio", { name: "Unvisited" }));

    await waitForShrineTitles(BY_DISTANCE.slice(1));
  });

  test("Wish list lists only saved shrines", async () => {
    await renderList({ seed });

    await userEvent.press(screen.getByRole("checkbox", { name: "Wish list" }));

    await waitForShrineTitles(["Fushimi Inari Taisha"]);
  });

  test("an empty wish list says so", async () => {
    await renderList();

    await userEvent.press(screen.getByRole("checkbox", { name: "Wish list" }));

    expect(await screen.findByText("Your wish list is empty")).toBeOnTheScreen();
  });

  test("a wish list that another filter hides is not called empty", async () => {
    await renderList({ route: "/list?prefectureCode=13", seed });

    await userEvent.press(screen.getByRole("checkbox", { name: "Wish list" }));

    expect(await screen.findByText("Remove a filter to see more shrines.")).toBeOnTheScreen();
  });

  test("removing the prefecture's chip lists the whole country", async () => {
    await renderList({ route: "/list?prefectureCode=13" });
    await waitForShrineTitles(["Anamori Inari Jinja"]);

    await userEvent.press(screen.getByRole("button", { name: "Remove filter: Tokyo" }));

    await waitForShrineTitles(BY_DISTANCE);
  });

  test("an invalid prefecture in a link is ignored", async () => {
    await renderList({ route: "/list?prefectureCode=kyoto" });

    await waitForShrineTitles(BY_DISTANCE);
  });
});

test("in Japanese a row leads with the Japanese name", async () => {
  await renderList({ language: "ja" });

  expect(await screen.findByRole("button", { name: /^伏見稲荷大社/ })).toHaveTextContent(
    /京都府京都市伏見区/,
  );
});
