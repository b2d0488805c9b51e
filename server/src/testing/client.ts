import { randomUUID } from 'node:crypto';

export const DIARY = {
  stats: '24 of 30 days were logged, with an average score of 2.8.\nAdapalene: started 3 May.',
  notes: '5 May (score 3): peeling round the nose',
};

export function photo(bytes = 300) {
  const jpeg = Buffer.alloc(bytes, 7);
  jpeg.set([0xff, 0xd8, 0xff]);
  return { image: jpeg.toString('base64'), photoConsentAt: '2027-01-07T09:00:00.000Z' };
}

/** Calls the API as one install. A result's `outcome` is "ok" or the error's code. */
export function clientOf(url, token = randomUUID()) {
  async function call(path, { headers, ...init } = {}) {
    const response = await fetch(url + path, {
      ...init,
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json', ...headers },
    });
    const body = await response.json();
    const { status } = response;
    return { status, headers: response.headers, body, outcome: body.error?.code ?? 'ok' };
  }
  const post = (path, body, init) =>
    call(path, { method: 'POST', body: JSON.stringify(body), ...init });

  return {
    token,
    call,
    post,
    summary: (init) => post('/ai/summary', DIARY, init),
    weather: (init) => call('/weather?lat=52.5&lon=13.4', init),
  };
}

/** Makes the calls one after another. */
export async function outcomesOf(...calls) {
  const outcomes = [];
  for (const call of calls) outcomes.push((await call()).outcome);
  return outcomes;
}
