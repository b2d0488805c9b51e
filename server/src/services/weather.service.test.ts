import { apiSettingsSchema } from '../config/env.config';
import { startApi } from '../testing/api';
import { forecast } from '../testing/fake-upstream';
import { startUpstream, WEATHER_REPLY } from '../testing/upstream';
import { createWeatherService } from './weather.service';

test('the upstream is asked once for a rounded position, and learns nothing of the caller', async () => {
  const api = await startApi({ WEATHER_API_KEY: 'a&b' });

  const first = await api.call('/weather?lat=52.5163&lon=13.3777');
  const nearby = await api.otherInstall().call('/weather?lat=52.46&lon=13.44');

  expect([first.body, nearby.body]).toEqual([WEATHER_REPLY, WEATHER_REPLY]);
  expect(api.upstream.requests).toHaveLength(1);
  const [{ url, headers }] = api.upstream.requests;
  expect(url.pathname).toBe('/v1/forecast');
  expect(Object.fromEntries(url.searchParams)).toEqual({
    latitude: '52.5',
    longitude: '13.4',
    current: 'relative_humidity_2m',
    daily: 'uv_index_max',
    timezone: 'auto',
    forecast_days: '1',
    apikey: 'a&b',
  });
  expect(headers.authorization).toBeUndefined();
});

test.each([
  ['lat=90&lon=180', 200],
  ['lat=-90&lon=-180', 200],
  ['lat=0&lon=-0.04', 200],
  ['lat=90.1&lon=0', 400],
  ['lat=0&lon=-180.1', 400],
  ['lat=&lon=', 400],
  ['lat=52,5&lon=13,4', 400],
  ['lat=NaN&lon=1', 400],
  ['lat=1', 400],
])('%s gives %d', async (query, status) => {
  const api = await startApi();

  expect((await api.call(`/weather?${query}`)).status).toBe(status);
});

test.each([
  [57.6, 0, { humidityPct: 58, uvIndex: 0 }],
  [0, null, { humidityPct: 0, uvIndex: null }],
  [null, 7.15, { humidityPct: null, uvIndex: 7.15 }],
])('humidity %p and UV %p keep zero and unknown apart', async (humidity, uv, expected) => {
  const api = await startApi();
  api.upstream.answerWith(forecast(humidity, uv));

  expect((await api.weather()).body).toEqual(expected);
});

test('a day’s peak is not served past midnight at that place', async () => {
  const api = await startApi();
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-07T22:59:59.999Z'));
  api.upstream.answerWith(forecast(50, 6, 3_600));
  await api.weather();

  now.mockRestore();
  api.upstream.answerWith(forecast(50, 2, 3_600));
  await new Promise((resolve) => setTimeout(resolve, 5));

  expect((await api.weather()).body.uvIndex).toBe(2);
});

test.each([
  ['an error', (c) => c.json({ error: true, reason: 'No data' }, 400)],
  ['an impossible humidity', forecast(140, 1)],
])('%s is a failure, and is not cached', async (_, answer) => {
  const api = await startApi();
  api.upstream.answerWith(answer);
  expect((await api.weather()).outcome).toBe('upstream_failed');

  api.upstream.answerWith(undefined);

  expect((await api.weather()).outcome).toBe('ok');
});

test('lookups past the cap are refused, while cached places are still served', async () => {
  const api = await startApi({ WEATHER_MAX_IN_FLIGHT: 1 });
  await api.weather();
  const release = api.upstream.hold();
  const running = api.call('/weather?lat=1&lon=1');
  await api.upstream.received(2);

  expect((await api.call('/weather?lat=2&lon=2')).outcome).toBe('busy');
  expect((await api.weather()).outcome).toBe('ok');
  release();
  expect((await running).outcome).toBe('ok');
});

test('a lookup is cancelled at the deadline', async () => {
  const api = await startApi({ DEADLINE_MS: 5_000 });
  api.upstream.hold();

  expect((await api.weather()).outcome).toBe('timeout');
  expect(await api.upstream.requests[0].cancelled).toBe(true);
});

test('a lookup is cancelled when its only caller leaves', async () => {
  const api = await startApi({ DEADLINE_MS: 60_000 });
  api.upstream.hold();
  const leaving = new AbortController();
  const call = api.weather({ signal: leaving.signal });
  await api.upstream.received(1);

  leaving.abort();

  await expect(call).rejects.toThrow();
  expect(await api.upstream.requests[0].cancelled).toBe(true);
});

test('callers for one place share a lookup, which outlasts the first of them', async () => {
  const upstream = await startUpstream();
  const weather = createWeatherService(apiSettingsSchema.parse(upstream.env));
  const [leaving, staying] = [new AbortController(), new AbortController()];
  const lookups = [leaving, staying].map((caller) => weather.at({ lat: 1, lon: 1 }, caller));

  leaving.abort();

  expect(await lookups[1]).toEqual(WEATHER_REPLY);
  expect(upstream.requests).toHaveLength(1);
});
