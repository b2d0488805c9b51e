import type { Day } from '../day';
import { NOTE_LIMIT, type SkinEntry } from '../entry';
import { characterCount } from '../text';
import type { Measures } from './measures';
import { rowReader, type RowEntry, type RowIssue } from './read-row';
import type { Mapping, Survey } from './survey';

export const MERGE_RULE = 'Each takes its most intense score, with every tag and note.';

export type ImportedDay = Pick<SkinEntry, 'date' | 'score' | 'tags' | 'note'> &
  Measures & { products: string[] };

/** What an import would do. Every row of the file is in a new day, a kept day or `issues`. */
export interface ImportPlan {
  /** Oldest first. */
  days: ImportedDay[];
  /** Days of the file that the diary already has. */
  kept: number;
  /** New days that are made of several rows. */
  merged: number;
  /** Days that can't be taken whole. They are among `days` only if the mapping takes part days. */
  partDays: number;
  issues: RowIssue[];
}

const distinct = <Item>(items: readonly Item[]) => [...new Set(items)];

function merge(date: Day, rows: RowEntry[], { keepsOtherWords }: Mapping) {
  const line = rows[0]?.line ?? 0;
  const flaws = rows.flatMap((row) => row.flaws.map((reason) => ({ line: row.line, reason })));
  rows.sort((one, other) => one.time - other.time);

  const words = keepsOtherWords ? distinct(rows.flatMap((row) => row.otherWords)).join(', ') : '';
  const parts = distinct([...rows.map((row) => row.note), words]).filter(Boolean);
  const day: ImportedDay = {
    date,
    score: 1,
    tags: distinct(rows.flatMap((row) => row.tags)),
    products: distinct(rows.flatMap((row) => row.products)),
    note: parts.join('\n'),
    humidityPct: null,
    uvIndex: null,
    sleepMinutes: null,
  };
  for (const { score, measures } of rows) {
    if (score > day.score) day.score = score;
    Object.assign(day, measures);
  }

  const length = day.note.length > NOTE_LIMIT ? characterCount(day.note) : 0;
  if (length > NOTE_LIMIT) {
    const subject = parts.length > 1 ? 'Put together, the day’s note has' : 'The note has';
    flaws.push({ line, reason: `${subject} ${length} characters. The limit is ${NOTE_LIMIT}.` });
    day.note = `${Array.from(day.note.slice(0, 2 * NOTE_LIMIT))
      .slice(0, NOTE_LIMIT - 1)
      .join('')}…`;
  }
  return { day, flaws };
}

/** `taken` holds the days that the diary already has. */
export function planImport(
  survey: Survey,
  mapping: Mapping,
  taken: ReadonlySet<Day>,
  today: Day,
): ImportPlan {
  const plan: ImportPlan = { days: [], kept: 0, merged: 0, partDays: 0, issues: [] };
  const byDay = new Map<Day, RowEntry[]>();
  for (const read of survey.rows.map(rowReader(survey, mapping, today))) {
    if ('reason' in read) plan.issues.push(read);
    else if (!byDay.get(read.date)?.push(read)) byDay.set(read.date, [read]);
  }

  for (const date of [...byDay.keys()].sort()) {
    if (taken.has(date)) {
      plan.kept++;
      continue;
    }
    const rows = byDay.get(date) ?? [];
    const { day, flaws } = merge(date, rows, mapping);
    flaws.forEach((issue) => plan.issues.push(issue));
    const [flaw] = flaws;
    if (flaw) plan.partDays++;
    if (flaw && !mapping.takesPartDays) {
      const flawed = new Set(flaws.map(({ line }) => line));
      const reason = `It shares its day with line ${flaw.line}.`;
      for (const { line } of rows) if (!flawed.has(line)) plan.issues.push({ line, reason });
      continue;
    }
    if (rows.length > 1) plan.merged++;
    plan.days.push(day);
  }
  return { ...plan, issues: byLine(plan.issues) };
}

function byLine(issues: readonly RowIssue[]): RowIssue[] {
  const reasons = new Map<number, string>();
  for (const { line, reason } of issues)
    reasons.set(line, `${reasons.get(line) ?? ''} ${reason}`.trimStart());
  return [...reasons]
    .map(([line, reason]) => ({ line, reason }))
    .sort((one, other) => one.line - other.line);
}
