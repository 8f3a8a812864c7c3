import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { addDays } from "date-fns";
import { sql } from "drizzle-orm";

import { convertToCalendarDate } from "@/model/calendar-date";
import { pressButton } from "@/tests/support/press-button";
import {
  addPhotos,
  createSmallImage,
  enterNotes,
  listStoredVisits,
  renderNewVisit,
  renderVisitEdit,
  saveEditor,
  selectDate,
  selectRating,
  SHRINE_NAME,
  VISIT_ID,
  waitForFileCount,
} from "@/tests/support/visit-screens";

const getTomorrow = () => convertToCalendarDate(addDays(Date.now(), 1));

describe("saving", () => {
  test("a visit with stars, a note and two photos shows on its shrine, pin and filter", async () => {
    const app = await renderNewVisit();
    await selectRating(4);
    enterNotes("Lanterns at dusk");
    await addPhotos(app, [await createSmallImage(), await createSmallImage()]);

    const visit = await saveEditor(app);

    expect(visit).toMatchObject({ rating: 4, notes: "Lanterns at dusk" });
    expect(await screen.findByRole("img", { name: "4 of 5 stars" })).toBeOnTheScreen();
    expect(screen.getAllByRole("button", { name: /^Photo \d/ })).toHaveLength(2);
    await pressButton("Back");
    await userEvent.press(await screen.findByRole("radio", { name: "Visited" }));
    expect(await screen.findByRole("button", { name: "Yasaka Jinja, visited" })).toBeOnTheScreen();
  });

  test("the date defaults to today", async () => {
    const app = await renderNewVisit();
    await selectRating(3);

    expect((await saveEditor(app)).visitDate).toBe(convertToCalendarDate(Date.now()));
  });

  test("tags are saved in their fixed order", async () => {
    const app = await renderNewVisit();
    await selectRating(3);
    await userEvent.press(screen.getByRole("checkbox", { name: "New Year" }));
    await userEvent.press(screen.getByRole("checkbox", { name: "Omikuji" }));

    expect((await saveEditor(app)).tags).toEqual(["omikuji", "new_year"]);
  });

  test("repeated taps on Save write one visit and go back one screen", async () => {
    const app = await renderNewVisit();
    await selectRating(5);

    const saveButton = screen.getByRole("button", { name: "Save" });
    for (let pressCount = 0; pressCount < 3; pressCount++) fireEvent.press(saveButton);
    await screen.findByText("Your first shrine in Kyoto");

    expect(await listStoredVisits(app)).toHaveLength(1);
    expect(screen).toHavePathname(`/shrine/${await app.getShrineId(SHRINE_NAME)}`);
  });

  test("a failed save is reported and can be repeated with nothing lost", async () => {
    const app = await renderNewVisit();
    const runSql = (statement: string) =>
      app.store.database.write("internal", async (transaction) => {
        await transaction.run(sql.raw(statement));
      });
    await runSql("CREATE TRIGGER fail BEFORE INSERT ON photos BEGIN SELECT RAISE(FAIL, 'x'); END");
    await selectRating(4);
    enterNotes("Still here");
    await addPhotos(app, [await createSmallImage()]);

    await pressButton("Save");

    expect(await screen.findByText("Couldn’t save this visit")).toBeOnTheScreen();
    await runSql("DROP TRIGGER fail");
    expect(await saveEditor(app)).toMatchObject({ notes: "Still here", photos: [{ width: 80 }] });
    await waitForFileCount(app, 2);
  });

  test("an edit returns to the visit, which shows the change", async () => {
    const app = await renderVisitEdit({ notes: "Rain" });
    enterNotes("Sun");

    await saveEditor(app);

    expect(screen).toHavePathname(`/visit/${VISIT_ID}`);
    expect(await screen.findByText("Sun")).toBeOnTheScreen();
  });

  test("saving without a change does not stamp the visit", async () => {
    const app = await renderVisitEdit();
    const [visitBefore] = await listStoredVisits(app);

    expect(await saveEditor(app)).toEqual(visitBefore);
  });
});

describe("validation", () => {
  test("tomorrow's date shows an inline error and saves nothing", async () => {
    const app = await renderNewVisit();
    await selectRating(4);
    selectDate(getTomorrow());

    await pressButton("Save");

    expect(await screen.findByText("The date can’t be in the future.")).toBeOnTheScreen();
    expect(await listStoredVisits(app)).toEqual([]);
  });

  test("a date set in a later time zone stays when only the notes change", async () => {
    const app = await renderVisitEdit({ visitDate: getTomorrow() });
    enterNotes("Edited in Honolulu");

    expect(await saveEditor(app)).toMatchObject({
      visitDate: getTomorrow(),
      notes: "Edited in Honolulu",
    });
  });

  test("the error of a missing rating goes once a star is tapped", async () => {
    await renderNewVisit();
    await pressButton("Save");
    await screen.findByText("Choose a rating.");

    await selectRating(1);

    expect(screen.queryByText("Choose a rating.")).not.toBeOnTheScreen();
  });

  test("notes over the limit are not saved", async () => {
    const app = await renderNewVisit();
    await selectRating(4);
    enterNotes("a".repeat(2001));

    await pressButton("Save");

    await screen.findByText(/^Shorten your notes/);
    expect(await listStoredVisits(app)).toEqual([]);
  });

  test("notes over the limit show their count and an error while they are typed", async () => {
    await renderNewVisit();

    enterNotes("𠮷".repeat(2001));

    expect(await screen.findByText(/Shorten your notes to 2,000 characters/)).toBeOnTheScreen();
    expect(screen.getByText("2,001 / 2,000")).toBeOnTheScreen();
  });
});

test("a screen reader adjusts the rating up to five stars", async () => {
  await renderVisitEdit({ rating: 4 });
  const adjustRating = (actionName: string) =>
    fireEvent(screen.getByRole("adjustable", { name: "Rating" }), "accessibilityAction", {
      nativeEvent: { actionName },
    });

  ["increment", "increment", "decrement", "decrement"].forEach(adjustRating);

  expect(screen.getByRole("adjustable")).toHaveAccessibilityValue({ text: "3 of 5 stars" });
});

test("a first visit to a shrine in a visited prefecture stamps the shrine's seal", async () => {
  const app = await renderNewVisit({ seed: { visits: [{ shrine: "伏見稲荷大社" }] } });
  await selectRating(4);

  await saveEditor(app);

  expect(await screen.findByText("Your first visit to Yasaka Jinja")).toBeOnTheScreen();
});
