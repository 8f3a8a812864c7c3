import { createGunzip } from "node:zlib";
import { z } from "zod";
import { ProblemError } from "../http/problem.js";
import { definePublicRoute, type Route } from "../http/route.js";
import { catalogueSchema, catalogueVersionSchema } from "./catalogue-schema.js";
import { getCachedRelease } from "./publish/release-cache.js";
import { getReleaseSummary } from "./publish/release-store.js";

function requirePublished<Release>(release: Release | undefined): Release {
  if (release) return release;
  throw new ProblemError("service_unavailable", "No catalogue has been published yet.");
}

const getCatalogueVersionRoute = definePublicRoute(
  {
    method: "get",
    path: "/catalogue/version",
    operationId: "getCatalogueVersion",
    summary: "Get the version of the catalogue",
    reply: catalogueVersionSchema,
    problems: ["service_unavailable"],
  },
  async ({ response, context }) => {
    const { version, kind } = requirePublished(await getReleaseSummary(context.database));
    response.set("Cache-Control", "no-cache").json({ version, kind });
  },
);

const getCatalogueRoute = definePublicRoute(
  {
    method: "get",
    path: "/catalogue",
    operationId: "getCatalogue",
    summary: "Download the catalogue",
    responses: {
      200: {
        description: "The catalogue, gzip-encoded if the client accepts that.",
        headers: z.object({
          ETag: z.string(),
          "X-Uncompressed-Length": z.int().describe("Bytes of JSON, for showing progress."),
        }),
        content: { "application/json": { schema: catalogueSchema } },
      },
      304: { description: "If-None-Match names the current catalogue." },
    },
    problems: ["service_unavailable"],
  },
  async ({ request, response, context }) => {
    const release = requirePublished(await getCachedRelease(context.database));
    response.type("json").vary("Accept-Encoding");
    response.set({
      "Cache-Control": "no-cache",
      ETag: `W/"${release.bodyHash}"`,
      "X-Uncompressed-Length": release.uncompressedLength,
    });
    if (request.fresh) {
      response.sendStatus(304);
    } else if (request.acceptsEncodings("gzip")) {
      response.set("Content-Encoding", "gzip").send(release.gzipBody);
    } else {
      // Streamed, so that no request holds the uncompressed body in memory.
      const decompressor = createGunzip().end(release.gzipBody);
      response.set("Content-Length", String(release.uncompressedLength));
      response.once("close", () => decompressor.destroy());
      decompressor.once("error", (error) => response.destroy(error)).pipe(response);
    }
  },
);

export const catalogueRoutes: Route[] = [getCatalogueVersionRoute, getCatalogueRoute];
