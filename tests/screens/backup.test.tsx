import { fireEvent, screen } from "@testing-library/react-native";

import { startMemoryServer, type MemoryServer } from "@/dev/memory-server/memory-server";
import { countUserData } from "@/store/user-data";
import { pressButton } from "@/tests/support/press-button";
import { renderApp, type RenderedApp } from "@/tests/support/render-app";
import { SMALL_CATALOGUE } from "@/tests/support/small-catalogue";

const EMAIL = "first@example.com";

let server: MemoryServer;
let app: RenderedApp;

beforeEach(async () => {
  server = await startMemoryServer();
  app = await renderApp({
    route: "/settings",
    apiUrl: server.apiUrl,
    catalogue: SMALL_CATALOGUE,
    seed: { visits: [{ shrine: "yasaka" }] },
  });
});

afterEach(() => server.stop());

function failRequests(prefix: string, fault: 401 | 500 | "dropRequest") {
  server.setFaultSelector(async (request) => (request.startsWith(prefix) ? fault : undefined));
}

async function requestCode(email: string) {
  await pressButton("Sign in");
  fireEvent.changeText(await screen.findByLabelText("Email address"), email);
  await pressButton("Send code");
}

async function typeCode(code: string) {
  fireEvent.changeText(await screen.findByLabelText("Six-digit code"), code);
}

async function signIn(email = EMAIL) {
  await requestCode(email);
  await typeCode(await server.waitForCode(email));
}

async function signInAndBackUp() {
  await signIn();
  await screen.findByText(/^Last backup today/);
}

async function getVisitCount() {
  return (await countUserData(app.store.database.reader)).visitCount;
}

describe("signing in", () => {
  test("backs up the visits made while signed out", async () => {
    await signInAndBackUp();

    expect(await countUserData(app.store.database.reader)).toMatchObject({ notBackedUpCount: 0 });
  });

  test("accepts an address and a code typed with full-width characters and spaces", async () => {
    await requestCode(" Ｆｉｒｓｔ＠example.com ");
    const code = await server.waitForCode(EMAIL);

    await typeCode([...code].map((digit) => "０１２３４５６７８９"[Number(digit)]).join(" "));

    expect(await screen.findByText(EMAIL)).toBeOnTheScreen();
  });

  test("refuses a malformed address", async () => {
    await requestCode("first.example.com");

    expect(await screen.findByText(/^Enter an email address like/)).toBeOnTheScreen();
  });

  test("verifies the address that the code went to, though the field changed meanwhile", async () => {
    let releaseRequest = () => {};
    const release = new Promise<undefined>(
      (resolve) => (releaseRequest = () => resolve(undefined)),
    );
    server.setFaultSelector(() => release);
    await requestCode(EMAIL);
    fireEvent.changeText(screen.getByLabelText("Email address"), `${EMAIL}m`);
    releaseRequest();
    await screen.findByLabelText("Six-digit code");

    await typeCode(await server.waitForCode(EMAIL));

    expect(await screen.findByRole("button", { name: /Sign out/ })).toBeOnTheScreen();
  });

  test("clears an error once the field is edited", async () => {
    await requestCode("first.example.com");
    await screen.findByRole("alert");

    fireEvent.changeText(screen.getByLabelText("Email address"), EMAIL);

    expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
  });

  test("offers the address for correction after Use another address", async () => {
    await requestCode(EMAIL);

    await pressButton("Use another address");

    expect(screen.getByLabelText("Email address")).toHaveDisplayValue(EMAIL);
  });

  test("says when the code is wrong", async () => {
    await requestCode(EMAIL);

    await typeCode((await server.waitForCode(EMAIL)) === "000000" ? "111111" : "000000");

    expect(await screen.findByText(/^That code is wrong/)).toBeOnTheScreen();
  });

  test("says when the server is unreachable", async () => {
    failRequests("POST /auth/code", "dropRequest");

    await requestCode(EMAIL);

    expect(await screen.findByText(/^Couldn’t reach the server/)).toBeOnTheScreen();
  });

  test("counts down before a new code can be sent", async () => {
    await requestCode(EMAIL);

    expect(await screen.findByRole("button", { name: /Resend in \d+\ss/ })).toBeDisabled();
  });

  test("to another account asks before uploading the phone's data", async () => {
    await signInAndBackUp();
    await pressButton(/Sign out/);
    await pressButton("Keep data");

    await signIn("second@example.com");

    expect(await screen.findByText(/uploaded to second@example.com yet/)).toBeOnTheScreen();
  });
});

test("a 401 pauses the backup, says so and keeps the data", async () => {
  await signInAndBackUp();
  failRequests("GET /visits", 401);

  await pressButton("Back up now");

  expect(await screen.findByText(/^Your sign-in has expired/)).toBeOnTheScreen();
  expect(await getVisitCount()).toBe(1);
});

describe("signing out", () => {
  test("says how many items are not backed up", async () => {
    failRequests("PUT /visits", 500);
    await signIn();
    await screen.findByText(/^Can’t reach the server/);

    await pressButton(/Sign out/);

    expect(await screen.findByText(/^1 item is not backed up yet/)).toBeOnTheScreen();
  });

  test.each([
    ["Keep data", 1],
    ["Delete all", 0],
  ])("with %s leaves %d visits on the phone", async (choice, expectedCount) => {
    await signInAndBackUp();

    await pressButton(/Sign out/);
    await pressButton(choice);

    await screen.findByRole("button", { name: "Sign in" });
    expect(await getVisitCount()).toBe(expectedCount);
  });
});

describe("Delete all my data, signed in", () => {
  test("deletes the account too, so that a new sign-in restores nothing", async () => {
    await signInAndBackUp();

    await pressButton("Delete all my data");
    await pressButton("Delete all");
    await screen.findByText("Your account and data have been deleted");
    await pressButton("OK");
    await signInAndBackUp();

    expect(await getVisitCount()).toBe(0);
  });

  test("reports failure and keeps the data when the server is unreachable", async () => {
    await signInAndBackUp();
    failRequests("DELETE /account", "dropRequest");

    await pressButton("Delete all my data");
    await pressButton("Delete all");

    expect(await screen.findByText("Couldn’t delete your account")).toBeOnTheScreen();
    expect(await getVisitCount()).toBe(1);
  });
});
