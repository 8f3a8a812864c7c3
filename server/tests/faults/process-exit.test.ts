import { randomUUID } from "node:crypto";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { createClient, signIn } from "../support/api-client.js";
import { createJpeg } from "../support/fixtures.js";
import { startPartialUpload } from "../support/partial-upload.js";
import { startServerProcess } from "../support/server-process.js";
import { createTestEnvironment } from "../support/test-environment.js";
import { expectWritesIntact, startWriteLoad } from "../support/write-load.js";

const environment = await createTestEnvironment();
afterAll(environment.dispose);

async function startProcess() {
  const server = await startServerProcess(environment.variables);
  onTestFinished(() => server.stop("SIGKILL"));
  return server;
}

async function startProcessWithPartialUpload() {
  const server = await startProcess();
  const client = await signIn(server.url, environment.inbox);
  const parts = {
    id: randomUUID(),
    visitId: await client.createVisit(),
    file: await createJpeg(400, 300),
  };
  const upload = await startPartialUpload(client, parts);
  await expect.poll(() => environment.listPhotoFiles(client.subject)).toHaveLength(1);
  return { server, client, parts, upload };
}

test("after a kill during writes, acknowledged ones exist and no partial photo is served", async () => {
  const { server, client, parts } = await startProcessWithPartialUpload();
  const load = await startWriteLoad(client);
  await server.stop("SIGKILL");
  const acknowledged = await load.waitForFailure();

  const reconnectedClient = createClient((await startProcess()).url, client.token);
  await expectWritesIntact(reconnectedClient, acknowledged);
  expect((await reconnectedClient.send("GET", `/photos/${parts.id}`)).status).toBe(404);
  expect((await reconnectedClient.uploadPhoto(parts)).status).toBe(200);
});

test("on SIGTERM the server refuses connections, finishes an upload and exits with 0", async () => {
  const { server, client, upload } = await startProcessWithPartialUpload();
  const exit = server.stop("SIGTERM");
  await expect.poll(() => client.pull().catch((error) => error.cause.code)).toBe("ECONNREFUSED");
  expect(await upload.finish()).toBe(200);
  expect(await exit).toEqual({ exitCode: 0, errorOutput: "" });
});
