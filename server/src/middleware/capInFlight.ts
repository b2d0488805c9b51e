import type { MiddlewareHandler } from 'hono';

import { ApiError } from '../api-error';

/** Refuses a call before its body is read, which is what bounds the memory that photos take. */
export function capInFlight({ max }: { max: number }): MiddlewareHandler {
  let inFlight = 0;

  return async (_c, next) => {
    if (inFlight >= max) throw new ApiError('busy', { retryAfterSeconds: 5 });
    inFlight += 1;
    try {
      await next();
    } finally {
      inFlight -= 1;
    }
  };
}
