import type { ZodType } from 'zod';

import { ApiError, failureName } from '../api-error';

/** One request, with no retry. Nothing that the upstream says reaches an error or the log. */
export async function fetchJson<T>(
  url: string,
  init: RequestInit & { signal: AbortSignal },
  schema: ZodType<T>,
): Promise<T> {
  let status: number;
  try {
    // Following a redirect would send diary text to a host that nobody configured.
    const response = await fetch(url, { ...init, redirect: 'manual' });
    if (response.ok) return schema.parse(await response.json());
    status = response.status;
    await response.body?.cancel();
  } catch (error) {
    if (init.signal.aborted) throw new ApiError('timeout');
    throw new ApiError('upstream_failed', { reason: failureName(error) });
  }
  throw new ApiError('upstream_failed', { reason: `HTTP ${status}` });
}
