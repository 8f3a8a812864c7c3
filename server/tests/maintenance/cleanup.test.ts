import { randomUUID } from "node:crypto";
import { mkdir, utimes, writeFile } from "node:fs/promises";
import path from "node:path";
import { describe, expect, test } from "vitest";
import { runCleanup } from "../../src/maintenance/cleanup.js";
import { createEmail, getInstant } from "../support/fixtures.js";
import { startServerForFile } from "../support/test-server.js";

const server = await startServerForFile();

async function backdateFiles(accountId: string) {
  for (const filePath of await server.listPhotoFiles(accountId)) await utimes(filePath, 0, 0);
}

async function writeStrayFile(accountId: string) {
  await mkdir(path.join(server.photoPath, accountId), { recursive: true });
  await writeFile(path.join(server.photoPath, accountId, `${randomUUID()}.jpg`), "partial");
}

async function backdateVisits(accountId: string, dayCount: number) {
  await server.query(
    "update visits set stored_at = now() - make_interval(days => $2) where account_id = $1",
    [accountId, dayCount],
  );
  await backdateFiles(accountId);
}

test("expired codes are deleted and current ones stay", async () => {
  const [expiredEmail, currentEmail] = [createEmail(), createEmail()];
  await server.anonymous.send("POST", "/auth/code", { email: expiredEmail });
  await server.query("update sign_in_codes set expires_at = now()");
  await server.anonymous.send("POST", "/auth/code", { email: currentEmail });
  await runCleanup(server.context);
  expect(await server.query("select email from sign_in_codes")).toEqual([{ email: currentEmail }]);
});

test("expired rate limits are deleted and current ones stay", async () => {
  await server.query("insert into rate_limits values ('expired', 1, 0), ('current', 1, $1)", [
    Date.now() + 3_600_000,
  ]);
  await runCleanup(server.context);
  expect(
    await server.query("select key from rate_limits where key in ('expired', 'current')"),
  ).toEqual([{ key: "current" }]);
});

describe("the photos of a visit", () => {
  test.each([
    { dayCount: 29, photoCount: 1 },
    { dayCount: 31, photoCount: 0 },
  ])("deleted $dayCount days ago number $photoCount", async ({ dayCount, photoCount }) => {
    const client = await server.signIn();
    const { visitId } = await client.createPhoto();
    await client.deleteVisit(visitId, getInstant(10));
    await backdateVisits(client.subject, dayCount);
    await runCleanup(server.context);
    expect(await server.listPhotoFiles(client.subject)).toHaveLength(photoCount);
    expect(
      (await client.putVisit(visitId, { updatedAt: getInstant(11) })).body.photos,
    ).toHaveLength(photoCount);
  });

  test("keep their own tombstones through a purge", async () => {
    const client = await server.signIn();
    const { id, visitId } = await client.createPhoto();
    await client.send("DELETE", `/photos/${id}`);
    await client.deleteVisit(visitId, getInstant(10));
    await backdateVisits(client.subject, 31);
    await runCleanup(server.context);
    expect((await client.pullAll()).visits[0].photos).toMatchObject([{ id, deleted: true }]);
  });

  test("that is old and live stay, though another account deleted the same id", async () => {
    const [client, otherClient] = await Promise.all([server.signIn(), server.signIn()]);
    const { id, visitId, file } = await client.createPhoto();
    await otherClient.deleteVisit(visitId, getInstant(10));
    await Promise.all([client, otherClient].map(({ subject }) => backdateVisits(subject, 400)));
    await runCleanup(server.context);
    expect((await client.send("GET", `/photos/${id}`)).bytes).toEqual(file);
  });
});

describe("an unreferenced file", () => {
  test("is deleted only when it is too old to be an upload in progress", async () => {
    const { subject } = await server.signIn();
    await writeStrayFile(subject);
    await runCleanup(server.context);
    expect(await server.listPhotoFiles(subject)).toHaveLength(1);
    await backdateFiles(subject);
    await runCleanup(server.context);
    expect(await server.listPhotoFiles(subject)).toEqual([]);
  });

  test("stays if the database has never had its account", async () => {
    const accountId = randomUUID();
    await writeStrayFile(accountId);
    await backdateFiles(accountId);
    await runCleanup(server.context);
    expect(await server.listPhotoFiles(accountId)).toHaveLength(1);
  });
});
