import { randomBytes, randomInt, scrypt } from "node:crypto";
import { promisify } from "node:util";
import { and, eq, gt, lt, sql } from "drizzle-orm";
import type { AppContext } from "../context.js";
import { signInCodes } from "../database/account-tables.js";
import { runTransaction, type Database } from "../database/client.js";
import { ProblemError } from "../http/problem.js";
import { composeCodeMail, type Language } from "./code-mail.js";
import { createSession, type Session } from "./sessions.js";

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

const deriveKey = promisify<string, string, number, Buffer>(scrypt);

/** There are only a million codes, so a fast hash would hide nothing from a reader of the table. */
async function hashCode(code: string, salt: string): Promise<string> {
  return (await deriveKey(code, salt, 32)).toString("base64url");
}

function createInvalidCodeError(): ProblemError {
  return new ProblemError("invalid_code", "Check the code, or request a new one.");
}

/** Mails a new code. It replaces the previous one only after the SMTP server has accepted it. */
export async function sendCode(
  context: AppContext,
  email: string,
  language: Language,
): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, "0");
  const salt = randomBytes(16).toString("base64url");
  const codeHash = await hashCode(code, salt);
  await context.mailer.sendMail(email, composeCodeMail(code, CODE_LIFETIME_MINUTES, language));

  const expiresAt = sql`now() + make_interval(mins => ${CODE_LIFETIME_MINUTES})`;
  const values = { codeHash, salt, attemptCount: 0, expiresAt };
  await context.database
    .insert(signInCodes)
    .values({ email, ...values })
    .onConflictDoUpdate({ target: signInCodes.email, set: values });
}

export async function redeemCode(
  database: Database,
  email: string,
  code: string,
): Promise<Session> {
  // The attempt is counted before the comparison, so concurrent guesses share the limit.
  const [storedCode] = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.email, email),
        lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(signInCodes.expiresAt, sql`now()`),
      ),
    )
    .returning({ salt: signInCodes.salt });
  if (!storedCode) throw createInvalidCodeError();

  const codeHash = await hashCode(code, storedCode.salt);
  return runTransaction(database, async (transaction) => {
    const { rowCount } = await transaction
      .delete(signInCodes)
      .where(and(eq(signInCodes.email, email), eq(signInCodes.codeHash, codeHash)));
    if (rowCount === 0) throw createInvalidCodeError();
    return createSession(transaction, email);
  });
}
