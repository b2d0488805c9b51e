import { createRoute, OpenAPIHono } from '@hono/zod-openapi';
import { z } from 'zod';

import { ApiError, failureName } from '../api-error';
import type { Counters } from '../services/counters.store';
import { errorResponses, json } from './openapi';

const route = createRoute({
  method: 'get',
  path: '/',
  summary: 'Whether the server can take calls',
  responses: {
    200: json(z.object({ status: z.literal('ok') }), 'The database answers'),
    ...errorResponses(['unavailable']),
  },
});

export function healthRoutes(counters: Counters) {
  return new OpenAPIHono().openapi(route, async (c) => {
    await counters.check().catch((error: unknown) => {
      throw new ApiError('unavailable', { reason: failureName(error) });
    });
    return c.json({ status: 'ok' as const }, 200);
  });
}
