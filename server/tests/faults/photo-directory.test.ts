import { randomUUID } from "node:crypto";
import { rename, rm, writeFile } from "node:fs/promises";
import { expect, test } from "vitest";
import { runCleanup } from "../../src/maintenance/cleanup.js";
import { createJpeg } from "../support/fixtures.js";
import { startServerForFile } from "../support/test-server.js";

const server = await startServerForFile();

/** Puts a file in the directory's place, because permissions do not restrict root. */
async function runWhileUnwritable(action) {
  const movedPath = `${server.photoPath}-moved`;
  await rename(server.photoPath, movedPath);
  await writeFile(server.photoPath, "");
  try {
    return await action();
  } finally {
    await rm(server.photoPath);
    await rename(movedPath, server.photoPath);
  }
}

test("an upload gets a retryable 503, leaves no row, and works once the directory does", async () => {
  const client = await server.signIn();
  const photo = {
    id: randomUUID(),
    visitId: await client.createVisit(),
    file: await createJpeg(1600, 1200),
  };
  const reply = await runWhileUnwritable(() => client.uploadPhoto(photo));
  expect(reply.body).toMatchObject({ status: 503, code: "service_unavailable" });
  expect((await client.pullAll()).visits[0].photos).toEqual([]);
  expect((await client.uploadPhoto(photo)).status).toBe(200);
});

test("a download gets a retryable 503, not 404, and is complete once the directory is back", async () => {
  const client = await server.signIn();
  const { id, file } = await client.createPhoto();
  const reply = await runWhileUnwritable(() => client.send("GET", `/photos/${id}`));
  expect(reply.body).toMatchObject({ status: 503, code: "service_unavailable" });
  expect((await client.send("GET", `/photos/${id}`)).bytes).toEqual(file);
});

test("visits are still backed up", async () => {
  const client = await server.signIn();
  expect((await runWhileUnwritable(() => client.putVisit(randomUUID()))).status).toBe(200);
});

test("the files of an account deleted meanwhile are removed by the next cleanup", async () => {
  const client = await server.signIn();
  await client.createPhoto();
  expect((await runWhileUnwritable(() => client.send("DELETE", "/account"))).status).toBe(204);
  expect(await server.listPhotoFiles(client.subject)).toHaveLength(1);
  await runCleanup(server.context);
  expect(await server.listPhotoFiles(client.subject)).toEqual([]);
});
