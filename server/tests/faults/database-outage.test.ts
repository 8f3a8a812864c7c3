import { randomUUID } from "node:crypto";
import { afterAll, expect, test } from "vitest";
import { signIn } from "../support/api-client.js";
import { holdLock, listLockWaiters } from "../support/database-locks.js";
import { startServerProcess } from "../support/server-process.js";
import { startDatabaseProxy } from "../support/tcp-proxy.js";
import { createTestEnvironment } from "../support/test-environment.js";
import { expectWritesIntact, startWriteLoad } from "../support/write-load.js";

const POOL_SIZE = 10;

const environment = await createTestEnvironment();
const proxy = await startDatabaseProxy(environment.variables.DATABASE_URL);
const server = await startServerProcess({ ...environment.variables, DATABASE_URL: proxy.url });
afterAll(async () => {
  await server.stop();
  await proxy.stop();
  await environment.dispose();
});

test("during an outage the server is live but not ready, and answers 503 instead of 401", async () => {
  const client = await signIn(server.url, environment.inbox);
  proxy.startOutage();
  const replies = [
    await client.send("HEAD", "/health/live"),
    await client.send("GET", "/health/ready"),
    await client.putVisit(randomUUID()),
    await client.send("POST", "/auth/code", { email: client.email }),
  ];
  proxy.isAvailable = true;
  expect(replies.map((reply) => reply.status)).toEqual([204, 503, 503, 503]);
});

test("after an outage during writes the server recovers with every acknowledged write", async () => {
  const client = await signIn(server.url, environment.inbox);
  const load = await startWriteLoad(client);
  proxy.startOutage();
  const acknowledged = await load.waitForFailure();
  proxy.isAvailable = true;

  expect((await client.send("GET", "/health/ready")).status).toBe(204);
  await expectWritesIntact(client, acknowledged);
});

test("writes that a PostgreSQL shutdown terminates get 503 and succeed when repeated", async () => {
  const client = await signIn(server.url, environment.inbox);
  const photo = { ...(await client.createPhoto()), id: randomUUID() };
  const sendWrites = async () =>
    (await Promise.all([client.putVisit(randomUUID()), client.uploadPhoto(photo)])).map(
      (reply) => reply.status,
    );
  const lock = await holdLock(environment, "begin; select from accounts for update");
  const interruptedWrites = sendWrites();
  await expect.poll(() => listLockWaiters(environment)).toHaveLength(2);

  // A fast shutdown sends each backend this signal, which clients get as SQLSTATE 57P01.
  for (const { pid } of await listLockWaiters(environment)) {
    await environment.query("select pg_terminate_backend($1)", [pid]);
  }
  expect(await interruptedWrites).toEqual([503, 503]);

  await lock.query("rollback");
  expect(await sendWrites()).toEqual([200, 200]);
});

test.each(["begin", "commit"])(
  "connections lost at %s do not exhaust the pool",
  async (statement) => {
    const client = await signIn(server.url, environment.inbox);
    const photo = { ...(await client.createPhoto()), id: randomUUID() };
    proxy.cutOnText = statement;
    for (let index = 0; index < POOL_SIZE; index += 1) {
      expect((await client.uploadPhoto(photo)).status).toBe(503);
    }
    proxy.cutOnText = undefined;
    expect((await client.uploadPhoto(photo)).status).toBe(200);
  },
);
