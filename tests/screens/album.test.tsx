import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import type { Seed } from "@/dev/demo/seed";
import { getPhotoFileName } from "@/store/photo-files";
import { pressButton } from "@/tests/support/press-button";
import { renderApp } from "@/tests/support/render-app";
import { listStoredVisits, renderVisit, SHRINE_NAME } from "@/tests/support/visit-screens";

const SEED: Seed = {
  visits: [
    { shrine: SHRINE_NAME, visitDate: "2025-01-01", pictures: ["sunset"] },
    { shrine: SHRINE_NAME, visitDate: "2026-06-15", pictures: ["sunset", "goshuin"] },
  ],
};

function renderAlbum(seed: Seed = SEED) {
  return renderApp({ seed, route: async (getId) => `/shrine/${await getId(SHRINE_NAME)}/album` });
}

async function renderViewer() {
  const app = await renderAlbum();
  await pressButton("Photo 1, Monday 15 June 2026");
  await screen.findByText("1 / 3");
  return app;
}

function listShownUris(): string[] {
  return screen.queryAllByTestId("photo-image").map((image) => image.props.source[0].uri);
}

test("the album groups photos under their visit dates, newest first", async () => {
  await renderAlbum();

  const tiles = await screen.findAllByRole("button", { name: /^Photo/ });

  expect(tiles).toHaveLength(3);
  expect(tiles[0]).toHaveAccessibleName("Photo 1, Monday 15 June 2026");
  expect(tiles[1]).toHaveAccessibleName("Photo 2, Monday 15 June 2026, goshuin");
  expect(tiles[2]).toHaveAccessibleName("Photo 1, Wednesday 1 January 2025");
  expect(screen.getByRole("heading", { name: "Wednesday 1 January 2025" })).toBeOnTheScreen();
});

test("the album decodes only thumbnails", async () => {
  await renderAlbum();

  await screen.findAllByTestId("photo-image");

  expect(listShownUris()).toEqual(Array(3).fill(expect.stringContaining(".thumbnail.")));
});

test("an empty album leads to the editor", async () => {
  await renderAlbum({});

  await pressButton("Record visit");

  expect(screen).toHavePathname("/visit-editor");
});

test("the viewer's counter and date follow a swipe", async () => {
  await renderViewer();

  fireEvent(screen.getByTestId("pager"), "swipe", 2);

  expect(screen.getByText("3 / 3")).toBeOnTheScreen();
  expect(screen.getByText("1 Jan 2025")).toBeOnTheScreen();
});

test("the viewer's pages take a screen reader's focus", async () => {
  await renderViewer();

  fireEvent(screen.getByTestId("pager"), "swipe", 1);

  expect(screen.getByRole("img", { name: "Photo 2 of 3, goshuin" })).toBeOnTheScreen();
});

test("the viewer opens a visit's photos at the tapped one", async () => {
  await renderVisit({ pictures: ["sunset", "goshuin"] });

  await pressButton("Photo 2 of 2, goshuin");

  expect(await screen.findByText("2 / 2")).toBeOnTheScreen();
});

test("the viewer shares the full file of the current photo", async () => {
  const app = await renderViewer();
  const shareFile = jest.spyOn(app.services.documents, "shareFile");
  const [visit] = await listStoredVisits(app);
  fireEvent(screen.getByTestId("pager"), "swipe", 1);

  await pressButton("Share");

  const uri = app.store.photoDirectory.getUri(getPhotoFileName(visit!.photos[1]!.id));
  expect(shareFile).toHaveBeenCalledWith(uri, "image/jpeg");
});

test("marking a photo in the viewer tags its visit as a goshuin", async () => {
  const app = await renderViewer();
  fireEvent(screen.getByTestId("pager"), "swipe", 2);

  await userEvent.press(screen.getByRole("checkbox", { name: "Goshuin" }));

  await screen.findByRole("checkbox", { name: "Goshuin", checked: true });
  expect((await listStoredVisits(app))[1]).toMatchObject({
    tags: ["goshuin"],
    photos: [{ isGoshuin: true }],
  });
});
