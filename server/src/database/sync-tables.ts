import {
  bigint,
  boolean,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";
import type {
  CustomShrineContent,
  SavedShrineContent,
  VisitContent,
} from "../sync/record-schemas.js";
import { accounts } from "./account-tables.js";

/** Visits, saved shrines and custom shrines sync by one rule, so their tables share one shape. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers it.
function defineRecordTable<Content>(name: string) {
  return pgTable(
    name,
    {
      accountId: uuid("account_id")
        .notNull()
        .references(() => accounts.id, { onDelete: "cascade" }),
      id: text("id").notNull(),
      /** Null in a tombstone. Unlike jsonb and text, json stores NUL and lone surrogates. */
      content: json("content").$type<Content>(),
      /** The device's stamp in Unix milliseconds, which decides conflicts. */
      updatedAt: bigint("updated_at", { mode: "number" }).notNull(),
      /** The server's time of the winning write, which starts a tombstone's retention period. */
      storedAt: timestamp("stored_at", { withTimezone: true }).notNull().defaultNow(),
      revision: bigint("revision", { mode: "number" }).notNull(),
    },
    (table) => [
      primaryKey({ columns: [table.accountId, table.id] }),
      index(`${name}_by_revision`).on(table.accountId, table.revision),
    ],
  );
}

export type RecordTable<Content> = ReturnType<typeof defineRecordTable<Content>>;

export const visits = defineRecordTable<VisitContent>("visits");

export const savedShrines = defineRecordTable<SavedShrineContent>("saved_shrines");

export const customShrines = defineRecordTable<CustomShrineContent>("custom_shrines");

/** `visitId` has no foreign key, because a photo's tombstone can arrive before its visit. */
export const photos = pgTable(
  "photos",
  {
    accountId: uuid("account_id")
      .notNull()
      .references(() => accounts.id, { onDelete: "cascade" }),
    id: uuid("id").notNull(),
    visitId: text("visit_id").notNull(),
    /** Null in a tombstone, whose remaining columns hold their defaults. */
    fileName: text("file_name"),
    byteCount: integer("byte_count").notNull().default(0),
    width: integer("width").notNull().default(0),
    height: integer("height").notNull().default(0),
    takenAt: text("taken_at"),
    sortOrder: integer("sort_order").notNull().default(0),
    isGoshuin: boolean("is_goshuin").notNull().default(false),
    /** The device's stamp of `sortOrder` and `isGoshuin`, in Unix milliseconds. */
    updatedAt: bigint("updated_at", { mode: "number" }).notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.id] }),
    index("photos_by_visit").on(table.accountId, table.visitId),
  ],
);
