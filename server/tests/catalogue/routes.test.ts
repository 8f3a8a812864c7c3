import supertest from "supertest";
import { beforeEach, expect, it } from "vitest";
import { catalogueSchema } from "../../src/catalogue/catalogue-schema.js";
import { seedFeaturedCatalogue } from "../../src/catalogue/featured-catalogue.js";
import { getCachedRelease } from "../../src/catalogue/publish/release-cache.js";
import { catalogueReleases } from "../../src/database/catalogue-tables.js";
import { startServerForFile } from "../support/test-server.js";
import { createCuratedData, createFeaturedShrine } from "./record-fixtures.js";

const { url, database } = await startServerForFile();
const client = supertest(url);

beforeEach(async () => {
  await database.delete(catalogueReleases);
  await seedFeaturedCatalogue(database, createCuratedData());
});

it("reports the version of the catalogue that it serves", async () => {
  const { version } = catalogueSchema.parse((await client.get("/catalogue")).body);
  expect((await client.get("/catalogue/version")).body).toEqual({ version, kind: "featured" });
});

it("sends gzip with the uncompressed length", async () => {
  const { headers, text } = await client.get("/catalogue").set("Accept-Encoding", "gzip");
  expect(headers["content-encoding"]).toBe("gzip");
  expect(Number(headers["x-uncompressed-length"])).toBe(Buffer.byteLength(text));
  expect(Number(headers["content-length"])).toBeLessThan(Buffer.byteLength(text));
});

it("sends plain JSON to a client that does not accept gzip", async () => {
  const { headers, body } = await client.get("/catalogue").set("Accept-Encoding", "identity");
  expect(headers["content-encoding"]).toBeUndefined();
  expect(body).toEqual((await client.get("/catalogue")).body);
});

it("answers 304 while the ETag is current", async () => {
  const { etag } = (await client.get("/catalogue")).headers;
  expect((await client.get("/catalogue").set("If-None-Match", etag)).status).toBe(304);
});

it("serves a newly published catalogue without a restart", async () => {
  const { etag } = (await client.get("/catalogue")).headers;
  await seedFeaturedCatalogue(database, createCuratedData([createFeaturedShrine({ id: "new" })]));
  const { body } = await client.get("/catalogue").set("If-None-Match", etag);
  expect(body.shrines).toMatchObject([{ id: "new" }]);
});

it("shares one copy of the body between concurrent downloads", async () => {
  await seedFeaturedCatalogue(database, createCuratedData([createFeaturedShrine({ id: "other" })]));
  const releases = await Promise.all(Array.from({ length: 100 }, () => getCachedRelease(database)));
  expect(new Set(releases.map((release) => release.gzipBody)).size).toBe(1);
});

it.each(["/catalogue", "/catalogue/version"])(
  "answers %s with 503 before seeding",
  async (path) => {
    await database.delete(catalogueReleases);
    const { status, body } = await client.get(path);
    expect({ status, code: body.code }).toEqual({ status: 503, code: "service_unavailable" });
  },
);
