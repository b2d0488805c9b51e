import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';

import { ApiError } from '../api-error';

interface Options {
  maxBytes: number;
}

export function limitUpload({ maxBytes }: Options): MiddlewareHandler {
  return bodyLimit({
    maxSize: maxBytes,
    onError() {
      throw new ApiError('too_large', { message: `Send a body of at most ${maxBytes} bytes.` });
    },
  });
}

/**
 * Reads a refused upload to its end and keeps none of it. A phone that is cut off while still
 * sending reports a lost connection, and never sees why it was refused.
 */
export function discardRefusedUpload({ maxBytes }: Options): MiddlewareHandler {
  return async (c, next) => {
    await next();
    if (!c.error || c.req.raw.bodyUsed || Number(c.req.header('content-length')) > maxBytes) return;
    let bytes = 0;
    for await (const chunk of c.req.raw.body?.values({ preventCancel: true }) ?? []) {
      bytes += chunk.length;
      if (bytes > maxBytes) return;
    }
  };
}
