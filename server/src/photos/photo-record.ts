import { and, eq, sql } from "drizzle-orm";
import { QueryBuilder } from "drizzle-orm/pg-core";
import { photos, visits } from "../database/sync-tables.js";
import type { PhotoRecord } from "./photo-schemas.js";

const recordColumns = {
  id: photos.id,
  visitId: photos.visitId,
  fileName: photos.fileName,
  width: photos.width,
  height: photos.height,
  takenAt: photos.takenAt,
  sortOrder: photos.sortOrder,
  isGoshuin: photos.isGoshuin,
  updatedAt: photos.updatedAt,
};

export type PhotoRow = Pick<typeof photos.$inferSelect, keyof typeof recordColumns>;

const photoObject = sql`json_build_object(${sql.join(
  Object.entries(recordColumns).map(([key, column]) => sql`${sql.raw(`'${key}'`)}, ${column}`),
  sql`, `,
)})`;

/** A subquery for the photos of the enclosing query's visit, which saves a round trip. */
export const visitPhotosField = sql<PhotoRow[]>`${new QueryBuilder()
  .select({
    photos: sql`coalesce(json_agg(${photoObject} order by ${photos.sortOrder}, ${photos.id}), '[]')`,
  })
  .from(photos)
  .where(and(eq(photos.accountId, visits.accountId), eq(photos.visitId, visits.id)))}`;

export function formatPhoto(row: PhotoRow): PhotoRecord {
  const { id, visitId, width, height, takenAt, sortOrder, isGoshuin } = row;
  if (row.fileName === null) return { id, visitId, deleted: true };
  const updatedAt = new Date(row.updatedAt).toISOString();
  const metadata = { width, height, takenAt, sortOrder, isGoshuin, updatedAt };
  return { id, visitId, deleted: false, remoteKey: id, ...metadata };
}
