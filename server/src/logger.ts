import { DrizzleQueryError } from "drizzle-orm";
import { pino, stdSerializers, type DestinationStream, type Logger } from "pino";
import type { Config } from "./config.js";

type LoggedError = { type: string; message: string; code?: unknown; stack?: string };

/**
 * Drizzle's message lists the query's parameters and PostgreSQL's `detail` repeats the row. Both can
 * hold addresses and notes, so only these fields of the driver's own error are logged.
 */
function serializeError(error: Error): LoggedError {
  const source = error instanceof DrizzleQueryError && error.cause ? error.cause : error;
  const { type, message, code, stack } = stdSerializers.err(source);
  return { type, message, code, stack };
}

export function createLogger(level: Config["LOG_LEVEL"], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
