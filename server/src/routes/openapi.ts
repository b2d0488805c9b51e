import { API_ERROR_STATUS, apiErrorSchema, type ApiErrorCode } from '@skin-diary/contract';
import type { ZodType } from 'zod';

export const INSTALL_TOKEN = 'installToken';

export const json = <Schema extends ZodType>(schema: Schema, description: string) => ({
  description,
  content: { 'application/json': { schema } },
});

/** How any call that carries a token and reaches an upstream can fail. */
export const CALL_ERRORS: ApiErrorCode[] = [
  'invalid_request',
  'unauthorised',
  'rate_limited',
  'internal',
  'upstream_failed',
  'busy',
  'unavailable',
  'timeout',
];

/** One response for each status, listing the codes that share it. */
export function errorResponses(codes: ApiErrorCode[]): object {
  return Object.fromEntries(
    codes.map((code) => {
      const status = API_ERROR_STATUS[code];
      const sharing = codes.filter((other) => API_ERROR_STATUS[other] === status);
      return [status, json(apiErrorSchema, sharing.join(', '))];
    }),
  );
}
