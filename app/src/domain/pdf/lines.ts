export const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;

/** A flag, or a character with its accents, skin tones and joined emoji. */
const CLUSTER =
  /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:[\p{M}\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]|\u200d.)*/gu;

/** In ems, and on the wide side for Helvetica Neue and Roboto. The first match counts. */
const WIDTHS: [RegExp, number][] = [
  [/[\ufe0f\u2600-\u2bff\ud83c-\ud83e]/, 1.4],
  [/^[ ijlI.,:;'!|‘’]/, 0.28],
  [/^[frt()-]/, 0.36],
  [/^[mwMæ]/, 0.9],
  [/^[W@%œÆŒ]/, 1.02],
  [/^[A-Z&À-Þ]/, 0.72],
  [/^[!-ÿ–“”]/, 0.57],
  [/^[\u0100-\u06ff\u1e00-\u1fff]/, 0.72],
];
const OTHER_WIDTH = 1.02;

const clustersOf = (text: string): string[] => text.match(CLUSTER) ?? [];
const measure = (cluster: string) =>
  WIDTHS.find(([kind]) => kind.test(cluster))?.[1] ?? OTHER_WIDTH;
const ASCII = Array.from({ length: 128 }, (_, code) => measure(String.fromCharCode(code)));

function emsOf(text: string): number {
  return clustersOf(text).reduce(
    (sum, cluster) =>
      sum + ((cluster.length === 1 && ASCII[cluster.charCodeAt(0)]) || measure(cluster)),
    0,
  );
}

export const widthOf = (text: string, fontSize: number) => emsOf(text) * fontSize;

function wrapParagraph(paragraph: string, room: number): string[] {
  const lines: string[] = [];
  let line = '';
  let used = 0;
  function add(piece: string, ems: number) {
    if (used + ems > room && line !== '') {
      lines.push(line.trimEnd());
      [line, used] = ['', 0];
    }
    line += piece;
    used += ems;
  }

  for (const word of paragraph.match(/[^ ]+ ?| /g) ?? []) {
    const ems = emsOf(word);
    if (ems <= room) add(word, ems);
    else for (const cluster of clustersOf(word)) add(cluster, emsOf(cluster));
  }
  return [...lines, line.trimEnd()];
}

/**
 * Breaks text into lines of at most `width` points. Doing it here, and not in the web view, makes
 * every height known beforehand, whatever font the phone prints with.
 */
export function wrap(text: string, width: number, fontSize: number): string[] {
  return text
    .replaceAll('\t', ' ')
    .split(LINE_BREAK)
    .flatMap((paragraph) => wrapParagraph(paragraph, width / fontSize));
}

/** One line, with "…" where it had to be cut. */
export function shorten(text: string, width: number, fontSize: number): string {
  const line = text.replace(/\s+/g, ' ');
  if (widthOf(line, fontSize) <= width) return line;
  let room = width / fontSize - emsOf('…');
  const kept = clustersOf(line).filter((cluster) => (room -= emsOf(cluster)) >= 0);
  return `${kept.join('').trimEnd()}…`;
}
