import { getTableName } from 'drizzle-orm';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { DriverError } from '../db/errors.ts';
import { rateLimits } from '../db/schema.ts';
import { ApiError } from './apiError.ts';

const HOUR_SECONDS = 3600;
const DAY_SECONDS = 24 * HOUR_SECONDS;

const RATE_LIMITS = {
  beginAccount: { points: 60, duration: HOUR_SECONDS },
  createLog: { points: 120, duration: HOUR_SECONDS },
  createComment: { points: 120, duration: HOUR_SECONDS },
  uploadPhoto: { points: 120, duration: HOUR_SECONDS },
  observeLog: { points: 120, duration: HOUR_SECONDS },
  exportAccount: { points: 5, duration: HOUR_SECONDS },
  createFriendship: { points: 30, duration: DAY_SECONDS },
  createBlock: { points: 60, duration: DAY_SECONDS },
  createReport: { points: 60, duration: DAY_SECONDS },
};

type LimitedOperation = keyof typeof RATE_LIMITS;

export interface RateLimiter {
  /** Counts one `operation` by `key`, a traveler id or a client address, or throws a 429. */
  consume(operation: LimitedOperation, key: string): Promise<void>;
}

export function createRateLimiter(pool: Pool, multiplier: number): RateLimiter {
  const limiters: Partial<Record<LimitedOperation, RateLimiterPostgres>> = {};

  function getLimiter(operation: LimitedOperation): RateLimiterPostgres {
    limiters[operation] ??= new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: operation,
      points: Math.ceil(RATE_LIMITS[operation].points * multiplier),
      duration: RATE_LIMITS[operation].duration,
    });
    return limiters[operation];
  }

  return {
    async consume(operation, key) {
      const limiter = getLimiter(operation);
      try {
        await limiter.consume(key);
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) {
          throw new DriverError(rejection);
        }
        throw new ApiError(
          'rate_limited',
          `${operation} is limited to ${limiter.points} requests in ${limiter.duration} seconds`,
          { retryAfterSeconds: Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)) },
        );
      }
    },
  };
}
