import { dayOf, daySchema, type Day } from '@/domain/day';

/** A link can hold anything. What isn't a day opens today. */
export function parseDay(text: string): Day {
  return daySchema.safeParse(text).data ?? dayOf(new Date());
}
