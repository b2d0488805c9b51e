import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';

import { onCleanup } from './cleanup';

const DATABASE_URL = process.env.DATABASE_URL;

/** Skipped without DATABASE_URL, except in CI, where its absence fails each test. */
export const describeWithPostgres = DATABASE_URL || process.env.CI ? describe : describe.skip;

/** A schema of the test's own, dropped afterwards. */
export async function emptyDatabase() {
  if (!DATABASE_URL) throw new Error('CI must set DATABASE_URL.');
  const schema = `test_${randomUUID().replaceAll('-', '')}`;
  const url = new URL(DATABASE_URL);
  url.searchParams.set('options', `--search_path=${schema}`);
  const client = new pg.Client(url.href);
  await client.connect();
  await client.query(`CREATE SCHEMA ${schema}`);
  onCleanup(async () => {
    await client.query(`DROP SCHEMA ${schema} CASCADE`);
    await client.end();
  });
  return {
    url: url.href,
    client,
    rows: async () => (await client.query('SELECT * FROM call_counters')).rows,
  };
}

/** A line to the database that the test can cut, silence and mend. */
export async function breakableLine({ url, client: { host, port } }) {
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  let state = 'up';
  const proxy = createServer((near) => {
    if (state === 'down') return near.destroy();
    const far = connect(target);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from.on('data', (chunk) => state === 'up' && to.write(chunk));
      from.on('error', () => to.destroy()).on('close', () => to.destroy());
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const set = (next) => {
    state = next;
    if (next === 'down') sockets.forEach((socket) => socket.destroy());
  };
  onCleanup(() => {
    set('down');
    proxy.close();
  });

  const through = new URL(url);
  through.searchParams.set('host', '127.0.0.1');
  through.searchParams.set('port', proxy.address().port);
  return { url: through.href, set };
}
