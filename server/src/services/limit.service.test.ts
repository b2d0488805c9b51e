import { startApi } from '../testing/api';
import { outcomesOf, photo } from '../testing/client';

const from = (address) => ({ headers: { 'x-forwarded-for': address } });

test('the three AI routes share an install’s allowance, and weather has its own', async () => {
  const api = await startApi({ AI_CALLS_PER_INSTALL: 3, WEATHER_CALLS_PER_INSTALL: 1 });
  const label = () => api.post('/ai/label', photo());
  const describe = () => api.post('/ai/photo-analysis', photo());
  const inCapitals = () =>
    api.summary({ headers: { authorization: `Bearer ${api.token.toUpperCase()}` } });

  expect(await outcomesOf(api.summary, label, describe)).toEqual(['ok', 'ok', 'ok']);
  expect(await outcomesOf(label, inCapitals)).toEqual(['rate_limited', 'rate_limited']);
  expect(api.upstream.requests).toHaveLength(3);
  expect(await outcomesOf(api.weather, api.weather)).toEqual(['ok', 'rate_limited']);
  expect((await api.otherInstall().summary()).outcome).toBe('ok');
});

test('fresh tokens and made-up forwarding headers don’t get round the address limit', async () => {
  const api = await startApi({ AI_CALLS_PER_ADDRESS: 2 });
  const calls = [1, 2, 3].map((n) => () => api.otherInstall().summary(from(`192.0.2.${n}`)));

  expect(await outcomesOf(...calls)).toEqual(['ok', 'ok', 'rate_limited']);
});

test('behind a trusted proxy, each client has its own allowance', async () => {
  const api = await startApi({ WEATHER_CALLS_PER_ADDRESS: 1, TRUSTED_PROXIES: '127.0.0.0/8, ::1' });
  const calls = ['192.0.2.1', '192.0.2.2', '192.0.2.9, 192.0.2.1'].map(
    (chain) => () => api.weather(from(chain)),
  );

  expect(await outcomesOf(...calls)).toEqual(['ok', 'ok', 'rate_limited']);
});

test('only calls that reach the model spend the service’s budget', async () => {
  const api = await startApi({ AI_DAILY_BUDGET: 2, AI_CALLS_PER_INSTALL: 2 });
  const invalid = () => api.post('/ai/summary', {});
  const { summary, weather } = api.otherInstall();

  expect(await outcomesOf(invalid, api.summary, api.summary)).toEqual([
    'invalid_request',
    'ok',
    'rate_limited',
  ]);
  expect(await outcomesOf(summary, summary, weather)).toEqual(['ok', 'budget_spent', 'ok']);
});

test('a refusal says how long it is until midnight UTC, when the allowance returns', async () => {
  const api = await startApi({ AI_CALLS_PER_INSTALL: 1 });
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-07T23:58:00Z'));
  await api.summary();

  const { status, headers, body } = await api.summary();

  expect([status, headers.get('retry-after'), body.error.retryAfterSeconds]).toEqual([
    429,
    '120',
    120,
  ]);
  now.mockReturnValue(Date.parse('2027-01-08T00:00:00Z'));
  expect((await api.summary()).outcome).toBe('ok');
});
