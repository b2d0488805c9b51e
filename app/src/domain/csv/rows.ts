import Papa from 'papaparse';
import { Problem } from '../problem';
import { withLineFeeds } from './cells';
import { isDate } from './dates';

const ROW_LIMIT = 100_000;
const ROW_LENGTH_LIMIT = 100_000;
/** A spreadsheet can pad a table with a million empty rows. */
const LINE_LIMIT = 1_100_000;

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 20_000;

export interface Row {
  /** Where it starts in the file, counting from 1. */
  line: number;
  cells: string[];
  /** The last line that a stray quotation mark has drawn into this row. */
  brokenUntil?: number;
}

function countLines(text: string): number {
  let count = 0;
  for (let at = text.indexOf('\n'); at >= 0; at = text.indexOf('\n', at + 1)) count++;
  return count;
}

const tooManyRows = () =>
  new Problem('This file has more than 100,000 rows. Split it into smaller files.');
const tooLong = (line: number) =>
  new Problem(`Line ${line} has more than 100,000 characters, which is too long for a row.`);

function checkLines(text: string): void {
  for (let start = 0, line = 1; start < text.length; line++) {
    const next = text.indexOf('\n', start) + 1 || text.length;
    if (next - start > ROW_LENGTH_LIMIT) throw tooLong(line);
    if (line > LINE_LIMIT) throw tooManyRows();
    start = next;
  }
}

/** Mends what people type and the parser misreads: a space before a quoted cell, or text after it. */
function tidied(text: string, delimiter: string): string {
  const quotedStart = `("[^"]*(?:""[^"]*){0,1000}")([^\n${delimiter}]*)`;
  const cell = new RegExp(`(^|[\n${delimiter}])(?=[ "]) *(?:${quotedStart})?`, 'g');
  return text.replace(cell, (_, before: string, quote: string = '', rest: string = '') =>
    rest.trim() === '' || quote.includes('\n') || quote.includes(delimiter)
      ? before + quote + rest
      : `${before}"${(quote + rest).replaceAll('"', '""')}"`,
  );
}

/** A spreadsheet that expects another separator opens a whole row as one cell, and saves it quoted. */
function unwrapped(cells: string[], delimiter: string): string[] {
  const [only = '', ...others] = cells;
  if (others.length > 0 || !only.includes(delimiter)) return cells;
  const { data, errors } = Papa.parse<string[]>(only, { delimiter, newline: '\n' });
  return (errors.length === 0 && data.length === 1 && data[0]) || cells;
}

/** Such a spreadsheet also pads every line with semicolons, if a note had one. */
const unpadded = (text: string) => (/^.*;\n/.test(text) ? text.replace(/;{1,20}$/gm, '') : text);

function split(source: string, delimiter: string): Row[] {
  const text = tidied(delimiter === ',' ? unpadded(source) : source, delimiter);
  const rows: Row[] = [];
  let line = 1;
  let start = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    fastMode: false,
    step({ data: cells, errors, meta }) {
      const next = line + countLines(text.slice(start, meta.cursor - 1)) + 1;
      if (errors.length > 0) rows.push({ line, cells, brokenUntil: next - 1 });
      else if (meta.cursor - start > ROW_LENGTH_LIMIT) throw tooLong(line);
      else if (cells.some((cell) => cell.trim() !== ''))
        rows.push({ line, cells: unwrapped(cells, delimiter) });
      if (rows.length > ROW_LIMIT) throw tooManyRows();
      line = next;
      start = meta.cursor;
    },
  });
  return rows;
}

/** How much the rows look like a diary: dates in cells of their own, then even widths. */
function tidiness(rows: readonly Row[]): number {
  const wide = rows.slice(0, 50).filter(({ cells }) => cells.length > 1);
  const dated = wide.filter(({ cells }) =>
    cells.some((cell) => !/[;\t|]/.test(cell) && isDate(cell)),
  );
  const even = wide.filter(({ cells }, index) => cells.length === wide[index - 1]?.cells.length);
  return 2 * dated.length + even.length + wide.length / 100;
}

/** The rows that hold anything, whichever separator and line ends the file uses. */
export function readRows(source: string): Row[] {
  const text = withLineFeeds(source).replaceAll('\0', '');
  checkLines(text);
  const [hint, named = ''] = /^"?sep=(.)"?(?=\n)/i.exec(text) ?? [];
  if (hint && SEPARATORS.includes(named)) return split(text.slice(hint.length), named);

  const fits = SEPARATORS.map((one) => tidiness(split(text.slice(0, SAMPLE_LENGTH), one)));
  return split(text, SEPARATORS[fits.indexOf(Math.max(...fits))] ?? ',');
}
