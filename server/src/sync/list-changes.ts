import { and, eq, gt, sql, type SQL } from "drizzle-orm";
import { unionAll } from "drizzle-orm/pg-core";
import type { Account } from "../accounts/sessions.js";
import type { Database } from "../database/client.js";
import { prepareOnce } from "../database/prepare-once.js";
import { customShrines, savedShrines, visits, type RecordTable } from "../database/sync-tables.js";
import { visitPhotosField, type PhotoRow } from "../photos/photo-record.js";
import { formatCursor, parseCursor } from "./cursor.js";
import {
  formatCustomShrine,
  formatSavedShrine,
  formatVisit,
  type RecordRow,
} from "./format-record.js";
import type {
  ChangePage,
  CustomShrineContent,
  SavedShrineContent,
  VisitContent,
} from "./record-schemas.js";

export const PAGE_SIZE = 200;

type ChangeRow = { revision: number; photos: PhotoRow[] } & (
  | ({ kind: "visit" } & RecordRow<VisitContent>)
  | ({ kind: "savedShrine" } & RecordRow<SavedShrineContent>)
  | ({ kind: "customShrine" } & RecordRow<CustomShrineContent>)
);

// One statement reads the three tables from one snapshot, so no revision can fall between them.
const getChangesStatement = prepareOnce((database) => {
  const noPhotos = sql`'[]'::json`;
  // eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers it.
  function selectChanges(kind: ChangeRow["kind"], table: RecordTable<unknown>, photos: SQL) {
    const { id, content, updatedAt, revision } = table;
    return database
      .select({ kind: sql.raw(`'${kind}'`), id, content, updatedAt, revision, photos })
      .from(table)
      .where(
        and(
          eq(table.accountId, sql.placeholder("accountId")),
          gt(revision, sql.placeholder("since")),
        ),
      )
      .orderBy(revision)
      .limit(PAGE_SIZE);
  }
  const changes = unionAll(
    selectChanges("visit", visits, visitPhotosField),
    selectChanges("savedShrine", savedShrines, noPhotos),
    selectChanges("customShrine", customShrines, noPhotos),
  );
  return changes
    .orderBy(sql`revision`)
    .limit(PAGE_SIZE)
    .prepare("list_changes");
});

/** Returns the next page of records that changed after `cursor`, or from the start without one. */
export async function listChanges(
  database: Database,
  account: Account,
  cursor: string | undefined,
): Promise<ChangePage> {
  const since = cursor ? parseCursor(account, cursor) : 0;
  const rows =
    since === account.revision
      ? []
      : ((await getChangesStatement(database).execute({
          accountId: account.id,
          since,
        })) as ChangeRow[]);
  const lastRevision = rows.at(-1)?.revision ?? since;
  const hasMore = rows.length === PAGE_SIZE;
  return {
    visits: rows.filter((row) => row.kind === "visit").map(formatVisit),
    savedShrines: rows.filter((row) => row.kind === "savedShrine").map(formatSavedShrine),
    customShrines: rows.filter((row) => row.kind === "customShrine").map(formatCustomShrine),
    // A losing write takes a revision and leaves no row. The last page skips past those.
    cursor: formatCursor(
      account,
      hasMore ? lastRevision : Math.max(lastRevision, account.revision),
    ),
    hasMore,
  };
}
