import type { Database } from '../db/database.ts';
import { ApiError } from './apiError.ts';
import { countRequest } from './rateLimitRepository.ts';

const HOUR_SECONDS = 3600;
const DAY_SECONDS = 24 * HOUR_SECONDS;

const RATE_LIMITS = {
  beginAccount: { maxCount: 60, windowSeconds: HOUR_SECONDS },
  createLog: { maxCount: 120, windowSeconds: HOUR_SECONDS },
  createComment: { maxCount: 120, windowSeconds: HOUR_SECONDS },
  uploadPhoto: { maxCount: 120, windowSeconds: HOUR_SECONDS },
  observeLog: { maxCount: 120, windowSeconds: HOUR_SECONDS },
  exportAccount: { maxCount: 5, windowSeconds: HOUR_SECONDS },
  createFriendship: { maxCount: 30, windowSeconds: DAY_SECONDS },
  createBlock: { maxCount: 60, windowSeconds: DAY_SECONDS },
  createReport: { maxCount: 60, windowSeconds: DAY_SECONDS },
};

type LimitedOperation = keyof typeof RATE_LIMITS;

export interface RateLimiter {
  /** Counts one `operation` by `key`, a traveler id or a client address, or throws a 429. */
  consume(operation: LimitedOperation, key: string): Promise<void>;
}

export function createRateLimiter(db: Database, multiplier: number): RateLimiter {
  return {
    async consume(operation, key) {
      const { maxCount, windowSeconds } = RATE_LIMITS[operation];
      const limit = Math.ceil(maxCount * multiplier);
      const { requestCount, remainingSeconds } = await countRequest(db, {
        key: `${operation}:${key}`,
        windowSeconds,
      });
      if (requestCount > limit) {
        throw new ApiError(
          'rate_limited',
          `${operation} is limited to ${limit} requests in ${windowSeconds} seconds`,
          { retryAfterSeconds: remainingSeconds },
        );
      }
    },
  };
}
