import type { MiddlewareHandler } from 'hono';

import { ApiError } from '../api-error';
import type { DeadlineEnv } from './deadline';

/** Refuses a call before its body is read, which is what bounds the memory that photos take. */
export function capInFlight({ max }: { max: number }): MiddlewareHandler<DeadlineEnv> {
  const calls = new Set<AbortSignal>();

  return async (c, next) => {
    if (calls.size >= max) throw new ApiError('busy', { retryAfterSeconds: 5 });
    const call = c.get('signal');
    const leave = () => calls.delete(call);
    calls.add(call);
    // Reading a stalled upload never ends, even once the deadline has answered it.
    call.addEventListener('abort', leave);
    await next().finally(leave);
  };
}
