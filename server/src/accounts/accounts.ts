import { eq, sql } from "drizzle-orm";
import type { AppContext } from "../context.js";
import { accounts, deletedAccounts, signInCodes } from "../database/account-tables.js";
import { runTransaction, type Database, type Transaction } from "../database/client.js";
import { ProblemError } from "../http/problem.js";
import type { Account } from "./sessions.js";

/** For a request that was authenticated just before its account was deleted. */
export function createAccountDeletedError(): ProblemError {
  return new ProblemError("unauthorized", "The account was deleted.");
}

/** Takes the next revision. The account's other writes wait until `transaction` ends. */
export async function lockAccount(transaction: Transaction, accountId: string): Promise<Account> {
  const [account] = await transaction
    .update(accounts)
    .set({ revision: sql`${accounts.revision} + 1` })
    .where(eq(accounts.id, accountId))
    .returning();
  if (!account) throw createAccountDeletedError();
  return account;
}

export async function deleteAccount(context: AppContext, accountId: string): Promise<void> {
  await runTransaction(context.database, async (transaction) => {
    const [account] = await transaction
      .delete(accounts)
      .where(eq(accounts.id, accountId))
      .returning();
    if (!account) throw createAccountDeletedError();
    await transaction.delete(signInCodes).where(eq(signInCodes.email, account.email));
    await transaction.insert(deletedAccounts).values({ id: accountId });
  });
  await context.photoDirectory.deleteAccountFiles(accountId);
}

/** Invalidates every cursor and returns the number of accounts. */
export async function rotateEpochs(database: Database): Promise<number> {
  const { rowCount } = await database.update(accounts).set({ epoch: sql`gen_random_uuid()` });
  return rowCount ?? 0;
}
