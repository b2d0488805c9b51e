import { z } from 'zod';

/** Every way in which a call can fail, with its HTTP status. */
export const API_ERROR_STATUS = {
  invalid_request: 400,
  /** The install token is missing or is not a UUID. */
  unauthorised: 401,
  /** A photo came without the time of the person's photo consent. */
  consent_required: 403,
  not_found: 404,
  too_large: 413,
  /** The reply diagnosed, advised, predicted or claimed a cause. */
  reply_withheld: 422,
  /** The photo shows no product name that can be read. */
  label_unreadable: 422,
  /** This install or address has made too many calls. */
  rate_limited: 429,
  /** The whole service has used its calls for the day. */
  budget_spent: 429,
  internal: 500,
  /** The reply was empty, cut off, a refusal, or not in the form asked for. */
  reply_incomplete: 502,
  /** The model or the weather service failed or can't be reached. */
  upstream_failed: 502,
  /** Too many calls are in flight. */
  busy: 503,
  /** The limits can't be checked, so nothing is let through. */
  unavailable: 503,
  timeout: 504,
} as const;

export type ApiErrorCode = keyof typeof API_ERROR_STATUS;

export const apiErrorSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(API_ERROR_STATUS) as ApiErrorCode[]),
    /** For developers. It never repeats the request or an upstream's words. */
    message: z.string(),
    /** Comes with `rate_limited`, `budget_spent` and `busy`. */
    retryAfterSeconds: z.int().positive().optional(),
  }),
});

export type ApiErrorBody = z.infer<typeof apiErrorSchema>;
