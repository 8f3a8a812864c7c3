import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { authenticateRequest } from "../../src/accounts/sessions.js";
import { routes } from "../../src/routes.js";
import { createClient } from "../support/api-client.js";
import { createCustomShrineInput, createJpeg, getInstant } from "../support/fixtures.js";
import { startServerForFile } from "../support/test-server.js";

const server = await startServerForFile();
const customShrineId = `custom-${randomUUID()}`;

async function createPopulatedAccount() {
  const client = await server.signIn();
  const photo = await client.createPhoto();
  await client.send("PUT", "/saved-shrines/ise", { updatedAt: getInstant(9) });
  await client.send("PUT", `/custom-shrines/${customShrineId}`, createCustomShrineInput());
  return { client, photo, changes: await client.pullAll() };
}

describe("sessions", () => {
  const protectedRoutes = routes.filter(
    ({ path }) => !/^\/(health|catalogue|auth\/(code|verify))/.test(path),
  );

  test.each(protectedRoutes)("$method $path requires a valid token", async ({ method, path }) => {
    for (const client of [server.anonymous, createClient(server.url, "unknown-token")]) {
      const reply = await client.send(method.toUpperCase(), path.replace(/\{\w+\}/, randomUUID()));
      expect(reply.body).toMatchObject({ status: 401, code: "unauthorized" });
    }
  });

  test("requests that are authenticated together each get their own account", async () => {
    const [first, second] = [await server.signIn(), await server.signIn()];
    const results = await Promise.allSettled(
      [second.token, "unknown-token", first.token, second.token].map((token) =>
        authenticateRequest(server.database, { headers: { authorization: `Bearer ${token}` } }),
      ),
    );
    expect(results).toMatchObject([
      { value: { id: second.subject } },
      { reason: { problem: { code: "unauthorized" } } },
      { value: { id: first.subject } },
      { value: { id: second.subject } },
    ]);
  });

  test("signing out ends only this device's session", async () => {
    const phone = await server.signIn();
    const tablet = await server.signIn(phone.email);
    expect((await phone.send("DELETE", "/auth/session")).status).toBe(204);
    expect([(await phone.pull()).status, (await tablet.pull()).status]).toEqual([401, 200]);
  });
});

describe("deleting an account", () => {
  test("removes its rows and files", async () => {
    const { client } = await createPopulatedAccount();
    expect((await client.send("DELETE", "/account")).status).toBe(204);
    expect(await server.listPhotoFiles(client.subject)).toEqual([]);
    for (const table of ["sessions", "visits", "photos", "saved_shrines", "custom_shrines"]) {
      expect(
        await server.query(`select from ${table} where account_id = $1`, [client.subject]),
      ).toEqual([]);
    }
  });

  test("gives the address a new, empty account at its next sign-in", async () => {
    const { client } = await createPopulatedAccount();
    await client.send("DELETE", "/account");
    const nextClient = await server.signIn(client.email);
    expect(nextClient.subject).not.toBe(client.subject);
    expect((await nextClient.pullAll()).visits).toEqual([]);
  });

  test("answers concurrent writes with 200 or 401 and leaves no file", async () => {
    const client = await server.signIn();
    const { visitId, file } = await client.createPhoto();
    const startWrites = () =>
      Array.from({ length: 10 }, () => [
        client.putVisit(randomUUID()),
        client.uploadPhoto({ id: randomUUID(), visitId, file }),
      ]).flat();
    const [earlyWrites, deletion, lateWrites] = [
      startWrites(),
      client.send("DELETE", "/account"),
      startWrites(),
    ];
    const replies = await Promise.all([...earlyWrites, ...lateWrites]);
    expect((await deletion).status).toBe(204);
    expect(
      replies.filter(({ status }) => status !== 200 && status !== 401).map(({ body }) => body),
    ).toEqual([]);
    expect(await server.listPhotoFiles(client.subject)).toEqual([]);
  });
});

describe("a second account", async () => {
  const owner = await createPopulatedAccount();
  const { id, visitId } = owner.photo;
  const updatedAt = getInstant(20);

  test("pulls nothing of the first", async () => {
    const changes = await (await server.signIn()).pullAll();
    expect(changes).toMatchObject({ visits: [], savedShrines: [], customShrines: [] });
  });

  test("cannot use the first one's cursor", async () => {
    expect((await (await server.signIn()).pull(owner.changes.cursor)).body.code).toBe(
      "cursor_invalid",
    );
  });

  test("gets 404 for the first one's photo", async () => {
    const { send } = await server.signIn();
    const replies = [
      await send("GET", `/photos/${id}`),
      await send("PATCH", `/photos/${id}`, { sortOrder: 1, isGoshuin: true, updatedAt }),
      await send("DELETE", `/photos/${id}`),
    ];
    expect(replies.map((reply) => reply.status)).toEqual([404, 404, 404]);
  });

  test("cannot add a photo to the first one's visit", async () => {
    const reply = await (await server.signIn()).uploadPhoto({ ...owner.photo, id: randomUUID() });
    expect(reply.body.code).toBe("visit_not_found");
  });

  test("sees nothing of the first in the reply to an older write of the same id", async () => {
    const write = { notes: "mine", updatedAt: getInstant(1) };
    const reply = await (await server.signIn()).putVisit(visitId, write);
    expect(reply.body).toMatchObject({ ...write, photos: [] });
  });

  test("changes nothing of the first by writing and deleting the same ids", async () => {
    const other = await server.signIn();
    const deletion = `?updatedAt=${getInstant(21)}`;
    const replies = [
      await other.putVisit(visitId, { notes: "mine", updatedAt }),
      await other.uploadPhoto({ id, visitId, file: await createJpeg() }),
      await other.send("PATCH", `/photos/${id}`, { sortOrder: 1, isGoshuin: true, updatedAt }),
      await other.send("PUT", "/saved-shrines/ise", { updatedAt }),
      await other.send(
        "PUT",
        `/custom-shrines/${customShrineId}`,
        createCustomShrineInput({ updatedAt }),
      ),
      await other.send("DELETE", `/photos/${id}?visitId=${visitId}`),
      await other.send("DELETE", `/visits/${visitId}${deletion}`),
      await other.send("DELETE", `/saved-shrines/ise${deletion}`),
      await other.send("DELETE", `/custom-shrines/${customShrineId}${deletion}`),
      await other.send("DELETE", "/account"),
    ];
    expect(replies.filter((reply) => reply.status >= 300)).toEqual([]);
    expect(await owner.client.pullAll()).toEqual(owner.changes);
    expect((await owner.client.send("GET", `/photos/${id}`)).bytes).toEqual(owner.photo.file);
  });
});
