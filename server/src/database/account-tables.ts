import { bigint, index, integer, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";

export const accounts = pgTable("accounts", {
  id: uuid("id").primaryKey().defaultRandom(),
  email: text("email").notNull().unique(),
  /** Part of every cursor. Replacing it makes the account's devices reconcile everything. */
  epoch: uuid("epoch").notNull().defaultRandom(),
  /** Every write increments it and holds this row's lock, so revisions follow commit order. */
  revision: bigint("revision", { mode: "number" }).notNull().default(0),
  /** Visits, photos and shrines ever created, tombstones included. */
  recordCount: integer("record_count").notNull().default(0),
  createdAt: timestamp("created_at", { withTimezone: true }).notNull().defaultNow(),
});

/** Accounts whose photo files may still exist. The cleanup job empties this table. */
export const deletedAccounts = pgTable("deleted_accounts", {
  id: uuid("id").primaryKey(),
  deletedAt: timestamp("deleted_at", { withTimezone: true }).notNull().defaultNow(),
});

export const sessions = pgTable(
  "sessions",
  {
    tokenHash: text("token_hash").primaryKey(),
    accountId: uuid("account_id")
      .notNull()
      .references(() => accounts.id, { onDelete: "cascade" }),
    createdAt: timestamp("created_at", { withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [index("sessions_by_account").on(table.accountId)],
);

export const signInCodes = pgTable("sign_in_codes", {
  email: text("email").primaryKey(),
  codeHash: text("code_hash").notNull(),
  salt: text("salt").notNull(),
  attemptCount: integer("attempt_count").notNull(),
  expiresAt: timestamp("expires_at", { withTimezone: true }).notNull(),
});

/** rate-limiter-flexible requires these columns in this order. `expire` is in Unix milliseconds. */
export const rateLimits = pgTable("rate_limits", {
  key: text("key").primaryKey(),
  points: integer("points").notNull().default(0),
  expire: bigint("expire", { mode: "number" }),
});
