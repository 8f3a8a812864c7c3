import {
  OpenAPIRegistry,
  OpenApiGeneratorV31,
  type RouteConfig,
} from "@asteasolutions/zod-to-openapi";
import { PROBLEM_TYPES, problemSchema, type ProblemCode } from "./problem.js";
import type { Route } from "./route.js";

type OpenApiDocument = ReturnType<OpenApiGeneratorV31["generateDocument"]>;

function listProblemCodes(route: Route): ProblemCode[] {
  const codes = new Set(route.problems);
  const hasBody = Boolean(route.body ?? route.multipartBody);
  if (hasBody || route.params || route.query) codes.add("invalid_request");
  if (hasBody) codes.add("payload_too_large");
  if (route.isAuthenticated) codes.add("unauthorized");
  return [...codes];
}

function describeResponses(route: Route): RouteConfig["responses"] {
  const content = { "application/problem+json": { schema: problemSchema } };
  const responses = { ...route.responses };
  if (route.reply) {
    responses[200] = {
      description: "Success.",
      ...responses[200],
      content: { "application/json": { schema: route.reply } },
    };
  }
  const codes = listProblemCodes(route);
  for (const status of new Set(codes.map((code) => PROBLEM_TYPES[code].status))) {
    const description = codes
      .filter((code) => PROBLEM_TYPES[code].status === status)
      .map((code) => `\`${code}\`: ${PROBLEM_TYPES[code].title}.`)
      .join(" ");
    responses[status] = { description, content };
  }
  return { ...responses, "5XX": { description: "The request can be retried.", content } };
}

function describeRoute(route: Route): RouteConfig {
  const { method, path, operationId, summary, description, params, query } = route;
  const schema = route.body ?? route.multipartBody;
  const mediaType = route.body ? "application/json" : "multipart/form-data";
  const body = schema && { required: true, content: { [mediaType]: { schema } } };
  return {
    method,
    path,
    operationId,
    summary,
    description,
    security: route.isAuthenticated ? [{ sessionToken: [] }] : [],
    request: { params, query, body },
    responses: describeResponses(route),
  };
}

export function createOpenApiDocument(routes: Route[]): OpenApiDocument {
  const registry = new OpenAPIRegistry();
  registry.registerComponent("securitySchemes", "sessionToken", { type: "http", scheme: "bearer" });
  for (const route of routes) registry.registerPath(describeRoute(route));
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: "3.1.0",
    info: { title: "Yashiro API", version: "1.0.0" },
  });
}
