import { randomUUID } from "node:crypto";
import { afterAll, expect, test } from "vitest";
import { signIn } from "../support/api-client.js";
import { holdLock, listLockWaiters } from "../support/database-locks.js";
import { getCommandArguments, startServerProcess } from "../support/server-process.js";
import { startDatabaseProxy } from "../support/tcp-proxy.js";
import { createTestEnvironment } from "../support/test-environment.js";

const environment = await createTestEnvironment();
const proxy = await startDatabaseProxy(environment.variables.DATABASE_URL);
const variables = { ...environment.variables, DATABASE_TIMEOUT_SECONDS: "2" };
const server = await startServerProcess({ ...variables, DATABASE_URL: proxy.url });
afterAll(async () => {
  await server.stop("SIGKILL");
  await proxy.stop();
  await environment.dispose();
});

test.each(["select_session_account", "begin", 'insert into "photos"', "commit"])(
  "a connection that hangs at %s gives 503 and is not used again",
  async (statement) => {
    const client = await signIn(server.url, environment.inbox);
    const photo = { ...(await client.createPhoto()), id: randomUUID() };

    proxy.stallOnText = statement;
    const stalledReply = await client.uploadPhoto(photo);
    proxy.stallOnText = undefined;

    expect([stalledReply.status, (await client.uploadPhoto(photo)).status]).toEqual([503, 200]);
  },
);

test("a write that waits for a lock gives 503 and is cancelled in PostgreSQL", async () => {
  const client = await signIn(server.url, environment.inbox);
  await holdLock(environment, "begin; lock table visits");

  expect((await client.putVisit(randomUUID())).status).toBe(503);
  expect(await listLockWaiters(environment)).toEqual([]);
});

test("a migration at start-up waits for longer than the timeout", async () => {
  const connection = await holdLock(environment, "select pg_advisory_lock(hashtext('migrations'))");
  const startup = startServerProcess(variables, getCommandArguments("serve", "--migrate"));
  await expect.poll(() => listLockWaiters(environment), { timeout: 60_000 }).toHaveLength(1);

  await connection.query("select pg_sleep(5), pg_advisory_unlock_all()");

  expect(await (await startup).stop()).toMatchObject({ exitCode: 0 });
});
