import { sql } from "drizzle-orm";
import { ProblemError } from "../http/problem.js";
import { definePublicRoute, type Route } from "../http/route.js";

const getLivenessRoute = definePublicRoute(
  {
    method: "get",
    path: "/health/live",
    operationId: "getLiveness",
    summary: "Check that the process answers",
    description: "The app uses this route, with GET or HEAD, as its reachability probe.",
    responses: { 204: { description: "The process is running." } },
  },
  ({ response }) => {
    response.sendStatus(204);
  },
);

const getReadinessRoute = definePublicRoute(
  {
    method: "get",
    path: "/health/ready",
    operationId: "getReadiness",
    summary: "Check that PostgreSQL answers",
    responses: { 204: { description: "The server can serve requests." } },
    problems: ["service_unavailable"],
  },
  async ({ response, context }) => {
    try {
      await context.database.execute(sql`select 1`);
    } catch (error) {
      throw new ProblemError("service_unavailable", "PostgreSQL is unreachable.", { cause: error });
    }
    response.sendStatus(204);
  },
);

export const healthRoutes: Route[] = [getLivenessRoute, getReadinessRoute];
