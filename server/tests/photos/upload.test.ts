import { randomUUID } from "node:crypto";
import { rm } from "node:fs/promises";
import { describe, expect, test } from "vitest";
import { MAX_PHOTO_BYTES, MAX_PHOTOS_PER_VISIT } from "../../src/photos/photo-schemas.js";
import { createForm, createImage, createJpeg, getInstant } from "../support/fixtures.js";
import { startPartialUpload } from "../support/partial-upload.js";
import { startServerForFile, startServerForTest } from "../support/test-server.js";

const server = await startServerForFile();
const jpeg = await createJpeg(400, 300);
const padJpeg = (byteCount) => Buffer.concat([jpeg], byteCount);

async function prepareUpload() {
  const client = await server.signIn();
  const parts = { id: randomUUID(), visitId: await client.createVisit(), file: jpeg };
  const listPhotos = async () => (await client.pullAll()).visits[0].photos;
  return { client, parts, listPhotos, listFiles: () => server.listPhotoFiles(client.subject) };
}

test("a photo is served byte for byte under a key that equals its id", async () => {
  const { client, parts } = await prepareUpload();
  expect((await client.uploadPhoto(parts)).body).toEqual({ remoteKey: parts.id });
  const { bytes, headers } = await client.send("GET", `/photos/${parts.id}`);
  expect(bytes.equals(jpeg)).toBe(true);
  expect(Object.fromEntries(headers)).toMatchObject({
    "content-type": "image/jpeg",
    "cache-control": "no-store",
  });
});

test.each(["before", "after"])("fields are read %s the file", async (position) => {
  const {
    client,
    parts: { file, ...ids },
    listPhotos,
  } = await prepareUpload();
  const fields = {
    ...ids,
    takenAt: "2024-05-16T10:52:38",
    sortOrder: 3,
    isGoshuin: true,
    updatedAt: getInstant(9),
  };
  await client.uploadPhoto(position === "before" ? { ...fields, file } : { file, ...fields });
  expect(await listPhotos()).toEqual([
    { ...fields, remoteKey: ids.id, width: 400, height: 300, deleted: false },
  ]);
});

test("the recorded size is the upright size", async () => {
  const { client, parts, listPhotos } = await prepareUpload();
  await client.uploadPhoto({
    ...parts,
    file: await createImage(64, 48).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  });
  expect(await listPhotos()).toMatchObject([{ width: 48, height: 64 }]);
});

describe("a repeated upload", () => {
  test("leaves one photo and one file, even when concurrent", async () => {
    const { client, parts, listPhotos, listFiles } = await prepareUpload();
    const replies = await Promise.all([1, 2, 3].map(() => client.uploadPhoto(parts)));
    expect(replies.map((reply) => reply.status)).toEqual([200, 200, 200]);
    expect([(await listPhotos()).length, (await listFiles()).length]).toEqual([1, 1]);
  });

  test("applies a newer arrangement", async () => {
    const { client, parts, listPhotos } = await prepareUpload();
    await client.uploadPhoto(parts);
    await client.uploadPhoto({ ...parts, sortOrder: 2, updatedAt: getInstant(10) });
    expect(await listPhotos()).toMatchObject([{ sortOrder: 2 }]);
  });

  test("replaces a file that the server lost", async () => {
    const { client, parts, listFiles } = await prepareUpload();
    await client.uploadPhoto(parts);
    await rm((await listFiles())[0]);
    expect((await client.send("GET", `/photos/${parts.id}`)).body.code).toBe("not_found");
    await client.uploadPhoto(parts);
    expect((await client.send("GET", `/photos/${parts.id}`)).bytes.equals(jpeg)).toBe(true);
  });
});

