import { daysBetween, isWithin, type Day, type DayRange } from './day';
import type { LoggedDay, Tag } from './entry';
import type { Score } from './score';
import { folded, searchWords } from './text';

/** A day matches when it has any of the scores, and every word, tag and product. */
export interface Search {
  text: string;
  scores: Score[];
  tags: Tag[];
  /** A product counts in any of its courses. */
  seriesIds: string[];
  hasPhoto: boolean;
}

export interface SearchResult {
  search: Search;
  /** Every match, newest first. */
  dates: Day[];
  /** The first few in full, so that the top of the list needs no second read. */
  newest: LoggedDay[];
}

export const NO_FILTERS: Omit<Search, 'text'> = {
  scores: [],
  tags: [],
  seriesIds: [],
  hasPhoto: false,
};

export function filterCount({ scores, tags, seriesIds, hasPhoto }: Search): number {
  return scores.length + tags.length + seriesIds.length + Number(hasPhoto);
}

export function isBlank(search: Search): boolean {
  return searchWords(search.text).length + filterCount(search) === 0;
}

/** The match closest to a range that has none of its own. `matches` is newest first. */
export function nearestMatch(matches: readonly Day[], range: DayRange): Day | null {
  const earlier = matches.find((date) => date <= range.to);
  const later = matches.findLast((date) => date > range.to);
  if (earlier && isWithin(earlier, range)) return null;
  if (!earlier || !later) return earlier ?? later ?? null;
  return daysBetween(earlier, range.from) <= daysBetween(range.to, later) ? earlier : later;
}

export interface ExcerptPart {
  text: string;
  matched: boolean;
}

const LEAD_CHARACTERS = 20;

/** The note on one line, from just before its first match, split where the matches are. */
export function excerptOf(note: string, text: string): ExcerptPart[] {
  const letters =
    note
      .replace(/\s+/g, ' ')
      .trim()
      .match(/.\p{M}*/gu) ?? [];
  // Folding changes lengths (ß becomes SS), so each folded position remembers its letter.
  const folds = letters.map(folded);
  const letterAt = folds.flatMap((fold, index) => Array<number>(fold.length).fill(index));
  const haystack = folds.join('');

  const matched = letters.map(() => false);
  for (const word of searchWords(text)) {
    for (let at = haystack.indexOf(word); at >= 0; at = haystack.indexOf(word, at + 1)) {
      for (const index of letterAt.slice(at, at + word.length)) matched[index] = true;
    }
  }

  const first = matched.indexOf(true);
  const cut = Math.max(0, first - LEAD_CHARACTERS);
  const start = cut > 0 ? cut + letters.slice(cut, first).indexOf(' ') + 1 : 0;

  const parts: ExcerptPart[] = start > 0 ? [{ text: '…', matched: false }] : [];
  letters.slice(start).forEach((letter, offset) => {
    const part = { text: letter, matched: matched[start + offset] === true };
    const last = parts.at(-1);
    if (last?.matched === part.matched) last.text += letter;
    else parts.push(part);
  });
  return parts;
}
