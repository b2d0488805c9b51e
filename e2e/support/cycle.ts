import { daysAgo } from '.';

/** Cycle tracking, with periods that started so many days ago. */
export const started = (...ages: number[]) => ({
  settings: { cycleEnabled: true },
  periods: ages.map((age) => ({ startDate: daysAgo(age) })),
});
