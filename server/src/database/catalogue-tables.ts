import { customType, integer, jsonb, pgTable, text, timestamp } from "drizzle-orm/pg-core";

const bytea = customType<{ data: Buffer }>({ dataType: () => "bytea" });

/** Holds one row, the release being served. Publishing replaces it in a transaction. */
export const catalogueReleases = pgTable("catalogue_releases", {
  version: text("version").primaryKey(),
  kind: text("kind", { enum: ["featured", "national"] }).notNull(),
  bodyHash: text("body_hash").notNull(),
  gzipBody: bytea("gzip_body").notNull(),
  uncompressedLength: integer("uncompressed_length").notNull(),
  /** Records per source file, which the next import compares to detect a shrunken source. */
  sourceRecordCounts: jsonb("source_record_counts").$type<Record<string, number>>().notNull(),
  publishedAt: timestamp("published_at", { withTimezone: true }).notNull(),
});

/** Rows are never deleted, so a record that leaves a source and returns gets its shrine id back. */
export const shrineSourceIds = pgTable("shrine_source_ids", {
  sourceId: text("source_id").primaryKey(),
  shrineId: text("shrine_id").notNull(),
});
