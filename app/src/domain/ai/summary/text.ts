import { AI_DISCLAIMER } from '../../disclaimer';
import type { Format } from '../../format';
import type { SavedReport } from '../../report/saved';

/** A saved narrative for a message, where Markdown isn't drawn. The disclaimer goes with it. */
export function aiShareText(
  { fromDate, toDate, summaryText }: SavedReport,
  format: Format,
): string {
  const plain = summaryText
    .replace(/^#{1,6} +/gm, '')
    .replace(/^( *)[-*+] +/gm, '$1• ')
    .replace(/\*\*(.+?)\*\*/g, '$1');
  const title = `Skin Diary AI summary\n${format.range({ from: fromDate, to: toDate })}`;
  return [title, plain, AI_DISCLAIMER].join('\n\n');
}

const SOURCE_NAMES = { notes: 'notes', cycle: 'cycle data', photos: 'photos' };

/** "figures, products and notes". `names` can put a count in: "12 notes". */
export function sourcesText(
  sources: SavedReport['sources'],
  names: Partial<typeof SOURCE_NAMES> = {},
): string {
  const all = [
    'figures',
    'products',
    ...sources.map((source) => names[source] ?? SOURCE_NAMES[source]),
  ];
  return `${all.slice(0, -1).join(', ')} and ${all.at(-1)}`;
}
