import { screen } from "@testing-library/react-native";

import { visits } from "@/store/user-tables";
import { pressButton } from "@/tests/support/press-button";
import {
  addPhotos,
  createSmallImage,
  renderNewVisit,
  saveEditor,
  selectDate,
  selectRating,
} from "@/tests/support/visit-screens";

const seed = { visits: [{ shrine: "貴船神社", visitDate: "2017-11-23" }] };

test("one tap reuses the date of the visit entered just before", async () => {
  const app = await renderNewVisit({ seed });
  await selectRating(4);

  await pressButton("Use 23 Nov 2017 again");

  expect((await saveEditor(app)).visitDate).toBe("2017-11-23");
});

test("the date of a visit entered two hours ago is not offered", async () => {
  await renderNewVisit({
    seed,
    prepare: (store) =>
      store.database.write("internal", async (transaction) => {
        await transaction.update(visits).set({ createdAt: Date.now() - 2 * 60 * 60 * 1000 });
      }),
  });

  expect(screen.queryByRole("button", { name: /^Use .* again$/ })).not.toBeOnTheScreen();
});

test("a past date is also shown by era", async () => {
  await renderNewVisit();

  selectDate("2019-05-01");

  expect(await screen.findByText("令和元年5月1日")).toBeOnTheScreen();
});

test("one tap marks a visit's only photo as a goshuin", async () => {
  const app = await renderNewVisit();
  await selectRating(4);
  await addPhotos(app, [await createSmallImage()]);

  await pressButton("Mark as goshuin");

  expect(await saveEditor(app)).toMatchObject({ tags: ["goshuin"], photos: [{ isGoshuin: true }] });
});
