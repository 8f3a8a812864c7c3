import type { ErrorRequestHandler } from "express";

import type { components } from "@/api/schema";

export type Schemas = components["schemas"];

export class ProblemError extends Error {
  readonly problem: Schemas["Problem"];

  constructor(status: number, code: Schemas["ProblemCode"]) {
    super(`The request was refused with ${status} ${code}.`);
    this.problem = { status, code, title: code, detail: this.message };
  }
}

export const sendProblem: ErrorRequestHandler = (error, _request, response, next) => {
  if (!(error instanceof ProblemError)) return next(error);
  response.status(error.problem.status).type("application/problem+json").json(error.problem);
};
