import express, { type Express, type Request, type Response } from "express";
import helmet from "helmet";
import { pinoHttp } from "pino-http";
import type { AppContext } from "./context.js";
import { handleError } from "./http/error-handler.js";
import { ProblemError } from "./http/problem.js";
import { serializeError } from "./logger.js";
import { routes } from "./routes.js";

const MAX_JSON_BYTES = 64_000;

export function createApp(context: AppContext): Express {
  const app = express();
  app.set("trust proxy", context.config.TRUSTED_PROXY_COUNT);
  app.set("etag", false);

  // Headers, bodies and client addresses stay out of the log.
  const serializers = {
    req: ({ id, method, url }: Request) => ({ id, method, url }),
    res: ({ statusCode }: Response) => ({ statusCode }),
    err: serializeError,
  };
  app.use(
    pinoHttp({
      logger: context.logger,
      serializers,
      wrapSerializers: false,
      customLogLevel: (_request, response) => (response.statusCode >= 500 ? "error" : "info"),
    }),
    helmet(),
  );

  const parseJson = express.json({ limit: MAX_JSON_BYTES });
  for (const route of routes) {
    const expressPath = route.path.replaceAll(/\{(\w+)\}/g, ":$1");
    app[route.method](
      expressPath,
      route.body ? [parseJson] : [],
      (request: Request, response: Response) => route.serve(request, response, context),
    );
  }
  app.use((request) => {
    throw new ProblemError("not_found", `No route matches ${request.method} ${request.path}.`);
  });
  app.use(handleError);
  return app;
}
