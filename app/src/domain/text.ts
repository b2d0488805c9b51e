/** Length as people count it: in code points, so that an emoji is one character. */
export function characterCount(text: string): number {
  return Array.from(text).length;
}

/** Text without case or accents, for matching. */
export function folded(text: string): string {
  return text
    .toUpperCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');
}
