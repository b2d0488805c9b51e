import { dayOf, daySchema, type Day } from '@/domain/day';
import { shotSchema, type Angle } from '@/domain/photo';

/** A link can hold anything. What isn't a day opens today. */
export function parseDay(text: string): Day {
  return daySchema.safeParse(text).data ?? dayOf(new Date());
}

export function parseAngle(text: string): Angle {
  return shotSchema.shape.angle.catch('front').parse(text);
}
