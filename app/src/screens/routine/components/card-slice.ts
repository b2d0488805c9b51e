import { twJoin } from 'tailwind-merge';

/** The classes of one row of a virtual list, where each row draws its own part of the card. */
export function cardSlice(first: boolean, last: boolean): string {
  return twJoin(
    'bg-surface',
    first ? 'rounded-t-3xl' : 'border-t border-border',
    last && 'rounded-b-3xl shadow-surface',
  );
}
