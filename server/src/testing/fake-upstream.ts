import type { HttpBindings } from '@hono/node-server';
import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import { Hono, type Context, type Handler } from 'hono';

export interface NodeEnv {
  Bindings: HttpBindings;
}

export function dropConnection(c: Context<NodeEnv>): Response {
  c.env.incoming.socket.destroy();
  return RESPONSE_ALREADY_SENT;
}

export function completion(content: string | null, finishReason = 'stop') {
  return {
    object: 'chat.completion',
    choices: [{ index: 0, finish_reason: finishReason, message: { role: 'assistant', content } }],
  };
}

export function forecast(humidity: number | null, uv: number | null, offset = 0): Handler {
  return (c) =>
    c.json({
      utc_offset_seconds: offset,
      current: { relative_humidity_2m: humidity },
      daily: { uv_index_max: [uv] },
    });
}

/** The model and the weather service at one address, for the tests and for development. */
export function fakeUpstream(chat: Handler, weather: Handler) {
  return new Hono().post('/v1/chat/completions', chat).get('/v1/forecast', weather);
}
