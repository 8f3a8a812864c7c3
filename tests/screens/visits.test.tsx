import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";

import type { Seed } from "@/dev/demo/seed";
import { getSeedVisitId } from "@/dev/demo/seed-visit-id";
import { visits } from "@/store/user-tables";
import { UNLISTED_SHRINE } from "@/tests/support/journal-store";
import { pressButton } from "@/tests/support/press-button";
import { renderApp, type RenderAppOptions } from "@/tests/support/render-app";
import { SMALL_CATALOGUE } from "@/tests/support/small-catalogue";
import { answerDialog, selectRating } from "@/tests/support/visit-screens";

const SEED: Seed = {
  visits: [
    { shrine: "yasaka", visitDate: "2025-07-17", rating: 3, tags: ["festival"] },
    { shrine: "fushimi", visitDate: "2026-01-02", notes: "Warm amazake", pictures: ["day"] },
  ],
};

function renderVisits(options: RenderAppOptions = {}) {
  return renderApp({ route: "/visits", catalogue: SMALL_CATALOGUE, seed: SEED, ...options });
}

async function renderSearch() {
  await renderVisits();
  await pressButton("Search and filter");
}

function waitForRows(...names: string[]) {
  return waitFor(() => {
    const rows = screen.queryAllByText(/ (Jinja|Taisha)$/);
    expect(rows.map((row) => row.props.children).sort()).toEqual(names);
  });
}

async function recordVisitFromPlus() {
  await pressButton("Record a visit");
  await pressButton(/Yasaka Jinja/);
  await screen.findByLabelText("Notes");
  await selectRating(5);
  await pressButton("Save");
  await waitFor(() => expect(screen).toHavePathname("/visits"));
}

test("a fresh install shows No visits yet, with a way to the map", async () => {
  await renderVisits({ seed: {} });
  await screen.findByRole("heading", { name: "No visits yet" });

  await pressButton("Open the map");

  expect(screen).toHavePathname("/");
});

test("a fresh install offers to restore from another phone", async () => {
  await renderVisits({ seed: {} });

  await pressButton("Restore my visits");

  expect(screen).toHavePathname("/export-import");
});

test("plus, shrine, stars and Save put a first visit on the timeline", async () => {
  await renderVisits({ seed: {} });

  await recordVisitFromPlus();

  expect(await screen.findByRole("img", { name: "5 of 5 stars" })).toBeOnTheScreen();
});

test("a second visit to the same shrine makes two rows", async () => {
  await renderVisits({ seed: { visits: [{ shrine: "yasaka" }] } });

  await recordVisitFromPlus();

  await waitForRows("Yasaka Jinja", "Yasaka Jinja");
});

test("visits are grouped by month, newest first", async () => {
  await renderVisits();

  const headings = await screen.findAllByRole("heading", { name: /20\d\d$/ });

  expect(headings.map((heading) => heading.props.children)).toEqual(["January 2026", "July 2025"]);
});

test("a row shows the shrine, date, stars and tags", async () => {
  await renderVisits();

  const row = await screen.findByRole("button", { name: /Yasaka Jinja/ });

  expect(row).toHaveTextContent(/八坂神社 · 17 Jul.*Festival/);
  expect(row).toContainElement(screen.getByRole("img", { name: "3 of 5 stars" }));
});

test("a row decodes the thumbnail of its photo", async () => {
  await renderVisits();

  const image = await screen.findByTestId("photo-image", { includeHiddenElements: true });

  expect(image.props.source[0].uri).toContain(".thumbnail.");
});

test("a row shows a goshuin uncropped", async () => {
  await renderVisits({ seed: { visits: [{ shrine: "yasaka", pictures: ["goshuin"] }] } });

  const image = await screen.findByTestId("photo-image", { includeHiddenElements: true });

  expect(image).toHaveProp("contentFit", "contain");
});

test("a row marks a shrine that is no longer listed", async () => {
  await renderVisits({ seed: { visits: [{ shrine: UNLISTED_SHRINE }] } });

  const row = await screen.findByRole("button", { name: /Himuro Jinja/ });

  expect(row).toHaveTextContent(/No longer listed/);
});

test("a row marks a visit whose backup failed", async () => {
  await renderVisits({
    seed: { visits: [{ shrine: "yasaka" }] },
    async prepare({ database }) {
      await database.write("sync", (writer) => writer.update(visits).set({ syncState: "failed" }));
    },
  });

  expect(await screen.findByRole("img", { name: "Backup failed" })).toBeOnTheScreen();
});

test("a visit deleted from its page is gone on returning to the timeline", async () => {
  await renderVisits();
  await pressButton(/Yasaka Jinja/);
  expect(screen).toHavePathname(`/visit/${getSeedVisitId(0)}`);

  await pressButton("Delete visit");
  await answerDialog("Delete");

  await waitForRows("Fushimi Inari Taisha");
});

test("a search by note leaves its visit and shows the note", async () => {
  await renderSearch();

  fireEvent.changeText(screen.getByLabelText("Search visits"), "AMAZAKE");

  await waitForRows("Fushimi Inari Taisha");
  expect(screen.getByText("Warm amazake")).toBeOnTheScreen();
});

test.each([
  ["Year: All years", "2025"],
  ["Tag: All tags", "Festival"],
])("the menu %s narrows the timeline to %s", async (menuName, itemName) => {
  await renderSearch();

  await pressButton(menuName);
  await userEvent.press(await screen.findByRole("menuitem", { name: itemName }));

  await waitForRows("Yasaka Jinja");
});

test.each(["Clear filters", "Close search"])("%s ends a search with no match", async (name) => {
  await renderSearch();
  fireEvent.changeText(screen.getByLabelText("Search visits"), "%");
  await screen.findByRole("heading", { name: "No visits match" });

  await pressButton(name);

  await waitForRows("Fushimi Inari Taisha", "Yasaka Jinja");
});
