import type { MiddlewareHandler } from 'hono';

import { ApiError } from '../api-error';

export interface DeadlineEnv {
  Variables: {
    /** Fires at the deadline, or as soon as the client has gone. */
    signal: AbortSignal;
  };
}

/** Answers within the time, whether the call is waiting on its upload, the database or a model. */
export function deadline({ ms }: { ms: number }): MiddlewareHandler<DeadlineEnv> {
  return async (c, next) => {
    const controller = new AbortController();
    c.set('signal', controller.signal);
    let timer: NodeJS.Timeout | undefined;

    const reason = await new Promise<string | undefined>((resolve, reject) => {
      timer = setTimeout(resolve, ms, 'deadline');
      c.req.raw.signal.addEventListener('abort', () => resolve('client left'));
      next().then(() => resolve(undefined), reject);
    }).finally(() => clearTimeout(timer));
    if (!reason) return;

    controller.abort();
    // Closing the connection also ends an upload that has stalled.
    c.header('Connection', 'close');
    throw new ApiError('timeout', { reason });
  };
}
