import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { createJpeg, getInstant } from "../support/fixtures.js";
import { startServerForFile } from "../support/test-server.js";

const server = await startServerForFile();

async function createPulledPhoto() {
  const client = await server.signIn();
  const photo = await client.createPhoto({ updatedAt: getInstant(9) });
  const { cursor } = await client.pullAll();
  const pullVisits = async () => (await client.pullAll(cursor)).visits;
  return { client, photo, path: `/photos/${photo.id}`, pullVisits };
}

test("an upload makes its visit be pulled again without changing the visit's stamp", async () => {
  const { client, photo, pullVisits } = await createPulledPhoto();
  const { id } = await client.createPhoto({ visitId: photo.visitId, sortOrder: 1 });
  expect(await pullVisits()).toMatchObject([
    { updatedAt: getInstant(9), photos: [{ id: photo.id }, { id }] },
  ]);
});

test("a later edit of the visit drops no photo", async () => {
  const { client, photo } = await createPulledPhoto();
  const reply = await client.putVisit(photo.visitId, { updatedAt: getInstant(10) });
  expect(reply.body.photos).toMatchObject([{ id: photo.id, deleted: false }]);
});

describe("an arrangement", () => {
  test("that is later wins and is pulled", async () => {
    const { client, path, pullVisits } = await createPulledPhoto();
    const arrangement = { sortOrder: 5, isGoshuin: true, updatedAt: getInstant(10) };
    expect((await client.send("PATCH", path, arrangement)).body).toMatchObject(arrangement);
    expect(await pullVisits()).toMatchObject([{ photos: [arrangement] }]);
  });

  test.each([8, 9])("from hour %i loses to the stored one from hour 9", async (hour) => {
    const { client, path } = await createPulledPhoto();
    const reply = await client.send("PATCH", path, {
      sortOrder: 5,
      isGoshuin: true,
      updatedAt: getInstant(hour),
    });
    expect(reply.body).toMatchObject({ sortOrder: 0, isGoshuin: false, updatedAt: getInstant(9) });
  });
});

describe("deleting a photo", () => {
  test("removes its file and is pulled as a tombstone", async () => {
    const { client, photo, path, pullVisits } = await createPulledPhoto();
    expect((await client.send("DELETE", path)).status).toBe(204);
    expect(await server.listPhotoFiles(client.subject)).toEqual([]);
    expect((await pullVisits())[0].photos).toEqual([
      { id: photo.id, visitId: photo.visitId, deleted: true },
    ]);
  });

  test("can be repeated", async () => {
    const { client, path } = await createPulledPhoto();
    await client.send("DELETE", path);
    expect((await client.send("DELETE", path)).status).toBe(204);
  });

  test("is final", async () => {
    const { client, photo, path } = await createPulledPhoto();
    await client.send("DELETE", path);
    expect((await client.uploadPhoto({ ...photo, updatedAt: getInstant(20) })).status).toBe(200);
    const reply = await client.send("PATCH", path, {
      sortOrder: 1,
      isGoshuin: true,
      updatedAt: getInstant(21),
    });
    expect(reply.body.deleted).toBe(true);
    expect((await client.send("GET", path)).status).toBe(404);
    expect(await server.listPhotoFiles(client.subject)).toEqual([]);
  });

  test("before it or its visit has arrived blocks the late upload", async () => {
    const client = await server.signIn();
    const photo = { id: randomUUID(), visitId: randomUUID(), file: await createJpeg() };
    expect(
      (await client.send("DELETE", `/photos/${photo.id}?visitId=${photo.visitId}`)).status,
    ).toBe(204);
    await client.putVisit(photo.visitId);
    await client.uploadPhoto(photo);
    expect((await client.pullAll()).visits[0].photos).toMatchObject([
      { id: photo.id, deleted: true },
    ]);
  });
});

describe("the photos of a deleted visit", () => {
  test("are neither served nor listed", async () => {
    const { client, photo, path, pullVisits } = await createPulledPhoto();
    await client.deleteVisit(photo.visitId, getInstant(10));
    expect((await client.send("GET", path)).status).toBe(404);
    expect(await pullVisits()).toMatchObject([{ deleted: true, photos: [] }]);
  });

  test("return when a later edit revives it", async () => {
    const { client, photo, path } = await createPulledPhoto();
    await client.deleteVisit(photo.visitId, getInstant(10));
    const reply = await client.putVisit(photo.visitId, { updatedAt: getInstant(11) });
    expect(reply.body.photos).toMatchObject([{ id: photo.id, deleted: false }]);
    expect((await client.send("GET", path)).bytes).toEqual(photo.file);
  });

  test("can still be deleted, and then do not return", async () => {
    const { client, photo, path } = await createPulledPhoto();
    await client.deleteVisit(photo.visitId, getInstant(10));
    await client.send("DELETE", path);
    const reply = await client.putVisit(photo.visitId, { updatedAt: getInstant(11) });
    expect(reply.body.photos).toMatchObject([{ id: photo.id, deleted: true }]);
  });
});
