import type { ApiErrorBody, ApiErrorCode } from '@skin-diary/contract';
import { counted } from '../format';
import { Problem } from '../problem';

const WORDING = {
  offline: [
    'You’re offline',
    'AI features need a connection. The rest of your diary works as usual.',
  ],
  'no-consent': ['AI features are off', 'Nothing more was sent, and nothing was saved.'],
  'no-photo-consent': ['Photo analysis is off', 'The photo stayed on this phone.'],
  cancelled: ['Cancelled', 'Nothing was saved.'],
  timeout: ['That took too long', 'No answer came within 10 seconds. Nothing was saved.'],
  dropped: ['The connection was lost', 'Check your signal and try again. Nothing was saved.'],
  server: ['The server had a problem', 'The fault is on our side. Nothing was saved.'],
  busy: ['The server is busy', 'Try again in a moment. Nothing was saved.'],
  limit: ['You’ve reached the limit for now', 'Nothing was saved.'],
  budget: ['The AI has reached today’s limit', 'It applies to everyone. Nothing was saved.'],
  withheld: [
    'The answer was withheld',
    'Its wording went beyond observing. That says nothing about your skin, and you can try again. Nothing was saved.',
  ],
  incomplete: ['The answer was incomplete', 'It came back empty or cut off. Nothing was saved.'],
  unreadable: [
    'The label couldn’t be read',
    'Try a closer photo in good light, or type the name instead.',
  ],
  refused: [
    'The server couldn’t accept this',
    'Updating Skin Diary may put that right. Nothing was saved.',
  ],
} as const;

export type FailureKind = keyof typeof WORDING;

const KINDS: Record<ApiErrorCode, FailureKind> = {
  invalid_request: 'refused',
  unauthorised: 'refused',
  consent_required: 'refused',
  not_found: 'refused',
  too_large: 'refused',
  reply_withheld: 'withheld',
  label_unreadable: 'unreadable',
  rate_limited: 'limit',
  budget_spent: 'budget',
  internal: 'server',
  reply_incomplete: 'incomplete',
  upstream_failed: 'server',
  busy: 'busy',
  unavailable: 'server',
  timeout: 'timeout',
};

/** For an answer from a proxy on the way, which has a status but not the API's error body. */
const STATUS_KINDS: Record<number, FailureKind> = { 408: 'timeout', 429: 'limit', 504: 'timeout' };

function waitText(seconds: number): string {
  const minutes = Math.ceil(seconds / 60);
  return minutes < 90 ? counted(minutes, 'minute') : counted(Math.ceil(minutes / 60), 'hour');
}

/** Why a call to the server gave no result. None of its words come from the server. */
export class CallFailure extends Problem {
  readonly kind: FailureKind;
  readonly title: string;
  readonly detail: string;

  constructor(kind: FailureKind, retryAfterSeconds?: number) {
    const [title, text] = WORDING[kind];
    const when = retryAfterSeconds ? `in ${waitText(retryAfterSeconds)}` : 'later';
    const detail = kind === 'limit' || kind === 'budget' ? `${text} Try again ${when}.` : text;
    super(`${title}. ${detail}`);
    this.kind = kind;
    this.title = title;
    this.detail = detail;
  }
}

export function refusalOf(status: number, body: ApiErrorBody | undefined): CallFailure {
  return body
    ? new CallFailure(KINDS[body.error.code], body.error.retryAfterSeconds)
    : new CallFailure(STATUS_KINDS[status] ?? 'server');
}
