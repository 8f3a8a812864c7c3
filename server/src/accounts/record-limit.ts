import type { Config } from "../config.js";
import { ProblemError } from "../http/problem.js";

/** At the limit, an account can still edit and delete the records that it has. */
export function isAtRecordLimit(account: { recordCount: number }, config: Config): boolean {
  return account.recordCount >= config.ACCOUNT_RECORD_LIMIT;
}

export function createRecordLimitError(config: Config): ProblemError {
  return new ProblemError(
    "storage_limit_exceeded",
    `An account holds at most ${config.ACCOUNT_RECORD_LIMIT} visits, photos and shrines.`,
  );
}
