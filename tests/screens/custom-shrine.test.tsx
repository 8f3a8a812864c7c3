import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";

import { countUserData } from "@/store/user-data";
import { calculateViewport } from "@/tests/support/fake-views";
import { pressButton } from "@/tests/support/press-button";
import { renderApp, type RenderAppOptions } from "@/tests/support/render-app";
import { SMALL_CATALOGUE } from "@/tests/support/small-catalogue";

const CUSTOM_SHRINE = {
  id: "custom-00000000-0000-4000-8000-000000000001",
  name: "森の祠",
  prefectureCode: 26,
  lat: 35.01,
  lng: 135.78,
};

function renderWithCatalogue(options: RenderAppOptions) {
  return renderApp({ catalogue: SMALL_CATALOGUE, ...options });
}

async function typeName(name: string) {
  fireEvent.changeText(await screen.findByLabelText("Name"), name);
}

async function chooseMenuItem(name: string) {
  await pressButton("More actions");
  await userEvent.press(screen.getByRole("menuitem", { name }));
}

test("offline, the editor says why its map is blank", async () => {
  await renderWithCatalogue({ route: "/custom-shrine-editor", switches: { isOffline: true } });

  expect(await screen.findByText("Map unavailable offline")).toBeOnTheScreen();
});

test("a shrine added from an empty search takes the searched name", async () => {
  await renderWithCatalogue({ route: "/list" });
  fireEvent.changeText(screen.getByLabelText("Search shrines"), "森の祠");
  await screen.findByText("No shrines match");

  await pressButton("Add a missing shrine");
  await pressButton("Save");

  expect(await screen.findByRole("heading", { name: "森の祠" })).toBeOnTheScreen();
  expect(screen.getByText("Added by you")).toBeOnTheScreen();
});

test("a long press on the map shows the catalogue's shrines near that point", async () => {
  await renderWithCatalogue({ route: "/" });

  fireEvent(screen.getByTestId("map"), "mapLongPress", { lat: 35.55, lng: 139.75 });

  expect(await screen.findByText("Is it one of these?")).toBeOnTheScreen();
  expect(await screen.findByText("Anamori Inari Jinja")).toBeOnTheScreen();
});

describe("saving is refused", () => {
  test("for a blank name", async () => {
    const app = await renderWithCatalogue({ route: "/custom-shrine-editor" });
    await typeName("　 ");

    await pressButton("Save");

    expect(await screen.findByText("Enter the shrine’s name.")).toBeOnTheScreen();
    expect(await countUserData(app.store.database.reader)).toMatchObject({ customShrineCount: 0 });
  });

  test("while the map shows the whole country", async () => {
    await renderWithCatalogue({
      route: "/custom-shrine-editor?name=祠",
      switches: { locationPermission: "denied" },
    });

    await pressButton("Save");

    expect(await screen.findByText(/^Zoom in/)).toBeOnTheScreen();
  });

  test("for a pin outside Japan", async () => {
    await renderWithCatalogue({ route: "/custom-shrine-editor?name=祠" });
    const viewport = calculateViewport({ center: { lat: 51.5, lng: -0.12 }, zoom: 15 });
    fireEvent(await screen.findByTestId("map"), "viewportChange", viewport);

    await pressButton("Save");

    expect(await screen.findByText("Move the pin to a place in Japan.")).toBeOnTheScreen();
  });
});

test("closing the editor with a typed name asks first", async () => {
  await renderWithCatalogue({ route: "/custom-shrine-editor" });
  await typeName("森の祠");

  await pressButton("Close");

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});

test("an added shrine can be renamed", async () => {
  await renderWithCatalogue({
    route: `/shrine/${CUSTOM_SHRINE.id}`,
    seed: { customShrines: [CUSTOM_SHRINE] },
  });

  await chooseMenuItem("Edit");
  await typeName("山の神");
  await pressButton("Save");

  expect(await screen.findByRole("heading", { name: "山の神" })).toBeOnTheScreen();
});

test("deleting an added shrine keeps its visits", async () => {
  const app = await renderWithCatalogue({
    route: `/shrine/${CUSTOM_SHRINE.id}`,
    seed: { customShrines: [CUSTOM_SHRINE], visits: [{ shrine: CUSTOM_SHRINE }] },
  });

  await chooseMenuItem("Delete");
  await pressButton("Delete");

  await waitFor(async () =>
    expect(await countUserData(app.store.database.reader)).toMatchObject({
      customShrineCount: 0,
      visitCount: 1,
    }),
  );
});
