import { act, fireEvent, screen, userEvent, waitFor, within } from "@testing-library/react-native";

import type { SeedVisit } from "@/dev/demo/seed";
import { getSeedVisitId } from "@/dev/demo/seed-visit-id";
import type { PickedImage } from "@/platform/file-services";
import { listShrineVisits } from "@/store/shrine-visits";

import { createImageFile, type ImageFileOptions } from "./image-files";
import { pressButton } from "./press-button";
import { renderApp, type RenderAppOptions, type RenderedApp } from "./render-app";

export const SHRINE_NAME = "八坂神社";
export const VISIT_ID = getSeedVisitId(0);

export async function answerDialog(name: string) {
  await userEvent.press(within(await screen.findByTestId("dialog")).getByRole("button", { name }));
}

function renderShrine(options: RenderAppOptions = {}) {
  return renderApp({ route: async (getId) => `/shrine/${await getId(SHRINE_NAME)}`, ...options });
}

/** Opens the editor of a new visit from the shrine's page. */
export async function renderNewVisit(options: RenderAppOptions = {}) {
  const app = await renderShrine(options);
  await pressButton("Record visit");
  await screen.findByLabelText("Notes");
  return app;
}

export async function renderVisit(visit: Partial<SeedVisit> = {}, options: RenderAppOptions = {}) {
  const seed = { visits: [{ shrine: SHRINE_NAME, ...visit }] };
  const app = await renderApp({ route: `/visit/${VISIT_ID}`, seed, ...options });
  await screen.findByRole("button", { name: "Edit" });
  return app;
}

/** Opens the editor of a stored visit from the visit's page. */
export async function renderVisitEdit(visit?: Partial<SeedVisit>, options?: RenderAppOptions) {
  const app = await renderVisit(visit, options);
  await pressButton("Edit");
  await screen.findByLabelText("Notes");
  return app;
}

export function selectRating(rating: number) {
  return userEvent.press(screen.getByRole("radio", { name: `${rating} of 5 stars` }));
}

export function selectDate(date: string) {
  fireEvent(screen.getByLabelText("Date"), "change", date);
}

export function enterNotes(notes: string) {
  fireEvent.changeText(screen.getByLabelText("Notes"), notes);
}

/** The app keeps updating while the image is encoded, so this runs in `act`. Calls must not overlap. */
export async function createSmallImage(options: ImageFileOptions = {}) {
  return act(() => createImageFile({ width: 80, height: 60, ...options }));
}

/** Picks `images` in the gallery and waits until the editor holds `expectedCount` photos. */
export async function addPhotos(
  app: RenderedApp,
  images: PickedImage[],
  expectedCount = images.length,
) {
  app.picker.pickedImages.push(...images);
  await pressButton("Gallery");
  await screen.findByText(`${expectedCount} / 20`);
  await waitFor(() => expect(screen.queryByRole("progressbar")).not.toBeOnTheScreen());
}

export async function selectPhotoAction(photoLabel: string | RegExp, action: string) {
  await pressButton(photoLabel);
  await userEvent.press(screen.getByRole("menuitem", { name: action }));
}

export function waitForEditorToClose() {
  return waitFor(() => expect(screen).not.toHavePathname("/visit-editor"));
}

export async function listStoredVisits(app: RenderedApp) {
  return listShrineVisits(app.store.database.reader, await app.getShrineId(SHRINE_NAME));
}

/** Saves the editor and returns the shrine's newest visit. */
export async function saveEditor(app: RenderedApp) {
  await pressButton("Save");
  await waitForEditorToClose();
  return (await listStoredVisits(app))[0]!;
}

export function waitForFileCount(app: RenderedApp, expectedCount: number) {
  return waitFor(async () =>
    expect(await app.store.photoDirectory.listFileNames()).toHaveLength(expectedCount),
  );
}
