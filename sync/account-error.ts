import { ApiError } from "@/api/api-error";

type AccountErrorCode =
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

function getErrorCode({ kind, code, status }: ApiError): AccountErrorCode | undefined {
  if (kind === "unauthorized") return "sessionExpired";
  if (status === 429) return "rateLimited";
  if (code === "mail_failed") return "mailFailed";
  return code === "invalid_code" ? "invalidCode" : undefined;
}

/** Converts a failure of `request`. A 400 with no code of its own becomes `invalidInputCode`. */
export async function convertAccountErrors<Result>(
  request: Promise<Result>,
  invalidInputCode: AccountErrorCode = "unreachable",
): Promise<Result> {
  try {
    return await request;
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const code = getErrorCode(error) ?? (error.status === 400 ? invalidInputCode : "unreachable");
    throw new AccountError(code, error.retryAfterSeconds);
  }
}
