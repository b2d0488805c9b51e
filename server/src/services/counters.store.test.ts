import { startApi } from '../testing/api';
import { clientOf, outcomesOf } from '../testing/client';
import { breakableLine, describeWithPostgres, emptyDatabase } from '../testing/postgres';

const DAY_MS = 24 * 60 * 60 * 1000;

describeWithPostgres('counters in PostgreSQL', () => {
  const everyRoute = (api) => outcomesOf(api.summary, api.weather, () => api.call('/health'));
  const ALL_OK = ['ok', 'ok', 'ok'];
  const ALL_REFUSED = ['unavailable', 'unavailable', 'unavailable'];

  test('a row is a keyed hash, a count and the end of the day', async () => {
    const database = await emptyDatabase();
    const api = await startApi({ DATABASE_URL: database.url });
    const otherSecret = await startApi({
      DATABASE_URL: database.url,
      LIMIT_SECRET: 'x'.repeat(32),
    });
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-07T09:41:07Z'));

    await api.summary();
    await clientOf(otherSecret.url, api.token).summary();

    const row = {
      key: expect.stringMatching(/^[\w-]{43}$/),
      points: 1,
      expire: String(Date.parse('2027-01-08T00:00:00Z')),
    };
    expect(await database.rows()).toEqual(Array(6).fill(row));
  });

  test('yesterday’s rows are deleted, and today’s are kept', async () => {
    const database = await emptyDatabase();
    const timers = jest.spyOn(globalThis, 'setInterval');
    const api = await startApi({ DATABASE_URL: database.url });
    const [sweep] = timers.mock.calls.find(([, ms]) => ms === 10 * 60_000);
    await api.summary();
    const yesterday = (await database.rows()).map(({ key }) => key);
    const tomorrow = Date.now() + DAY_MS + 1_000;
    jest.spyOn(Date, 'now').mockReturnValue(tomorrow);
    await api.summary();

    await sweep();

    const kept = await database.rows();
    expect(kept).toHaveLength(3);
    expect(kept.filter(({ key }) => yesterday.includes(key))).toEqual([]);
  });

  test.each(['down', 'silent'])(
    'calls are refused while it is %s, and resume with their counts',
    async (state) => {
      const line = await breakableLine(await emptyDatabase());
      const api = await startApi({ DATABASE_URL: line.url, AI_CALLS_PER_INSTALL: 2 });
      expect(await everyRoute(api)).toEqual(ALL_OK);

      line.set(state);
      expect(await everyRoute(api)).toEqual(ALL_REFUSED);
      expect(api.upstream.requests).toHaveLength(2);

      line.set('up');
      expect(await everyRoute(api)).toEqual(ALL_OK);
      expect((await api.summary()).outcome).toBe('rate_limited');
    },
  );

  test('a server that starts before its database takes calls once it is up', async () => {
    const line = await breakableLine(await emptyDatabase());
    line.set('down');
    const api = await startApi({ DATABASE_URL: line.url });
    expect(await everyRoute(api)).toEqual(ALL_REFUSED);

    line.set('up');

    expect(await everyRoute(api)).toEqual(ALL_OK);
  });

  test('a database that comes back empty gets its table again', async () => {
    const database = await emptyDatabase();
    const api = await startApi({ DATABASE_URL: database.url });
    await api.summary();

    await database.client.query('DROP TABLE call_counters');

    expect(await outcomesOf(api.summary, api.summary)).toEqual(['unavailable', 'ok']);
  });
});
