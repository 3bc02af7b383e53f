import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { createRateLimitError } from '../http/errors';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

/** Counts in PostgreSQL, so the limit holds across replicas. */
export interface RateLimiter {
  /** Throws RATE_LIMITED once `key` has exceeded the limit. */
  consume(key: string): Promise<void>;
  /** Reverts one `consume`. */
  decrementCount(key: string): Promise<void>;
  reset(key: string): Promise<void>;
}

export function createRateLimiter(pool: Pool, limit: RateLimit): RateLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  });
  return {
    async consume(key) {
      await limiter.consume(key).catch((error: unknown) => {
        throw error instanceof RateLimiterRes
          ? createRateLimitError(limit.name, error.msBeforeNext)
          : error;
      });
    },
    async decrementCount(key) {
      await limiter.reward(key);
    },
    async reset(key) {
      await limiter.delete(key);
    },
  };
}
