import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";

import { pressButton } from "@/tests/support/press-button";
import { renderApp, type RenderAppOptions } from "@/tests/support/render-app";
import { FIFTY_IN_KYOTO, SMALL_CATALOGUE } from "@/tests/support/small-catalogue";

function renderProgress(options: RenderAppOptions = {}) {
  return renderApp({ route: "/progress", catalogue: SMALL_CATALOGUE, ...options });
}

function findButton(name: string | RegExp) {
  return screen.findByRole("button", { name });
}

test("all eight regions read 0.0% on a fresh install", async () => {
  await renderApp({ route: "/progress" });

  expect(await screen.findAllByText("0.0%")).toHaveLength(8);
});

test("a visit in a prefecture of 50 shrines makes it 1 / 50 and 2.0%", async () => {
  await renderApp({ route: "/shrine/kyoto-0", catalogue: FIFTY_IN_KYOTO });
  await pressButton("Record visit");
  await userEvent.press(await screen.findByLabelText("4 of 5 stars"));
  await pressButton("Save");
  await screen.findByText("1 visit");

  await pressButton("Back");
  await userEvent.press(await screen.findByRole("tab", { name: "Progress" }));
  await pressButton(/Kinki/);

  expect(await findButton(/^Kyoto/)).toHaveTextContent(/1 \/ 50\s*2\.0%/);
});

test("a second visit to a shrine leaves its prefecture's count unchanged", async () => {
  await renderApp({
    route: "/region/kinki",
    catalogue: FIFTY_IN_KYOTO,
    seed: { visits: [{ shrine: "kyoto-0" }, { shrine: "kyoto-0" }] },
  });

  expect(await findButton(/^Kyoto/)).toHaveTextContent(/1 \/ 50/);
});

test("a prefecture opens the List filtered to it", async () => {
  await renderProgress();
  await pressButton(/Kanto/);

  await pressButton(/^Tokyo/);

  expect(await findButton("Remove filter: Tokyo")).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByText("1 shrine")).toBeOnTheScreen());
});

describe("collections", () => {
  test("Progress names the nearest unvisited shrine of the one closest to done", async () => {
    await renderProgress({ seed: { visits: [{ shrine: "yasaka" }] } });

    expect(await screen.findByText("Closest to done")).toBeOnTheScreen();
    expect(await findButton(/Nearest still to visit/)).toHaveTextContent(/Kamo Mioya Jinja/);
  });

  test("the first goal is the collection that lies around the user", async () => {
    await renderProgress();

    expect(await findButton(/Nearest still to visit/)).toHaveTextContent(/Yasaka Jinja/);
  });

  test("a row says where its shrines are", async () => {
    await renderProgress({ seed: { visits: [{ shrine: "yasaka" }] } });

    expect(await findButton(/^Hachiman pair/i)).toHaveTextContent(/Kyoto/);
  });

  test("a page explains what is counted and lists the shrines", async () => {
    await renderProgress({ route: "/collection/hachiman-pair" });

    expect(await screen.findByText("Two shrines of Hachiman.")).toBeOnTheScreen();
    expect(screen.getAllByText("Hachiman Jinja")).toHaveLength(2);
  });

  test("the map shows a pin for each shrine", async () => {
    await renderProgress({ route: "/collection/hachiman-pair" });

    await userEvent.press(await screen.findByRole("radio", { name: "Map" }));

    const pins = await screen.findAllByRole("button", { name: "Hachiman Jinja, unvisited" });
    expect(pins).toHaveLength(2);
  });

  test("the map keeps its attribution above a pin's card", async () => {
    await renderProgress({ route: "/collection/hachiman-pair" });
    await userEvent.press(await screen.findByRole("radio", { name: "Map" }));
    const [pin] = await screen.findAllByRole("button", { name: "Hachiman Jinja, unvisited" });
    await userEvent.press(pin!);

    fireEvent(await findButton(/八幡神社/), "layout", { nativeEvent: { layout: { height: 200 } } });

    expect(screen.getByTestId("map").props.contentInsets.bottom).toBeGreaterThan(200);
  });

  test("a complete one has a seal", async () => {
    const visits = [{ shrine: "kameoka" }, { shrine: "maizuru" }];
    await renderProgress({ route: "/collection/hachiman-pair", seed: { visits } });

    expect(await screen.findByRole("img", { name: "Complete" })).toBeOnTheScreen();
  });
});
