import { isBlank } from './cells';
import { withoutFormulaGuard } from './export';
import { NOTE_NAME } from './roles';
import type { Column, Table } from './table';

const ENTITIES: Record<string, string> = {
  amp: '&',
  lt: '<',
  gt: '>',
  quot: '"',
  apos: "'",
  nbsp: ' ',
};

/** Only an editor's own tags are removed, so that "itch <3 today" stays as it was typed. */
export function withoutHtml(note: string): string {
  return note
    .replace(/<li\b[^<>]*>/gi, '• ')
    .replace(/<\/?br ?\/?>|<\/(p|div|li)>|<[uo]l>/gi, '\n')
    .replace(/<\/?([biusp]|em|strong|strike|span|font|div|[uo]l)( [\w-]+=[^<>]*)?>/gi, '')
    .replace(
      /&(?:(amp|lt|gt|quot|apos|nbsp)|#([1-9]\d{1,5}|x[1-9a-f][\da-f]{1,4}));/gi,
      (_, name?: string, code?: string) =>
        name ? (ENTITIES[name.toLowerCase()] ?? '') : String.fromCodePoint(Number(`0${code}`)),
    );
}

/** A cell as part of a note. One from a column such as "Food" keeps that name before it. */
export function noteIn(cell: string, column: Column, source: Table['source']): string {
  if (source === 'skin-diary' && column.key === 'note') return withoutFormulaGuard(cell);
  const text = (source === 'daylio' ? withoutHtml(cell) : withoutFormulaGuard(cell)).trim();
  if (column.key === '' || NOTE_NAME.test(column.key)) return text;
  return isBlank(text) ? '' : `${column.name}: ${text}`;
}
