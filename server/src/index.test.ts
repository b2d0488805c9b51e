import { clientOf, outcomesOf } from './testing/client';
import { describeWithPostgres, emptyDatabase } from './testing/postgres';
import { spawnServer } from './testing/process';
import { startUpstream } from './testing/upstream';

jest.setTimeout(90_000);

test('names every missing or wrong setting, without its value, and exits', async () => {
  const { code, stderr } = await spawnServer({ AI_MODEL: ' ', LIMIT_SECRET: 'hunter2' }).exit;

  expect(code).toBe(1);
  expect(stderr.trim().split('\n')).toEqual([
    'AI_BASE_URL is not set',
    'AI_MODEL is not set',
    'WEATHER_BASE_URL is not set',
    'LIMIT_SECRET: must have at least 32 characters',
    'DATABASE_URL is not set',
  ]);
});

describeWithPostgres('server processes on one PostgreSQL', () => {
  async function setUp(settings) {
    const [upstream, database] = [await startUpstream(), await emptyDatabase()];
    const env = { ...upstream.env, DATABASE_URL: database.url, ...settings };
    return { upstream, start: () => spawnServer(env) };
  }

  test('two of them admit exactly each limit under concurrent calls', async () => {
    const { upstream, start } = await setUp({
      TRUSTED_PROXIES: '127.0.0.1',
      AI_MAX_IN_FLIGHT: 100,
      AI_CALLS_PER_INSTALL: 7,
      AI_CALLS_PER_ADDRESS: 11,
      AI_DAILY_BUDGET: 7 + 11 + 13,
      WEATHER_CALLS_PER_INSTALL: 17,
    });
    const urls = await Promise.all([start().url(), start().url()]);
    const from = (host) => ({ headers: { 'x-forwarded-for': `192.0.2.${host}` } });
    async function fortyAtOnce(call) {
      const calls = Array.from({ length: 40 }, (_, n) => call(urls[n % 2], n));
      const tally = {};
      for (const { outcome } of await Promise.all(calls))
        tally[outcome] = (tally[outcome] ?? 0) + 1;
      return tally;
    }
    const { token } = clientOf(urls[0]);

    const oneInstall = await fortyAtOnce((url, n) => clientOf(url, token).summary(from(n)));
    const oneAddress = await fortyAtOnce((url) => clientOf(url).summary(from(200)));
    const everyone = await fortyAtOnce((url, n) => clientOf(url).summary(from(100 + n)));

    expect(oneInstall).toEqual({ ok: 7, rate_limited: 33 });
    expect(oneAddress).toEqual({ ok: 11, rate_limited: 29 });
    expect(everyone).toEqual({ ok: 13, budget_spent: 27 });
    expect(upstream.requests).toHaveLength(7 + 11 + 13);
    expect(await fortyAtOnce((url) => clientOf(url, token).weather())).toEqual({
      ok: 17,
      rate_limited: 23,
    });
  });

  test('SIGTERM lets a call finish, and its count holds after a restart', async () => {
    const { upstream, start } = await setUp({ AI_CALLS_PER_INSTALL: 2 });
    const first = start();
    const client = clientOf(await first.url());
    const release = upstream.hold();
    const running = client.summary();
    await upstream.received(1);

    await first.stop();
    await expect(client.weather()).rejects.toThrow();
    release();

    expect((await running).outcome).toBe('ok');
    expect((await first.exit).code).toBe(0);
    const { summary } = clientOf(await start().url(), client.token);
    expect(await outcomesOf(summary, summary)).toEqual(['ok', 'rate_limited']);
  });
});
