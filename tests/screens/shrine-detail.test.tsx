import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Clipboard from "expo-clipboard";

import { getSeedVisitId } from "@/dev/demo/seed-visit-id";
import { UNLISTED_SHRINE } from "@/tests/support/journal-store";
import { pressButton } from "@/tests/support/press-button";
import { renderApp, type RenderAppOptions } from "@/tests/support/render-app";
import { SMALL_CATALOGUE } from "@/tests/support/small-catalogue";

async function renderShrine(id: string, options: RenderAppOptions = {}) {
  const app = await renderApp({ route: `/shrine/${id}`, catalogue: SMALL_CATALOGUE, ...options });
  await screen.findByRole("button", { name: "Record visit" });
  return app;
}

test.each([
  "伏見稲荷大社",
  "ふしみいなりたいしゃ",
  "京都府京都市伏見区深草薮之内町68",
  "Ukanomitama",
  "Deity of rice and prosperity.",
  "Head shrine of Inari worship.",
  "075-641-7331",
])("the page shows %s", async (text) => {
  await renderShrine("fushimi");

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test("a shrine with a popular name shows it beside the formal one", async () => {
  await renderShrine("shimogamo");

  expect(screen.getByText("Also called Shimogamo Jinja")).toBeOnTheScreen();
});

test("Directions opens Google Maps with the shrine's coordinates", async () => {
  const app = await renderShrine("fushimi");

  await pressButton("Directions");

  expect(app.getHandoffs().openedUrls).toEqual([
    "https://www.google.com/maps/dir/?api=1&destination=34.9671%2C135.7727",
  ]);
});

describe("Call", () => {
  test("opens the dialer", async () => {
    const app = await renderShrine("fushimi");

    await pressButton("Call");

    expect(app.getHandoffs().openedUrls).toEqual(["tel:0756417331"]);
  });

  test("offers to copy the number on a device without a dialer", async () => {
    const copyText = jest.spyOn(Clipboard, "setStringAsync").mockResolvedValue(true);
    await renderShrine("fushimi", { switches: { hasDialer: false } });

    await pressButton("Call");
    await pressButton("Copy number");

    await waitFor(() => expect(copyText).toHaveBeenCalledWith("075-641-7331"));
  });

  test("is hidden when there is no number", async () => {
    await renderShrine("kameoka");

    expect(screen.queryByRole("button", { name: "Call" })).toBeNull();
  });
});

describe("a shrine with few facts", () => {
  test("marks its derived reading as likely", async () => {
    await renderShrine("kameoka");

    expect(screen.getByText("はちまんじんじゃ (likely reading)")).toBeOnTheScreen();
  });

  test("words its approximate address as near", async () => {
    await renderShrine("kameoka");

    expect(screen.getByText("京都府亀岡市篠町篠 付近")).toBeOnTheScreen();
    expect(screen.getByText("Near Shinocho Shino, Kameoka")).toBeOnTheScreen();
  });

  test("explains its tradition in place of an empty deity list", async () => {
    await renderShrine("kameoka");

    expect(screen.getByText("Shrines of this name usually honour Hachiman.")).toBeOnTheScreen();
    expect(screen.queryByText("Enshrined deities")).toBeNull();
  });
});

describe("a shrine with two visits", () => {
  const visits = [
    { shrine: "fushimi", visitDate: "2026-05-16", rating: 4 },
    { shrine: "fushimi", visitDate: "2020-01-01", rating: 2 },
  ];

  test("shows the visit count and the latest visit's rating", async () => {
    await renderShrine("fushimi", { seed: { visits } });

    expect(screen.getByText("2 visits")).toBeOnTheScreen();
    expect(screen.getByLabelText("4 of 5 stars")).toBeOnTheScreen();
  });

  test("opens the earlier visit", async () => {
    await renderShrine("fushimi", { seed: { visits } });

    await pressButton("Earlier visits");
    await pressButton(/1 Jan 2020/);

    await waitFor(() => expect(screen).toHavePathname(`/visit/${getSeedVisitId(1)}`));
  });
});

test("a shrine without an address still shows its phone number", async () => {
  const shrines = SMALL_CATALOGUE.shrines.map((shrine) => ({ ...shrine, address: "" }));

  await renderShrine("fushimi", { catalogue: { ...SMALL_CATALOGUE, shrines } });

  expect(screen.getByText("075-641-7331")).toBeOnTheScreen();
});

test("a double tap on Record visit opens one editor", async () => {
  await renderShrine("fushimi");
  const recordButton = screen.getByRole("button", { name: "Record visit" });

  fireEvent.press(recordButton);
  fireEvent.press(recordButton);
  await screen.findByLabelText("Notes");
  await pressButton("Close");

  expect(screen).toHavePathname("/shrine/fushimi");
});

test("a shrine put on the wish list is still there after a relaunch", async () => {
  const app = await renderShrine("fushimi");
  await pressButton("Add to wish list");
  await screen.findByRole("button", { name: "Remove from wish list" });

  await app.relaunch("/shrine/fushimi");

  expect(await screen.findByRole("button", { name: "Remove from wish list" })).toBeOnTheScreen();
});

test("Share hands over the shrine's deep link", async () => {
  const app = await renderShrine("fushimi");

  await pressButton("Share");

  await waitFor(() =>
    expect(app.getHandoffs().sharedTexts).toEqual([
      expect.stringContaining("yashiro://shrine/fushimi"),
    ]),
  );
});

describe("the card for a driver", () => {
  test("is in Japanese when the app is in English", async () => {
    await renderShrine("fushimi");

    await pressButton("Show to a driver");

    expect(await screen.findByText("この神社までお願いします")).toBeOnTheScreen();
    expect(screen.getByText("京都府京都市伏見区\n深草薮之内町68")).toBeOnTheScreen();
  });

  test("adds the popular name", async () => {
    await renderShrine("shimogamo");

    await pressButton("Show to a driver");

    expect(await screen.findByText("（下鴨神社）")).toBeOnTheScreen();
  });

  test("shows rounded coordinates in place of a missing address", async () => {
    const shrine = { ...UNLISTED_SHRINE, lat: 34.68123456789, lng: 135.84987654321 };
    await renderShrine(shrine.id, { seed: { visits: [{ shrine }] } });

    await pressButton("Show to a driver");

    expect(await screen.findByText("34.68123, 135.84988")).toBeOnTheScreen();
  });
});

test("the guide opens offline", async () => {
  await renderShrine("fushimi", { switches: { isOffline: true } });

  await pressButton("How to visit a shrine");

  expect(await screen.findByText("Asking for a goshuin")).toBeOnTheScreen();
});
