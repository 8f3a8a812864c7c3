import express, { type Express } from "express";
import helmet from "helmet";
import { pinoHttp } from "pino-http";
import type { AppContext } from "./context.js";
import { handleError } from "./http/error-handler.js";
import { ProblemError } from "./http/problem.js";
import { routes } from "./routes.js";

export function createApp(context: AppContext): Express {
  const app = express();
  app.use(pinoHttp({ logger: context.logger }), helmet(), express.json({ limit: "64kb" }));
  for (const route of routes) {
    const expressPath = route.path.replaceAll(/\{(\w+)\}/g, ":$1");
    app[route.method](expressPath, (request, response) => route.serve(request, response, context));
  }
  app.use((request) => {
    throw new ProblemError("not_found", `No route matches ${request.method} ${request.path}.`);
  });
  app.use(handleError);
  return app;
}
