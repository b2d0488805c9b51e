import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

/** A local calendar day, "YYYY-MM-DD". Days sort as text and never move with the time zone. */
export type Day = string;

/** Includes both ends. */
export type DayRange = { from: Day; to: Day };

export const daySchema = z.iso.date();
export const instantSchema = z.iso.datetime();
export const timeSchema = z.iso.time({ precision: -1 });

export const NOT_YET = 'That day hasn’t come yet.';

const MS_PER_DAY = 86_400_000;

/** The day on the phone's wall clock at that moment. */
export function dayOf(moment: Date): Day {
  return formatISO(moment, { representation: 'date' });
}

/** That wall-clock time in the phone's current zone. A time that a clock change skips moves forward. */
export function momentOf(day: Day, time = '12:00'): Date {
  return parseISO(`${day}T${time}`);
}

// Arithmetic counts on the UTC calendar, where every day exists and lasts 24 hours.
export function addDays(day: Day, count: number): Day {
  return new Date(Date.parse(day) + count * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Positive when `to` is later. */
export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / MS_PER_DAY;
}

/** A day that can't be logged yet. After a flight west a logged day can lie ahead, and stays open. */
export function isUpcoming(date: Day, today: Day, entry: object | null | undefined): boolean {
  return date > today && !entry;
}

/** Sorts days oldest first. */
export function compareDays(one: Day, other: Day): number {
  return Number(one > other) - Number(one < other);
}

/** ISO weekday: 1 is Monday. */
export function weekdayOf(day: Day): number {
  return new Date(day).getUTCDay() || 7;
}

/** `last` and the days before it, `count` in all. */
export function lastDays(count: number, last: Day): DayRange {
  return { from: addDays(last, 1 - count), to: last };
}

export function rangeLength({ from, to }: DayRange): number {
  return daysBetween(from, to) + 1;
}

export function daysIn(range: DayRange): Day[] {
  return Array.from({ length: rangeLength(range) }, (_, index) => addDays(range.from, index));
}

export function isWithin(day: Day, { from, to }: DayRange): boolean {
  return from <= day && day <= to;
}
