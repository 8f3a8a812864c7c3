import { once } from "node:events";
import type { AddressInfo } from "node:net";

import axios from "axios";
import express, { type Response } from "express";

import { createCatalogue, createCatalogueShrine } from "@/bench/catalogue-factory";
import { getCatalogueMeta } from "@/store/catalogue/catalogue-info";
import { createCatalogueUpdater } from "@/sync/catalogue-updater";
import { installShrines, listShrineIds } from "@/tests/support/catalogue-store";
import { openNodeSqlite } from "@/tests/support/node-sqlite";
import { createTestStore } from "@/tests/support/test-store";

const DAY_MS = 24 * 60 * 60 * 1000;
const NEW_SHRINE = createCatalogueShrine({ id: "new" });
const NEW_CATALOGUE = createCatalogue({ version: "2027.03", shrines: [NEW_SHRINE] });
const NEW_BODY = JSON.stringify(NEW_CATALOGUE);

const cleanUps: (() => void)[] = [];
afterEach(() => cleanUps.splice(0).forEach((cleanUp) => cleanUp()));

/** Starts a server that offers 2027.03 to a device that holds 2027.02. */
async function createFixture() {
  const state = {
    time: 10 * DAY_MS,
    version: { version: "2027.03", kind: "national" } as unknown,
    sendCatalogue: (response: Response): unknown => response.type("json").send(NEW_BODY),
    checkCount: 0,
    downloadCount: 0,
  };
  const server = express()
    .get("/catalogue/version", (_request, response) => {
      state.checkCount += 1;
      response.json(state.version);
    })
    .head("/catalogue", (_request, response) => {
      response.set("X-Uncompressed-Length", String(Buffer.byteLength(NEW_BODY))).end();
    })
    .get("/catalogue", (_request, response) => {
      state.downloadCount += 1;
      state.sendCatalogue(response);
    })
    .listen(0, "127.0.0.1");
  await once(server, "listening");
  const stopServer = () => server.close().closeAllConnections();
  cleanUps.push(stopServer);

  const connection = openNodeSqlite();
  const store = await createTestStore({ connection });
  await installShrines(store, [{ id: "old" }]);
  const items = new Map<string, string>();
  const baseURL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const updater = createCatalogueUpdater({
    database: store.database,
    http: axios.create({ baseURL, proxy: false }),
    getTime: () => state.time,
    storage: {
      getItem: async (key) => items.get(key) ?? null,
      setItem: async (key, value) => void items.set(key, value),
    },
  });
  return { state, store, connection, updater, stopServer };
}

type Fixture = Awaited<ReturnType<typeof createFixture>>;

async function expectFailure({ updater, store }: Fixture, cause: string) {
  await updater.checkNow();
  expect(updater.statusStore.getState()).toEqual({ phase: "failed", cause });
  expect(await listShrineIds(store, {})).toEqual(["old"]);
}

describe("checkNow", () => {
  it("installs a newer catalogue", async () => {
    const { updater, store, state } = await createFixture();
    await updater.checkNow();
    expect(updater.statusStore.getState()).toEqual({
      phase: "updated",
      version: "2027.03",
      shrineCount: 1,
    });
    expect(await listShrineIds(store, {})).toEqual(["new"]);
    expect(await getCatalogueMeta(store.database.reader)).toMatchObject({
      downloadedAt: state.time,
    });
  });

  it("reports each phase with its progress", async () => {
    const { updater } = await createFixture();
    const listener = jest.fn();
    updater.statusStore.subscribe((status) => listener(status));
    await updater.checkNow();
    const phases = new Set(listener.mock.calls.map(([status]) => status.phase));
    expect([...phases]).toEqual(["checking", "downloading", "installing", "updated"]);
    expect(listener).toHaveBeenCalledWith({ phase: "downloading", fraction: 1 });
    expect(listener).toHaveBeenCalledWith({ phase: "installing", fraction: 1 });
  });

  it.each([
    { version: "2027.02", kind: "national" },
    { version: "2027.01", kind: "national" },
    { version: "2030.01", kind: "featured" },
  ])("downloads nothing when the server has $kind $version", async (version) => {
    const { updater, state } = await createFixture();
    state.version = version;
    await updater.checkNow();
    expect(updater.statusStore.getState()).toEqual({ phase: "upToDate" });
    expect(state.downloadCount).toBe(0);
  });

  it("runs once however often it is called meanwhile", async () => {
    const { updater, state } = await createFixture();
    await Promise.all([updater.checkNow(), updater.checkNow(), updater.checkIfDue()]);
    expect(state.checkCount).toBe(1);
  });
});

describe("a failed update keeps the old catalogue", () => {
  it("when the server is unreachable", async () => {
    const fixture = await createFixture();
    fixture.stopServer();
    await expectFailure(fixture, "unreachable");
  });

  it("when the download is cut", async () => {
    const fixture = await createFixture();
    fixture.state.sendCatalogue = (response) =>
      response.write(NEW_BODY.slice(0, 500), () => response.destroy());
    await expectFailure(fixture, "unreachable");
  });

  it("when the download stalls", async () => {
    const fixture = await createFixture();
    jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });
    cleanUps.push(() => jest.useRealTimers());
    fixture.state.sendCatalogue = () => jest.advanceTimersByTime(30_000);
    await expectFailure(fixture, "unreachable");
  });

  it("when the server answers 500", async () => {
    const fixture = await createFixture();
    fixture.state.sendCatalogue = (response) => response.sendStatus(500);
    await expectFailure(fixture, "server");
  });

  it("when the version is malformed", async () => {
    const fixture = await createFixture();
    fixture.state.version = "<html>Sign in to this network</html>";
    await expectFailure(fixture, "invalid");
  });

  const createBody = (fields: object) => JSON.stringify({ ...NEW_CATALOGUE, ...fields });

  it.each([
    ["is not JSON", NEW_BODY.slice(0, -20)],
    ["has no shrines", createBody({ shrines: [] })],
    ["has a malformed shrine", createBody({ shrines: [{ ...NEW_SHRINE, lat: "35" }] })],
    ["repeats an id", createBody({ shrines: [NEW_SHRINE, NEW_SHRINE] })],
    ["links to a script", createBody({ shrines: [{ ...NEW_SHRINE, website: "javascript:0" }] })],
    ["is older than announced", createBody({ version: "2027.01" })],
  ])("when the body %s", async (_description, body) => {
    const fixture = await createFixture();
    fixture.state.sendCatalogue = (response) => response.type("json").send(body);
    await expectFailure(fixture, "invalid");
  });

  it("when the disk is full", async () => {
    const fixture = await createFixture();
    await fixture.connection.executeScript("VACUUM; PRAGMA max_page_count = 1");
    await expectFailure(fixture, "storage");
  });
});

describe("checkIfDue", () => {
  it.each([
    ["skips a check within a day", DAY_MS - 1, 1],
    ["checks again after a day", DAY_MS, 2],
    ["checks again when the clock was set back", -1000, 2],
  ])("%s", async (_description, elapsedMs, expectedCheckCount) => {
    const { updater, state } = await createFixture();
    await updater.checkIfDue();
    state.time += elapsedMs;
    await updater.checkIfDue();
    expect(state.checkCount).toBe(expectedCheckCount);
  });

  it("checks again on the same day after a failure", async () => {
    const { updater, state } = await createFixture();
    state.sendCatalogue = (response) => response.sendStatus(503);
    await updater.checkIfDue();
    await updater.checkIfDue();
    expect(state.checkCount).toBe(2);
  });
});
