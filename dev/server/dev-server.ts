import {
  apiSettingsSchema,
  databaseSettingsSchema,
  readSettingsOrExit,
  setVariables,
} from '@skin-diary/server/src/config/env.config';
import { listen } from '@skin-diary/server/src/listen';
import { createApi } from '@skin-diary/server/src/server';
import { postgresCounters } from '@skin-diary/server/src/services/counters.store';
import { memoryCounters } from '@skin-diary/server/src/testing/memory-counters';
import { Hono } from 'hono';
import { pino } from 'pino';

import { withDevControls } from './dev-controls';
import { FAKE_MODES, type FakeMode } from './fake-modes';
import { createFakeServer, type FakeControl } from './fake-server';

/** A whole run of browser tests comes from one address. */
const DEV_DEFAULTS = {
  LIMIT_SECRET: 'for development only, and no secret at all',
  AI_CALLS_PER_INSTALL: '1000',
  AI_CALLS_PER_ADDRESS: '100000',
  AI_DAILY_BUDGET: '100000',
  WEATHER_CALLS_PER_INSTALL: '1000',
  WEATHER_CALLS_PER_ADDRESS: '100000',
};

const devSettingsSchema = apiSettingsSchema.extend(databaseSettingsSchema.partial().shape);

/** The fake follows the switch at its root, and holds each mode under that mode's name. */
function fakeInEveryMode(control: FakeControl) {
  const fake = new Hono();
  for (const mode of FAKE_MODES) fake.route(`/${mode}`, createFakeServer({ mode }));
  return fake.route('/', createFakeServer(control));
}

/** Starts the real server, handing it a stand-in for each address that `env` leaves unset. */
export async function startDevServer(env: NodeJS.ProcessEnv) {
  const given = setVariables(env);
  const control: FakeControl = { mode: 'ok' };
  const fake = await listen(fakeInEveryMode(control), { port: Number(given.FAKE_PORT ?? 0) });
  const fakeUrl = `http://127.0.0.1:${fake.port}`;

  const settingsFor = (mode: FakeMode) => ({
    ...readSettingsOrExit(devSettingsSchema, {
      ...DEV_DEFAULTS,
      ...(!given.AI_BASE_URL && { AI_BASE_URL: `${fakeUrl}/${mode}/v1`, AI_MODEL: 'sample' }),
      WEATHER_BASE_URL: `${fakeUrl}/${mode}`,
      ...given,
      HOST: given.API_HOST,
      PORT: given.API_PORT,
    }),
    ...(mode === 'limit' && { AI_CALLS_PER_INSTALL: 0, WEATHER_CALLS_PER_INSTALL: 0 }),
  });

  const { DATABASE_URL, HOST, PORT, LOG_LEVEL } = settingsFor('ok');
  const log = pino({ level: LOG_LEVEL, base: null });
  const counters = DATABASE_URL ? postgresCounters(DATABASE_URL, log) : memoryCounters();
  // Each mode has an API of its own, so that cached weather never hides a failure.
  const apiFor = (mode: FakeMode) => createApi({ settings: settingsFor(mode), counters, log });
  const listener = await listen(withDevControls(apiFor, control), { host: HOST, port: PORT });

  return {
    url: `http://${HOST}:${listener.port}`,
    fakeUrl,
    standIns: ['AI_BASE_URL', 'WEATHER_BASE_URL', 'DATABASE_URL'].filter((name) => !given[name]),
    close: () => Promise.all([listener.close(), fake.close(), counters.close()]),
  };
}
