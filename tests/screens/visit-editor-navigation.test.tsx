import { fireEvent, screen } from "@testing-library/react-native";

import { pressButton } from "@/tests/support/press-button";
import { renderApp } from "@/tests/support/render-app";
import {
  answerDialog,
  listStoredVisits,
  renderNewVisit,
  renderVisit,
  selectRating,
  SHRINE_NAME,
  VISIT_ID,
  waitForEditorToClose,
} from "@/tests/support/visit-screens";

test("a double tap on Edit opens one editor", async () => {
  await renderVisit();
  const editButton = screen.getByRole("button", { name: "Edit" });

  fireEvent.press(editButton);
  fireEvent.press(editButton);
  await screen.findByLabelText("Notes");
  await pressButton("Close");

  expect(screen).toHavePathname(`/visit/${VISIT_ID}`);
});

test("Close during a save asks nothing, and the save returns to the shrine", async () => {
  const app = await renderNewVisit();
  await selectRating(4);
  await app.setSwitches({ databaseFault: "stall" });
  await pressButton("Save");
  await screen.findByRole("button", { name: "Save", disabled: true });

  await pressButton("Close");
  await app.setSwitches({ databaseFault: "none" });

  await waitForEditorToClose();
  expect(screen.queryByTestId("dialog")).not.toBeOnTheScreen();
  expect(screen).toHavePathname(`/shrine/${await app.getShrineId(SHRINE_NAME)}`);
  expect(await listStoredVisits(app)).toHaveLength(1);
});

test("an unchanged editor closes without a question", async () => {
  await renderNewVisit();

  await pressButton("Close");

  await waitForEditorToClose();
  expect(screen.queryByTestId("dialog")).not.toBeOnTheScreen();
});

test("Keep editing leaves the changes in the editor", async () => {
  await renderNewVisit();
  await selectRating(2);

  await pressButton("Close");
  await answerDialog("Keep editing");

  expect(screen.getByRole("radio", { name: "2 of 5 stars" })).toBeChecked();
});

test("the editor that a link opened closes to the map", async () => {
  await renderApp({
    route: async (getId) => `/visit-editor?shrineId=${await getId(SHRINE_NAME)}`,
  });
  await screen.findByLabelText("Notes");
  await selectRating(2);

  await pressButton("Close");
  await answerDialog("Discard");

  await waitForEditorToClose();
  expect(screen).toHavePathname("/");
});

test("an unknown shrine gets the not-found screen", async () => {
  await renderApp({ route: "/visit-editor?shrineId=unknown" });

  expect(await screen.findByText("Nothing here")).toBeOnTheScreen();
});
