import fc from "fast-check";
import { expect, test } from "vitest";
import { problemSchema } from "../../src/http/problem.js";
import { routes } from "../../src/routes.js";
import {
  createCustomShrineInput,
  createEmail,
  createForm,
  createVisitInput,
  getInstant,
} from "../support/fixtures.js";
import { startServerForFile } from "../support/test-server.js";

const PARAMETERS = { seed: 20250615, numRuns: 100 };

const server = await startServerForFile();
const client = await server.signIn();
const photo = await client.createPhoto();
const stamp = { updatedAt: getInstant(10) };
const customShrineParams = { id: `custom-${photo.id}` };

/** One valid request per operation. The property replaces one of its values at a time. */
const validRequests = {
  requestCode: { body: { email: createEmail(), language: "ja" } },
  verifyCode: { body: { email: createEmail(), code: "123456" } },
  putVisit: { params: { id: photo.visitId }, body: createVisitInput() },
  deleteVisit: { params: { id: crypto.randomUUID() }, query: stamp },
  listChanges: { query: { since: (await client.pullAll()).cursor } },
  putSavedShrine: { params: { shrineId: "ise" }, body: stamp },
  deleteSavedShrine: { params: { shrineId: "ise" }, query: stamp },
  putCustomShrine: { params: customShrineParams, body: createCustomShrineInput() },
  deleteCustomShrine: { params: customShrineParams, query: stamp },
  uploadPhoto: {
    parts: { ...photo, ...stamp, takenAt: "2024-05-16T10:52:38", sortOrder: 1, isGoshuin: true },
  },
  getPhoto: { params: { key: photo.id } },
  arrangePhoto: { params: { key: photo.id }, body: { ...stamp, sortOrder: 1, isGoshuin: true } },
  deletePhoto: { params: { key: crypto.randomUUID() }, query: { visitId: photo.visitId } },
};

const valueArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: "binary" }),
  fc.uuid(),
  fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
  fc.constantFrom(undefined, "", "\0", "\ud800", "__proto__", "../x", "x".repeat(3000)),
  fc.constantFrom(-1, 2 ** 31, 2 ** 53, 1e308, "0000-01-01T00:00:00Z", "9999-12-31T23:59:59.9999Z"),
);

function listValuePaths(value): string[][] {
  if (typeof value !== "object" || Buffer.isBuffer(value)) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listValuePaths(child).map((path) => [key, ...path]),
  ]);
}

function replaceValue(value, [key, ...path]: string[], replacement) {
  const child = path.length > 0 ? replaceValue(value[key], path, replacement) : replacement;
  return Array.isArray(value) ? value.with(Number(key), child) : { ...value, [key]: child };
}

function formatText(value) {
  return (typeof value === "string" ? value : (JSON.stringify(value) ?? "")).toWellFormed();
}

function formatValues(values = {}) {
  return Object.fromEntries(
    Object.entries(values).map(([key, value]) => [
      key,
      Buffer.isBuffer(value) ? value : formatText(value),
    ]),
  );
}

function sendRequest(route, { params, query, body, parts }) {
  const path = route.path.replace(/\{(\w+)\}/, (_, name) =>
    encodeURIComponent(formatText(params[name])),
  );
  const url = `${path}?${new URLSearchParams(formatValues(query))}`;
  return client.send(
    route.method.toUpperCase(),
    url,
    parts ? createForm(formatValues(parts)) : body,
  );
}

function expectSuccessOrRefusal({ status, body }) {
  expect(status).toBeLessThan(500);
  if (status >= 400) expect(problemSchema.parse(body).status).toBe(status);
}

test.each(
  routes.filter((route) => route.params || route.query || route.body || route.multipartBody),
)("$operationId answers any value with a success or a 4xx problem", async (route) => {
  const request = validRequests[route.operationId];
  expect((await sendRequest(route, request)).body?.code).not.toBe("invalid_request");
  const paths = listValuePaths(request).filter((path) => path.length > 1 || path[0] === "body");
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...paths), valueArbitrary, async (path, value) => {
      expectSuccessOrRefusal(await sendRequest(route, replaceValue(request, path, value)));
    }),
    PARAMETERS,
  );
});

test("a multipart body that is cut or corrupted anywhere gets no 500", async () => {
  const form = new Response(createForm({ ...photo, id: crypto.randomUUID() }));
  const body = Buffer.from(await form.arrayBuffer());
  const indexArbitrary = fc.oneof(fc.nat(600), fc.nat(body.length - 1));
  await fc.assert(
    fc.asyncProperty(indexArbitrary, fc.option(fc.nat(255)), async (index, byte) => {
      const damagedBody =
        byte === null ? body.subarray(0, index) : Buffer.from(body).fill(byte, index, index + 1);
      expectSuccessOrRefusal(
        await client.send("POST", "/photos", damagedBody, Object.fromEntries(form.headers)),
      );
    }),
    PARAMETERS,
  );
});

test("any notes within the limit are stored unchanged", async () => {
  const codeUnitArbitrary = fc
    .oneof(fc.nat(0xffff), fc.constantFrom(0, 0xd800, 0xdc00))
    .map((unit) => String.fromCharCode(unit));
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: codeUnitArbitrary }), async (notes) => {
      expect((await client.putVisit(crypto.randomUUID(), { notes })).body.notes).toBe(notes);
    }),
    PARAMETERS,
  );
});
