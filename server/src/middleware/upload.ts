import type { HttpBindings } from '@hono/node-server';
import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { finished } from 'node:stream/promises';

import { ApiError } from '../api-error';

export function limitUpload({ maxBytes }: { maxBytes: number }): MiddlewareHandler {
  const refuse = () => {
    throw new ApiError('too_large', { message: `Send a body of at most ${maxBytes} bytes.` });
  };
  const limitChunks = bodyLimit({ maxSize: maxBytes, onError: refuse });

  return (c, next) => {
    // bodyLimit would pass even a body of known length through a web stream, which copies it.
    const length = c.req.header('content-length');
    if (!length) return limitChunks(c, next);
    return Number(length) > maxBytes ? refuse() : next();
  };
}

/**
 * Reads a refused upload to its end and keeps none of it. A phone that is cut off while still
 * sending reports a lost connection, and never sees why it was refused.
 */
export function discardRefusedUpload({
  maxBytes,
}: {
  maxBytes: number;
}): MiddlewareHandler<{ Bindings: HttpBindings }> {
  return async (c, next) => {
    await next();
    const { incoming } = c.env;
    if (incoming.complete || !(Number(c.req.header('content-length')) <= maxBytes)) return;
    await finished(incoming.resume()).catch(() => undefined);
  };
}
