import { getTableName } from "drizzle-orm";
import type { Request } from "express";
import ipaddr from "ipaddr.js";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { rateLimits } from "../database/account-tables.js";
import type { Database } from "../database/client.js";
import { ProblemError } from "../http/problem.js";
import { hashText } from "./hash-text.js";

export type RateLimiter = {
  /** Counts one request for `key`, and throws `rate_limited` past the limit. */
  consume: (key: string) => Promise<void>;
  refund: (key: string) => Promise<void>;
};

export function createRateLimiter(
  database: Database,
  name: string,
  limitPerHour: number,
): RateLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: "pool",
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: limitPerHour,
    duration: 60 * 60,
  });
  return {
    async consume(key) {
      try {
        await limiter.consume(hashText(key));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
        throw new ProblemError("rate_limited", `Retry in ${retryAfterSeconds} seconds.`, {
          retryAfterSeconds,
        });
      }
    },
    async refund(key) {
      await limiter.reward(hashText(key));
    },
  };
}

/** An IPv6 client controls a whole /64, so that prefix identifies it. */
export function getClientKey({ ip = "" }: Request): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.kind() === "ipv6"
    ? address.toByteArray().slice(0, 8).join(":")
    : address.toString();
}
