import { MAX_NOTES_BYTES } from '@skin-diary/contract';
import type { Day } from '../../day';
import type { Format } from '../../format';
import type { PeriodReport } from '../../report/report';
import { dayText } from '../../report/wording';
import { fitting, oneLine } from './lines';

/** More than this would be too many to read through before sending. */
const MOST_NOTES = 40;

export interface NoteLine {
  date: Day;
  line: string;
}

export interface NoteChoice {
  /** Oldest first. */
  chosen: NoteLine[];
  /** How many notes the period has. */
  total: number;
}

/** The middle, then the quarters, then the eighths: however many are taken, they are spread out. */
function byHalves<Item>(items: readonly Item[]): Item[] {
  const order: Item[] = [];
  const parts = [items];
  for (let part = parts.shift(); part; part = parts.shift()) {
    if (part.length === 0) continue;
    const middle = Math.floor(part.length / 2);
    order.push(...part.slice(middle, middle + 1));
    parts.push(part.slice(0, middle), part.slice(middle + 1));
  }
  return order;
}

/** When not all fit: the latest, the first, one from a most intense day, then an even spread. */
export function chooseNotes({ days, range }: PeriodReport, format: Format): NoteChoice {
  const notes = days.flatMap(({ date, score, note }) => {
    const text = oneLine(note);
    return text
      ? { date, score, line: `${dayText(date, range, format)} (score ${score}): ${text}` }
      : [];
  });
  const mostIntense = [...notes].sort((one, other) => one.score - other.score).slice(-1);
  const ranked = new Set([
    ...notes.slice(-1),
    ...notes.slice(0, 1),
    ...mostIntense,
    ...byHalves(notes),
  ]);
  const kept = fitting([...ranked], MAX_NOTES_BYTES, ({ line }) => line).slice(0, MOST_NOTES);
  return { chosen: notes.filter((note) => kept.includes(note)), total: notes.length };
}
