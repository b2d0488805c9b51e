import { folded } from '../text';

const PLAIN = /^[ -~]*$/;

/** So many different values settle how a column is written. Fewer could be typing slips. */
export const MORE_THAN_SLIPS = 3;

/** With full-width digits and unusual spaces as their ordinary forms. */
export function plain(cell: string): string {
  return (PLAIN.test(cell) ? cell : cell.normalize('NFKC')).trim();
}

/** Editors and mail change a file's line ends, in cells too, so only the break itself has meaning. */
export const withLineFeeds = (text: string) => text.replace(/\r\n?/g, '\n');

/** For comparing names and words: "Poor_Sleep " and "poorSleep" both give "poor sleep". */
export function keyOf(cell: string): string {
  return folded(plain(cell).replace(/([a-z])([A-Z][a-z])/g, '$1 $2'))
    .toLowerCase()
    .replace(/[\s_]+/g, ' ');
}

/** Empty, or one of the ways in which people write that nothing was recorded. */
export function isBlank(cell: string): boolean {
  return /^([-–—?]*|#?n\/?a|#nv|null|nan)$/i.test(cell.trim());
}

/** A number with a decimal point or a decimal comma. */
export function numberIn(text: string): number | null {
  return /^[+-]?(\d{1,9}([.,]\d*)?|[.,]\d+)(e[+-]?\d\d?)?$/i.test(text)
    ? Number(text.replace(',', '.'))
    : null;
}

/** The items of a cell such as "work | walk" or "Balm, Gel 0,1%". */
export function itemsIn(cell: string): string[] {
  return cell
    .split(cell.includes('|') ? '|' : /[;\n]|,(?!\d)/)
    .map((item) => item.trim())
    .filter((item) => !isBlank(item));
}

/** A cell as a message quotes it. */
export function quoted(cell: string): string {
  const letters = Array.from(cell.trim().slice(0, 100).replace(/\s+/g, ' '));
  return `“${letters.slice(0, 30).join('')}${letters.length > 30 ? '…' : ''}”`;
}

/** Remembers the answers of a function, since a column repeats a few values thousands of times. */
export function remembering<Result>(compute: (text: string) => Result): (text: string) => Result {
  const answers = new Map<string, { result: Result }>();
  return (text) => {
    const answer = answers.get(text) ?? { result: compute(text) };
    answers.set(text, answer);
    return answer.result;
  };
}