describe("a refused upload leaves no file", async () => {
  test.each([
    {
      name: "a PNG",
      change: { file: await createImage().png().toBuffer() },
      code: "invalid_image",
    },
    { name: "an empty file", change: { file: Buffer.alloc(0) }, code: "invalid_image" },
    {
      name: "a truncated JPEG",
      change: { file: jpeg.subarray(0, jpeg.length / 2) },
      code: "invalid_image",
    },
    { name: "too many pixels", change: { file: await createJpeg(4097, 8) }, code: "invalid_image" },
    {
      name: "one byte too many",
      change: { file: padJpeg(MAX_PHOTO_BYTES + 1) },
      code: "payload_too_large",
    },
    {
      name: "twice the byte limit",
      change: { file: padJpeg(2 * MAX_PHOTO_BYTES) },
      code: "payload_too_large",
    },
    { name: "no file", change: { file: undefined }, code: "invalid_request" },
    { name: "a misnamed file", change: { file: undefined, image: jpeg }, code: "invalid_request" },
    { name: "two files", change: { secondFile: jpeg }, code: "invalid_request" },
    { name: "a path as the id", change: { id: "../photo" }, code: "invalid_request" },
    {
      name: "a zone in takenAt",
      change: { takenAt: "2024-05-16T10:52:38Z" },
      code: "invalid_request",
    },
    { name: "an unknown visit", change: { visitId: randomUUID() }, code: "visit_not_found" },
  ])("$name gets $code", async ({ change, code }) => {
    const { client, parts, listFiles } = await prepareUpload();
    expect((await client.uploadPhoto({ ...parts, ...change })).body.code).toBe(code);
    expect(await listFiles()).toEqual([]);
  });

  test("a body that ends inside the file", async () => {
    const { client, parts, listFiles } = await prepareUpload();
    const form = new Response(createForm(parts));
    const body = Buffer.from(await form.arrayBuffer()).subarray(0, 2000);
    const reply = await client.send("POST", "/photos", body, Object.fromEntries(form.headers));
    expect(reply.body.code).toBe("invalid_request");
    expect(await listFiles()).toEqual([]);
  });

  test("an oversized body with no Content-Length", async () => {
    const { client, parts, listFiles } = await prepareUpload();
    const upload = await startPartialUpload(client, {
      ...parts,
      file: padJpeg(1.5 * MAX_PHOTO_BYTES),
    });
    expect(await upload.finish()).toBe(413);
    expect(await listFiles()).toEqual([]);
  });

  test("a connection that drops halfway", async () => {
    const { client, parts, listFiles } = await prepareUpload();
    const upload = await startPartialUpload(client, parts);
    await expect.poll(listFiles).toHaveLength(1);
    upload.abort();
    await expect.poll(listFiles).toEqual([]);
  });
});

describe("limits", () => {
  test("a file of exactly the byte limit is accepted", async () => {
    const { client, parts } = await prepareUpload();
    expect((await client.uploadPhoto({ ...parts, file: padJpeg(MAX_PHOTO_BYTES) })).status).toBe(
      200,
    );
  });

  test("a visit takes photos up to the server's limit, well past the app's 20", async () => {
    const { client, parts } = await prepareUpload();
    await server.query(
      `insert into photos (account_id, id, visit_id, file_name)
       select $1, gen_random_uuid(), $2, 'existing.jpg' from generate_series(1, $3)`,
      [client.subject, parts.visitId, MAX_PHOTOS_PER_VISIT - 1],
    );
    expect((await client.uploadPhoto(parts)).status).toBe(200);
    expect((await client.uploadPhoto({ ...parts, id: randomUUID() })).body.code).toBe(
      "photo_limit_exceeded",
    );
  });

  test("a full account refuses photos until one is deleted", async () => {
    const client = await (await startServerForTest({ ACCOUNT_STORAGE_MEGABYTES: "1" })).signIn();
    const firstPhoto = await client.createPhoto({ file: padJpeg(600_000) });
    const secondPhoto = { ...firstPhoto, id: randomUUID() };
    expect((await client.uploadPhoto(secondPhoto)).body).toMatchObject({
      status: 413,
      code: "storage_limit_exceeded",
    });
    await client.send("DELETE", `/photos/${firstPhoto.id}`);
    expect((await client.uploadPhoto(secondPhoto)).status).toBe(200);
  });
});
