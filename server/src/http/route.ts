import type { RouteConfig } from "@asteasolutions/zod-to-openapi";
import type { Request, Response } from "express";
import { z } from "zod";
import { authenticateRequest, type Account } from "../accounts/sessions.js";
import type { AppContext } from "../context.js";
import { isDatabaseUnavailable } from "../database/driver-error.js";
import { parseInput, type ProblemCode } from "./problem.js";

type RouteDeclaration<Params, Query, Body, Reply> = {
  method: "get" | "post" | "put" | "patch" | "delete";
  /** In OpenAPI notation, such as "/visits/{id}". */
  path: string;
  operationId: string;
  summary: string;
  description?: string;
  params?: z.ZodObject & z.ZodType<Params>;
  query?: z.ZodObject & z.ZodType<Query>;
  /** A JSON body. */
  body?: z.ZodType<Body>;
  /** Documents a multipart body, which the handler reads from `request`. */
  multipartBody?: z.ZodType;
  /** The JSON body of a 200 response. */
  reply?: z.ZodType<Reply>;
  /** Other successful responses, in OpenAPI notation. */
  responses?: RouteConfig["responses"];
  /** The codes that the handler throws, besides those of validation and authentication. */
  problems?: ProblemCode[];
};

type HandlerInput<Params, Query, Body, Reply> = {
  params: Params;
  query: Query;
  body: Body;
  request: Request;
  response: Response<Reply | Buffer>;
  context: AppContext;
};

/** One declaration drives request validation, the router and the OpenAPI document. */
export type Route = RouteDeclaration<unknown, unknown, unknown, unknown> & {
  isAuthenticated: boolean;
  serve: (request: Request, response: Response, context: AppContext) => Promise<void>;
};

const absentSchema = z.any();

function parseRequest<Params, Query, Body>(
  declaration: RouteDeclaration<Params, Query, Body, unknown>,
  request: Request,
): { params: Params; query: Query; body: Body } {
  return {
    params: parseInput<Params>(declaration.params ?? absentSchema, request.params),
    query: parseInput<Query>(declaration.query ?? absentSchema, request.query),
    body: parseInput<Body>(declaration.body ?? absentSchema, request.body),
  };
}

export function definePublicRoute<Params, Query, Body, Reply>(
  declaration: RouteDeclaration<Params, Query, Body, Reply>,
  handle: (input: HandlerInput<Params, Query, Body, Reply>) => Promise<void> | void,
): Route {
  return {
    ...declaration,
    isAuthenticated: false,
    async serve(request, response, context) {
      await handle({ ...parseRequest(declaration, request), request, response, context });
    },
  };
}

/** Declares a route that requires a session token. Its handler gets that session's account. */
export function defineAccountRoute<Params, Query, Body, Reply>(
  declaration: RouteDeclaration<Params, Query, Body, Reply>,
  handle: (input: HandlerInput<Params, Query, Body, Reply> & { account: Account }) => Promise<void>,
): Route {
  return {
    ...declaration,
    isAuthenticated: true,
    async serve(request, response, context) {
      response.setHeader("Cache-Control", "no-store");
      const account = await authenticateRequest(context.database, request);
      try {
        await handle({
          ...parseRequest(declaration, request),
          request,
          response,
          context,
          account,
        });
      } catch (error) {
        // If the account was deleted meanwhile, that caused the failure and the reply is 401.
        if (!isDatabaseUnavailable(error as Error))
          await authenticateRequest(context.database, request);
        throw error;
      }
    },
  };
}
