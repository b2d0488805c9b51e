import { addMonths } from 'date-fns/addMonths';
import { addDays, dayOf, daysBetween, momentOf, type Day } from '../day';
import { counted } from '../format';
import { clamp } from '../numbers';
import type { Product } from './product';

const WARNING_DAYS = 14;
export const ALERT_TIME = '09:00';

export type Pack = Pick<Product, 'openedDate' | 'paoMonths'>;

export interface Expiry {
  date: Day;
  /** Negative once it has expired. */
  daysLeft: number;
  state: 'fresh' | 'expiring' | 'expired';
  /** How much of the period after opening has passed, from 0 to 1. */
  elapsed: number;
}

/** `null` unless both the opening and the period are known. A short month ends on its last day. */
export function expiryOf({ openedDate, paoMonths }: Pack, today: Day): Expiry | null {
  if (openedDate === null || paoMonths === null) return null;
  const date = dayOf(addMonths(momentOf(openedDate), paoMonths));
  const daysLeft = daysBetween(today, date);
  return {
    date,
    daysLeft,
    state: daysLeft < 0 ? 'expired' : daysLeft <= WARNING_DAYS ? 'expiring' : 'fresh',
    elapsed: clamp(1 - daysLeft / daysBetween(openedDate, date), 0, 1),
  };
}

/** Of the warning and the alert on the day itself, those that are still to come. */
export function upcomingAlerts(pack: Pack, now: Date) {
  const expiry = expiryOf(pack, dayOf(now));
  if (!expiry) return [];
  return [WARNING_DAYS, 0]
    .map((daysBefore) => {
      const day = addDays(expiry.date, -daysBefore);
      return { daysBefore, day, at: momentOf(day, ALERT_TIME).getTime() };
    })
    .filter(({ at }) => at > now.getTime());
}

/** The word before the expiry date. */
export function expiryLabel({ state }: Expiry): string {
  return state === 'expired' ? 'Expired' : 'Expires';
}

export function countdownText({ daysLeft }: Expiry): string {
  if (daysLeft === 0) return 'Expires today';
  if (daysLeft === -1) return 'Expired yesterday';
  return daysLeft < 0 ? `Expired ${-daysLeft} days ago` : `${counted(daysLeft, 'day')} left`;
}
