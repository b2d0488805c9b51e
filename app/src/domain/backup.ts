import { z } from 'zod';
import type { Day, DayRange } from './day';
import { counted, type Format } from './format';
import { characterCount } from './text';

export const BACKUP_EXTENSION = '.skindiary';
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

export type NewPasswordFields = z.infer<typeof newPasswordSchema>;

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

/** The diary that a backup would replace. */
export interface Replaced {
  contents: DiaryContents;
  /** Its logged days that the backup has no entry for. */
  daysLost: number;
  cycleEnabled: boolean;
}

/** What restoring would cost, or `null` if nothing. `replaced` is `null` for a diary that won't open. */
export function replacementWarning(replaced: Replaced | null): string | null {
  if (!replaced) return 'The diary that won’t open will be erased. This can’t be undone.';
  if (!Object.values(replaced.contents).some(Boolean)) return null;
  const lost = `, including ${counted(replaced.daysLost, 'logged day')} that the backup doesn’t have`;
  return `Everything in this phone’s diary will be erased${replaced.daysLost ? lost : ''}. This can’t be undone.`;
}

/** A file that couldn't be read, and so isn't in the backup. */
export type LeftOut = { kind: 'photo'; date: Day } | ({ kind: 'pdf' } & DayRange);

const NAMED_AT_MOST = 5;

export function leftOutText(files: readonly LeftOut[], format: Format): string {
  const names = files
    .slice(0, NAMED_AT_MOST)
    .map((file) =>
      file.kind === 'photo'
        ? `a photo from ${format.day(file.date)}`
        : `the PDF of ${format.range(file)}`,
    );
  const more = files.length > names.length ? ` and ${files.length - names.length} more` : '';
  return `The backup holds everything except ${counted(files.length, 'file')} that couldn’t be read: ${names.join(', ')}${more}.`;
}

/** "640 KB", "12.4 MB", "1.2 GB", in the decimal units that phones show. */
export function sizeText(bytes: number): string {
  if (bytes < 999_500) return `${Math.max(1, Math.round(bytes / 1e3))} KB`;
  if (bytes < 999_950_000) return `${Math.round(bytes / 1e5) / 10} MB`;
  return `${Math.round(bytes / 1e8) / 10} GB`;
}
