import type { Day } from '@/domain/day';
import type { Session } from '../session';
import { attachSleep, catchUpSleep } from './sleep';
import { attachWeather, checkWeatherOn } from './weather';

/** Adds weather and sleep to a day that was just saved. Never rejects. */
export async function attachConditions(
  session: Session,
  date: Day,
  now = () => new Date(),
): Promise<void> {
  await Promise.allSettled([attachWeather(session, date, now), attachSleep(session, date, now())]);
}

/** Takes in what changed while the app was away: more sleep, or a denied location. Never rejects. */
export async function catchUpConditions(session: Session, now: Date): Promise<void> {
  await Promise.allSettled([checkWeatherOn(session), catchUpSleep(session, now)]);
}
