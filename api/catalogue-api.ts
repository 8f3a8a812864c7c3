import type { AxiosInstance, AxiosRequestConfig } from "axios";

import type { Catalogue, CatalogueShrine, CatalogueVersion } from "@/model/catalogue";
import { forEachBatch, yieldIfDue } from "@/model/catalogue-batches";
import {
  catalogueEnvelopeSchema,
  catalogueShrineSchema,
  catalogueVersionSchema,
} from "@/model/catalogue-schema";

const VERSION_TIMEOUT_MS = 15_000;
/** Allows the compressed national catalogue to arrive at about 100 kbit/s. */
const DOWNLOAD_TIMEOUT_MS = 300_000;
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
    for (const shrine of batch.map((entry) => catalogueShrineSchema.parse(entry))) {
      if (shrinesById.has(shrine.id)) throw new Error(`Shrine id "${shrine.id}" is duplicated.`);
      shrinesById.set(shrine.id, shrine);
    }
  });
  return { ...envelope, shrines: [...shrinesById.values()] };
}

export function fetchCatalogueVersion(http: AxiosInstance): Promise<CatalogueVersion> {
  return fetchDocument(http, { url: "/catalogue/version", timeout: VERSION_TIMEOUT_MS }, (json) =>
    catalogueVersionSchema.parse(json),
  );
}

/** Returns the body's decompressed length: progress events count decompressed bytes. */
async function fetchCatalogueLength(http: AxiosInstance): Promise<number> {
  const response = await http.head("/catalogue", { timeout: VERSION_TIMEOUT_MS });
  return Number(response.headers["x-uncompressed-length"]);
}

export async function downloadCatalogue(
  http: AxiosInstance,
  onProgress: (fraction: number) => void,
): Promise<Catalogue> {
  const byteCount = await fetchCatalogueLength(http);
  const config: AxiosRequestConfig = {
    url: "/catalogue",
    timeout: DOWNLOAD_TIMEOUT_MS,
    onDownloadProgress: ({ loaded }) => {
      if (byteCount > 0) onProgress(Math.min(1, loaded / byteCount));
    },
  };
  return fetchDocument(http, config, parseCatalogue);
}
