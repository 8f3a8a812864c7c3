import { and, eq, isNotNull, type SQL } from "drizzle-orm";
import { createRecordLimitError, isAtRecordLimit } from "../accounts/record-limit.js";
import type { Account } from "../accounts/sessions.js";
import type { Config } from "../config.js";
import { accounts } from "../database/account-tables.js";
import type { Database, Transaction } from "../database/client.js";
import { photos, visits } from "../database/sync-tables.js";
import { ProblemError } from "../http/problem.js";
import type { PhotoArrangement } from "./photo-schemas.js";

export type StoredPhoto = typeof photos.$inferSelect;

function matchPhoto(accountId: string, id: string): SQL | undefined {
  return and(eq(photos.accountId, accountId), eq(photos.id, id));
}

export function matchVisit(accountId: string, id: string): SQL | undefined {
  return and(eq(visits.accountId, accountId), eq(visits.id, id));
}

export function createPhotoNotFoundError(id: string): ProblemError {
  return new ProblemError("not_found", `The account has no photo with key ${id}.`);
}

export async function findPhoto(
  transaction: Transaction,
  accountId: string,
  id: string,
): Promise<StoredPhoto | undefined> {
  const [photo] = await transaction.select().from(photos).where(matchPhoto(accountId, id));
  return photo;
}

/** Returns the file name of a photo that may be served: neither it nor its visit is deleted. */
export async function findServedFileName(
  database: Database,
  accountId: string,
  id: string,
): Promise<string | undefined> {
  const [photo] = await database
    .select({ fileName: photos.fileName })
    .from(photos)
    .innerJoin(visits, and(eq(visits.accountId, photos.accountId), eq(visits.id, photos.visitId)))
    .where(and(matchPhoto(accountId, id), isNotNull(visits.content)));
  return photo?.fileName ?? undefined;
}

/** Photos are pulled inside their visit, so a photo's change raises the visit's revision. */
async function raiseVisitRevision(
  transaction: Transaction,
  account: Account,
  visitId: string,
): Promise<void> {
  await transaction
    .update(visits)
    .set({ revision: account.revision })
    .where(matchVisit(account.id, visitId));
}

/** `account` must be locked by `transaction`. */
export async function insertPhoto(
  transaction: Transaction,
  account: Account,
  config: Config,
  photo: Omit<typeof photos.$inferInsert, "accountId">,
): Promise<void> {
  if (isAtRecordLimit(account, config)) throw createRecordLimitError(config);
  await transaction.insert(photos).values({ ...photo, accountId: account.id });
  await transaction
    .update(accounts)
    .set({ recordCount: account.recordCount + 1 })
    .where(eq(accounts.id, account.id));
  await raiseVisitRevision(transaction, account, photo.visitId);
}

/** `account` must be locked by `transaction`. */
export async function updatePhoto(
  transaction: Transaction,
  account: Account,
  photo: StoredPhoto,
  changes: Partial<StoredPhoto>,
): Promise<StoredPhoto> {
  await transaction.update(photos).set(changes).where(matchPhoto(account.id, photo.id));
  await raiseVisitRevision(transaction, account, photo.visitId);
  return { ...photo, ...changes };
}

/** Applies `arrangement` if it is newer than that of a live `photo`, and returns the winner. */
export async function applyArrangement(
  transaction: Transaction,
  account: Account,
  photo: StoredPhoto,
  { sortOrder, isGoshuin, ...arrangement }: PhotoArrangement,
): Promise<StoredPhoto> {
  const updatedAt = Date.parse(arrangement.updatedAt);
  if (photo.fileName === null || updatedAt <= photo.updatedAt) return photo;
  return updatePhoto(transaction, account, photo, { sortOrder, isGoshuin, updatedAt });
}
