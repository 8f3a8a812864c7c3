import type { NextFunction, Request, Response } from "express";
import { isDatabaseUnavailable } from "../database/driver-error.js";
import { ProblemError } from "./problem.js";

function convertToProblemError(error: Error & { status?: number }): ProblemError {
  if (error instanceof ProblemError) return error;
  // Express sets `status` on the errors of its router, body parser and file sender.
  const { status = 500 } = error;
  if (status === 404) return new ProblemError("not_found", "The file does not exist.");
  if (status === 413) return new ProblemError("payload_too_large", error.message);
  if (status < 500) return new ProblemError("invalid_request", error.message);
  if (isDatabaseUnavailable(error)) {
    return new ProblemError("service_unavailable", "PostgreSQL is unreachable.");
  }
  return new ProblemError("internal_error", "The server's log has the cause.");
}

export function handleError(
  error: Error,
  _request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (response.headersSent) return next(error);
  const { problem } = convertToProblemError(error);
  // pino-http logs `response.err` with the request.
  if (problem.status >= 500) response.err = error;
  if (problem.status === 401) response.set("WWW-Authenticate", "Bearer");
  if (problem.retryAfterSeconds) response.set("Retry-After", String(problem.retryAfterSeconds));
  response.status(problem.status).type("application/problem+json").json(problem);
}
