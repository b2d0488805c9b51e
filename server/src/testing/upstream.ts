import { Hono } from 'hono';
import { EventEmitter, once } from 'node:events';

import { listen } from '../listen';
import { onCleanup } from './cleanup';
import { completion, fakeUpstream, forecast } from './fake-upstream';
import './midnight';

export const TEXT_REPLY = { text: 'The left cheek was red.' };
export const LABEL_REPLY = { name: 'Gentle Cleanser', brand: 'Plain' };
export const WEATHER_REPLY = { humidityPct: 61, uvIndex: 3.5 };

function saying(answer, finishReason) {
  const content = typeof answer === 'object' && answer ? JSON.stringify(answer) : answer;
  return (c) => c.json(completion(content, finishReason));
}

/** Both upstreams, with a record of their requests and a way to change the answer. */
export async function startUpstream() {
  const events = new EventEmitter();
  const requests = [];
  let answer;
  let gate;

  const app = new Hono()
    .use(async (c, next) => {
      requests.push({
        url: new URL(c.req.url),
        headers: c.req.header(),
        body: c.req.method === 'POST' ? await c.req.json() : undefined,
        cancelled: new Promise((resolve) =>
          c.req.raw.signal.addEventListener('abort', () => resolve(true)),
        ),
      });
      events.emit('request');
      await gate;
      return answer ? answer(c) : next();
    })
    .route(
      '/',
      fakeUpstream(
        saying({ ...TEXT_REPLY, ...LABEL_REPLY }),
        forecast(WEATHER_REPLY.humidityPct, WEATHER_REPLY.uvIndex),
      ),
    );
  const listener = await listen(app);
  onCleanup(listener.close);
  const url = `http://127.0.0.1:${listener.port}`;

  return {
    env: {
      AI_BASE_URL: `${url}/v1`,
      AI_MODEL: 'test-model',
      WEATHER_BASE_URL: url,
      LIMIT_SECRET: 'a secret that only the tests use!',
    },
    requests,
    answerWith(handler) {
      answer = handler;
    },
    says(content, finishReason) {
      answer = saying(content, finishReason);
    },
    /** Holds every request until the returned function is called. */
    hold() {
      let release;
      gate = new Promise((resolve) => (release = resolve));
      return release;
    },
    async received(count) {
      while (requests.length < count) await once(events, 'request');
    },
  };
}
