import { API_ERROR_STATUS, type ApiErrorBody, type ApiErrorCode } from '@skin-diary/contract';
import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { ZodError } from 'zod';

const MESSAGES: Record<ApiErrorCode, string> = {
  invalid_request: 'Send a JSON body, with Content-Type: application/json.',
  unauthorised: 'Send Authorization: Bearer <install UUID>.',
  consent_required: 'A photo needs photoConsentAt, the ISO time of the photo consent.',
  not_found: 'There is no such route.',
  too_large: 'The request is too large.',
  reply_withheld: 'The reply went beyond observations, so it was withheld.',
  label_unreadable: 'No product name could be read in the photo.',
  rate_limited: 'The daily limit for this install or address has been reached.',
  budget_spent: 'The service has used its AI calls for today.',
  internal: 'The server failed.',
  reply_incomplete: 'The model gave no complete reply.',
  upstream_failed: 'A service that this call needs has failed.',
  busy: 'Too many calls are in progress, or the model is not ready.',
  unavailable: 'Limits cannot be checked at the moment, so calls are refused.',
  timeout: 'The call took too long.',
};

interface Details {
  message?: string;
  retryAfterSeconds?: number;
  /** For the log. Fixed words only: nothing from a request or a reply. */
  reason?: string;
}

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly details: Details;

  constructor(code: ApiErrorCode, details: Details = {}) {
    super(details.message ?? MESSAGES[code]);
    this.code = code;
    this.details = details;
  }
}

export function validationError({ issues }: ZodError): ApiError {
  if (issues.some(({ path }) => path[0] === 'photoConsentAt')) {
    return new ApiError('consent_required');
  }
  const message = issues
    .map((issue) =>
      issue.code === 'unrecognized_keys'
        ? 'The body has a field that this route does not take.'
        : `${issue.path.join('.') || 'body'}: ${issue.message}`,
    )
    .join(' ');
  const tooLong = issues.some((issue) => issue.code === 'too_big' && issue.origin === 'string');
  return new ApiError(tooLong ? 'too_large' : 'invalid_request', { message });
}

/** Names a failure, such as ECONNREFUSED, without its message, which can quote private data. */
export function failureName(error: unknown): string {
  const { code, name, cause } = Object(error) as NodeJS.ErrnoException;
  if (cause) return failureName(cause);
  return typeof code === 'string' ? code : name;
}

export function asApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof HTTPException && error.status < 500) return new ApiError('invalid_request');
  const firstFrame = error.stack?.replace(error.message, '').split('\n')[1]?.trim();
  return new ApiError('internal', { reason: `${failureName(error)} ${firstFrame}` });
}

export function errorResponse(error: Error, c: Context): Response {
  const { code, message, details } = asApiError(error);
  const { retryAfterSeconds } = details;
  if (retryAfterSeconds) c.header('Retry-After', String(retryAfterSeconds));
  if (code === 'unauthorised') c.header('WWW-Authenticate', 'Bearer');
  const body: ApiErrorBody = { error: { code, message, retryAfterSeconds } };
  return c.json(body, API_ERROR_STATUS[code]);
}
