import type { Counters } from '@skin-diary/server/src/services/counters.store';
import { RateLimiterMemory } from 'rate-limiter-flexible';

/** Stands in for PostgreSQL. The counts last as long as the process. */
export function memoryCounters(): Counters {
  return {
    limiter: (allowance) => new RateLimiterMemory(allowance),
    async check() {},
    async close() {},
  };
}
