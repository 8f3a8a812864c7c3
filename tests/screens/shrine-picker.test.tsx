import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { pressButton } from "@/tests/support/press-button";
import { renderApp, type RenderAppOptions } from "@/tests/support/render-app";
import { waitForShrineTitles } from "@/tests/support/shrine-titles";
import { SMALL_CATALOGUE } from "@/tests/support/small-catalogue";

const YASAKA_POSITION = { lat: 35.0037, lng: 135.7785 };
const seed = { visits: [{ shrine: "穴守稲荷神社" }] };

function renderPicker(options: RenderAppOptions = {}) {
  return renderApp({ route: "/shrine-picker", catalogue: SMALL_CATALOGUE, seed, ...options });
}

async function searchFor(text: string) {
  fireEvent.changeText(await screen.findByLabelText("Search shrines"), text);
}

test("a recently recorded shrine precedes the nearest ones, and is listed once", async () => {
  await renderPicker();

  await waitForShrineTitles([
    "Anamori Inari Jinja",
    "Yasaka Jinja",
    "Kamo Mioya Jinja",
    "Fushimi Inari Taisha",
    "Hachiman Jinja",
    "Hachiman Jinja",
  ]);
});

test("the shrine where the user stands precedes the recent ones", async () => {
  await renderPicker({ switches: { position: YASAKA_POSITION } });

  await waitForShrineTitles([
    "Yasaka Jinja",
    "Anamori Inari Jinja",
    "Kamo Mioya Jinja",
    "Fushimi Inari Taisha",
    "Hachiman Jinja",
    "Hachiman Jinja",
  ]);
});

test("a search hides the recent shrines", async () => {
  await renderPicker();
  await screen.findByRole("heading", { name: "Recently recorded" });

  await searchFor("yasaka");

  await waitForShrineTitles(["Yasaka Jinja"]);
});

test("a recent shrine opens the visit editor", async () => {
  await renderPicker();

  await pressButton(/Anamori Inari Jinja/);

  await waitFor(() => expect(screen).toHavePathname("/visit-editor"));
});

test("a missing shrine can be added although others have its name", async () => {
  await renderPicker();
  await searchFor("八幡神社");
  await waitForShrineTitles(["Hachiman Jinja", "Hachiman Jinja"]);

  await pressButton("Add a missing shrine");

  expect(await screen.findByLabelText("Name")).toHaveDisplayValue("八幡神社");
});

test("adding a missing shrine continues with its visit", async () => {
  await renderPicker({ route: "/visits" });
  await pressButton("Record a visit");
  await searchFor("森の祠");
  await screen.findByText("No shrines match");
  await pressButton("Add a missing shrine");

  await pressButton("Save");

  await waitFor(() => expect(screen).toHavePathname("/visit-editor"));
  expect(await screen.findByText("森の祠")).toBeOnTheScreen();
});
