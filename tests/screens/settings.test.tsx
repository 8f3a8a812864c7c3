import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { AxiosError, create as createAxios, type AxiosRequestConfig } from "axios";

import { countUserData } from "@/store/user-data";
import { pressButton } from "@/tests/support/press-button";
import { renderApp, type RenderAppOptions } from "@/tests/support/render-app";
import { SMALL_CATALOGUE } from "@/tests/support/small-catalogue";

function renderSettings(options: RenderAppOptions = {}) {
  return renderApp({ route: "/settings", ...options });
}

describe("Check for update", () => {
  const NEW_VERSION = { version: SMALL_CATALOGUE.version, kind: "national" };

  /** The daily check at launch fails, so that only the user's check reaches `replies`. */
  async function checkForUpdate(replies: Record<string, unknown>) {
    let isReachable = false;
    const adapter = async (config: AxiosRequestConfig) => {
      const data = isReachable ? replies[config.url!] : undefined;
      if (data === undefined) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
      const body = typeof data === "string" ? data : JSON.stringify(data);
      return { data: body, status: 200, statusText: "OK", headers: {}, config };
    };
    await renderSettings({ services: { http: createAxios({ adapter }) } });
    await screen.findByText(/featured shrines$/);
    isReachable = true;
    await pressButton(/Check for update/);
  }

  test("installs a newer catalogue and shows its version and size", async () => {
    await checkForUpdate({ "/catalogue/version": NEW_VERSION, "/catalogue": SMALL_CATALOGUE });

    expect(await screen.findByText("Updated · 6 shrines")).toBeOnTheScreen();
    expect(screen.getByText(SMALL_CATALOGUE.version)).toBeOnTheScreen();
  });

  test("says when the catalogue is current", async () => {
    await checkForUpdate({ "/catalogue/version": { version: "2020.01", kind: "featured" } });

    expect(await screen.findByText(/^Up to date/)).toBeOnTheScreen();
  });

  test("says when the server is unreachable", async () => {
    await checkForUpdate({});

    expect(await screen.findByText(/^Couldn’t reach the server/)).toBeOnTheScreen();
  });

  test("keeps the catalogue when the download is damaged", async () => {
    await checkForUpdate({ "/catalogue/version": NEW_VERSION, "/catalogue": '{"version":' });

    expect(await screen.findByText(/^The download was damaged/)).toBeOnTheScreen();
    expect(screen.getByText(/featured shrines$/)).toBeOnTheScreen();
  });
});

test("the chosen language applies at once and after a relaunch", async () => {
  const app = await renderSettings({ catalogue: SMALL_CATALOGUE });
  await pressButton("Language: English");

  await userEvent.press(screen.getByRole("menuitem", { name: "日本語" }));
  await screen.findByText("神社データ");
  await app.relaunch("/settings");

  expect(await screen.findByText("神社データ")).toBeOnTheScreen();
});

describe("Delete all my data, signed out", () => {
  const options: RenderAppOptions = {
    catalogue: SMALL_CATALOGUE,
    seed: {
      visits: [{ shrine: "yasaka", pictures: ["day"] }, { shrine: "fushimi" }],
      savedShrines: ["shimogamo"],
    },
  };

  test("counts what will go", async () => {
    await renderSettings(options);

    await pressButton("Delete all my data");

    expect(await screen.findByText(/2 visits, 1 photo, 1 shrine on your wish/)).toBeOnTheScreen();
  });

  test("removes the rows and the photo files once confirmed", async () => {
    const { store } = await renderSettings(options);

    await pressButton("Delete all my data");
    await pressButton("Delete all");

    await screen.findByText("Your data on this phone has been deleted");
    expect(await countUserData(store.database.reader)).toMatchObject({ visitCount: 0 });
    expect(await store.photoDirectory.listFileNames()).toEqual([]);
  });

  test("also removes the temporary copies of photos and exports", async () => {
    const app = await renderSettings(options);
    const deleteTemporaryFiles = jest.spyOn(app.documents, "deleteTemporaryFiles");

    await pressButton("Delete all my data");
    await pressButton("Delete all");

    await waitFor(() => expect(deleteTemporaryFiles).toHaveBeenCalled());
  });

  test("takes no second tap while it counts the data", async () => {
    const app = await renderSettings(options);
    await app.setSwitches({ databaseFault: "stall" });

    await pressButton("Delete all my data");

    expect(
      await screen.findByRole("button", { name: "Delete all my data", disabled: true }),
    ).toBeOnTheScreen();
    await app.setSwitches({ databaseFault: "none" });
    await screen.findByTestId("dialog");
  });

  test("keeps everything when cancelled", async () => {
    const { store } = await renderSettings(options);

    await pressButton("Delete all my data");
    await pressButton("Cancel");

    await waitFor(() => expect(screen.queryByTestId("dialog")).toBeNull());
    expect(await countUserData(store.database.reader)).toMatchObject({ visitCount: 2 });
  });
});

test("the privacy page opens offline and states how long deleted photos are kept", async () => {
  await renderSettings({ catalogue: SMALL_CATALOGUE, switches: { isOffline: true } });

  await pressButton("Privacy");

  expect(await screen.findByText(/erased after 30 days/)).toBeOnTheScreen();
});

test("the data sources page credits OpenStreetMap", async () => {
  const app = await renderSettings({ catalogue: SMALL_CATALOGUE });

  await pressButton("Data sources");
  await pressButton(/^OpenStreetMap/);

  expect(app.getHandoffs().openedUrls).toEqual(["https://www.openstreetmap.org/copyright"]);
});
