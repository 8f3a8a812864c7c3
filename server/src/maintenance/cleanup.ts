import { and, eq, inArray, isNotNull, isNull, lt, sql } from "drizzle-orm";
import type { AppContext } from "../context.js";
import { accounts, deletedAccounts, rateLimits, signInCodes } from "../database/account-tables.js";
import { runTransaction, type Database } from "../database/client.js";
import { photos, visits } from "../database/sync-tables.js";
import { iterateAccountIds } from "./iterate-account-ids.js";

const DELETED_VISIT_RETENTION_DAYS = 30;
/** Longer than the request timeout, because an upload's file exists before its row does. */
const UPLOAD_GRACE_PERIOD_MS = 60 * 60 * 1000;

async function deleteExpiredRows(database: Database): Promise<void> {
  await database.delete(signInCodes).where(lt(signInCodes.expiresAt, sql`now()`));
  await database.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}

/** Leaves no photo tombstones, so a device that revives the visit uploads its copies again. */
async function purgePhotosOfDeletedVisits(database: Database): Promise<void> {
  const isPurgeable = and(
    isNotNull(photos.fileName),
    inArray(
      sql`(${photos.accountId}, ${photos.visitId})`,
      database
        .select({ accountId: visits.accountId, id: visits.id })
        .from(visits)
        .where(
          and(
            isNull(visits.content),
            lt(
              visits.storedAt,
              sql`now() - make_interval(days => ${DELETED_VISIT_RETENTION_DAYS})`,
            ),
          ),
        ),
    ),
  );
  const owners = await database
    .selectDistinct({ id: photos.accountId })
    .from(photos)
    .where(isPurgeable);
  for (const { id } of owners) {
    await runTransaction(database, async (transaction) => {
      // The lock keeps a visit from being revived between the check and the deletion.
      await transaction.select().from(accounts).where(eq(accounts.id, id)).for("update");
      await transaction.delete(photos).where(and(eq(photos.accountId, id), isPurgeable));
    });
  }
}

async function deleteFilesOfDeletedAccounts({
  database,
  photoDirectory,
}: AppContext): Promise<void> {
  for (const { id, deletedAt } of await database.select().from(deletedAccounts)) {
    const isDeleted = await photoDirectory.deleteAccountFiles(id);
    if (isDeleted && Date.now() - deletedAt.getTime() > UPLOAD_GRACE_PERIOD_MS) {
      await database.delete(deletedAccounts).where(eq(deletedAccounts.id, id));
    }
  }
}

async function deleteUnreferencedFiles(
  { database, photoDirectory }: AppContext,
  accountId: string,
): Promise<void> {
  const latestDeletableTime = Date.now() - UPLOAD_GRACE_PERIOD_MS;
  const fileNames = await photoDirectory.listFileNames(accountId);
  if (fileNames.length === 0) return;
  const rows = await database
    .select({ fileName: photos.fileName })
    .from(photos)
    .where(eq(photos.accountId, accountId));
  const referencedFileNames = new Set(rows.map((row) => row.fileName));
  for (const fileName of fileNames.filter((name) => !referencedFileNames.has(name))) {
    const modificationTime = await photoDirectory.getModificationTime({ accountId, fileName });
    if (modificationTime !== undefined && modificationTime < latestDeletableTime) {
      await photoDirectory.deleteFile({ accountId, fileName });
    }
  }
}

/**
 * Safe to run in several processes at once. It touches only the directories of accounts that the
 * database knows, so a server started on an empty database deletes no photo.
 */
export async function runCleanup(context: AppContext, signal?: AbortSignal): Promise<void> {
  await deleteExpiredRows(context.database);
  await purgePhotosOfDeletedVisits(context.database);
  await deleteFilesOfDeletedAccounts(context);
  for await (const accountId of iterateAccountIds(context.database)) {
    if (signal?.aborted) return;
    await deleteUnreferencedFiles(context, accountId);
  }
}
