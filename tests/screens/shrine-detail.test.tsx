import { screen, waitFor } from "@testing-library/react-native";
import * as Clipboard from "expo-clipboard";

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

test("the page shows the visit count and the latest visit's rating", async () => {
  const visits = [
    { shrine: "fushimi", visitDate: "2026-05-16", rating: 4 },
    { shrine: "fushimi", visitDate: "2020-01-01", rating: 2 },
  ];
  await renderShrine("fushimi", { seed: { visits } });

  expect(screen.getByText("2 visits")).toBeOnTheScreen();
  expect(screen.getByLabelText("4 of 5 stars")).toBeOnTheScreen();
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

test("the card for a driver is in Japanese when the app is in English", async () => {
  await renderShrine("fushimi");

  await pressButton("Show to a driver");

  expect(await screen.findByText("この神社までお願いします")).toBeOnTheScreen();
  expect(screen.getByText("京都府京都市伏見区深草薮之内町68")).toBeOnTheScreen();
});

test("the guide opens offline", async () => {
  await renderShrine("fushimi", { switches: { isOffline: true } });

  await pressButton("How to visit a shrine");

  expect(await screen.findByText("Asking for a goshuin")).toBeOnTheScreen();
});
