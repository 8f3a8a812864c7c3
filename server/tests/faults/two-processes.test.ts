import { afterAll, expect, test } from "vitest";
import { createClient, signIn } from "../support/api-client.js";
import { holdLock, listLockWaiters } from "../support/database-locks.js";
import { createEmail, getInstant } from "../support/fixtures.js";
import { startServerProcess } from "../support/server-process.js";
import { createTestEnvironment } from "../support/test-environment.js";

const environment = await createTestEnvironment();
const servers = await Promise.all([1, 2].map(() => startServerProcess(environment.variables)));
afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await environment.dispose();
});

async function signInToBoth() {
  const { token } = await signIn(servers[0].url, environment.inbox);
  return servers.map(({ url }) => createClient(url, token));
}

function sendToBoth(path: string, body: object, countPerServer: number) {
  return Promise.all(
    servers.flatMap(({ url }) =>
      Array.from({ length: countPerServer }, () => createClient(url).send("POST", path, body)),
    ),
  );
}

test("pulls during concurrent writes skip nothing", async () => {
  const clients = await signInToBoth();
  const writtenIds = new Set();
  async function writeRecords(client) {
    for (let index = 0; index < 15; index += 1) {
      const visitId = await client.createVisit();
      await client.send("PUT", `/saved-shrines/saved-${visitId}`, { updatedAt: getInstant(9) });
      writtenIds.add(visitId).add(`saved-${visitId}`);
      if (index % 5 === 0) writtenIds.add((await client.createPhoto({ visitId })).id);
    }
  }
  let isWriting = true;
  const writes = Promise.all([...clients, ...clients, ...clients].map(writeRecords)).finally(
    () => (isWriting = false),
  );

  const pulledIds = new Set();
  let cursor;
  async function pullChanges(client) {
    const changes = await client.pullAll(cursor);
    for (const visit of changes.visits)
      for (const { id } of [visit, ...visit.photos]) pulledIds.add(id);
    for (const { shrineId } of changes.savedShrines) pulledIds.add(shrineId);
    cursor = changes.cursor;
  }
  for (let index = 0; isWriting; index += 1) await pullChanges(clients[index % 2]);
  await writes;
  await pullChanges(clients[0]);
  expect(pulledIds).toEqual(writtenIds);
});

test("a pull does not move its cursor past a write that is slow to commit", async () => {
  const [firstClient, secondClient] = await signInToBoth();
  const editedId = await firstClient.createVisit();
  const { cursor } = await firstClient.pullAll();
  const lock = await holdLock(
    environment,
    `begin; select from visits where id = '${editedId}' for update`,
  );
  const slowWrite = firstClient.putVisit(editedId, { updatedAt: getInstant(10) });
  await expect.poll(() => listLockWaiters(environment)).toHaveLength(1);
  const laterWrite = secondClient.createVisit();
  await expect.poll(() => listLockWaiters(environment)).toHaveLength(2);

  const earlyChanges = await secondClient.pullAll(cursor);
  await lock.query("rollback");
  const [, createdId] = await Promise.all([slowWrite, laterWrite]);

  const { visits } = await secondClient.pullAll(earlyChanges.cursor);
  expect(visits.map((visit) => visit.id)).toEqual([editedId, createdId]);
});

test("a code sent to both at once is accepted once", async () => {
  const email = createEmail();
  await createClient(servers[0].url).send("POST", "/auth/code", { email });
  const replies = await sendToBoth(
    "/auth/verify",
    { email, code: environment.inbox.getCode(email) },
    2,
  );
  expect(replies.map((reply) => reply.status).sort()).toEqual([200, 400, 400, 400]);
});

test("both share one rate limit", async () => {
  const replies = await sendToBoth("/auth/code", { email: createEmail() }, 3);
  expect(replies.map((reply) => reply.status).sort()).toEqual([204, 204, 204, 204, 204, 429]);
});

test("a photo uploaded to one is served by the other", async () => {
  const [firstClient, secondClient] = await signInToBoth();
  const { id, file } = await firstClient.createPhoto();
  expect((await secondClient.send("GET", `/photos/${id}`)).bytes).toEqual(file);
});
