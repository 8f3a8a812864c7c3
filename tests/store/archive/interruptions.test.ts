import path from "node:path";

import { isEqual } from "es-toolkit";

import { deleteOrphanPhotoFiles } from "@/store/photo-files";
import { deleteVisit } from "@/store/visits";
import {
  addCollection,
  exportBytes,
  importBytes,
  readUserState,
} from "@/tests/support/archive-files";
import { createFailingConnection } from "@/tests/support/failing-sqlite";
import { openNodeSqlite } from "@/tests/support/node-sqlite";
import { createTemporaryDirectory } from "@/tests/support/temporary-files";
import { createTestStore } from "@/tests/support/test-store";
import { createSmallPhoto, editVisit } from "@/tests/support/visit-edits";

type UserState = Awaited<ReturnType<typeof readUserState>>;

let bytes: Uint8Array;
let states: { old: UserState; new: UserState };

beforeAll(async () => {
  const store = await createTestStore();
  const oldState = await readUserState(store);
  await addCollection(store);
  states = { old: oldState, new: await readUserState(store) };
  bytes = await exportBytes(store);
});

test("an import that is killed at any database call reopens in the state that it reported", async () => {
  const outcomes = new Set<string>();
  for (let callCount = 0, isComplete = false; !isComplete; callCount++) {
    const databasePath = path.join(createTemporaryDirectory(), "yashiro.db");
    const connection = createFailingConnection(openNodeSqlite(databasePath));
    const { photoDirectory, ...store } = await createTestStore({ connection });
    connection.failAfter(callCount);
    const [result] = await Promise.allSettled([importBytes({ ...store, photoDirectory }, bytes)]);
    isComplete = result.status === "fulfilled";
    await connection.close();

    const reopened = await createTestStore({
      connection: openNodeSqlite(databasePath),
      photoDirectory,
    });
    await deleteOrphanPhotoFiles(reopened);
    const state = await readUserState(reopened);
    const stateName = Object.entries(states).find(([, known]) => isEqual(known, state))?.[0];
    outcomes.add(`${result.status}: ${stateName ?? "mixed"}`);
    await reopened.database.close();
  }

  expect([...outcomes]).toEqual(["rejected: old", "fulfilled: new"]);
});

test("an import that is cancelled after its first photo leaves no row and no file", async () => {
  const store = await createTestStore();
  const controller = new AbortController();

  const result = importBytes(store, bytes, {
    signal: controller.signal,
    onProgress: ({ completedCount }) => completedCount === 1 && controller.abort(),
  });

  await expect(result).rejects.toThrow(/abort/i);
  expect(await readUserState(store)).toEqual(states.old);
});

test("a disk that fills during an import is named, and no row or file is left", async () => {
  const store = await createTestStore();

  const result = importBytes(store, bytes, {
    onProgress: ({ completedCount }) => (store.photoDirectory.isDiskFull = completedCount === 1),
  });

  await expect(result).rejects.toMatchObject({ cause: "diskFull" });
  expect(await readUserState(store)).toEqual(states.old);
});

test("a visit that is deleted while its photos are imported keeps no photo", async () => {
  const [source, store] = [await createTestStore(), await createTestStore()];
  const { visitId } = await addCollection(source);
  await importBytes(store, await exportBytes(source));
  await editVisit(source, visitId, { photos: [await createSmallPhoto(source)] });

  const summary = await importBytes(store, await exportBytes(source), {
    onProgress: () => void deleteVisit(store, visitId),
  });

  expect(summary.photos).toEqual({ deleted: 3 });
  expect(await store.photoDirectory.listFileNames()).toEqual([]);
});
