import { randomUUID } from "node:crypto";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { createVisitInput, getInstant } from "../support/fixtures.js";
import { startServerForFile, startServerForTest } from "../support/test-server.js";

const server = await startServerForFile();
const client = await server.signIn();

test("a visit is returned as it was sent", async () => {
  const id = randomUUID();
  expect((await client.putVisit(id)).body).toEqual({
    ...createVisitInput(),
    id,
    deleted: false,
    photos: [],
  });
});

describe("conflicts", () => {
  test.each([
    { name: "a later edit wins", hour: 10, notes: "second" },
    { name: "an earlier edit loses", hour: 8, notes: "first" },
    { name: "on a tie the stored visit stays", hour: 9, notes: "first" },
  ])("$name", async ({ hour, notes }) => {
    const id = await client.createVisit({ notes: "first" });
    const reply = await client.putVisit(id, { notes: "second", updatedAt: getInstant(hour) });
    expect(reply.body.notes).toBe(notes);
  });

  test("instants are compared across time zone offsets", async () => {
    const id = await client.createVisit({ notes: "first" });
    const reply = await client.putVisit(id, {
      notes: "second",
      updatedAt: "2025-06-15T17:00:00+09:00",
    });
    expect(reply.body.notes).toBe("first");
  });

  test("the latest of concurrent edits wins", async () => {
    const { putVisit, pullAll } = await server.signIn();
    const id = randomUUID();
    await Promise.all(
      [3, 9, 1, 12, 7, 5, 11].map((hour) => putVisit(id, { updatedAt: getInstant(hour) })),
    );
    expect((await pullAll()).visits).toMatchObject([{ updatedAt: getInstant(12) }]);
  });

  test("a stamp years ahead is accepted, and beaten by one millisecond more", async () => {
    const id = await client.createVisit({ updatedAt: "2999-01-01T00:00:00.000Z" });
    const edit = { notes: "second", updatedAt: "2999-01-01T00:00:00.001Z" };
    expect((await client.putVisit(id, edit)).body).toMatchObject(edit);
  });
});

describe("deletion", () => {
  test("leaves a tombstone that keeps no notes", async () => {
    const id = await client.createVisit();
    const reply = await client.deleteVisit(id, getInstant(10));
    expect(reply.body).toEqual({ id, deleted: true, updatedAt: getInstant(10), photos: [] });
    expect(await server.query("select content from visits where id = $1", [id])).toEqual([
      { content: null },
    ]);
  });

  test("loses to a later edit that the server already has", async () => {
    const id = await client.createVisit();
    expect((await client.deleteVisit(id, getInstant(8))).body.deleted).toBe(false);
  });

  test("of an unknown visit blocks an earlier write that arrives afterwards", async () => {
    const id = randomUUID();
    await client.deleteVisit(id, getInstant(10));
    expect((await client.putVisit(id)).body.deleted).toBe(true);
  });
});

describe("validation", () => {
  test.each([
    ["rating", 0],
    ["rating", 4.5],
    ["rating", undefined],
    ["visitDate", "1899-12-31"],
    ["visitDate", "2025-02-30"],
    ["visitDate", "2025-06-15T00:00:00Z"],
    ["notes", "あ".repeat(2001)],
    ["tags", ["unknown"]],
    ["shrineId", "a\0b"],
    ["updatedAt", "yesterday"],
    ["updatedAt", "9999-12-31T23:59:59-12:00"],
  ])("names an invalid %s (case %#)", async (field, value) => {
    const { body } = await client.putVisit(randomUUID(), { [field]: value });
    expect(body).toMatchObject({
      status: 400,
      code: "invalid_request",
      detail: expect.stringContaining(field),
    });
  });

  test.each([
    { now: "2025-12-31T09:59:59Z", status: 400 },
    { now: "2025-12-31T10:00:00Z", status: 200 },
  ])("1 January gets $status at $now, by the date in UTC+14", async ({ now, status }) => {
    vi.setSystemTime(now);
    onTestFinished(() => void vi.useRealTimers());
    expect((await client.putVisit(randomUUID(), { visitDate: "2026-01-01" })).status).toBe(status);
  });

  test.each([
    { name: "2,000 astral code points", notes: "𠮷".repeat(2000) },
    { name: "NUL", notes: "a\0b" },
    { name: "a lone surrogate", notes: "a\ud83db" },
    { name: "SQL", notes: "'); drop table visits; -- $1 \\" },
  ])("notes with $name are pulled unchanged", async ({ notes }) => {
    const { cursor } = await client.pullAll();
    await client.createVisit({ notes });
    expect((await client.pullAll(cursor)).visits).toMatchObject([{ notes }]);
  });
});

test("an account at its record limit can edit but not add", async () => {
  const limitedClient = await (await startServerForTest({ ACCOUNT_RECORD_LIMIT: "2" })).signIn();
  const id = await limitedClient.createVisit();
  await limitedClient.putVisit(id, { updatedAt: getInstant(10) });
  const photo = await limitedClient.createPhoto({ visitId: id });

  expect((await limitedClient.putVisit(randomUUID())).body.code).toBe("storage_limit_exceeded");
  expect((await limitedClient.uploadPhoto({ ...photo, id: randomUUID() })).body.code).toBe(
    "storage_limit_exceeded",
  );
  expect(
    (await limitedClient.putVisit(id, { rating: 1, updatedAt: getInstant(11) })).body.rating,
  ).toBe(1);
});
