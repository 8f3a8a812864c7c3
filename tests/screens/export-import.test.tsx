import fs from "node:fs/promises";

import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { strToU8 } from "fflate";

import { getSeedVisitId } from "@/dev/demo/seed-visit-id";
import { countUserData } from "@/store/user-data";
import { photos } from "@/store/user-tables";
import { deleteVisit } from "@/store/visits";
import { rewriteManifest, writeTemporaryFile } from "@/tests/support/archive-edits";
import { addCollection, exportBytes } from "@/tests/support/archive-files";
import { pressButton } from "@/tests/support/press-button";
import { renderApp, type RenderAppOptions } from "@/tests/support/render-app";
import { SMALL_CATALOGUE } from "@/tests/support/small-catalogue";
import { createTestStore } from "@/tests/support/test-store";

type App = Awaited<ReturnType<typeof renderApp>>;

const seed: RenderAppOptions["seed"] = {
  visits: [{ shrine: "fushimi", visitDate: "2025-01-01", tags: ["new_year"], pictures: ["day"] }],
};

let bytes: Uint8Array;

beforeAll(async () => {
  const store = await createTestStore();
  await addCollection(store);
  bytes = await exportBytes(store);
});

function renderScreen(options: RenderAppOptions = {}) {
  return renderApp({ route: "/export-import", catalogue: SMALL_CATALOGUE, ...options });
}

async function chooseArchive(app: App, file: Uint8Array) {
  app.documents.pickedFilePath = await writeTemporaryFile(file);
  await pressButton(/Import an archive/);
}

async function waitForSharedFile(app: App) {
  await waitFor(() => expect(app.documents.sharedFiles).toHaveLength(1));
  return app.documents.sharedFiles[0];
}

const countData = (app: App) => countUserData(app.store.database.reader);

describe("export", () => {
  test("is not offered while there is nothing to export", async () => {
    await renderScreen();

    expect(await screen.findByText("Nothing to export yet")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Export everything" })).toBeNull();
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

    const text = await fs.readFile((await waitForSharedFile(app)).filePath, "utf8");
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

describe("import", () => {
  test("previews the archive, and changes nothing when cancelled", async () => {
    const app = await renderScreen();

    await chooseArchive(app, bytes);
    await screen.findByText("2 new");
    await pressButton("Cancel");

    await screen.findByText("Nothing to export yet");
    expect(await countData(app)).toMatchObject({ visitCount: 0 });
  });

  test("adds the archive's visits once confirmed, and leads to them", async () => {
    const app = await renderScreen();

    await chooseArchive(app, bytes);
    await pressButton("Import");
    await pressButton("See your visits");

    expect(await screen.findByRole("button", { name: /伏見稲荷大社/ })).toBeOnTheScreen();
    expect(screen).toHavePathname("/visits");
  });

  test("says when the archive holds nothing new", async () => {
    const app = await renderScreen({ seed });

    await chooseArchive(app, await exportBytes(app.store));

    expect(await screen.findByText("Nothing new to import")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Import" })).toBeNull();
  });

  test("brings back a deleted visit only when the user asks", async () => {
    const app = await renderScreen({ seed });
    const file = await exportBytes(app.store);
    await deleteVisit(app.store, getSeedVisitId(0));
    await chooseArchive(app, file);
    expect(await screen.findByRole("button", { name: "Import" })).toBeDisabled();

    await userEvent.press(screen.getByRole("checkbox", { name: /Bring back deleted items/ }));
    await pressButton("Import");

    await screen.findByText("Import complete");
    expect(await countData(app)).toMatchObject({ visitCount: 1, photoCount: 1 });
  });

  test("returns to the menu when the picker is cancelled", async () => {
    await renderScreen({ seed });

    await pressButton(/Import an archive/);

    expect(await screen.findByRole("button", { name: "Export everything" })).toBeOnTheScreen();
  });

  test.each([
    ["This isn’t a Yashiro archive", () => strToU8("Date,Shrine")],
    ["This archive is damaged", () => bytes.slice(0, -30)],
    ["Update Yashiro first", () => rewriteManifest(bytes, (manifest) => (manifest.version = 2))],
    ["visits[0].rating", () => rewriteManifest(bytes, ({ visits }) => (visits[0].rating = 9))],
  ])("explains a refusal with “%s”", async (text, createFile) => {
    const app = await renderScreen();

    await chooseArchive(app, createFile());

    expect(await screen.findByText(text)).toBeOnTheScreen();
    expect(screen.getByText("Your data has not been changed")).toBeOnTheScreen();
  });

  test("says when the phone has too little free storage", async () => {
    const app = await renderScreen({ switches: { isDiskFull: true } });

    await chooseArchive(app, bytes);
    await pressButton("Import");

    expect(await screen.findByText("Not enough free storage")).toBeOnTheScreen();
  });
});
