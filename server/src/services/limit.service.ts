import { createHmac, createSecretKey } from 'node:crypto';
import { RateLimiterRes } from 'rate-limiter-flexible';

import { ApiError, failureName } from '../api-error';
import type { Counters } from './counters.store';

const DAY_SECONDS = 24 * 60 * 60;

/** Counts one call against the subject's allowance for the UTC day, and throws once it is used. */
export type Spend = (subject: string) => Promise<void>;

export type DailyAllowance = (calls: number, refusal?: 'rate_limited' | 'budget_spent') => Spend;

export function dailyAllowances(counters: Counters, secret: string): DailyAllowance {
  const hashKey = createSecretKey(secret, 'utf8');

  return (calls, refusal = 'rate_limited') => {
    const limiter = counters.limiter({ points: calls, duration: DAY_SECONDS });

    return async (subject) => {
      const now = Math.floor(Date.now() / 1000);
      const day = Math.floor(now / DAY_SECONDS);
      // Every row expires at midnight, so that none tells when its caller first came.
      const untilMidnight = DAY_SECONDS - (now % DAY_SECONDS);
      // With the day inside the hash, one caller's rows can't be linked from day to day.
      const key = createHmac('sha256', hashKey).update(`${day} ${subject}`).digest('base64url');
      try {
        await limiter.consume(key, 1, { customDuration: untilMidnight });
      } catch (error) {
        throw error instanceof RateLimiterRes
          ? new ApiError(refusal, { retryAfterSeconds: untilMidnight })
          : new ApiError('unavailable', { reason: failureName(error) });
      }
    };
  };
}
