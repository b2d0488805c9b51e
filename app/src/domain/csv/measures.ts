import type { SkinEntry } from '../entry';
import { numberIn, plain } from './cells';
import { readSleep } from './sleep';
import type { Mapping, Survey } from './survey';
import { cellOf, type Column, type Table } from './table';

export type Measures = Pick<SkinEntry, 'humidityPct' | 'uvIndex' | 'sleepMinutes'>;

interface Measure {
  column: Column;
  field: keyof Measures;
  max: number;
  /** Completes "… isn't". */
  expected: string;
  read(text: string): number | null;
}

/** A spreadsheet keeps 55% as 0.55. Among such values, 1 is 100%. */
function humidityReader({ rows }: Table, column: Column): Measure['read'] {
  const hasShares = rows.some((row) => /^0?[.,](?!0*$)\d+$/.test(plain(cellOf(row, column))));
  return (text) => {
    const number = numberIn(text.replace(/ ?%$/, ''));
    if (number === null) return null;
    return Math.round(hasShares && number <= 1 && !text.endsWith('%') ? 100 * number : number);
  };
}

/** How to read each column of humidity, UV or sleep. */
export function measuresOf({ table, columnsFor, sleep }: Survey, { notation }: Mapping): Measure[] {
  return [
    ...columnsFor('humidity').map<Measure>((column) => ({
      column,
      field: 'humidityPct',
      max: 100,
      expected: 'a humidity from 0 to 100',
      read: humidityReader(table, column),
    })),
    ...columnsFor('uv').map<Measure>((column) => ({
      column,
      field: 'uvIndex',
      max: 30,
      expected: 'a UV index',
      read: numberIn,
    })),
    ...columnsFor('sleepHours', 'sleepMinutes').map<Measure>((column) => ({
      column,
      field: 'sleepMinutes',
      max: 24 * 60,
      expected: `a length of sleep${notation === 'clock' ? ' in hours and minutes, like 7.30' : ''}`,
      read: (text) => readSleep(text, sleep, notation),
    })),
  ];
}
