import { setTimeZone } from '@skin-diary/stand-ins/testing/clock';
import fc from 'fast-check';
import {
  columnDays,
  describeCell,
  monthCells,
  pageOf,
  rangeOf,
  routineChanges,
  turned,
  weeksOf,
  YEAR_LIMITS,
  type CellSources,
} from './calendar';
import { cyclesOf } from './cycle/cycle';
import { createFormat } from './format';
import type { Product } from './routine/product';

const monthOf = (day: string) => rangeOf(pageOf(day));
const product = (fields: Partial<Product>) =>
  ({ endDate: null, deletedAt: null, ...fields }) as Product;

describe('the month grid', () => {
  const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

  test('holds each date once, under its weekday, for any month, zone and week start', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: YEAR_LIMITS.first, max: YEAR_LIMITS.last }),
        fc.integer({ min: 1, max: 12 }),
        fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
        fc.integer({ min: 1, max: 7 }),
        (year, month, zone, firstWeekday) => {
          setTimeZone(zone);
          const format = createFormat({ tag: 'en-GB', uses24HourClock: true });
          const headings = columnDays(firstWeekday).map((day) => format.day(day, 'weekday'));
          const weeks = weeksOf(rangeOf({ unit: 'month', year, month }), firstWeekday);

          const shown = weeks.flatMap((week) =>
            week.flatMap((date, column) => (date ? `${headings[column]} ${date}` : [])),
          );
          const real = Array.from(
            { length: 31 },
            (_, day) => new Date(Date.UTC(year, month - 1, day + 1)),
          )
            .filter((date) => date.getUTCMonth() === month - 1)
            .map((date) => `${WEEKDAYS[date.getUTCDay()]} ${date.toISOString().slice(0, 10)}`);

          expect(shown).toEqual(real);
          expect(headings[0]).toBe(WEEKDAYS[firstWeekday % 7]);
          expect(weeks.every((week) => week.length === 7 && week.some(Boolean))).toBe(true);
        },
      ),
      {
        seed: 3,
        numRuns: 300,
        // Samoa skipped 30 December 2011, and São Paulo had no midnight on 4 November 2018.
        examples: [
          [2011, 12, 'Pacific/Apia', 1],
          [2018, 11, 'America/Sao_Paulo', 7],
        ],
      },
    );
  });

  test.each([
    ['2027-02-01', 1, 4],
    ['2027-02-01', 7, 5],
    ['2026-08-01', 1, 6],
    ['2026-11-01', 1, 6],
    ['2026-11-01', 7, 5],
  ])('%s with weeks from weekday %i has %i rows', (day, firstWeekday, rows) => {
    expect(weeksOf(monthOf(day), firstWeekday)).toHaveLength(rows);
  });
});

test('pages turn across the end of a year, and a year keeps its month', () => {
  expect(turned(pageOf('2027-01-31'), -1)).toEqual({ unit: 'month', year: 2026, month: 12 });
  expect(turned(pageOf('2026-12-31'), 2)).toEqual({ unit: 'month', year: 2027, month: 2 });
  expect(turned(pageOf('2027-05-09', 'year'), -1)).toEqual({ unit: 'year', year: 2026, month: 5 });
});

describe('a cell', () => {
  function cellOn(date: string, sources: Partial<CellSources>) {
    const blank = { days: [], products: [], cycles: [], today: '2027-05-26', matches: null };
    return monthCells(monthOf(date), 1, { ...blank, ...sources })
      .flat()
      .find((cell) => cell?.date === date)!;
  }
  const cycles = cyclesOf([{ id: 'a', startDate: '2027-05-24', endDate: null }]);

  test('speaks its score and every mark', () => {
    const cell = cellOn('2027-05-26', {
      days: [{ date: '2027-05-26', score: 3, hasPhoto: true }],
      products: [product({ startDate: '2027-05-26' })],
      cycles,
      matches: new Set(['2027-05-26']),
    });
    expect(describeCell(cell)).toBe(
      'score 3, photo, product started, period day, today, matches your search',
    );
    expect(describeCell(cellOn('2027-05-23', { cycles }))).toBe('no entry');
    expect(describeCell(cellOn('2027-05-24', { cycles }))).toBe('no entry, period day');
  });

  test('is inert in the future, where an unfinished period leaves no mark', () => {
    expect(cellOn('2027-05-27', { cycles })).toMatchObject({ upcoming: true, period: false });
  });

  test('stays open when it was logged before a flight west', () => {
    const days = [{ date: '2027-05-27', score: 2, hasPhoto: false } as const];
    expect(cellOn('2027-05-27', { days })).toMatchObject({ upcoming: false, score: 2 });
  });
});

test('routine changes are in date order, include both ends and leave out deleted products', () => {
  const products = [
    product({ name: 'Old', startDate: '2027-01-01', endDate: '2027-05-31' }),
    product({ name: 'Brief', startDate: '2027-05-01', endDate: '2027-05-01' }),
    product({ name: 'Deleted', startDate: '2027-05-10', deletedAt: '2027-05-11T08:00:00.000Z' }),
    product({ name: 'Later', startDate: '2027-06-01' }),
  ];
  const changes = routineChanges(products, monthOf('2027-05-01'));
  expect(changes.map(({ change, product }) => `${change} ${product.name}`)).toEqual([
    'started Brief',
    'stopped Brief',
    'stopped Old',
  ]);
});
