import { TAGS, type Tag } from '../entry';
import { itemsIn, keyOf, plain, remembering } from './cells';
import { LIST_NAME } from './roles';
import type { Row } from './rows';
import { cellOf, type Column, type Table } from './table';

const YES =
  /^(y|yes|true|1([.,]0+)?|x|[✓✔✅☑]\ufe0f?|ja|wahr|waar|oui|vrai|s[iíì]|sim|vero|verdadei?ro)$/i;
const NO = /^(n|no|none|false|0([.,]0+)?|nein|nee|falsch|onwaar|non|faux|n[aã]o|falso)$/i;

const TAG_WORDS: Record<Tag, RegExp> = {
  stress: /^((high|work|very) )?stress(ed|ful)?( day| level)?\??(: (very )?high)?$/,
  poor_sleep: /^((poor|bad|little|no|lack of) sleep|slept (badly|poorly)|insomnia)\??$/,
  new_product: /^(tried )?(a )?new products?\??$/,
};

export interface Word {
  key: string;
  label: string;
}

export const isTick = (cell: string) => YES.test(plain(cell)) || NO.test(plain(cell));

/** A yes stands for its column's name, and a no for nothing. */
export const ticked = (tick: string, column: Column) =>
  YES.test(plain(tick)) ? [column.name] : [];

export const suggestTag = (key: string) => TAGS.find((tag) => TAG_WORDS[tag].test(key)) ?? null;

function labelReader({ source, rows }: Table, column: Column): (cell: string) => string[] {
  // Daylio's activities can hold commas, and only a pipe parts them.
  if (source === 'daylio' && column.key === 'activities') return (cell) => itemsIn(`${cell}|`);
  if (column.key === '' || LIST_NAME.test(column.key)) return itemsIn;
  // In a column that also holds 2 or 3, a 1 is a level and not a yes.
  const hasLevels = rows.some((row) => /^([2-9]|\d\d)/.test(plain(cellOf(row, column))));
  return (cell) =>
    itemsIn(cell).flatMap((item) => {
      if (!isTick(item) || (hasLevels && /\d/.test(item))) return `${column.name}: ${item}`;
      return ticked(item, column);
    });
}

/** Reads a row's words: the items of a list, a column's name for a yes, or else "Stress: high". */
export function wordReader(table: Table, columns: readonly Column[]): (row: Row) => Word[] {
  const readers = columns.map((column) => {
    const labelsIn = labelReader(table, column);
    const read = remembering((cell) =>
      labelsIn(cell).map((label) => ({ key: keyOf(label), label })),
    );
    return (row: Row) => read(cellOf(row, column));
  });
  return (row) => readers.flatMap((read) => read(row));
}

export type CountedWord = Word & { rows: number };

/** Those that look like one of our tags come first, then the commonest. */
export function wordsOf(found: readonly Word[]): CountedWord[] {
  const words = new Map<string, CountedWord>();
  for (const word of found) {
    const counted = words.get(word.key) ?? { ...word, rows: 0 };
    counted.rows++;
    words.set(word.key, counted);
  }
  const byUse = [...words.values()].sort((one, other) => other.rows - one.rows);
  return [
    ...byUse.filter(({ key }) => suggestTag(key)),
    ...byUse.filter(({ key }) => !suggestTag(key)),
  ];
}
