import { randomBytes } from "node:crypto";
import DataLoader from "dataloader";
import { eq, sql } from "drizzle-orm";
import type { Request } from "express";
import { accounts, sessions } from "../database/account-tables.js";
import type { Database, Transaction } from "../database/client.js";
import { prepareOnce } from "../database/prepare-once.js";
import { ProblemError } from "../http/problem.js";
import { hashText } from "./hash-text.js";

/** The signed-in account, as it was when the request arrived. */
export type Account = Pick<
  typeof accounts.$inferSelect,
  "id" | "epoch" | "revision" | "recordCount"
>;

export type Session = { token: string; subject: string };

/**
 * Requests that arrive in the same turn of the event loop share one query. Nothing is cached, so a
 * sign-out takes effect at once in every process.
 */
const getAccountLoader = prepareOnce((database) => {
  const { id, epoch, revision, recordCount } = accounts;
  const statement = database
    .select({ tokenHash: sessions.tokenHash, id, epoch, revision, recordCount })
    .from(sessions)
    .innerJoin(accounts, eq(accounts.id, sessions.accountId))
    .where(sql`${sessions.tokenHash} = any(${sql.placeholder("tokenHashes")})`)
    .prepare("select_session_account");

  async function loadAccounts(tokenHashes: readonly string[]): Promise<(Account | undefined)[]> {
    const rows = await statement.execute({ tokenHashes });
    const accountsByTokenHash = new Map(rows.map((row) => [row.tokenHash, row]));
    return tokenHashes.map((tokenHash) => accountsByTokenHash.get(tokenHash));
  }
  return new DataLoader(loadAccounts, { cache: false, batchScheduleFn: setImmediate });
});

function getTokenHash(request: Request): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
  if (!token) throw new ProblemError("unauthorized", "Send an `Authorization: Bearer` header.");
  return hashText(token);
}

export async function authenticateRequest(database: Database, request: Request): Promise<Account> {
  const account = await getAccountLoader(database).load(getTokenHash(request));
  if (!account) throw new ProblemError("unauthorized", "The token matches no session.");
  return account;
}

/** Starts a session for `email`, creating its account on the first sign-in. */
export async function createSession(transaction: Transaction, email: string): Promise<Session> {
  const [account] = await transaction
    .insert(accounts)
    .values({ email })
    .onConflictDoUpdate({ target: accounts.email, set: { email } })
    .returning({ id: accounts.id });
  if (!account) throw new Error("The account upsert returned no row.");
  const token = randomBytes(32).toString("base64url");
  await transaction.insert(sessions).values({ tokenHash: hashText(token), accountId: account.id });
  return { token, subject: account.id };
}

export async function deleteSession(database: Database, request: Request): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, getTokenHash(request)));
}
