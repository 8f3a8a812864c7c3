import { attempt, sumBy } from "es-toolkit";
import { z } from "zod";

import { ArchiveError, assertWithinLimit } from "@/model/archive/archive-error";
import {
  FORMAT_NAME,
  FORMAT_VERSION,
  MANIFEST_PATH,
  MAX_MANIFEST_BYTE_COUNT,
  MAX_RECORD_COUNT,
} from "@/model/archive/archive-format";
import {
  type ArchivedCustomShrine,
  type ArchivedPhoto,
  type ArchivedSavedShrine,
  type ArchivedVisit,
  customShrineSchema,
  instantSchema,
  savedShrineSchema,
  visitSchema,
} from "@/model/archive/record-schemas";

/** Instants are milliseconds since the Unix epoch here, and ISO 8601 text in the file. */
export type Manifest = {
  exportedAt: number;
  visits: ArchivedVisit[];
  savedShrines: ArchivedSavedShrine[];
  customShrines: ArchivedCustomShrine[];
};

const INSTANT_KEYS = ["exportedAt", "createdAt", "updatedAt"];
const MAX_UTC_OFFSET_MS = 14 * 60 * 60 * 1000;

const formatSchema = z.object({ format: z.literal(FORMAT_NAME) });
const versionSchema = z.object({ version: z.int().min(1) });
const outlineSchema = z.object({
  exportedAt: instantSchema,
  visits: z.array(z.unknown()),
  savedShrines: z.array(z.unknown()),
  customShrines: z.array(z.unknown()),
});

export function listManifestPhotos(manifest: Manifest): ArchivedPhoto[] {
  return manifest.visits.flatMap((visit) => visit.photos);
}

function assertRecordCount(recordGroups: unknown[][]): void {
  const recordCount = sumBy(recordGroups, (records) => records.length);
  assertWithinLimit("The record count", recordCount, MAX_RECORD_COUNT);
}

function groupRecordsByKind(manifest: Manifest): { id: string }[][] {
  const { visits, savedShrines, customShrines } = manifest;
  return [visits, listManifestPhotos(manifest), savedShrines, customShrines];
}

/** Throws "tooLarge" instead of returning a manifest that an import would refuse for its size. */
export function encodeManifest(manifest: Manifest): Uint8Array {
  assertRecordCount(groupRecordsByKind(manifest));
  const text = JSON.stringify(
    { format: FORMAT_NAME, version: FORMAT_VERSION, ...manifest },
    (key, value) => (INSTANT_KEYS.includes(key) ? new Date(value).toISOString() : value),
    2,
  );
  const bytes = new TextEncoder().encode(text);
  assertWithinLimit(`The size of ${MANIFEST_PATH}`, bytes.length, MAX_MANIFEST_BYTE_COUNT);
  return bytes;
}

function parseValue<Value>(schema: z.ZodType<Value>, value: unknown, path: PropertyKey[]): Value {
  const { data, error } = schema.safeParse(value);
  if (!error) return data;
  const location = z.core.toDotPath([...path, ...(error.issues[0]?.path ?? [])]);
  throw new ArchiveError("invalid", `${location}: ${error.issues[0]?.message}`, location);
}

/** Stops at the first invalid record. */
function parseRecords<Item>(schema: z.ZodType<Item>, values: unknown[], listName: string): Item[] {
  return values.map((value, index) => parseValue(schema, value, [listName, index]));
}

function assertUniqueIds(records: { id: string }[]): void {
  const ids = new Set<string>();
  for (const { id } of records) {
    if (ids.has(id)) throw new ArchiveError("invalid", `The id ${id} occurs twice.`, id);
    ids.add(id);
  }
}

/** Throws an `ArchiveError`. A visit may be dated up to `now` in the earliest time zone. */
export function decodeManifest(bytes: Uint8Array, now: number): Manifest {
  const [syntaxError, json] = attempt((): unknown =>
    JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes)),
  );
  if (syntaxError) throw new ArchiveError("damaged", String(syntaxError), MANIFEST_PATH);
  if (!formatSchema.safeParse(json).success) {
    throw new ArchiveError("foreign", `\`format\` is not "${FORMAT_NAME}".`);
  }
  const { version } = parseValue(versionSchema, json, []);
  if (version > FORMAT_VERSION) {
    throw new ArchiveError("newer", `\`version\` is ${version}, over ${FORMAT_VERSION}.`);
  }

  const { exportedAt, visits, savedShrines, customShrines } = parseValue(outlineSchema, json, []);
  assertRecordCount([visits, savedShrines, customShrines]);
  const latestDate = new Date(now + MAX_UTC_OFFSET_MS).toISOString().slice(0, "YYYY-MM-DD".length);
  const pastVisitSchema = visitSchema.refine((visit) => visit.visitDate <= latestDate, {
    path: ["visitDate"],
    error: `Expected a date up to ${latestDate}`,
  });
  const manifest = {
    exportedAt,
    visits: parseRecords(pastVisitSchema, visits, "visits"),
    savedShrines: parseRecords(savedShrineSchema, savedShrines, "savedShrines"),
    customShrines: parseRecords(customShrineSchema, customShrines, "customShrines"),
  };
  const recordGroups = groupRecordsByKind(manifest);
  assertRecordCount(recordGroups);
  recordGroups.forEach(assertUniqueIds);
  return manifest;
}
