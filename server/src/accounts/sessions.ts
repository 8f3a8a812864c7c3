import { randomBytes } from "node:crypto";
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

const getAccountStatement = prepareOnce((database) => {
  const { id, epoch, revision, recordCount } = accounts;
  return database
    .select({ id, epoch, revision, recordCount })
    .from(sessions)
    .innerJoin(accounts, eq(accounts.id, sessions.accountId))
    .where(eq(sessions.tokenHash, sql.placeholder("tokenHash")))
    .prepare("select_session_account");
});

function getTokenHash(request: Request): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
  if (!token) throw new ProblemError("unauthorized", "Send an `Authorization: Bearer` header.");
  return hashText(token);
}

export async function authenticateRequest(database: Database, request: Request): Promise<Account> {
  const [account] = await getAccountStatement(database).execute({
    tokenHash: getTokenHash(request),
  });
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
