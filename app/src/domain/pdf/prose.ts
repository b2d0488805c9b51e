import { passagesOf } from '../ai/narrative';
import { sourcesText } from '../ai/summary/text';
import { TAG_NAMES } from '../entry';
import type { Format } from '../format';
import { findingText, PATTERNS_CAVEAT } from '../patterns/wording';
import type { PeriodReport } from '../report/report';
import { datesOf, type SavedReport } from '../report/saved';
import { observationsOf } from '../report/wording';
import {
  BADGE,
  block,
  columns,
  drawing,
  lineBlock,
  ruled,
  scoreBadge,
  stack,
  textBlock,
  type Block,
} from './blocks';
import { notedDays } from './contents';
import { wrap } from './lines';
import { markup } from './markup';
import type { Section } from './pages';
import { COLUMN } from './paper';
import { BODY } from './styles';

const INDENT = 14;
const LINES_KEPT_TOGETHER = 12;
const NOTE = { date: 76, score: 22, text: COLUMN - 98 };

/** Text of any length, in pieces that each fit a page. */
function pieces(text: string, width: number, look?: 'strong'): Block[] {
  const lines = wrap(text, width, BODY.size);
  return Array.from({ length: Math.ceil(lines.length / LINES_KEPT_TOGETHER) }, (_, index) =>
    lineBlock(lines.slice(index * LINES_KEPT_TOGETHER, (index + 1) * LINES_KEPT_TOGETHER), look),
  );
}

function paragraph(text: string, { marker = '', depth = 0, isHeading = false } = {}): Block[] {
  const indent = depth * INDENT;
  const bullet = block(
    BODY.line,
    markup`<p class="accent strong" style="margin-left:${indent - INDENT}pt">${marker}</p>`,
  );
  return pieces(text, COLUMN - indent, isHeading ? 'strong' : undefined).map((piece, index, all) =>
    stack(
      block(isHeading ? 4 : 0),
      columns([indent, index === 0 ? bullet : block(0)], [COLUMN - indent, piece]),
      block(index === all.length - 1 ? 3 : 0),
    ),
  );
}

const bullets = (sentences: readonly string[]) =>
  sentences.flatMap((text) => paragraph(text, { marker: '•', depth: 1 }));

export function observationSection(report: PeriodReport, format: Format): Section {
  return { title: 'In short', rows: bullets(observationsOf(report, format)) };
}

export function findingSection({ findings }: PeriodReport): Section {
  return { title: 'Patterns', aside: PATTERNS_CAVEAT, rows: bullets(findings().map(findingText)) };
}

export function noteSection(report: PeriodReport, format: Format): Section {
  const rows = notedDays(report).flatMap(({ date, score, note, tags }) => {
    const day = textBlock(format.day(date), NOTE.date);
    const badge = drawing(BADGE, scoreBadge(score), BADGE);
    const tagged = lineBlock(
      tags.length > 0 ? [tags.map((tag) => TAG_NAMES[tag]).join(' · ')] : [],
      'small',
    );
    return pieces(note.trim(), NOTE.text).map((piece, index, all) => {
      const text = index === all.length - 1 ? stack(piece, tagged) : piece;
      return ruled(columns([NOTE.date, day], [NOTE.score, badge], [NOTE.text, text]));
    });
  });
  return { title: 'Notes', aside: 'As written, with the day’s score and tags.', rows };
}

export function narrativeSection(narrative: SavedReport, format: Format): Section {
  const origin = `It covers ${format.range(datesOf(narrative))}, and was written from the diary’s ${sourcesText(narrative.sources)}.`;
  const notice = stack(
    textBlock('Written by AI, which can make mistakes.', COLUMN - 20, 'strong'),
    textBlock(origin, COLUMN - 20, 'small'),
  );
  const rows: Block[] = [];
  let isUnderHeading = false;
  for (const { text, ...look } of passagesOf(narrative.summaryText)) {
    const [start = block(0), ...rest] = paragraph(text, look);
    // A heading stays on the page of the text that it introduces.
    const kept = isUnderHeading && !look.isHeading ? rows.splice(-1) : [];
    rows.push(stack(...kept, start), ...rest);
    isUnderHeading = look.isHeading;
  }
  return {
    title: 'AI summary',
    lead: block(
      notice.height + 20,
      markup`<div class="panel" style="padding:7pt 10pt">${notice}</div>`,
    ),
    rows,
  };
}
