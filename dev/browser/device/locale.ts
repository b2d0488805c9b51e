import type { Locale } from '@/ports/system';

let known: Locale | undefined;

/** Read once, since building a formatter is slow and screens ask as they draw. */
export const locale = () => (known ??= readLocale());

function readLocale(): Locale {
  // Chromium without a system locale reports "en-US@posix".
  const found: Intl.Locale & { getWeekInfo?(): { firstDay: number } } = new Intl.Locale(
    navigator.language.replace(/@.*/, ''),
  );
  const clock = new Intl.DateTimeFormat(found, { hour: 'numeric' }).resolvedOptions();
  return {
    tag: found.baseName,
    region: found.region ?? null,
    firstWeekday: found.getWeekInfo?.().firstDay ?? 1,
    uses24HourClock: !clock.hour12,
  };
}
