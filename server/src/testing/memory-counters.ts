import { RateLimiterMemory } from 'rate-limiter-flexible';

import type { Counters } from '../services/counters.store';

/** Stands in for PostgreSQL. The counts last as long as the process. */
export function memoryCounters(): Counters {
  return {
    limiter: (allowance) => new RateLimiterMemory(allowance),
    async check() {},
    async close() {},
  };
}
