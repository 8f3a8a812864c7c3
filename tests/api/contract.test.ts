import { Blob } from "node:buffer";
import { randomUUID } from "node:crypto";
import fs from "node:fs/promises";

import { create } from "axios";

import {
  deleteRemoteAccount,
  deleteSession,
  postCodeRequest,
  postCodeVerification,
} from "@/api/account-api";
import { deletePhoto, downloadPhoto, patchPhoto, uploadPhoto } from "@/api/photos-api";
import { getChangePage, pushCustomShrine, pushSavedShrine, pushVisit } from "@/api/records-api";
import type { ApiClient } from "@/api/request";
import { startMemoryServer } from "@/dev/memory-server/memory-server";
import { startTestBackend } from "@/dev/servers/test-backend";
import type { LocalPhoto, LocalVisit } from "@/model/sync-records";
import type { UploadPart } from "@/platform/file-services";
import { createImageFile } from "@/tests/support/image-files";
import type { Backend } from "@/tests/support/test-device";
import { SHRINE_SNAPSHOT } from "@/tests/support/visit-edits";

const VISIT: LocalVisit = {
  id: randomUUID(),
  shrineId: "fushimi-inari",
  shrineSnapshot: SHRINE_SNAPSHOT,
  visitDate: "2024-05-16",
  rating: 4,
  notes: "千本鳥居 ⛩️\n'quoted'",
  tags: ["goshuin", "new_year"],
  createdAt: 1000,
  updatedAt: 2000,
  deleted: false,
};

const PHOTO: LocalPhoto = {
  id: randomUUID(),
  visitId: VISIT.id,
  width: 640,
  height: 480,
  takenAt: "2024-05-16T10:52:38",
  sortIndex: 1,
  isGoshuin: true,
  updatedAt: 2000,
  deleted: false,
};
const REMOTE_PHOTO = { ...PHOTO, remoteKey: PHOTO.id };

