import type { ZodType } from 'zod';

import { ApiError, failureName } from '../api-error';

export type ReadFailure = (status: number, body: string) => ApiError;

const byStatus: ReadFailure = (status) =>
  new ApiError('upstream_failed', { reason: `HTTP ${status}` });

/** One request, with no retry. Nothing that the upstream says reaches an error or the log. */
export async function fetchJson<T>(
  url: string,
  init: RequestInit & { signal: AbortSignal },
  schema: ZodType<T>,
  readFailure = byStatus,
): Promise<T> {
  let failure: ApiError;
  try {
    // Following a redirect would send diary text to a host that nobody configured.
    const response = await fetch(url, { ...init, redirect: 'manual' });
    if (response.ok) return schema.parse(await response.json());
    failure = readFailure(response.status, await response.text());
  } catch (error) {
    if (init.signal.aborted) throw new ApiError('timeout');
    throw new ApiError('upstream_failed', { reason: failureName(error) });
  }
  throw failure;
}
