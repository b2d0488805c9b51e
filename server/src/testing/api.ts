import { pino } from 'pino';

import { apiSettingsSchema } from '../config/env.config';
import { listen } from '../listen';
import { createApi } from '../server';
import { postgresCounters } from '../services/counters.store';
import { onCleanup } from './cleanup';
import { clientOf } from './client';
import { memoryCounters } from './memory-counters';
import { startUpstream } from './upstream';

/** The API on a loopback port, in front of fake upstreams. */
export async function startApi(env = {}) {
  const upstream = await startUpstream();
  const settings = apiSettingsSchema.parse({ ...upstream.env, ...env });
  const logged = [];
  const log = pino({ base: null }, { write: (line) => logged.push(JSON.parse(line)) });
  const counters = env.DATABASE_URL ? postgresCounters(env.DATABASE_URL, log) : memoryCounters();
  const listener = await listen(createApi({ settings, counters, log }));
  onCleanup(counters.close);
  onCleanup(listener.close);
  const url = `http://127.0.0.1:${listener.port}`;

  return {
    ...clientOf(url),
    url,
    upstream,
    logged,
    otherInstall: () => clientOf(url),
  };
}
