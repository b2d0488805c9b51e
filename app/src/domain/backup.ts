import { z } from 'zod';
import type { DayRange } from './day';
import { characterCount } from './text';

export const PASSWORD_MINIMUM = 8;

/** Settings suggests a backup once this many logged days are in none. */
export const REMINDER_DAYS = 30;

export const passwordSchema = z
  .string()
  .refine(
    (password) => characterCount(password.normalize('NFC')) >= PASSWORD_MINIMUM,
    `Use at least ${PASSWORD_MINIMUM} characters.`,
  );

export const newPasswordSchema = z
  .object({ password: passwordSchema, repeated: z.string() })
  .refine(({ password, repeated }) => password.normalize('NFC') === repeated.normalize('NFC'), {
    path: ['repeated'],
    error: 'The two passwords don’t match.',
  });

/** What a diary holds, in figures. */
export interface DiaryContents {
  days: number;
  photos: number;
  products: number;
  reminders: number;
  periods: number;
  reports: number;
  /** From the first logged day to the last. */
  range: DayRange | null;
}

/** "640 KB", "12.4 MB", "1.2 GB", in the decimal units that phones show. */
export function sizeText(bytes: number): string {
  if (bytes < 999_500) return `${Math.max(1, Math.round(bytes / 1e3))} KB`;
  if (bytes < 999_950_000) return `${Math.round(bytes / 1e5) / 10} MB`;
  return `${Math.round(bytes / 1e8) / 10} GB`;
}
