import type { z } from 'zod';

/** A failure whose message is written for the person and safe to show. */
export class Problem extends Error {}

/** The parsed value, or a `Problem` with the schema's first message. */
export function checked<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (!result.success) throw new Problem(result.error.issues[0]?.message);
  return result.data;
}

const DISK_FULL =
  /SQLITE_FULL|disk is full|ENOSPC|no space left|(not|isn.t) enough space|out of space|quota/i;

export function isDiskFull(error: unknown): boolean {
  return (
    error instanceof Error &&
    (error.cause ? isDiskFull(error.cause) : DISK_FULL.test(error.message))
  );
}

/** What to tell the person. Other errors can quote diary text, so their words are never shown. */
export function explain(
  error: unknown,
  otherwise = 'That didn’t work, and nothing was changed. Please try again.',
): string {
  if (error instanceof Problem) return error.message;
  if (isDiskFull(error)) return 'Your phone is out of storage. Free some space, then try again.';
  return otherwise;
}
