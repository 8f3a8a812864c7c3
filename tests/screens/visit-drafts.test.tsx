import { screen, waitFor } from "@testing-library/react-native";

import * as visitDrafts from "@/store/visit-drafts";
import { pressButton } from "@/tests/support/press-button";
import {
  addPhotos,
  answerDialog,
  createSmallImage,
  enterNotes,
  renderNewVisit,
  saveEditor,
  selectRating,
  waitForEditorToClose,
  waitForFileCount,
} from "@/tests/support/visit-screens";

async function renderDraft() {
  const app = await renderNewVisit();
  await selectRating(3);
  await addPhotos(app, [await createSmallImage()]);
  enterNotes("Unsaved");
  await waitFor(async () =>
    expect((await visitDrafts.getVisitDraft(app.store.database.reader))?.content.notes).toBe(
      "Unsaved",
    ),
  );
  return app;
}

async function renderOtherEditorOverDraft() {
  const app = await renderDraft();
  await app.relaunch(async (getId) => `/visit-editor?shrineId=${await getId("伏見稲荷大社")}`);
  await screen.findByText("You have an unsaved visit");
  return app;
}

test("an unsaved editor reopens with its photo after the app is killed", async () => {
  const app = await renderDraft();

  await app.relaunch();

  expect(await screen.findByText("Unsaved changes restored")).toBeOnTheScreen();
  expect(await saveEditor(app)).toMatchObject({ rating: 3, notes: "Unsaved", photos: [{}] });
  await waitForFileCount(app, 2);
});

test("a pick that Android interrupted reaches an editor that had no other change", async () => {
  const app = await renderNewVisit();
  const pickImages = jest.spyOn(app.services.imagePicker, "pickImages");
  pickImages.mockReturnValue(new Promise(() => {}));
  await pressButton("Camera");
  await waitFor(() => expect(pickImages).toHaveBeenCalled());
  app.picker.interruptedImages.push(await createSmallImage());

  await app.relaunch();

  expect(await screen.findByRole("button", { name: "Photo 1 of 1" })).toBeOnTheScreen();
});

test("a cancelled pick in an unchanged editor leaves no draft", async () => {
  const app = await renderNewVisit();
  const pickImages = jest.spyOn(app.services.imagePicker, "pickImages");

  await pressButton("Gallery");

  await waitFor(() => expect(pickImages).toHaveBeenCalled());
  await waitFor(async () =>
    expect(await visitDrafts.getVisitDraft(app.store.database.reader)).toBeNull(),
  );
});

test("notes typed during a slow write are stored by one further write", async () => {
  const app = await renderNewVisit();
  const saveVisitDraft = jest.spyOn(visitDrafts, "saveVisitDraft");
  await app.setSwitches({ databaseFault: "stall" });
  enterNotes("R");
  await waitFor(() => expect(saveVisitDraft).toHaveBeenCalled());

  ["Ra", "Rai", "Rain"].forEach(enterNotes);
  await app.setSwitches({ databaseFault: "none" });

  await waitFor(() =>
    expect(saveVisitDraft.mock.calls.map(([, draft]) => draft.content.notes)).toEqual([
      "R",
      "Rain",
    ]),
  );
});

test("saving deletes the draft", async () => {
  const app = await renderDraft();

  await saveEditor(app);

  expect(await visitDrafts.getVisitDraft(app.store.database.reader)).toBeNull();
});

test("discarding a restored editor deletes the draft", async () => {
  const app = await renderDraft();
  await app.relaunch();
  await screen.findByText("Unsaved changes restored");

  await pressButton("Close");
  await answerDialog("Discard");

  await waitForEditorToClose();
  expect(await visitDrafts.getVisitDraft(app.store.database.reader)).toBeNull();
});

test("the editor of another shrine offers to finish the waiting draft", async () => {
  await renderOtherEditorOverDraft();

  await pressButton("Finish that visit");

  expect(await screen.findByDisplayValue("Unsaved")).toBeOnTheScreen();
});

test("the editor of another shrine opens once the waiting draft is discarded", async () => {
  const app = await renderOtherEditorOverDraft();

  await pressButton("Discard it");

  expect(await screen.findByText("Fushimi Inari Taisha")).toBeOnTheScreen();
  await waitForFileCount(app, 0);
});
