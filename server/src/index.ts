import { destination, pino } from 'pino';

import { failureName } from './api-error';
import { readSettingsOrExit, settingsSchema } from './config/env.config';
import { listen } from './listen';
import { createApi } from './server';
import { postgresCounters } from './services/counters.store';

const settings = readSettingsOrExit(settingsSchema, process.env);
const log = pino({ level: settings.LOG_LEVEL }, destination({ sync: false }));

async function run() {
  const stopAsked = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  const counters = postgresCounters(settings.DATABASE_URL, log);
  await counters.check().catch((error: unknown) => {
    log.warn({ reason: failureName(error) }, 'calls are refused until the database answers');
  });

  const api = createApi({ settings, counters, log });
  const listener = await listen(api, { host: settings.HOST, port: settings.PORT });
  log.info({ port: listener.port }, 'listening');

  await stopAsked;
  log.info('stopping');
  await listener.close(settings.DEADLINE_MS + 500);
  await counters.close();
}

run().catch((error: unknown) => {
  log.fatal(error);
  process.exit(1);
});
