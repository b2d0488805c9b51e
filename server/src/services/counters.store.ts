import pg from 'pg';
import type { Logger } from 'pino';
import {
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';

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

/** Counters that replicas share, and that outlast a restart. */
export function postgresCounters(connectionString: string, log: Logger): Counters {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
    // No call waits for the disk. A database crash forgets under a second of counts.
    onConnect: (client) => client.query('SET synchronous_commit = off'),
  });
  const warn = (error: unknown) => log.warn({ reason: failureName(error) }, 'database failed');
  pool.on('error', warn);

  const store = {
    storeClient: pool,
    tableName: 'call_counters',
    keyPrefix: '',
    clearExpiredByTimeout: false,
  };

  // A limiter tries only once to create its table, and the database may be down at that moment.
  let table: Promise<RateLimiterPostgres> | undefined;
  const createTable = () =>
    new Promise<RateLimiterPostgres>((resolve, reject) => {
      const creator: RateLimiterPostgres = new RateLimiterPostgres(
        { ...store, points: 1, duration: 1 },
        (error) => (error ? reject(error) : resolve(creator)),
      );
    });

  async function withTable<T>(work: (rows: RateLimiterPostgres) => Promise<T>): Promise<T> {
    try {
      return await work(await (table ??= createTable()));
    } catch (error) {
      // The database that comes back may be an empty one. A refusal is no failure.
      if (!(error instanceof RateLimiterRes)) table = undefined;
      throw error;
    }
  }

  const sweep = () => pool.query('DELETE FROM call_counters WHERE expire < $1', [Date.now()]);
  const sweeper = setInterval(() => withTable(sweep).catch(warn), SWEEP_EVERY_MS).unref();

  // Anyone can ask for health, so checks share one query and can't crowd out the counting.
  let checking: Promise<unknown> | undefined;

  return {
    limiter(allowance) {
      const limiter = new RateLimiterPostgres({
        ...store,
        ...allowance,
        tableCreated: true,
        // A caller who keeps going past the limit no longer reaches the database.
        inMemoryBlockOnConsumed: allowance.points + 1,
      });
      return { consume: (...call) => withTable(() => limiter.consume(...call)) };
    },
    async check() {
      await (checking ??= withTable((rows) => rows.get('health')).finally(() => {
        checking = undefined;
      }));
    },
    async close() {
      clearInterval(sweeper);
      await pool.end();
    },
  };
}
