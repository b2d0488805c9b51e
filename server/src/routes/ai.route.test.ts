import { MAX_IMAGE_BYTES, MAX_NOTES_BYTES, MAX_STATS_BYTES } from '@skin-diary/contract';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

import { startApi } from '../testing/api';
import { DIARY, outcomesOf, photo } from '../testing/client';
import { LABEL_REPLY, TEXT_REPLY } from '../testing/upstream';

const PHOTO_ROUTES = ['/ai/label', '/ai/photo-analysis'];

/** A chunked upload that never ends. */
function openUpload(api, bytes) {
  const headers = { authorization: `Bearer ${api.token}`, 'content-type': 'application/json' };
  const upload = request(`${api.url}/ai/summary`, { method: 'POST', headers });
  upload.on('error', () => {}).write(' '.repeat(bytes));
  const outcome = async () => (await json((await once(upload, 'response'))[0])).error.code;
  return { upload, outcome };
}

describe('requests', () => {
  test('each route answers with what the model wrote', async () => {
    const api = await startApi();

    expect((await api.summary()).body).toEqual(TEXT_REPLY);
    expect((await api.post('/ai/label', photo())).body).toEqual(LABEL_REPLY);
    expect((await api.post('/ai/photo-analysis', photo())).body).toEqual(TEXT_REPLY);
  });

  test.each([
    ['a photo', { ...DIARY, ...photo() }],
    ['no notes field', { stats: DIARY.stats }],
    ['blank figures', { stats: ' \n', notes: '' }],
    ['figures that are not text', { stats: { mean: 2 }, notes: '' }],
  ])('a summary with %s never reaches the model', async (_, body) => {
    const api = await startApi();

    expect((await api.post('/ai/summary', body)).outcome).toBe('invalid_request');
    expect(api.upstream.requests).toEqual([]);
  });

  test.each(PHOTO_ROUTES)('%s needs the time of the photo consent', async (path) => {
    const api = await startApi();

    for (const photoConsentAt of [undefined, null, true, '', 'yes', '2027-01-07']) {
      const { status, outcome } = await api.post(path, { ...photo(), photoConsentAt });
      expect([status, outcome]).toEqual([403, 'consent_required']);
    }
    expect(api.upstream.requests).toEqual([]);
  });

  test.each(PHOTO_ROUTES)('%s takes nothing but a JPEG in base64', async (path) => {
    const api = await startApi();
    const dataUri = `data:image/jpeg;base64,${photo().image}`;

    for (const image of ['', 'iVBORw0KGgo=', '/9j/"}', dataUri, `${api.url}/photo.jpg`]) {
      expect((await api.post(path, { ...photo(), image })).outcome).toBe('invalid_request');
    }
    expect(api.upstream.requests).toEqual([]);
  });
});

describe('sizes', () => {
  test.each([
    ['stats', MAX_STATS_BYTES],
    ['notes', MAX_NOTES_BYTES],
  ])('%s may hold %d bytes and no more', async (field, bytes) => {
    const api = await startApi();
    const send = (text) => () => api.post('/ai/summary', { ...DIARY, [field]: text });
    const emoji = '🙂'.repeat(bytes / 4);

    expect(
      await outcomesOf(
        send(emoji),
        send('\u0001'.repeat(bytes)),
        send(`${emoji}a`),
        send('a'.repeat(1e6)),
      ),
    ).toEqual(['ok', 'ok', 'too_large', 'too_large']);
  });

  test('a photo may be as large as the limit and no larger', async () => {
    const api = await startApi();
    const send = (bytes) => () => api.post('/ai/label', photo(bytes));

    expect(
      await outcomesOf(send(MAX_IMAGE_BYTES), send(MAX_IMAGE_BYTES + 1), send(3 * MAX_IMAGE_BYTES)),
    ).toEqual(['ok', 'too_large', 'too_large']);
  });

  test('a chunked upload is refused as soon as it passes the limit', async () => {
    const api = await startApi();

    expect(await openUpload(api, 100_000).outcome()).toBe('too_large');
  });
});

describe('calls in flight', () => {
  test('past the cap a call is told to wait, and that costs it no allowance', async () => {
    const api = await startApi({ AI_MAX_IN_FLIGHT: 2, AI_CALLS_PER_INSTALL: 3 });
    const release = api.upstream.hold();
    const running = [api.summary(), api.post('/ai/label', photo())];
    await api.upstream.received(2);

    const refused = await api.post('/ai/photo-analysis', photo(MAX_IMAGE_BYTES));
    release();

    expect([refused.status, refused.outcome]).toEqual([503, 'busy']);
    expect(refused.headers.get('retry-after')).toBe('5');
    expect((await Promise.all(running)).map(({ outcome }) => outcome)).toEqual(['ok', 'ok']);
    expect((await api.summary()).outcome).toBe('ok');
  });

  test('the deadline cancels the model’s work', async () => {
    const api = await startApi({ DEADLINE_MS: 5_000 });
    api.upstream.hold();

    const { status, outcome } = await api.summary();

    expect([status, outcome]).toEqual([504, 'timeout']);
    expect(await api.upstream.requests[0].cancelled).toBe(true);
  });

  test('a client that leaves cancels the model’s work and frees its place', async () => {
    const api = await startApi({ AI_MAX_IN_FLIGHT: 1, DEADLINE_MS: 60_000 });
    const release = api.upstream.hold();
    const leaving = new AbortController();
    const call = api.summary({ signal: leaving.signal });
    await api.upstream.received(1);

    leaving.abort();

    await expect(call).rejects.toThrow();
    expect(await api.upstream.requests[0].cancelled).toBe(true);
    release();
    expect((await api.summary()).outcome).toBe('ok');
  });

  test('a stalled upload ends at the deadline and frees its place', async () => {
    const api = await startApi({ AI_MAX_IN_FLIGHT: 1, DEADLINE_MS: 5_000 });
    const { upload, outcome } = openUpload(api, 10);
    const closed = new Promise((resolve) => upload.on('close', resolve));

    expect(await outcome()).toBe('timeout');
    await closed;
    expect((await api.summary()).outcome).toBe('ok');
  });
});
