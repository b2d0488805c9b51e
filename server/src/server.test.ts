import { apiErrorSchema } from '@skin-diary/contract';

import { startApi } from './testing/api';
import { DIARY, photo } from './testing/client';

test('health and the OpenAPI document need no token', async () => {
  const { url } = await startApi();

  expect(await (await fetch(`${url}/health`)).json()).toEqual({ status: 'ok' });
  const { paths } = await (await fetch(`${url}/openapi.json`)).json();
  expect(Object.keys(paths).sort()).toEqual([
    '/ai/label',
    '/ai/photo-analysis',
    '/ai/summary',
    '/health',
    '/weather',
  ]);
  const { requestBody, responses } = paths['/ai/photo-analysis'].post;
  expect(requestBody.content['application/json'].schema.required).toEqual([
    'image',
    'photoConsentAt',
  ]);
  expect(responses['403'].description).toBe('consent_required');
});

test.each(['', 'Bearer', 'Bearer 1234', 'Basic 11111111-1111-4111-8111-111111111111'])(
  'refuses the authorization %j on every route that needs a token',
  async (authorization) => {
    const api = await startApi();
    const init = { headers: { authorization } };

    const replies = await Promise.all([
      api.summary(init),
      api.weather(init),
      api.post('/ai/label', photo(), init),
      api.post('/ai/photo-analysis', photo(), init),
    ]);

    expect(replies.map(({ status }) => status)).toEqual([401, 401, 401, 401]);
    expect(api.upstream.requests).toEqual([]);
  },
);

test('every failure has the one JSON shape, and no reply may be cached', async () => {
  const api = await startApi();

  const replies = [
    await api.call('/nowhere'),
    await api.call('/ai/summary'),
    await api.call('/ai/summary', { method: 'POST' }),
    await api.call('/ai/summary', { method: 'POST', body: '{"stats":' }),
    await api.summary({ headers: { 'content-type': 'text/plain' } }),
    await api.post('/ai/summary', null),
  ];

  expect(replies.map(({ status }) => status)).toEqual([404, 404, 400, 400, 400, 400]);
  for (const { body } of replies) expect(apiErrorSchema.parse(body)).toEqual(body);
  for (const { headers } of [...replies, await api.summary(), await api.weather()]) {
    expect(headers.get('cache-control')).toBe('no-store');
  }
});

test('no web page may read its replies', async () => {
  const api = await startApi();

  const { headers } = await api.weather({ headers: { origin: 'http://localhost:8081' } });

  expect(headers.get('access-control-allow-origin')).toBeNull();
});

test('the log holds no body, reply, token, address or position', async () => {
  const api = await startApi({ TRUSTED_PROXIES: '127.0.0.1' });
  const init = { headers: { 'x-forwarded-for': '192.0.2.77' } };

  await api.weather(init);
  await api.post('/ai/summary', { ...DIARY, private: 'x' }, init);
  await api.call('/private?lat=52.5');
  api.upstream.says({ text: 'You have rosacea.' });
  await api.post('/ai/photo-analysis', photo(), init);
  api.upstream.answerWith((c) => c.text(DIARY.notes, 500));
  await api.summary(init);
  api.upstream.answerWith((c) => c.text(DIARY.notes));
  await api.summary(init);

  expect(api.logged.map(({ level, time, ms, ...rest }) => Object.values(rest).join(' '))).toEqual([
    'GET /weather 200',
    'POST /ai/summary 400 invalid_request',
    'GET /* 404',
    'POST /ai/photo-analysis 422 reply_withheld condition',
    'POST /ai/summary 502 upstream_failed HTTP 500',
    'POST /ai/summary 502 upstream_failed SyntaxError',
  ]);
});
