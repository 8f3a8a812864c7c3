import { sql } from "drizzle-orm";
import { integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { SessionState, SyncFailureCause } from "@/model/sync";
import type { ShrineSnapshot, SyncState, VisitTag } from "@/model/visit";

/** A row with `deleted` set is a tombstone, which only sync and import read. */
const syncColumns = {
  updatedAt: integer("updated_at").notNull(),
  deleted: integer("deleted", { mode: "boolean" }).notNull(),
  syncState: text("sync_state").$type<SyncState>().notNull(),
  failureCause: text("failure_cause").$type<SyncFailureCause>(),
};

export const visits = sqliteTable("visits", {
  id: text("id").primaryKey(),
  shrineId: text("shrine_id").notNull(),
  shrineSnapshot: text("shrine_snapshot", { mode: "json" }).$type<ShrineSnapshot>().notNull(),
  visitDate: text("visit_date").notNull(),
  rating: integer("rating").notNull(),
  notes: text("notes").notNull(),
  tags: text("tags", { mode: "json" }).$type<VisitTag[]>().notNull(),
  createdAt: integer("created_at").notNull(),
  ...syncColumns,
});

/** A live photo always belongs to a live visit. The display order is `sortIndex`, then `id`. */
export const photos = sqliteTable("photos", {
  id: text("id").primaryKey(),
  visitId: text("visit_id").notNull(),
  sortIndex: integer("sort_index").notNull(),
  width: integer("width").notNull(),
  height: integer("height").notNull(),
  takenAt: text("taken_at"),
  isGoshuin: integer("is_goshuin", { mode: "boolean" }).notNull(),
  hasLocalFile: integer("has_local_file", { mode: "boolean" }).notNull(),
  /** Null until the server is known to hold the photo's bytes. */
  remoteKey: text("remote_key"),
  ...syncColumns,
});

/** The wish list. `id` is the shrine's id. */
export const savedShrines = sqliteTable("saved_shrines", {
  id: text("shrine_id").primaryKey(),
  ...syncColumns,
});

export const customShrines = sqliteTable("custom_shrines", {
  id: text("id").primaryKey(),
  name: text("name").notNull(),
  prefectureCode: integer("prefecture_code").notNull(),
  lat: real("lat").notNull(),
  lng: real("lng").notNull(),
  ...syncColumns,
});

/** At most one row: the account that the local data belongs to. It outlives the session. */
export const accounts = sqliteTable("accounts", {
  id: integer("id").primaryKey().default(1),
  subject: text("subject").notNull(),
  email: text("email").notNull(),
  signedInAt: integer("signed_in_at").notNull(),
  sessionState: text("session_state").$type<SessionState>().notNull(),
  cursor: text("cursor"),
  lastBackupAt: integer("last_backup_at"),
});

/** At most one row: the unsaved editor. Files of `photoIds` are safe from clean-up. */
export const visitDrafts = sqliteTable("visit_drafts", {
  id: integer("id").primaryKey().default(1),
  draft: text("draft", { mode: "json" }).notNull(),
  photoIds: text("photo_ids", { mode: "json" }).$type<string[]>().notNull(),
});

export const SYNCED_TABLES = [visits, photos, savedShrines, customShrines] as const;

export type SyncedTable = (typeof SYNCED_TABLES)[number];
export type VisitRow = typeof visits.$inferSelect;
export type PhotoRow = typeof photos.$inferSelect;
export type SavedShrineRow = typeof savedShrines.$inferSelect;
export type CustomShrineRow = typeof customShrines.$inferSelect;
export type AccountRow = typeof accounts.$inferSelect;

// The partial indexes match these conditions, which hold a literal and no bound parameter.
export const isLiveVisit = sql`${visits.deleted} = 0`;
export const isLivePhoto = sql`${photos.deleted} = 0`;
export const isLiveGoshuinPhoto = sql`${photos.deleted} = 0 and ${photos.isGoshuin} = 1`;
