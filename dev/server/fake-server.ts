import { REQUEST_TIMEOUT_MS } from '@skin-diary/contract';
import {
  completion,
  dropConnection,
  fakeUpstream,
  forecast,
  type NodeEnv,
} from '@skin-diary/server/src/testing/fake-upstream';
import { Hono, type Context } from 'hono';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FakeMode } from './fake-modes';
import { EMPTY_SAMPLES, SAMPLE_WEATHER, SAMPLES, UNSAFE_SAMPLES, type Samples } from './samples';

export interface FakeControl {
  mode: FakeMode;
}

interface ChatRequest {
  messages: { content: unknown }[];
  response_format: { json_schema: { schema: { properties: object } } };
}

const WAITS_MS: Partial<Record<FakeMode, number>> = {
  slow: 2_000,
  delay: REQUEST_TIMEOUT_MS * 1.5,
};
const ANSWERS: Partial<Record<FakeMode, Samples>> = {
  unsafe: UNSAFE_SAMPLES,
  empty: EMPTY_SAMPLES,
};

function taskOf({ messages, response_format }: ChatRequest): keyof Samples {
  if ('brand' in response_format.json_schema.schema.properties) return 'label';
  return messages.some(({ content }) => Array.isArray(content)) ? 'photo' : 'summary';
}

/** Fixed JSON for the API's own routes, and for the two upstreams behind the real server. */
export function createFakeServer(control: FakeControl) {
  async function chat(c: Context) {
    const answer = (ANSWERS[control.mode] ?? SAMPLES)[taskOf(await c.req.json())];
    const content = JSON.stringify(answer);
    return c.json(
      control.mode === 'cut-off' ? completion(content.slice(0, 20), 'length') : completion(content),
    );
  }

  return new Hono<NodeEnv>()
    .use(async (c, next) => {
      const { mode } = control;
      if (mode === 'drop') return dropConnection(c);
      if (mode === '500') return c.json({ error: true, reason: 'A sample failure' }, 500);
      await next();
      const wait = WAITS_MS[mode];
      if (wait) await sleep(wait, null, { signal: c.req.raw.signal }).catch(() => null);
    })
    .post('/ai/summary', (c) => c.json(SAMPLES.summary))
    .post('/ai/photo-analysis', (c) => c.json(SAMPLES.photo))
    .post('/ai/label', (c) => c.json(SAMPLES.label))
    .get('/weather', (c) => c.json(SAMPLE_WEATHER))
    .route('/', fakeUpstream(chat, forecast(SAMPLE_WEATHER.humidityPct, SAMPLE_WEATHER.uvIndex)));
}
