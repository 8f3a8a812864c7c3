import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { createJpeg } from "./fixtures.js";

const WRITER_COUNT = 4;

/** Writes visits and photos concurrently. Each writer stops at its first failure. */
export async function startWriteLoad(client) {
  const file = await createJpeg(400, 300);
  const acknowledged = { file, visitIds: [], photoIds: [] };
  async function writeUntilFailure() {
    for (;;) {
      const visitId = await client.createVisit();
      acknowledged.visitIds.push(visitId);
      acknowledged.photoIds.push(
        (await client.createPhoto({ id: randomUUID(), visitId, file })).id,
      );
    }
  }
  const writers = Promise.allSettled(Array.from({ length: WRITER_COUNT }, writeUntilFailure));
  await expect.poll(() => acknowledged.photoIds.length).toBeGreaterThan(2 * WRITER_COUNT);
  return { waitForFailure: () => writers.then(() => acknowledged) };
}

/** Checks that every acknowledged write exists and that every listed photo is complete. */
export async function expectWritesIntact(client, { file, visitIds, photoIds }) {
  const { visits } = await client.pullAll();
  const listedPhotoIds = visits.flatMap((visit) => visit.photos.map((photo) => photo.id));
  expect(visits.map((visit) => visit.id)).toEqual(expect.arrayContaining(visitIds));
  expect(listedPhotoIds).toEqual(expect.arrayContaining(photoIds));
  for (const id of listedPhotoIds) {
    expect((await client.send("GET", `/photos/${id}`)).bytes.equals(file)).toBe(true);
  }
}
