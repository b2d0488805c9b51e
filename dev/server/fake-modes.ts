/** Each way in which the fake can behave, and what the app then gets. */
export const FAKE_MODES = [
  /** The samples, at once. */
  'ok',
  /** The samples after two seconds: long enough to see progress, or to cancel. */
  'slow',
  /** No answer in time: 504 `timeout`. */
  'delay',
  /** The connection closes with no answer. */
  'drop',
  /** The upstream answers 500: 502 `upstream_failed`. */
  '500',
  /** The day's allowance is used: 429 `rate_limited`. */
  'limit',
  /** The model diagnoses and advises: 422 `reply_withheld`. */
  'unsafe',
  /** The model runs out of tokens: 502 `reply_incomplete`. */
  'cut-off',
  /** The model writes nothing: 502 `reply_incomplete`, or 422 `label_unreadable` for a label. */
  'empty',
] as const;

export type FakeMode = (typeof FAKE_MODES)[number];

/** Sets the mode for one request, so that tests which run side by side can each have their own. */
export const FAKE_MODE_HEADER = 'x-fake-mode';
