import { DrizzleQueryError } from "drizzle-orm";

/** Socket errors, and the SQLSTATEs of connection, resource, timeout and shutdown failures. */
const UNAVAILABLE_CODE = /^(ECONN|ETIMEDOUT|EPIPE|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|08|25P03|53|57)/;
/** pg gives these errors no code. */
const UNAVAILABLE_MESSAGE =
  /^Connection terminated|^timeout exceeded|^Query read timeout|is not queryable$/;

/** Returns the error of pg that Drizzle wrapped, or `error` itself. */
export function getDriverError(error: Error): NodeJS.ErrnoException {
  return error instanceof DrizzleQueryError && error.cause ? error.cause : error;
}

export function isDatabaseUnavailable(error: Error): boolean {
  const { code = "", message } = getDriverError(error);
  return UNAVAILABLE_CODE.test(code) || UNAVAILABLE_MESSAGE.test(message);
}
