import type { Logger } from "pino";
import { createMailer, type Mailer } from "./accounts/mailer.js";
import { createRateLimiter, type RateLimiter } from "./accounts/rate-limiter.js";
import type { Config } from "./config.js";
import type { Database } from "./database/client.js";
import { PhotoDirectory } from "./photos/photo-directory.js";

/** The services that route handlers use. None keeps state, so several processes can run. */
export type AppContext = {
  config: Config;
  logger: Logger;
  database: Database;
  mailer: Mailer;
  photoDirectory: PhotoDirectory;
  rateLimiters: Record<
    "codesPerAddress" | "codesPerClient" | "verificationsPerClient",
    RateLimiter
  >;
};

export function createContext(config: Config, logger: Logger, database: Database): AppContext {
  return {
    config,
    logger,
    database,
    mailer: createMailer(config, logger),
    photoDirectory: new PhotoDirectory(config.PHOTO_DIRECTORY, logger),
    rateLimiters: {
      codesPerAddress: createRateLimiter(database, "address", config.CODES_PER_ADDRESS_PER_HOUR),
      codesPerClient: createRateLimiter(database, "client", config.CODES_PER_CLIENT_PER_HOUR),
      verificationsPerClient: createRateLimiter(
        database,
        "verification",
        config.VERIFICATIONS_PER_CLIENT_PER_HOUR,
      ),
    },
  };
}
