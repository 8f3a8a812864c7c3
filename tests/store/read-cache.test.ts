import { type Database, openDatabase, type WriteKind } from "@/store/database";
import { cacheUntilCommit } from "@/store/read-cache";
import { openNodeSqlite } from "@/tests/support/node-sqlite";

let database: Database;

beforeEach(async () => {
  database = await openDatabase(openNodeSqlite());
});

/** Returns a cached read that resolves to the number of times that it has run. */
function createCountingRead(invalidatingKind?: WriteKind) {
  let callCount = 0;
  return cacheUntilCommit(async () => (callCount += 1), invalidatingKind);
}

function commit(kind: WriteKind) {
  return database.write(kind, async () => undefined);
}

test("a result is reused while nothing is committed", async () => {
  const read = createCountingRead();
  await read(database.reader);

  expect(await read(database.reader)).toBe(1);
});

test("a listener of a commit reads afresh", async () => {
  const read = createCountingRead();
  await read(database.reader);
  const listener = jest.fn(() => read(database.reader));
  database.subscribe(listener);

  await commit("internal");

  expect(await listener.mock.results[0].value).toBe(2);
});

test.each([
  ["userEdit", 1],
  ["catalogue", 2],
] as const)("after a %s commit, a catalogue read has run %i times", async (kind, expectedCount) => {
  const read = createCountingRead("catalogue");
  await read(database.reader);

  await commit(kind);

  expect(await read(database.reader)).toBe(expectedCount);
});

test("a transaction does not use the cache", async () => {
  const read = createCountingRead();
  await read(database.reader);

  expect(await database.write("internal", read)).toBe(2);
});

test("a failure is not cached", async () => {
  const read = cacheUntilCommit(
    jest.fn().mockRejectedValueOnce(new Error("SQLITE_IOERR")).mockResolvedValue("rows"),
  );
  await expect(read(database.reader)).rejects.toThrow("SQLITE_IOERR");

  expect(await read(database.reader)).toBe("rows");
});
