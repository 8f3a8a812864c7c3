import { and, eq, getTableName, notExists, sql, type SQL } from "drizzle-orm";
import { createAccountDeletedError } from "../accounts/accounts.js";
import { createRecordLimitError, isAtRecordLimit } from "../accounts/record-limit.js";
import type { Account } from "../accounts/sessions.js";
import type { AppContext } from "../context.js";
import { accounts } from "../database/account-tables.js";
import { prepareOnce } from "../database/prepare-once.js";
import type { RecordTable } from "../database/sync-tables.js";
import type { PhotoRow } from "../photos/photo-record.js";
import type { RecordRow } from "./format-record.js";

/** A null `content` deletes the record. */
type RecordWrite<Content> = { id: string; content: Content | null; updatedAt: string };

type RecordWriter<Content> = (
  context: AppContext,
  account: Account,
  write: RecordWrite<Content>,
) => Promise<RecordRow<Content> & { photos: PhotoRow[] }>;

/**
 * Returns a function that applies the conflict rule to `table` and returns the winning row: the
 * later `updatedAt` wins, and on a tie the stored row stays.
 */
export function createRecordWriter<Content>(
  table: RecordTable<Content>,
  photosField: SQL<PhotoRow[]> = sql`'[]'::json`,
): RecordWriter<Content> {
  const accountId = sql.placeholder("accountId");
  const id = sql.placeholder("id");
  const isTargetRow = and(eq(table.accountId, accountId), eq(table.id, id));
  const fields = {
    id: table.id,
    content: table.content,
    updatedAt: table.updatedAt,
    photos: photosField,
  };

  const getSelect = prepareOnce((database) =>
    database
      .select(fields)
      .from(table)
      .where(isTargetRow)
      .prepare(`select_${getTableName(table)}`),
  );

  // One statement locks the account, takes the next revision and writes the row.
  const getUpsert = prepareOnce((database) => {
    const isNewRecord = notExists(database.select({ id: table.id }).from(table).where(isTargetRow));
    const lockedAccount = database.$with("locked_account").as(
      database
        .update(accounts)
        .set({
          revision: sql`${accounts.revision} + 1`,
          recordCount: sql`${accounts.recordCount} + (${isNewRecord})::int`,
        })
        .where(eq(accounts.id, accountId))
        .returning({ revision: accounts.revision }),
    );
    return database
      .with(lockedAccount)
      .insert(table)
      .values({
        accountId,
        id,
        // A bare placeholder would encode null as the JSON value null.
        content: sql`${sql.placeholder("content")}`,
        updatedAt: sql.placeholder("updatedAt"),
        revision: sql`(select revision from ${lockedAccount})`,
      })
      .onConflictDoUpdate({
        target: [table.accountId, table.id],
        set: {
          content: sql`excluded.content`,
          updatedAt: sql`excluded.updated_at`,
          storedAt: sql`excluded.stored_at`,
          revision: sql`excluded.revision`,
        },
        setWhere: sql`excluded.updated_at > ${table.updatedAt}`,
      })
      .returning(fields)
      .prepare(`upsert_${getTableName(table)}`);
  });

  return async ({ database, config }, account, write) => {
    const values = { ...write, accountId: account.id, updatedAt: Date.parse(write.updatedAt) };
    if (isAtRecordLimit(account, config)) {
      const [storedRow] = await getSelect(database).execute(values);
      if (!storedRow) throw createRecordLimitError(config);
    }
    const [writtenRow] = await getUpsert(database).execute(values);
    const winningRow = writtenRow ?? (await getSelect(database).execute(values))[0];
    if (!winningRow) throw createAccountDeletedError();
    return winningRow;
  };
}
