import { accountRoutes } from "./accounts/account-routes.js";
import { catalogueRoutes } from "./catalogue/catalogue-routes.js";
import { healthRoutes } from "./health/health-routes.js";
import type { Route } from "./http/route.js";
import { photoRoutes } from "./photos/photo-routes.js";
import { shrineRoutes } from "./sync/shrine-routes.js";
import { visitRoutes } from "./sync/visit-routes.js";

export const routes: Route[] = [
  ...healthRoutes,
  ...catalogueRoutes,
  ...accountRoutes,
  ...visitRoutes,
  ...shrineRoutes,
  ...photoRoutes,
];
