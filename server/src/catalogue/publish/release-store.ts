import { createHash } from "node:crypto";
import { promisify } from "node:util";
import { constants, gunzip, gzip } from "node:zlib";
import { sql } from "drizzle-orm";
import { catalogueReleases, shrineSourceIds } from "../../database/catalogue-tables.js";
import type { Database, Transaction } from "../../database/client.js";
import type { Catalogue } from "../catalogue-schema.js";

export type StoredRelease = typeof catalogueReleases.$inferSelect;

type ReleaseSummary = Pick<StoredRelease, "version" | "kind" | "bodyHash">;

/** PostgreSQL allows 65,535 parameters in a statement. */
const INSERT_BATCH_SIZE = 10_000;

export async function getReleaseSummary(database: Database): Promise<ReleaseSummary | undefined> {
  const { version, kind, bodyHash } = catalogueReleases;
  const [summary] = await database.select({ version, kind, bodyHash }).from(catalogueReleases);
  return summary;
}

export async function getRelease(
  database: Database | Transaction,
): Promise<StoredRelease | undefined> {
  const [release] = await database.select().from(catalogueReleases);
  return release;
}

/** Makes other publishers wait until `transaction` ends. Readers are not blocked. */
export async function lockRelease(transaction: Transaction): Promise<StoredRelease | undefined> {
  await transaction.execute(sql`lock table ${catalogueReleases} in exclusive mode`);
  return getRelease(transaction);
}

export async function decodeRelease(release: StoredRelease): Promise<Catalogue> {
  const body = await promisify(gunzip)(release.gzipBody);
  return JSON.parse(body.toString()) as Catalogue;
}

export async function replaceRelease(
  transaction: Transaction,
  catalogue: Catalogue,
  sourceRecordCounts: StoredRelease["sourceRecordCounts"],
): Promise<void> {
  const body = Buffer.from(JSON.stringify(catalogue));
  const gzipBody = await promisify(gzip)(body, { level: constants.Z_BEST_COMPRESSION });
  await transaction.delete(catalogueReleases);
  await transaction.insert(catalogueReleases).values({
    version: catalogue.version,
    kind: catalogue.kind,
    bodyHash: createHash("sha256").update(body).digest("base64url"),
    gzipBody,
    uncompressedLength: body.length,
    sourceRecordCounts,
    publishedAt: new Date(),
  });
}

export async function getShrineIdsBySourceId(
  transaction: Transaction,
): Promise<Map<string, string>> {
  const rows = await transaction.select().from(shrineSourceIds);
  return new Map(rows.map((row) => [row.sourceId, row.shrineId]));
}

export async function saveShrineIdsBySourceId(
  transaction: Transaction,
  shrineIdsBySourceId: Map<string, string>,
): Promise<void> {
  const rows = [...shrineIdsBySourceId].map(([sourceId, shrineId]) => ({ sourceId, shrineId }));
  for (let start = 0; start < rows.length; start += INSERT_BATCH_SIZE) {
    await transaction
      .insert(shrineSourceIds)
      .values(rows.slice(start, start + INSERT_BATCH_SIZE))
      .onConflictDoUpdate({
        target: shrineSourceIds.sourceId,
        set: { shrineId: sql`excluded.${sql.identifier(shrineSourceIds.shrineId.name)}` },
      });
  }
}
