import { screen, userEvent, waitFor } from "@testing-library/react-native";

import * as notFoundModule from "@/components/ui/not-found-screen";
import { photos, visits } from "@/store/user-tables";
import { pressButton } from "@/tests/support/press-button";
import { renderApp } from "@/tests/support/render-app";
import { getExistingVisit } from "@/tests/support/visit-edits";
import {
  addPhotos,
  answerDialog,
  createSmallImage,
  listStoredVisits,
  renderVisit,
  renderVisitEdit,
  SHRINE_NAME,
  VISIT_ID,
  waitForFileCount,
} from "@/tests/support/visit-screens";

test("a visit shows its full date, stars, tags, notes and photos", async () => {
  await renderVisit({
    visitDate: "2026-06-15",
    rating: 5,
    tags: ["festival"],
    notes: "Drums until midnight",
    pictures: ["sunset", "goshuin"],
  });

  expect(screen.getByRole("heading", { name: "Monday 15 June 2026" })).toBeOnTheScreen();
  expect(screen.getByRole("img", { name: "5 of 5 stars" })).toBeOnTheScreen();
  expect(screen.getByText("Festival")).toBeOnTheScreen();
  expect(screen.getByText("Drums until midnight")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Photo 2 of 2, goshuin" })).toBeOnTheScreen();
});

test("a photo that a restore has not downloaded says so", async () => {
  await renderVisit(
    { pictures: ["sunset"] },
    {
      prepare: (store) =>
        store.database.write("internal", async (transaction) => {
          await transaction.update(photos).set({ hasLocalFile: false });
        }),
    },
  );

  expect(
    screen.getByRole("button", { name: "Photo 1 of 1, not downloaded yet" }),
  ).toBeOnTheScreen();
});

test("the shrine row opens the shrine", async () => {
  const app = await renderVisit();

  await pressButton(/Yasaka Jinja/);

  expect(screen).toHavePathname(`/shrine/${await app.getShrineId(SHRINE_NAME)}`);
});

test("a visit to a removed shrine keeps its name and says that it is no longer listed", async () => {
  await renderVisit({
    shrine: { id: "removed", name: "古宮神社", prefectureCode: 26, lat: 35, lng: 135.7 },
  });

  expect(screen.getByText("古宮神社")).toBeOnTheScreen();
  expect(screen.getByText("No longer listed")).toBeOnTheScreen();
});

test("a failed backup is queued again by a manual retry", async () => {
  const app = await renderVisit(
    {},
    {
      prepare: (store) =>
        store.database.write("sync", async (transaction) => {
          await transaction.update(visits).set({ syncState: "failed", failureCause: "refused" });
        }),
    },
  );
  expect(screen.getByText("Backup failed")).toBeOnTheScreen();

  await pressButton("Try again");

  await waitFor(() => expect(screen.queryByText("Backup failed")).not.toBeOnTheScreen());
  expect((await getExistingVisit(app.store, VISIT_ID)).syncState).not.toBe("failed");
});

test("an unknown visit gets the not-found screen", async () => {
  await renderApp({ route: "/visit/unknown" });

  expect(await screen.findByText("Nothing here")).toBeOnTheScreen();
});

test("cancelling the confirmation keeps the visit", async () => {
  const app = await renderVisit();

  await pressButton("Delete visit");
  await answerDialog("Cancel");

  expect(await listStoredVisits(app)).toHaveLength(1);
});

test("deleting the only visit makes the shrine unvisited", async () => {
  await renderVisit();

  await pressButton("Delete visit");
  await answerDialog("Delete");

  await userEvent.press(await screen.findByRole("tab", { name: "List" }));
  await userEvent.press(await screen.findByRole("radio", { name: "Unvisited" }));
  expect(await screen.findByText("Yasaka Jinja")).toBeOnTheScreen();
});

test("deleting the only visit empties the shrine's album", async () => {
  const app = await renderVisit({ pictures: ["sunset"] });

  await pressButton("Delete visit");
  await answerDialog("Delete");

  await waitForFileCount(app, 0);
  await app.relaunch(async (getId) => `/shrine/${await getId(SHRINE_NAME)}/album`);
  expect(await screen.findByText("No photos yet")).toBeOnTheScreen();
});

test("deleting in the editor leaves both screens without showing the not-found screen", async () => {
  const renderNotFound = jest.spyOn(notFoundModule, "NotFoundScreen");
  await renderVisitEdit();

  await pressButton("Delete visit");
  await answerDialog("Delete");

  await waitFor(() => expect(screen).toHavePathname("/"));
  expect(renderNotFound).not.toHaveBeenCalled();
});

test("deleting in the editor also deletes the files of unsaved photos", async () => {
  const app = await renderVisitEdit({ pictures: ["sunset"] });
  await addPhotos(app, [await createSmallImage()], 2);

  await pressButton("Delete visit");
  await answerDialog("Delete");

  await waitFor(() => expect(screen).toHavePathname("/"));
  expect(await app.store.photoDirectory.listFileNames()).toEqual([]);
});
