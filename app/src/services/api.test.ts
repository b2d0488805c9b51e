import { API_ERROR_STATUS } from '@skin-diary/contract';
import { explain } from '@/domain/problem';
import { summarise } from './ai/ai';
import { GENERAL, openConnected, uncancelled } from './testing/connected';

const TEXT = { stats: 'Two days.', notes: 'A private note' };
const open = () => openConnected({ settings: GENERAL });
const call = (session, signal = uncancelled()) => summarise(session, TEXT, signal);
const never = () => new Promise(() => {});

const refusal =
  (code, extra = {}) =>
  () =>
    Response.json(
      { error: { code, message: 'SERVER WORDS', ...extra } },
      { status: API_ERROR_STATUS[code] ?? 500 },
    );

afterEach(() => jest.useRealTimers());

test('every call carries the one random token of its install', async () => {
  const [one, other] = [await open(), await open()];
  await Promise.all([call(one), call(one), call(other)]);
  const [first, second, third] = [...one.requests, ...other.requests].map(
    ({ init }) => init.headers.Authorization,
  );
  expect(first).toBe(`Bearer ${(await one.settings()).installToken}`);
  expect(second).toBe(first);
  expect(third).not.toBe(first);
});

test('a request is listed before it leaves, without what it holds', async () => {
  const session = await open();
  let listed;
  session.answerWith(async () => void (listed = await session.listed()));
  await call(session);
  expect(listed).toEqual([
    { id: expect.any(String), sentAt: expect.any(String), feature: 'summary', content: 'text' },
  ]);
});

test.each([
  [{ airplaneMode: true }, 'You’re offline'],
  [{ diskFull: true }, 'out of storage'],
])('with %j nothing is sent or listed', async (fault, message) => {
  const session = await open();
  session.controls.set(fault);
  expect(await call(session).catch(explain)).toContain(message);
  expect(session.requests).toEqual([]);
  expect(await session.listed()).toEqual([]);
});

test.each([
  ['a drop', () => Promise.reject(new TypeError('SERVER WORDS')), 'connection was lost'],
  [
    'a drop within the body',
    () => new Response(new ReadableStream({ pull: (stream) => stream.error(new Error()) })),
    'connection was lost',
  ],
  ['a 500', refusal('internal'), 'server had a problem'],
  [
    'a proxy’s page',
    () => new Response('<h1>SERVER WORDS', { status: 502 }),
    'server had a problem',
  ],
  ['a proxy’s limit', () => new Response('', { status: 429 }), 'Try again later.'],
  ['a code from a later release', refusal('new_code'), 'server had a problem'],
  ['the server’s deadline', refusal('timeout'), 'took too long'],
  ['a short limit', refusal('rate_limited', { retryAfterSeconds: 20 }), 'Try again in 1 minute.'],
  ['a long limit', refusal('rate_limited', { retryAfterSeconds: 9_000 }), 'Try again in 3 hours.'],
  ['a spent budget', refusal('budget_spent', { retryAfterSeconds: 600 }), 'today’s limit'],
  ['a busy server', refusal('busy', { retryAfterSeconds: 2 }), 'busy'],
  ['a withheld reply', refusal('reply_withheld'), 'withheld'],
  ['a cut-off reply', refusal('reply_incomplete'), 'incomplete'],
  ['a blank reply', () => Response.json({ text: ' \n' }), 'incomplete'],
  ['half a reply', () => new Response('{"text": "SERVER WORDS'), 'incomplete'],
])('%s gets its own message, and no second try', async (_name, answer, message) => {
  const session = await open();
  session.answerWith(answer);
  const shown = await call(session).catch(explain);
  expect(shown).toContain(message);
  expect(shown).not.toContain('SERVER WORDS');
  expect(session.requests).toHaveLength(1);
  expect(await session.listed()).toHaveLength(1);
});

test.each([
  ['no answer', never],
  ['a body that stalls', () => new Response(new ReadableStream())],
])('%s is given up after exactly 10 seconds', async (_name, answer) => {
  const session = await open();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const arrival = new Promise((arrived) =>
    session.answerWith((request) => {
      arrived(request.init);
      return answer();
    }),
  );
  const outcome = call(session).catch(({ kind }) => kind);
  const { signal } = await arrival;

  await jest.advanceTimersByTimeAsync(9_999);
  expect(signal.aborted).toBe(false);
  await jest.advanceTimersByTimeAsync(1);
  expect(signal.aborted).toBe(true);
  expect(await outcome).toBe('timeout');
});

test('cancelling ends a request under way, and stops one that hasn’t left', async () => {
  const session = await open();
  const run = new AbortController();
  session.answerWith(() => {
    run.abort();
    return never();
  });
  await expect(call(session, run.signal)).rejects.toMatchObject({ kind: 'cancelled' });
  expect(session.requests[0].init.signal.aborted).toBe(true);

  await expect(call(session, run.signal)).rejects.toMatchObject({ kind: 'cancelled' });
  expect(session.requests).toHaveLength(1);
});
