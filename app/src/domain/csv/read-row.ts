import { FIRST_DAY, YEAR_LIMITS } from '../calendar';
import type { Day } from '../day';
import type { Tag } from '../entry';
import type { Score } from '../score';
import { isBlank, plain, quoted, remembering } from './cells';
import { hasDay, isDate, readTime } from './dates';
import { measuresOf, type Measures } from './measures';
import { noteIn } from './notes';
import { productChecker, productsIn } from './products';
import type { Row } from './rows';
import { scoreKey } from './scores';
import type { DatedRow, Mapping, Survey } from './survey';
import { cellOf, type Column, type Table } from './table';

export interface RowIssue {
  line: number;
  reason: string;
}

export interface RowEntry {
  line: number;
  date: Day;
  /** Minutes after midnight. */
  time: number;
  score: Score;
  tags: Tag[];
  otherWords: string[];
  products: string[];
  note: string;
  measures: Partial<Measures>;
  /** Why parts of the row are missing from this entry. */
  flaws: string[];
}

function shapeFault({ line, cells, brokenUntil }: Row, { header }: Table): string | null {
  if (brokenUntil === line) return 'It has a stray quotation mark.';
  if (brokenUntil) return `A stray quotation mark runs lines ${line} to ${brokenUntil} together.`;
  if (header && cells.slice(header.cells.length).some((cell) => cell.trim() !== ''))
    return 'It has more cells than there are columns. Text with a separator in it needs quotation marks.';
  return null;
}

const lacksYear = (cell: string) => isDate(`${cell} 2000`);

/** Excel opens "3/5" as "03-May" and, where decimals follow a comma, "1.5" as "01. Mai". */
const dateHint = (cell: string) =>
  /[a-z]{3}/i.test(cell) && lacksYear(cell) ? ' A spreadsheet may have turned it into a date.' : '';

export function dateFault({ cell, readings }: DatedRow): string {
  if (cell === '') return 'It has no date.';
  if (hasDay(readings)) return `${quoted(cell)} has its day and month the other way round.`;
  if (lacksYear(cell)) return `${quoted(cell)} has no year.`;
  return `${quoted(cell)} isn’t a date.`;
}

/** Reads one row as an entry, or says why it can't be one. */
export function rowReader(survey: Survey, mapping: Mapping, today: Day) {
  const { table, columnsFor, wordsIn } = survey;
  const [[scoreColumn], [timeColumn]] = [columnsFor('score'), columnsFor('time')];
  const isTitle = ({ key }: Column) => Number(key.includes('title'));
  const noteColumns = columnsFor('note').sort((one, other) => isTitle(other) - isTitle(one));
  const productColumns = columnsFor('products');
  const measured = measuresOf(survey, mapping);
  const scoreOf = remembering((cell) => mapping.scores.get(scoreKey(cell)));
  const productFault = productChecker();

  function detailsOf(row: Row) {
    const flaws: string[] = [];
    const measures: Partial<Measures> = {};
    for (const { column, field, max, expected, read } of measured) {
      const cell = plain(cellOf(row, column));
      if (isBlank(cell)) continue;
      const value = read(cell);
      if (value !== null && value >= 0 && value <= max) measures[field] = value;
      else flaws.push(`${quoted(cell)} isn’t ${expected}.${dateHint(cell)}`);
    }
    const listed = productColumns.flatMap((one) => productsIn(cellOf(row, one), one, table.source));
    const words = wordsIn(row);
    return {
      measures,
      flaws: [...flaws, ...listed.flatMap((label) => productFault(label) ?? [])],
      products: listed.filter((label) => !productFault(label)),
      tags: words.flatMap(({ key }) => mapping.tags.get(key) ?? []),
      otherWords: words.flatMap(({ key, label }) => (mapping.tags.get(key) ? [] : label)),
      note: noteColumns
        .flatMap((column) => noteIn(cellOf(row, column), column, table.source) || [])
        .join('\n'),
    };
  }

  return (dated: DatedRow): RowEntry | RowIssue => {
    const { row, cell, readings } = dated;
    const refuse = (reason: string) => ({ line: row.line, reason });
    const fault = shapeFault(row, table);
    if (fault) return refuse(fault);

    const date = mapping.order && readings[mapping.order];
    if (!date) return refuse(dateFault(dated));
    if (date > today) return refuse(`${quoted(cell)} hasn’t come yet.`);
    if (date < FIRST_DAY) return refuse(`${quoted(cell)} is before ${YEAR_LIMITS.first}.`);

    const value = cellOf(row, scoreColumn);
    if (isBlank(value)) return refuse('It has no score.');
    const score = scoreOf(value);
    if (!score) return refuse(`${quoted(value)} isn’t matched to a score.${dateHint(value)}`);

    const time = readTime(cellOf(row, timeColumn) || cell) ?? 0;
    return { line: row.line, date, time, score, ...detailsOf(row) };
  };
}
