import { dayOf, daysBetween, type Day } from '@/domain/day';
import { minutesAsleep, nightEndingOn } from '@/domain/sleep';
import { findConditions, listSleepPending, putConditions } from '@/storage/queries/conditions';
import { readSettings } from '@/storage/queries/settings';
import type { Session } from '../session';
import { updateSettings } from '../settings';

/** Health Connect refuses nights from long before access was given, so retrying has to end. */
const RETRY_DAYS = 30;

/** Prompts for access if need be. Sleep stays off unless that is granted. */
export async function turnSleepOn(session: Session) {
  const answer = await session.device.sleep.requestAccess();
  if (answer === 'granted') await updateSettings(session, { sleepEnabled: true });
  return answer;
}

async function mayRead({ device, diary }: Session): Promise<boolean> {
  return (await diary.read(readSettings)).sleepEnabled && device.sleep.hasAccess();
}

async function readNight({ device, diary }: Session, date: Day, now: Date): Promise<void> {
  const night = nightEndingOn(date);
  const intervals = await device.sleep.asleep(night.from, night.to).catch(() => null);
  const sleepMinutes = intervals && minutesAsleep(intervals, night);
  const sleepPending = intervals ? now < night.to : daysBetween(date, dayOf(now)) < RETRY_DAYS;
  // A denial looks like an empty night, so an empty night never erases an earlier reading.
  await diary.write(sleepMinutes === null ? [] : ['entries'], (db) =>
    putConditions(db, date, { sleepPending, sleepMinutes: sleepMinutes ?? undefined }),
  );
}

/** Adds the night ending on `date` to its entry, unless the whole night is there already. */
export async function attachSleep(session: Session, date: Day, now: Date): Promise<void> {
  if (!(await mayRead(session))) return;
  const stored = await session.diary.read((db) => findConditions(db, date));
  if (!stored || (stored.sleepMinutes !== null && !stored.sleepPending)) return;
  // Marked first, so that the next launch finishes the job if the app is closed now.
  await session.diary.write([], (db) => putConditions(db, date, { sleepPending: true }));
  await readNight(session, date, now);
}

/** Reads again each night that hadn't ended, or couldn't be read, when it was last tried. */
export async function catchUpSleep(session: Session, now: Date): Promise<void> {
  const dates = await session.diary.read(listSleepPending);
  if (dates.length === 0 || !(await mayRead(session))) return;
  for (const date of dates) await readNight(session, date, now);
}
