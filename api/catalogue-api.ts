import type { AxiosInstance, AxiosRequestConfig } from "axios";
import { debounce } from "es-toolkit";
import type { z } from "zod";

import type { components } from "@/api/schema";
import type { Catalogue, CatalogueShrine, CatalogueVersion } from "@/model/catalogue";
import { forEachBatch, yieldIfDue } from "@/model/catalogue-batches";
import {
  catalogueEnvelopeSchema,
  catalogueShrineSchema,
  catalogueVersionSchema,
} from "@/model/catalogue-schema";

type Schemas = components["schemas"];

// `satisfies` ties the inputs to the generated types, so a change on the server fails the type check.
const versionSchema = catalogueVersionSchema satisfies z.ZodType<
  CatalogueVersion,
  Schemas["CatalogueVersion"]
>;
const shrineSchema = catalogueShrineSchema satisfies z.ZodType<CatalogueShrine, Schemas["Shrine"]>;

const REQUEST_TIMEOUT_MS = 15_000;
/** A slow download may take long, but fails when no byte arrives for `STALL_TIMEOUT_MS`. */
const DOWNLOAD_TIMEOUT_MS = 600_000;
const STALL_TIMEOUT_MS = 30_000;
const VALIDATION_BATCH_SIZE = 200;

/** The server answered, but its body is not a usable catalogue. */
export class InvalidCatalogueError extends Error {}

async function fetchDocument<Document>(
  http: AxiosInstance,
  config: AxiosRequestConfig,
  parseDocument: (json: unknown) => Document | Promise<Document>,
): Promise<Document> {
  // As text, because axios passes a malformed JSON body through without an error.
  const response = await http.request<string>({ ...config, responseType: "text" });
  try {
    return await parseDocument(JSON.parse(response.data));
  } catch (error) {
    throw new InvalidCatalogueError(`GET ${config.url} returned an invalid body.`, {
      cause: error,
    });
  }
}

/** Validates a `GET /catalogue` body in batches, so that the app stays responsive. */
export async function parseCatalogue(json: unknown): Promise<Catalogue> {
  await yieldIfDue();
  const envelope = catalogueEnvelopeSchema.parse(json);
  const shrinesById = new Map<string, CatalogueShrine>();
  await forEachBatch(envelope.shrines, VALIDATION_BATCH_SIZE, (batch) => {
    for (const shrine of batch.map((entry) => shrineSchema.parse(entry))) {
      if (shrinesById.has(shrine.id)) throw new Error(`Shrine id "${shrine.id}" is duplicated.`);
      shrinesById.set(shrine.id, shrine);
    }
  });
  return { ...envelope, shrines: [...shrinesById.values()] };
}

export function fetchCatalogueVersion(http: AxiosInstance): Promise<CatalogueVersion> {
  return fetchDocument(http, { url: "/catalogue/version", timeout: REQUEST_TIMEOUT_MS }, (json) =>
    versionSchema.parse(json),
  );
}

/** Returns the decompressed length, which progress events count. On Android they count nothing. */
async function fetchCatalogueLength(http: AxiosInstance): Promise<number> {
  const response = await http.head("/catalogue", { timeout: REQUEST_TIMEOUT_MS });
  return Number(response.headers["x-uncompressed-length"]);
}

export async function downloadCatalogue(
  http: AxiosInstance,
  onProgress: (fraction: number) => void,
): Promise<Catalogue> {
  const byteCount = await fetchCatalogueLength(http);
  const controller = new AbortController();
  const restartStallTimer = debounce(() => controller.abort(), STALL_TIMEOUT_MS);
  const config: AxiosRequestConfig = {
    url: "/catalogue",
    timeout: DOWNLOAD_TIMEOUT_MS,
    signal: controller.signal,
    onDownloadProgress: ({ loaded }) => {
      // axios throttles these events, so the last one can arrive after the request has ended.
      if (controller.signal.aborted) return;
      restartStallTimer();
      if (byteCount > 0) onProgress(Math.min(1, loaded / byteCount));
    },
  };
  restartStallTimer();
  try {
    return await fetchDocument(http, config, parseCatalogue);
  } finally {
    restartStallTimer.cancel();
    controller.abort();
  }
}
