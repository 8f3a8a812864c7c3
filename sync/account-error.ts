export type AccountErrorCode =
  "invalidEmail" | "invalidCode" | "rateLimited" | "mailFailed" | "sessionExpired" | "unreachable";

/** A failure of signing in or of deleting the account, in a form that a screen can put in words. */
export class AccountError extends Error {
  readonly code: AccountErrorCode;
  /** Set for "rateLimited". */
  readonly retryAfterSeconds: number | null;

  constructor(code: AccountErrorCode, retryAfterSeconds: number | null = null) {
    super(`The account request failed with code ${code}.`);
    this.name = "AccountError";
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
