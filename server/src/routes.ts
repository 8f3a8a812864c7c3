import { catalogueRoutes } from "./catalogue/catalogue-routes.js";
import { healthRoutes } from "./health/health-routes.js";
import type { Route } from "./http/route.js";

export const routes: Route[] = [...healthRoutes, ...catalogueRoutes];
