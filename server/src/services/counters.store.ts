import pg from 'pg';
import type { Logger } from 'pino';
import { RateLimiterPostgres, type RateLimiterAbstract } from 'rate-limiter-flexible';

import { failureName } from '../api-error';

export interface Counters {
  /** A limiter that admits `points` calls for each key, over `duration` seconds. */
  limiter(allowance: { points: number; duration: number }): Pick<RateLimiterAbstract, 'consume'>;
  /** Rejects if counting would fail. */
  check(): Promise<void>;
  close(): Promise<void>;
}

const DATABASE_TIMEOUT_MS = 2_000;
const SWEEP_EVERY_MS = 10 * 60_000;

// No call waits for the disk, so a database crash forgets under a second of counts.
// The limiter would try only once to create its table, and the database may be down just then.
// The lock keeps replicas that start together from colliding.
const PREPARE = `
  SET synchronous_commit = off;
  SELECT pg_advisory_xact_lock(hashtext('call_counters'));
  CREATE TABLE IF NOT EXISTS call_counters (
    key varchar(255) PRIMARY KEY,
    points integer NOT NULL DEFAULT 0,
    expire bigint
  )`;

/**
 * Counters that replicas share, and that outlast a restart. Their queries are so small that one
 * pipelined connection carries more of them than a pool. After any failure it is opened anew.
 */
export function postgresCounters(connectionString: string, log: Logger): Counters {
  let current: { client: pg.Client; ready: Promise<unknown> } | undefined;

  function discard(client: pg.Client, error: unknown) {
    if (current?.client !== client) return;
    current = undefined;
    log.warn({ reason: failureName(error) }, 'database failed');
    void client.end();
  }

  function connect() {
    const client = new pg.Client({
      connectionString,
      pipeline: true,
      keepAlive: true,
      keepAliveInitialDelayMillis: 30_000,
      connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
      query_timeout: DATABASE_TIMEOUT_MS,
    });
    client.on('error', (error) => discard(client, error));
    return { client, ready: client.connect().then(() => client.query(PREPARE)) };
  }

  async function query(statement: pg.QueryConfig) {
    const { client, ready } = (current ??= connect());
    try {
      await ready;
      return await client.query(statement);
    } catch (error) {
      discard(client, error);
      throw error;
    }
  }

  const sweep = () =>
    query({ text: 'DELETE FROM call_counters WHERE expire < $1', values: [Date.now()] });
  const sweeper = setInterval(() => sweep().catch(() => undefined), SWEEP_EVERY_MS).unref();

  return {
    limiter: (allowance) =>
      new RateLimiterPostgres({
        ...allowance,
        storeClient: { query },
        storeType: 'client',
        tableName: 'call_counters',
        tableCreated: true,
        keyPrefix: '',
        clearExpiredByTimeout: false,
        // A caller who keeps going past the limit no longer reaches the database.
        inMemoryBlockOnConsumed: allowance.points + 1,
      }),
    async check() {
      await query({ text: 'SELECT FROM call_counters LIMIT 1' });
    },
    async close() {
      clearInterval(sweeper);
      await current?.client.end();
    },
  };
}
