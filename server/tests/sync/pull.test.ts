import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { rotateEpochs } from "../../src/accounts/accounts.js";
import { PAGE_SIZE } from "../../src/sync/list-changes.js";
import { changePageSchema } from "../../src/sync/record-schemas.js";
import { createCustomShrineInput, getInstant } from "../support/fixtures.js";
import { startServerForFile } from "../support/test-server.js";

const server = await startServerForFile();

async function createPulledAccount() {
  const client = await server.signIn();
  const visitId = await client.createVisit();
  return { client, visitId, cursor: (await client.pullAll()).cursor };
}

test("a page with every kind of record matches the documented schema", async () => {
  const client = await server.signIn();
  const { visitId } = await client.createPhoto();
  await client.send("DELETE", `/photos/${randomUUID()}?visitId=${visitId}`);
  await client.deleteVisit(randomUUID(), getInstant(9));
  await client.send("PUT", "/saved-shrines/ise", { updatedAt: getInstant(9) });
  await client.send("PUT", `/custom-shrines/custom-${randomUUID()}`, createCustomShrineInput());
  await client.send("DELETE", `/custom-shrines/custom-${randomUUID()}?updatedAt=${getInstant(9)}`);
  const { body } = await client.pull();
  expect(changePageSchema.parse(body)).toEqual(body);
  expect([body.visits.length, body.savedShrines.length, body.customShrines.length]).toEqual([
    2, 1, 2,
  ]);
});

test("nothing is pulled twice", async () => {
  const { client, cursor } = await createPulledAccount();
  expect((await client.pull(cursor)).body).toMatchObject({ visits: [], cursor, hasMore: false });
});

test("a losing write is not pulled", async () => {
  const { client, visitId, cursor } = await createPulledAccount();
  await client.putVisit(visitId, { updatedAt: getInstant(1) });
  expect((await client.pullAll(cursor)).visits).toEqual([]);
});

test("a write with an old stamp that is uploaded after a pull is in the next one", async () => {
  const { client, cursor } = await createPulledAccount();
  const id = await client.createVisit({ updatedAt: getInstant(1) });
  expect((await client.pullAll(cursor)).visits).toMatchObject([{ id }]);
});

test("a deletion is pulled as a tombstone", async () => {
  const { client, visitId, cursor } = await createPulledAccount();
  await client.deleteVisit(visitId, getInstant(10));
  expect((await client.pullAll(cursor)).visits).toMatchObject([{ id: visitId, deleted: true }]);
});

test("pages return each record of every table exactly once", async () => {
  const client = await server.signIn();
  const ids = Array.from({ length: PAGE_SIZE + 1 }, () => randomUUID());
  for (const id of ids) {
    await Promise.all([
      client.putVisit(id),
      client.send("PUT", `/saved-shrines/${id}`, { updatedAt: getInstant(9) }),
    ]);
  }
  const { body: firstPage } = await client.pull();
  expect(firstPage.visits.length + firstPage.savedShrines.length).toBe(PAGE_SIZE);
  const changes = await client.pullAll();
  expect(changes.visits.map((visit) => visit.id)).toEqual(ids);
  expect(changes.savedShrines.map((shrine) => shrine.shrineId)).toEqual(ids);
});

test("a cursor is refused after the epoch is rotated, and a full pull works", async () => {
  const { client, cursor } = await createPulledAccount();
  await rotateEpochs(server.database);
  expect((await client.pull(cursor)).body).toMatchObject({ status: 409, code: "cursor_invalid" });
  expect((await client.pullAll()).visits).toHaveLength(1);
});

test("a cursor ahead of the server is refused", async () => {
  const { client, cursor } = await createPulledAccount();
  await server.query("update accounts set revision = 0 where id = $1", [client.subject]);
  expect((await client.pull(cursor)).body.code).toBe("cursor_invalid");
});

test("a malformed cursor is refused", async () => {
  expect((await (await server.signIn()).pull("2025-06-15")).body.code).toBe("cursor_invalid");
});
