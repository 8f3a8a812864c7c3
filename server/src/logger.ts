import { pino, type DestinationStream, type Logger } from "pino";
import type { Config } from "./config.js";
import { getDriverError } from "./database/driver-error.js";

type LoggedError = Pick<NodeJS.ErrnoException, "name" | "message" | "code" | "stack"> & {
  cause?: LoggedError;
};

/**
 * Drizzle's message lists the query's parameters and PostgreSQL's `detail` repeats the row. Both can
 * hold addresses and notes, so only these fields of the driver's own error are logged.
 */
export function serializeError(error: Error): LoggedError {
  const { name, message, code, stack, cause } = getDriverError(error);
  return {
    name,
    message,
    code,
    stack,
    cause: cause instanceof Error ? serializeError(cause) : undefined,
  };
}

export function createLogger(level: Config["LOG_LEVEL"], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
