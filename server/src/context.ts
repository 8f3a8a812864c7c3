import type { Logger } from "pino";
import type { Config } from "./config.js";
import type { Database } from "./database/client.js";

/** The services that route handlers use. */
export type AppContext = {
  config: Config;
  logger: Logger;
  database: Database;
};
