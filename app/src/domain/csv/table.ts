import { Problem } from '../problem';
import { letterOf } from '../text';
import { keyOf, numberIn } from './cells';
import { isDate } from './dates';
import { decodeFile, type DecodedFile } from './decode';
import { EXPORT_COLUMNS } from './export';
import { roleNamed } from './roles';
import { readRows, type Row } from './rows';

export const BYTE_LIMIT = 20_000_000;
const COLUMN_LIMIT = 100;

const ROW_PER_DAY = 'It needs a row for each day, not a column.';

const HEADER_SEARCH_ROWS = 30;
const DAYLIO_KEYS = ['full date', 'weekday', 'mood', 'activities', 'note title'];

export interface Column {
  index: number;
  /** As the file has it, or "Column C". */
  name: string;
  /** The name for matching. Empty when the file gives none. */
  key: string;
}

export interface Table {
  source: 'skin-diary' | 'daylio' | 'spreadsheet';
  columns: Column[];
  /** `null` when the file starts straight with its data. */
  header: Row | null;
  rows: Row[];
  guessedWord: DecodedFile['guessedWord'];
}

export const cellOf = (row: Row, column?: Column) => (column && row.cells[column.index]) ?? '';

const filled = ({ cells }: Row) => cells.map((cell) => cell.trim()).filter(Boolean);

/** The row with the most familiar names or, without one, the last row of words above the dates. */
function findHeader(rows: readonly Row[]): Row | undefined {
  const top = rows.slice(0, HEADER_SEARCH_ROWS).filter((row) => filled(row).length > 1);
  const dated = top.filter((row) => filled(row).some(isDate));
  const wordy = top.filter((row) => !dated.includes(row));
  const familiar = wordy.map((row) => {
    const roles = new Set(filled(row).map((cell) => roleNamed(keyOf(cell))));
    return roles.has('date') ? roles.size : 0;
  });
  const most = Math.max(1, ...familiar);
  const best = wordy[familiar.indexOf(most)];
  // Export details above a table can hold a date too, but they are narrower than the table.
  const widths = top.map((row) => filled(row).length).sort((one, other) => one - other);
  const width = Math.min(3, widths[Math.floor(widths.length / 2)] ?? 0);
  const start = dated.find((row) => filled(row).length >= width);
  if (best || !start) return best ?? top[0];
  return wordy.findLast(
    (row) => row.line < start.line && filled(row).every((cell) => numberIn(cell) === null),
  );
}

function usedIndexes(rows: readonly Row[]): number[] {
  const used = new Set<number>();
  for (const { cells } of rows) {
    cells.forEach((cell, index) => {
      if (cell !== '' && used.add(index).size > COLUMN_LIMIT)
        throw new Problem(`This file has more than ${COLUMN_LIMIT} columns. ${ROW_PER_DAY}`);
    });
  }
  return [...used].sort((one, other) => one - other);
}

/** The one row that holds all of the table's dates, if they run across it. */
function rowOfDays(rows: readonly Row[]): Row | undefined {
  const top = rows.slice(0, HEADER_SEARCH_ROWS);
  const [row, ...others] = top.filter((one) => filled(one).some(isDate));
  if (!row || others.length > 0 || row === top.at(-1)) return undefined;
  const [, ...days] = filled(row);
  return days.length > 2 && days.filter(isDate).length >= days.length - 1 ? row : undefined;
}

function sourceOf(columns: readonly Column[]): Table['source'] {
  const daylios = DAYLIO_KEYS.filter((key) => columns.some((column) => column.key === key));
  if (daylios.length >= 3) return 'daylio';
  // Only the underscores tell our names from those that anyone would choose.
  const ours = EXPORT_COLUMNS.filter((our) =>
    columns.some(({ name }) => name.toLowerCase() === our),
  );
  return ours.length >= EXPORT_COLUMNS.length - 2 ? 'skin-diary' : 'spreadsheet';
}

/** A file as columns and rows, or a `Problem` that says why it isn't a table. */
export function readTable(bytes: Uint8Array): Table {
  const { text, guessedWord } = decodeFile(bytes);
  const all = readRows(text);
  if (all.length === 0) throw new Problem('This file is empty.');
  const indexes = usedIndexes(all);
  if (indexes.length < 2) {
    throw new Problem(
      'This file has only one column. It needs a date and a score, with a comma, semicolon or tab between them.',
    );
  }

  const across = rowOfDays(all);
  if (across) throw new Problem(`This file’s dates run across line ${across.line}. ${ROW_PER_DAY}`);

  const header = findHeader(all) ?? null;
  if (header?.brokenUntil)
    throw new Problem(`The column names on line ${header.line} have a stray quotation mark.`);
  const rows = header ? all.slice(all.indexOf(header) + 1) : all;
  if (rows.length === 0) throw new Problem('This file has column names, but no rows under them.');

  const columns = indexes.map((index) => {
    const name = header?.cells[index]?.trim() ?? '';
    return { index, name: name || `Column ${letterOf(index)}`, key: keyOf(name) };
  });
  return { source: sourceOf(columns), columns, header, rows, guessedWord };
}
