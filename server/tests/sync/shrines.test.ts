import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { createCustomShrineInput, getInstant } from "../support/fixtures.js";
import { startServerForFile } from "../support/test-server.js";

const server = await startServerForFile();
const client = await server.signIn();

describe.each([
  { name: "a saved shrine", prefix: "/saved-shrines/", createBody: (stamp) => stamp },
  { name: "a custom shrine", prefix: "/custom-shrines/", createBody: createCustomShrineInput },
])("$name", ({ prefix, createBody }) => {
  const putShrine = (id, hour) =>
    client.send("PUT", prefix + id, createBody({ updatedAt: getInstant(hour) }));
  const deleteShrine = (id, hour) =>
    client.send("DELETE", `${prefix}${id}?updatedAt=${getInstant(hour)}`);

  test("is removed by a later deletion", async () => {
    const id = `custom-${randomUUID()}`;
    await putShrine(id, 9);
    expect((await deleteShrine(id, 10)).body).toMatchObject({
      deleted: true,
      updatedAt: getInstant(10),
    });
  });

  test("stays deleted when an earlier write arrives afterwards", async () => {
    const id = `custom-${randomUUID()}`;
    await deleteShrine(id, 10);
    expect((await putShrine(id, 9)).body).toMatchObject({
      deleted: true,
      updatedAt: getInstant(10),
    });
  });

  test("is revived by a later write", async () => {
    const id = `custom-${randomUUID()}`;
    await deleteShrine(id, 10);
    expect((await putShrine(id, 11)).body).toMatchObject({
      deleted: false,
      updatedAt: getInstant(11),
    });
  });
});

test("a custom shrine is pulled with its saved mark and its visit", async () => {
  const { send, createVisit, pullAll } = await server.signIn();
  const id = `custom-${randomUUID()}`;
  await send("PUT", `/custom-shrines/${id}`, createCustomShrineInput());
  await send("PUT", `/saved-shrines/${id}`, { updatedAt: getInstant(9) });
  await createVisit({ shrineId: id });
  expect(await pullAll()).toMatchObject({
    customShrines: [{ id, deleted: false, ...createCustomShrineInput() }],
    savedShrines: [{ shrineId: id, deleted: false, updatedAt: getInstant(9) }],
    visits: [{ shrineId: id }],
  });
});

test("a custom shrine cannot take a catalogue id", async () => {
  expect((await client.send("PUT", "/custom-shrines/ise", createCustomShrineInput())).status).toBe(
    400,
  );
});

test.each(["", "祠".repeat(101)])(
  "a custom shrine's name has 1 to 100 characters (case %#)",
  async (name) => {
    const reply = await client.send(
      "PUT",
      `/custom-shrines/custom-${randomUUID()}`,
      createCustomShrineInput({ name }),
    );
    expect(reply.body.detail).toMatch(/^name:/);
  },
);
