import { rm } from "node:fs/promises";
import { describe, expect, onTestFinished, test } from "vitest";
import { loadConfig } from "../../src/config.js";
import {
  getCommandArguments,
  runNodeProcess,
  startServerProcess,
} from "../support/server-process.js";
import { startDatabaseProxy } from "../support/tcp-proxy.js";
import { createEmptyDatabase } from "../support/test-database.js";
import { startServerForFile } from "../support/test-server.js";

const server = await startServerForFile();

describe("the configuration", () => {
  test("defaults to loopback and no trusted proxy", () => {
    expect(loadConfig({ ...server.variables, HOST: "" })).toMatchObject({
      HOST: "127.0.0.1",
      TRUSTED_PROXY_COUNT: 0,
    });
  });

  test("names every invalid variable and no value", () => {
    const loadInvalidConfig = () =>
      loadConfig({ DATABASE_URL: "mysql://user:secret@host", PORT: "http" });
    expect(loadInvalidConfig).toThrow(/DATABASE_URL.*SMTP_URL.*MAIL_FROM.*PHOTO_DIRECTORY.*PORT/);
    expect(loadInvalidConfig).not.toThrow(/secret/);
  });
});

describe("start-up", () => {
  const runServer = (variables) =>
    runNodeProcess(getCommandArguments("serve"), { ...server.variables, ...variables });

  async function createUnmigratedVariables() {
    const { url, drop } = await createEmptyDatabase();
    onTestFinished(drop);
    return { ...server.variables, DATABASE_URL: url };
  }

  test("names the address and the variable on one line when PostgreSQL is unreachable", async () => {
    const proxy = await startDatabaseProxy(server.variables.DATABASE_URL);
    onTestFinished(proxy.stop);
    proxy.startOutage();
    const { exitCode, errorOutput } = await runServer({ DATABASE_URL: proxy.url });
    expect(exitCode).toBe(1);
    expect(errorOutput).toMatch(
      new RegExp(`^[^@\n]*${new URL(proxy.url).host}.*DATABASE_URL.*\n$`),
    );
  });

  test("names PORT when it is in use", async () => {
    expect(await runServer({ PORT: new URL(server.url).port })).toEqual({
      exitCode: 1,
      errorOutput: expect.stringMatching(/^.*EADDRINUSE.*PORT.*\n$/),
    });
  });

  test("refuses a database with pending migrations", async () => {
    expect((await runServer(await createUnmigratedVariables())).errorOutput).toContain(
      "db:migrate",
    );
  });

  test("with --migrate serves the featured catalogue from an empty database", async () => {
    const { url, stop } = await startServerProcess(
      await createUnmigratedVariables(),
      getCommandArguments("serve", "--migrate"),
    );
    onTestFinished(() => stop());
    expect(await (await fetch(`${url}/catalogue/version`)).json()).toMatchObject({
      kind: "featured",
    });
  });
});

test("rotating the epoch after a restore invalidates cursors and prunes missing photos", async () => {
  const client = await server.signIn();
  const { visitId } = await client.createPhoto();
  await rm((await server.listPhotoFiles(client.subject))[0]);
  const intactPhoto = await client.createPhoto({ visitId });
  const { cursor } = await client.pullAll();

  await runNodeProcess(
    getCommandArguments("rotate-epoch", "--prune-missing-photos"),
    server.variables,
  );
  expect((await client.pull(cursor)).body.code).toBe("cursor_invalid");
  expect((await client.pullAll()).visits[0].photos).toMatchObject([{ id: intactPhoto.id }]);
});
