import { readFileSync } from "node:fs";

import { act, screen, waitFor } from "@testing-library/react-native";
import { useKeepAwake } from "expo-keep-awake";

import { photos } from "@/store/user-tables";
import { pressButton } from "@/tests/support/press-button";
import { renderApp, type RenderAppOptions, type RenderedApp } from "@/tests/support/render-app";
import { SMALL_CATALOGUE } from "@/tests/support/small-catalogue";

jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));

const seed: RenderAppOptions["seed"] = {
  visits: [{ shrine: "fushimi", visitDate: "2025-01-01", tags: ["new_year"], pictures: ["day"] }],
};

function renderScreen(options: RenderAppOptions = {}) {
  return renderApp({ route: "/export-import", catalogue: SMALL_CATALOGUE, ...options });
}

async function waitForSharedFile(app: RenderedApp) {
  await waitFor(() => expect(app.documents.sharedFiles).toHaveLength(1));
  return app.documents.sharedFiles[0];
}

describe("export", () => {
  test("is not offered while there is nothing to export", async () => {
    await renderScreen();

    expect(await screen.findByText(/nothing here to export yet/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Export everything" })).toBeNull();
  });

  test("can be tried again in the same format after a failure", async () => {
    const app = await renderScreen({ seed });
    jest.spyOn(app.services.documents, "createDocument").mockRejectedValueOnce(new Error("EIO"));
    await pressButton(/Spreadsheet/);

    await pressButton("Try again");

    expect((await waitForSharedFile(app)).mimeType).toBe("text/csv");
  });

  test("opens the share sheet with the archive", async () => {
    const app = await renderScreen({ seed });

    await pressButton("Export everything");

    expect((await waitForSharedFile(app)).mimeType).toBe("application/zip");
    expect(screen.getByText("Your file is ready")).toBeOnTheScreen();
  });

  test("says before and afterwards that a photo is not downloaded", async () => {
    const warning = "1 photo isn’t on this phone yet";
    await renderScreen({
      seed,
      prepare: ({ database }) =>
        database.write("sync", (writer) => writer.update(photos).set({ hasLocalFile: false })),
    });
    await screen.findByText(warning);

    await pressButton("Export everything");

    await screen.findByText("Your file is ready");
    expect(screen.getByText(warning)).toBeOnTheScreen();
  });

  test("writes the CSV file in the app's language", async () => {
    const app = await renderScreen({ seed, language: "ja" });

    await pressButton(/表計算/);

    const text = readFileSync((await waitForSharedFile(app)).filePath, "utf8");
    expect(text).toMatch(/^\ufeff参拝日,神社名,/);
    expect(text).toMatch(
      /2025-01-01,伏見稲荷大社,Fushimi Inari Taisha,京都府,京都市伏見区,\d,初詣,/,
    );
  });
});

describe("a running export", () => {
  /** Holds the export at its first photo, and returns the function that lets it continue. */
  async function startStalledExport() {
    const app = await renderScreen({ seed, route: "/settings" });
    let resume = () => {};
    const { photoDirectory } = app.services;
    const { readFile } = photoDirectory;
    const stalledRead = jest.spyOn(photoDirectory, "readFile").mockImplementation(async (name) => {
      await new Promise<void>((resolve) => (resume = resolve));
      return readFile(name);
    });
    await pressButton(/Export or import/);
    await pressButton("Export everything");
    await waitFor(() => expect(stalledRead).toHaveBeenCalled());
    return { app, resume: () => act(async () => resume()) };
  }

  test("shows its progress and no way to start a second job", async () => {
    const { app, resume } = await startStalledExport();

    expect(screen.getByText("0 of 1")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Export everything|Import/ })).toBeNull();
    await resume();
    await waitForSharedFile(app);
  });

  test("keeps the screen awake", async () => {
    jest.mocked(useKeepAwake).mockClear();

    const { app, resume } = await startStalledExport();

    expect(useKeepAwake).toHaveBeenCalled();
    await resume();
    await waitForSharedFile(app);
  });

  test("continues when the user declines to leave", async () => {
    const { app, resume } = await startStalledExport();

    await pressButton("Back");
    await pressButton("Keep going");
    await resume();

    await waitForSharedFile(app);
    expect(screen).toHavePathname("/export-import");
  });

  test("shares nothing when the user stops it and leaves", async () => {
    const { app, resume } = await startStalledExport();

    await pressButton("Back");
    await pressButton("Stop");
    await resume();

    await waitFor(() => expect(screen).toHavePathname("/settings"));
    expect(app.documents.sharedFiles).toEqual([]);
  });
});
