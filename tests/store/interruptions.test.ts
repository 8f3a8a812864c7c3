import path from "node:path";

import { openDatabase } from "@/store/database";
import { applyMigrations } from "@/store/migrations/apply-migrations";
import { MIGRATIONS } from "@/store/migrations/migration-list";
import {
  deleteOrphanPhotoFiles,
  getPhotoFileName,
  getThumbnailFileName,
} from "@/store/photo-files";
import { executeStatement } from "@/store/statements";
import { deleteVisit, getVisit } from "@/store/visits";
import { createFailingConnection } from "@/tests/support/failing-sqlite";
import { openNodeSqlite } from "@/tests/support/node-sqlite";
import { createTemporaryDirectory } from "@/tests/support/temporary-files";
import { createTestStore, type TestStore } from "@/tests/support/test-store";
import { createSmallPhoto, editVisit, recordVisit } from "@/tests/support/visit-edits";

const createDatabasePath = () => path.join(createTemporaryDirectory(), "yashiro.db");

const isFulfilled = (promise: Promise<unknown>) =>
  promise.then(
    () => true,
    () => false,
  );

type Operation = (store: TestStore, visitId: string, photoId: string) => Promise<void>;

/**
 * Interrupts `operation` at each database call in turn and reopens the app. Returns the distinct
 * states that it finds, after checking that the files are exactly those of the visit's photos.
 */
async function listStatesAfterInterruptions(operation: Operation) {
  const states = new Set<string>();
  for (let callCount = 0, isComplete = false; !isComplete; callCount++) {
    const databasePath = createDatabasePath();
    const connection = createFailingConnection(openNodeSqlite(databasePath));
    const store = await createTestStore({ connection });
    const photo = await createSmallPhoto(store);
    const visitId = await recordVisit(store, { notes: "old", photos: [photo] });

    connection.failAfter(callCount);
    isComplete = await isFulfilled(operation(store, visitId, photo.id));
    await connection.close();

    const { photoDirectory } = store;
    const reopened = await createTestStore({
      connection: openNodeSqlite(databasePath),
      photoDirectory,
    });
    await deleteOrphanPhotoFiles(reopened);
    const visit = await getVisit(reopened.database.reader, visitId);
    const photoIds = visit?.photos.map(({ id }) => id) ?? [];
    expect(await photoDirectory.listFileNames()).toEqual(
      photoIds.flatMap((id) => [getPhotoFileName(id), getThumbnailFileName(id)]),
    );
    const photoLabels = photoIds.map((id) => (id === photo.id ? "old photo" : "new photo"));
    states.add(visit ? [`${visit.notes} notes`, ...photoLabels].join(", ") : "deleted");
    await reopened.database.close();
  }
  return [...states];
}

test("an interrupted save leaves the old visit or the new one, never a mix", async () => {
  const states = await listStatesAfterInterruptions(async (store, visitId, photoId) => {
    const photos = [await createSmallPhoto(store)];
    await editVisit(store, visitId, { notes: "new", photos }, [photoId]);
  });

  expect(states).toEqual(["old notes, old photo", "new notes, new photo"]);
});

test("an interrupted deletion leaves the whole visit or nothing", async () => {
  expect(await listStatesAfterInterruptions(deleteVisit)).toEqual([
    "old notes, old photo",
    "deleted",
  ]);
});

test("an interrupted migration is completed by the next launch", async () => {
  async function readSchema(databasePath: string) {
    const connection = openNodeSqlite(databasePath);
    const database = await openDatabase(connection);
    const schema = await executeStatement(connection, "SELECT sql FROM sqlite_schema");
    await database.close();
    return schema;
  }
  const expectedSchema = await readSchema(createDatabasePath());

  for (let callCount = 0, isComplete = false; !isComplete; callCount++) {
    const databasePath = createDatabasePath();
    const connection = createFailingConnection(openNodeSqlite(databasePath));
    connection.failAfter(callCount);
    isComplete = await isFulfilled(openDatabase(connection).then((database) => database.close()));

    expect(await readSchema(databasePath)).toEqual(expectedSchema);
  }
});

test("an interrupted upgrade keeps the stored visit", async () => {
  for (let callCount = 0, isComplete = false; !isComplete; callCount++) {
    const databasePath = createDatabasePath();
    const connection = createFailingConnection(openNodeSqlite(databasePath));
    // Version 2 is the first with visits, so every later script runs on the row.
    await applyMigrations(connection, MIGRATIONS.slice(0, 2));
    await connection.executeScript(`INSERT INTO visits VALUES
      ('visit', 'ise', '{}', '2024-05-16', 4, 'old', '[]', 1, 1, 0, 'local', NULL)`);
    connection.failAfter(callCount);
    isComplete = await isFulfilled(openDatabase(connection).then((database) => database.close()));

    const reopened = await openDatabase(openNodeSqlite(databasePath));
    expect(await getVisit(reopened.reader, "visit")).toMatchObject({ notes: "old", rating: 4 });
    await reopened.close();
  }
});
