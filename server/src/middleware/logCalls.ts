import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import type { Logger } from 'pino';

import { asApiError } from '../api-error';

/** One line a call. It names the route as declared, since a URL can hold a position. */
export function logCalls({ log }: { log: Logger }): MiddlewareHandler {
  return async (c, next) => {
    const start = performance.now();
    await next();
    const { status } = c.res;
    const error = c.error && asApiError(c.error);
    log[status === 500 ? 'error' : status > 500 ? 'warn' : 'info']({
      method: c.req.method,
      route: routePath(c, -1),
      status,
      ms: Math.round(performance.now() - start),
      code: error?.code,
      reason: error?.details.reason,
    });
  };
}
