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

/** The words to look for, without case or accents. */
export function searchWords(text: string): string[] {
  return [...new Set(folded(text).split(/\s+/))].filter((word) => word !== '');
}

/** "A", "B" … "Z", "AA", as a spreadsheet names its columns. */
export function letterOf(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : letterOf(Math.floor(index / 26) - 1) + letter;
}
