import { pageOf, YEAR_LIMITS } from '@/domain/calendar';
import { dayOf, daySchema, type Day } from '@/domain/day';
import { shotSchema, type Angle } from '@/domain/photos/photo';

/** A link can hold anything. What isn't a day in the calendar opens today. */
export function parseDay(text: string): Day {
  const day = daySchema.safeParse(text).data;
  const year = day ? pageOf(day).year : 0;
  return year >= YEAR_LIMITS.first && year <= YEAR_LIMITS.last ? text : dayOf(new Date());
}

export function parseAngle(text: string): Angle {
  return shotSchema.shape.angle.catch('front').parse(text);
}
