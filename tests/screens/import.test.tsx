import { act, screen, userEvent } from "@testing-library/react-native";
import { strToU8 } from "fflate";

import { getSeedVisitId } from "@/dev/demo/seed-visit-id";
import { countUserData } from "@/store/user-data";
import { deleteVisit } from "@/store/visits";
import { rewriteManifest } from "@/tests/support/archive-edits";
import { addCollection, createMemoryDocument, exportBytes } from "@/tests/support/archive-files";
import { pressButton } from "@/tests/support/press-button";
import { renderApp, type RenderAppOptions, type RenderedApp } from "@/tests/support/render-app";
import { SMALL_CATALOGUE } from "@/tests/support/small-catalogue";
import { writeTemporaryFile } from "@/tests/support/temporary-files";
import { createTestStore } from "@/tests/support/test-store";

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

async function chooseArchive(app: RenderedApp, file: Uint8Array) {
  app.documents.pickedFilePath = writeTemporaryFile("archive.zip", file);
  await pressButton(/Import an archive/);
}

const countData = (app: RenderedApp) => countUserData(app.store.database.reader);

describe("import", () => {
  test("previews the archive, and changes nothing when cancelled", async () => {
    const app = await renderScreen();

    await chooseArchive(app, bytes);
    await screen.findByText("2 new");
    await pressButton("Cancel");

    await screen.findByText("Restore your visits");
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

    await chooseArchive(app, await act(() => exportBytes(app.store)));

    expect(await screen.findByText("Nothing new to import")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Import" })).toBeNull();
  });

  test("brings back a deleted visit only when the user asks", async () => {
    const app = await renderScreen({ seed });
    const file = await act(() => exportBytes(app.store));
    await act(() => deleteVisit(app.store, getSeedVisitId(0)));
    await chooseArchive(app, file);
    expect(await screen.findByRole("button", { name: "Import" })).toBeDisabled();
    expect(screen.getByText("Nothing new to import")).toBeOnTheScreen();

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

  test("says when the system cannot hand the file over", async () => {
    const app = await renderScreen();
    jest.spyOn(app.services.documents, "pickDocument").mockRejectedValue(new Error("EIO"));

    await pressButton("Import an archive");

    expect(await screen.findByText("Couldn’t open the file")).toBeOnTheScreen();
  });

  test("is reported as complete when the picked file cannot be closed", async () => {
    const app = await renderScreen();
    const document = {
      ...createMemoryDocument(bytes),
      close: () => Promise.reject(new Error("EIO")),
    };
    jest.spyOn(app.services.documents, "pickDocument").mockResolvedValue(document);

    await pressButton("Import an archive");
    await pressButton("Import");

    expect(await screen.findByText("Import complete")).toBeOnTheScreen();
  });

  test("says when the phone has too little free storage", async () => {
    const app = await renderScreen({ switches: { isDiskFull: true } });

    await chooseArchive(app, bytes);
    await pressButton("Import");

    expect(await screen.findByText("Not enough free storage")).toBeOnTheScreen();
  });
});
