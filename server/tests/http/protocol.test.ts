import { readFile } from "node:fs/promises";
import { expect, test } from "vitest";
import { createOpenApiDocument } from "../../src/http/openapi.js";
import { routes } from "../../src/routes.js";
import { startServerForFile } from "../support/test-server.js";

const server = await startServerForFile();
const { send } = server.anonymous;

test.each([
  ["GET", "/health/live"],
  ["HEAD", "/health/live"],
  ["GET", "/health/ready"],
])("%s %s answers 204", async (method, path) => {
  expect((await send(method, path)).status).toBe(204);
});

test("an unknown route gets a problem document", async () => {
  const { body, headers } = await send("GET", "/unknown");
  expect(body).toMatchObject({ status: 404, code: "not_found" });
  expect(headers.get("content-type")).toContain("application/problem+json");
});

test("malformed JSON gets 400", async () => {
  const reply = await send("POST", "/auth/code", Buffer.from("{"), {
    "content-type": "application/json",
  });
  expect(reply.body.code).toBe("invalid_request");
});

test("malformed percent-encoding gets 400", async () => {
  expect((await send("GET", "/photos/%E0%A4%A")).body.code).toBe("invalid_request");
});

test("an oversized JSON body gets 413", async () => {
  const reply = await send("POST", "/auth/code", { email: "a".repeat(100_000) });
  expect(reply.body.code).toBe("payload_too_large");
});

test("openapi.json matches the routes", async () => {
  const committedDocument = await readFile(new URL("../../openapi.json", import.meta.url), "utf8");
  expect(JSON.parse(committedDocument)).toEqual(createOpenApiDocument(routes));
});
