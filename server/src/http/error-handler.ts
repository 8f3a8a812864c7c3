import type { NextFunction, Request, Response } from "express";
import { ProblemError } from "./problem.js";

function convertToProblemError(error: unknown): ProblemError {
  if (error instanceof ProblemError) return error;
  // Express and its body parser set a 4xx `status` on errors that the request caused.
  if (error instanceof Error && "status" in error && Number(error.status) < 500) {
    return new ProblemError(
      error.status === 413 ? "payload_too_large" : "invalid_request",
      error.message,
    );
  }
  return new ProblemError("internal_error", "The server's log has the cause.");
}

export function handleError(
  error: unknown,
  request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (response.headersSent) return next(error);
  const { problem } = convertToProblemError(error);
  if (problem.status >= 500) request.log.error({ err: error }, "A request failed");
  if (problem.status === 401) response.set("WWW-Authenticate", "Bearer");
  if (problem.retryAfterSeconds) response.set("Retry-After", String(problem.retryAfterSeconds));
  response.status(problem.status).type("application/problem+json").json(problem);
}
