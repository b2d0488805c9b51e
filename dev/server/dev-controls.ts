import { ApiError, errorResponse } from '@skin-diary/server/src/api-error';
import type { Api } from '@skin-diary/server/src/server';
import { dropConnection, type NodeEnv } from '@skin-diary/server/src/testing/fake-upstream';
import { Hono } from 'hono';
import { cors } from 'hono/cors';

import { FAKE_MODE_HEADER, FAKE_MODES, type FakeMode } from './fake-modes';
import type { FakeControl } from './fake-server';

const LOOPBACK_ORIGIN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

function knownMode(asked: unknown): FakeMode {
  const mode = FAKE_MODES.find((known) => known === String(asked));
  if (mode) return mode;
  throw new ApiError('invalid_request', { message: `Use one of: ${FAKE_MODES.join(', ')}.` });
}

/** The real API, opened to pages on this computer, with a switch for the fake's mode. */
export function withDevControls(apiFor: (mode: FakeMode) => Api, control: FakeControl) {
  const apis: Partial<Record<FakeMode, Api>> = {};

  return new Hono<NodeEnv>()
    .onError(errorResponse)
    .use(cors({ origin: (origin) => (LOOPBACK_ORIGIN.test(origin) ? origin : null) }))
    .get('/dev/fake-mode', (c) => c.json({ mode: control.mode, modes: FAKE_MODES }))
    .put('/dev/fake-mode', async (c) => {
      const body = await c.req.json().catch(() => null);
      control.mode = knownMode(body?.mode);
      return c.json({ mode: control.mode, modes: FAKE_MODES });
    })
    .all('*', (c) => {
      const mode = knownMode(c.req.header(FAKE_MODE_HEADER) ?? control.mode);
      // The real server would turn an upstream's drop into a 502. The app is to see the drop.
      if (mode === 'drop' && /^\/(ai|weather)/.test(c.req.path)) return dropConnection(c);
      return (apis[mode] ??= apiFor(mode)).fetch(c.req.raw, c.env);
    });
}
