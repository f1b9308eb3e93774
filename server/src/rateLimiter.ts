import { getTableName, lte } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { ApiError } from './apiError.js';
import type { Database } from './database/database.js';
import { rateLimits } from './database/schema.js';
import type { AppDependencies } from './dependencies.js';
import { computeHmac } from './hashing.js';

export class RateLimitError extends ApiError {
  constructor(readonly retryAfterSeconds: number) {
    super('rate_limited');
  }
}

interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowMs: number;
}

/** A fixed-window counter in PostgreSQL, shared by all instances. Keys are stored hashed. */
export function createRateLimiter({ database, config }: AppDependencies, limit: RateLimit) {
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxRequestCount,
    duration: limit.windowMs / 1000,
  });

  return {
    /** Counts one request for `key`, and throws `RateLimitError` beyond the limit. */
    async consumeRequest(key: string): Promise<void> {
      try {
        await limiter.consume(computeHmac(config.HASH_SECRET, key));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        throw new RateLimitError(Math.ceil(error.msBeforeNext / 1000));
      }
    },

    async refundRequest(key: string): Promise<void> {
      await limiter.reward(computeHmac(config.HASH_SECRET, key));
    },
  };
}

export async function deleteExpiredRateLimits(database: Database, now: number): Promise<void> {
  await database.delete(rateLimits).where(lte(rateLimits.expire, now));
}
