import { textBytes } from '@skin-diary/contract';

/** Keeps typed text on its own line, where it can't pose as another fact or note. */
export function oneLine(text: string): string {
  return text.replace(/[\s\u0000-\u001f\u0085]+/g, ' ').trim();
}

/** Each item in turn whose line still fits into `bytes`. None is ever cut short. */
export function fitting<Item>(
  items: readonly Item[],
  bytes: number,
  lineOf: (item: Item) => string,
): Item[] {
  let left = bytes;
  return items.filter((item) => {
    const size = textBytes(lineOf(item)) + 1;
    if (size > left) return false;
    left -= size;
    return true;
  });
}