describe.each([
  ["the in-memory server", () => startMemoryServer()],
  ["the real server", () => startTestBackend()],
])("%s", (_name, startBackend) => {
  let backend: Backend & { stop(): Promise<void> };
  let photoBytes: Uint8Array;
  let email: string;
  let client: ApiClient;

  async function requestCode(address: string) {
    const http = create({ baseURL: backend.apiUrl, proxy: false });
    await postCodeRequest({ http }, address, "en");
    return { http, code: await backend.waitForCode(address) };
  }

  async function signIn(address = `${randomUUID()}@example.com`) {
    const { http, code } = await requestCode(address);
    return { http, ...(await postCodeVerification({ http }, address, code)) };
  }

  const upload = (photo = PHOTO, bytes = photoBytes) =>
    uploadPhoto(client, photo, new Blob([bytes]) as UploadPart);
  const pullVisits = async () => (await getChangePage(client, null)).visits;

  beforeAll(async () => {
    backend = await startBackend();
    photoBytes = new Uint8Array(await fs.readFile((await createImageFile()).filePath));
  });
  afterAll(() => backend.stop());
  beforeEach(async () => {
    email = `${randomUUID()}@example.com`;
    client = await signIn(email);
    await pushVisit(client, VISIT);
  });

  test("a code works once", async () => {
    const { http, code } = await requestCode(email);
    await postCodeVerification({ http }, email, code);

    await expect(postCodeVerification({ http }, email, code)).rejects.toMatchObject({
      code: "invalid_code",
    });
  });

  test("signing out ends only that session", async () => {
    const otherSession = await signIn(email);
    await deleteSession(otherSession);

    await expect(getChangePage(otherSession, null)).rejects.toMatchObject({ status: 401 });
    expect(await pullVisits()).toHaveLength(1);
  });

  test("a deleted account's address starts again with a new subject and no data", async () => {
    const { subject } = await signIn(email);
    await deleteRemoteAccount(client);
    await expect(pullVisits()).rejects.toMatchObject({ status: 401 });

    const newSession = await signIn(email);

    expect(newSession.subject).not.toBe(subject);
    expect((await getChangePage(newSession, null)).visits).toEqual([]);
  });

  test("a visit is pulled as it was pushed", async () => {
    expect(await pullVisits()).toEqual([{ ...VISIT, photos: [] }]);
  });

  test.each([
    [1999, 4],
    [2000, 4],
    [2001, 1],
    [Date.UTC(2999, 0, 1), 1],
  ])("after an edit at %i the winning rating is %i", async (updatedAt, rating) => {
    expect(await pushVisit(client, { ...VISIT, rating: 1, updatedAt })).toMatchObject({ rating });
  });

  test("the tombstone of an unknown visit beats its earlier upload", async () => {
    const id = randomUUID();
    await pushVisit(client, { ...VISIT, id, deleted: true, updatedAt: 3000 });

    const winner = await pushVisit(client, { ...VISIT, id });

    expect(winner).toEqual({ id, deleted: true, updatedAt: 3000, photos: [] });
  });

  test("a cursor yields only later changes, an upload among them", async () => {
    await pushVisit(client, { ...VISIT, id: randomUUID() });
    const { cursor } = await getChangePage(client, null);
    await upload();

    expect(await getChangePage(client, cursor)).toMatchObject({
      visits: [{ ...VISIT, photos: [REMOTE_PHOTO] }],
      hasMore: false,
    });
  });

  test("another account's cursor is invalid", async () => {
    const { cursor } = await getChangePage(client, null);

    await expect(getChangePage(await signIn(), cursor)).rejects.toMatchObject({
      code: "cursor_invalid",
    });
  });

  test("a repeated upload makes one photo, which downloads byte for byte", async () => {
    await upload();
    const remoteKey = await upload();

    expect(await pullVisits()).toMatchObject([{ photos: [REMOTE_PHOTO] }]);
    expect(await downloadPhoto(client, remoteKey)).toEqual(photoBytes);
  });

  test("an upload needs its visit", async () => {
    await expect(upload({ ...PHOTO, visitId: randomUUID() })).rejects.toMatchObject({
      code: "visit_not_found",
    });
  });

  test("an upload that is not an image is refused", async () => {
    await expect(upload(PHOTO, new Uint8Array(100))).rejects.toMatchObject({
      code: "invalid_image",
    });
  });

  test("the later arrangement of a photo wins", async () => {
    const remoteKey = await upload();
    await patchPhoto(client, remoteKey, { ...PHOTO, sortIndex: 5, updatedAt: 3000 });

    expect(await patchPhoto(client, remoteKey, PHOTO)).toMatchObject({ sortIndex: 5 });
  });

  test("a photo that is deleted before its upload arrives stays deleted", async () => {
    await deletePhoto(client, PHOTO);
    await upload();

    expect(await pullVisits()).toMatchObject([{ photos: [{ id: PHOTO.id, deleted: true }] }]);
  });

  test("a deleted visit's photo is not served until a later edit revives the visit", async () => {
    const remoteKey = await upload();
    await pushVisit(client, { ...VISIT, deleted: true, updatedAt: 3000 });
    expect(await pullVisits()).toMatchObject([{ deleted: true, photos: [] }]);
    await expect(downloadPhoto(client, remoteKey)).rejects.toMatchObject({ status: 404 });

    const revived = await pushVisit(client, { ...VISIT, updatedAt: 4000 });

    expect(revived.photos).toEqual([REMOTE_PHOTO]);
    expect(await downloadPhoto(client, remoteKey)).toEqual(photoBytes);
  });

  test("another account sees no visit and no photo", async () => {
    const remoteKey = await upload();
    const otherClient = await signIn();

    expect((await getChangePage(otherClient, null)).visits).toEqual([]);
    await expect(downloadPhoto(otherClient, remoteKey)).rejects.toMatchObject({ status: 404 });
  });

  test("saved and added shrines are pulled with the visits", async () => {
    const saved = { id: "osm-node/42", updatedAt: 2000, deleted: true };
    const custom = {
      ...SHRINE_SNAPSHOT,
      id: `custom-${randomUUID()}`,
      updatedAt: 1,
      deleted: false,
    };
    await pushSavedShrine(client, saved);
    await pushCustomShrine(client, custom);

    expect(await getChangePage(client, null)).toMatchObject({
      savedShrines: [saved],
      customShrines: [custom],
    });
  });
});
