import type { Locale } from '@/ports/system';

export function locale(): Locale {
  // Chromium without a system locale reports "en-US@posix".
  const found: Intl.Locale & { getWeekInfo?(): { firstDay: number } } = new Intl.Locale(
    navigator.language.replace(/@.*/, ''),
  );
  return {
    tag: found.baseName,
    region: found.region ?? null,
    firstWeekday: found.getWeekInfo?.().firstDay ?? 1,
  };
}
