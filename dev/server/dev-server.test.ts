import { clientOf, photo } from '@skin-diary/server/src/testing/client';

import { startDevServer } from './dev-server';
import { FAKE_MODE_HEADER } from './fake-modes';
import { SAMPLE_WEATHER, SAMPLES } from './samples';

const QUIET = { API_PORT: '0', LOG_LEVEL: 'silent' };
const inMode = (mode) => ({ headers: { [FAKE_MODE_HEADER]: mode } });

let server;
let client;
beforeEach(async () => {
  server = await startDevServer(QUIET);
  client = clientOf(server.url);
});
afterEach(() => server.close());

test('every sample gets through the real server', async () => {
  expect((await client.summary()).body).toEqual(SAMPLES.summary);
  expect((await client.post('/ai/photo-analysis', photo())).body).toEqual(SAMPLES.photo);
  expect((await client.post('/ai/label', photo())).body).toEqual(SAMPLES.label);
  expect((await client.weather()).body).toEqual(SAMPLE_WEATHER);
});

test.each([
  ['500', 'upstream_failed'],
  ['limit', 'rate_limited'],
  ['unsafe', 'reply_withheld'],
  ['cut-off', 'reply_incomplete'],
  ['empty', 'reply_incomplete'],
  ['unheard-of', 'invalid_request'],
])('a request in mode %s gives %s, and leaves other requests alone', async (mode, outcome) => {
  const [picked, other] = await Promise.all([client.summary(inMode(mode)), client.summary()]);

  expect(picked.outcome).toBe(outcome);
  expect(other.body).toEqual(SAMPLES.summary);
});

test('the switch reaches the API, past its weather cache, and the fake’s own routes', async () => {
  const put = (mode) =>
    client.call('/dev/fake-mode', { method: 'PUT', body: JSON.stringify({ mode }) });
  const fake = clientOf(server.fakeUrl);
  await client.weather();
  expect((await fake.summary()).body).toEqual(SAMPLES.summary);

  await put(500);
  expect((await client.weather()).status).toBe(502);
  expect((await fake.summary()).status).toBe(500);

  await put('drop');
  await expect(client.summary()).rejects.toThrow();
  expect((await put('sideways')).status).toBe(400);
  expect((await client.call('/dev/fake-mode')).body.mode).toBe('drop');
});

test('only pages on this computer may read its replies', async () => {
  const allowed = async (origin) =>
    (await client.weather({ headers: { origin } })).headers.get('access-control-allow-origin');

  expect(await allowed('http://localhost:8081')).toBe('http://localhost:8081');
  expect(await allowed('http://localhost.example')).toBeNull();
});

test('an address that is set is used in place of its stand-in', async () => {
  const mixed = await startDevServer({ ...QUIET, WEATHER_BASE_URL: `${server.fakeUrl}/500` });
  const [weather, summary] = await Promise.all([
    clientOf(mixed.url).weather(),
    clientOf(mixed.url).summary(),
  ]);
  await mixed.close();

  expect(mixed.standIns).toEqual(['AI_BASE_URL', 'DATABASE_URL']);
  expect([weather.outcome, summary.outcome]).toEqual(['upstream_failed', 'ok']);
});
