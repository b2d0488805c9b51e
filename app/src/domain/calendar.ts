import { cycleDayOf, type Cycle } from './cycle/cycle';
import {
  addDays,
  compareDays,
  daysIn,
  isUpcoming,
  isWithin,
  weekdayOf,
  type Day,
  type DayRange,
} from './day';
import type { Product } from './routine/product';
import type { Score, ScoredDay } from './score';

/** What the calendar shows at once. A year keeps its month, to return to. */
export interface CalendarPage {
  unit: 'month' | 'year';
  year: number;
  /** 1 is January. */
  month: number;
}

export const YEAR_LIMITS = { first: 1970, last: 2199 };
export const FIRST_DAY: Day = `${YEAR_LIMITS.first}-01-01`;

export function pageOf(day: Day, unit: CalendarPage['unit'] = 'month'): CalendarPage {
  return { unit, year: Number(day.slice(0, 4)), month: Number(day.slice(5, 7)) };
}

/** The page `count` months or years on. */
export function turned({ unit, year, month }: CalendarPage, count: number): CalendarPage {
  const months = year * 12 + month - 1 + count * (unit === 'year' ? 12 : 1);
  return { unit, year: Math.floor(months / 12), month: (months % 12) + 1 };
}

export function monthsOf(year: number): CalendarPage[] {
  return Array.from({ length: 12 }, (_, index) => ({ unit: 'month', year, month: index + 1 }));
}

export function rangeOf({ unit, year, month }: CalendarPage): DayRange {
  if (unit === 'year') return { from: `${year}-01-01`, to: `${year}-12-31` };
  const prefix = `${year}-${String(month).padStart(2, '0')}`;
  return {
    from: `${prefix}-01`,
    to: `${prefix}-${new Date(Date.UTC(year, month, 0)).getUTCDate()}`,
  };
}

/** A month in rows of seven. `null` fills the places of the months beside it. */
export function weeksOf(month: DayRange, firstWeekday: number): (Day | null)[][] {
  const lead = (weekdayOf(month.from) - firstWeekday + 7) % 7;
  const days = daysIn(month);
  return Array.from({ length: Math.ceil((lead + days.length) / 7) }, (_, row) =>
    Array.from({ length: 7 }, (_, column) => days[row * 7 + column - lead] ?? null),
  );
}

/** A sample of each column's weekday, to name it by. 1 January 2024 was a Monday. */
export function columnDays(firstWeekday: number): Day[] {
  const from = `2024-01-0${firstWeekday}`;
  return daysIn({ from, to: addDays(from, 6) });
}

/** As much of an entry as a grid draws. */
export interface DayGlance extends ScoredDay {
  hasPhoto: boolean;
}

export interface RoutineChange {
  date: Day;
  change: 'started' | 'stopped';
  product: Product;
}

/** The products started and stopped within the range, oldest first. */
export function routineChanges(products: readonly Product[], range: DayRange): RoutineChange[] {
  return products
    .filter(({ deletedAt }) => deletedAt === null)
    .flatMap((product): RoutineChange[] => {
      const started = { product, date: product.startDate, change: 'started' } as const;
      const { endDate } = product;
      return endDate ? [started, { product, date: endDate, change: 'stopped' }] : [started];
    })
    .filter(({ date }) => isWithin(date, range))
    .sort((one, other) => compareDays(one.date, other.date));
}

export const MARKS = ['photo', 'productStart', 'period'] as const;
export type Mark = (typeof MARKS)[number];

export const MARK_NAMES: Record<Mark, string> = {
  photo: 'Photo',
  productStart: 'Product started',
  period: 'Period day',
};

export type CalendarCell = Record<Mark, boolean> & {
  date: Day;
  score: Score | null;
  isToday: boolean;
  /** Can't be opened. A day logged before a flight west lies ahead too, but stays open. */
  upcoming: boolean;
  /** `null` outside a search. */
  matches: boolean | null;
};

export interface CellSources {
  days: readonly DayGlance[];
  products: readonly Product[];
  cycles: readonly Cycle[];
  today: Day;
  matches: ReadonlySet<Day> | null;
}

export function monthCells(
  month: DayRange,
  firstWeekday: number,
  { days, products, cycles, today, matches }: CellSources,
): (CalendarCell | null)[][] {
  const logged = new Map(days.map((day) => [day.date, day]));
  const starts = routineChanges(products, month).filter(({ change }) => change === 'started');

  function cellOf(date: Day): CalendarCell {
    const day = logged.get(date);
    const upcoming = isUpcoming(date, today, day);
    return {
      date,
      score: day?.score ?? null,
      isToday: date === today,
      upcoming,
      matches: matches && matches.has(date),
      photo: day?.hasPhoto ?? false,
      productStart: starts.some((start) => start.date === date),
      period: !upcoming && cycleDayOf(cycles, date)?.phase === 'menstrual',
    };
  }
  return weeksOf(month, firstWeekday).map((week) =>
    week.map((date) => (date ? cellOf(date) : null)),
  );
}

/** What a screen reader says after the date. */
export function describeCell(cell: CalendarCell): string {
  return [
    cell.score ? `score ${cell.score}` : 'no entry',
    ...MARKS.map((mark) => cell[mark] && MARK_NAMES[mark].toLowerCase()),
    cell.isToday && 'today',
    cell.matches && 'matches your search',
  ]
    .filter(Boolean)
    .join(', ');
}
