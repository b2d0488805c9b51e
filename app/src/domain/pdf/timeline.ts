import { dayOnAxis, scoreBars, spanOnAxis } from '../chart';
import { daysIn, rangeLength, type DayRange } from '../day';
import { TAG_NAMES } from '../entry';
import { counted, type Format } from '../format';
import type { Lane } from '../report/lanes';
import type { PeriodReport } from '../report/report';
import { SCORE_SCALE, SCORES } from '../score';
import { BADGE, drawing, scoreBadge, type Block } from './blocks';
import { shorten } from './lines';
import { markup } from './markup';
import { COLUMN } from './paper';
import { INK, SMALL } from './styles';

/** The names stand to the left of the time axis. */
const NAMES = 122;
const AXIS = COLUMN - NAMES;
const NAME_END = NAMES - 8;
export const LANE_HEIGHT = 12;

/** The first of each month in a long period, and evenly spaced days in a short one. */
function ticksOf(range: DayRange, format: Format): { x: number; label: string; year: string }[] {
  const length = rangeLength(range);
  const step = length <= 16 ? Math.ceil(length / 8) : 7 * Math.ceil(length / 56);
  const byMonth = length > 120;
  const days = daysIn(range).filter((day, index) =>
    byMonth ? day.endsWith('-01') : index % step === 0,
  );
  return days.map((day, index) => ({
    x: NAMES + dayOnAxis(range, day) * AXIS,
    label: format.day(day, byMonth ? 'monthShort' : 'short'),
    year: days[index - 1]?.slice(0, 4) === day.slice(0, 4) ? '' : day.slice(0, 4),
  }));
}

const dayCount = (count: number, y: number) =>
  markup`<text x="${NAME_END}" y="${y}" text-anchor="end" fill="${INK.muted}">${counted(count, 'day')}</text>`;

/** The bars, with the scale and each score's count as their axis. `height` is that of a 5. */
export function scoreChart(
  { range, days, spread }: PeriodReport,
  height: number,
  format: Format,
): Block {
  const top = BADGE / 2;
  const base = top + height;
  const levels = [...spread].reverse().map(({ score, count }) => {
    const y = base - (height * score) / SCORES.length;
    return markup`${scoreBadge(score, 0, y - top)}<text x="${BADGE + 5}" y="${y + 2.9}">${SCORE_SCALE[score].word}</text>${dayCount(count, y + 2.9)}<path d="M${NAMES} ${y}H${COLUMN}" stroke="${INK.rule}" stroke-width="0.4"/>`;
  });
  // The outline keeps the palest bars visible on a black and white printer.
  const outline = AXIS / rangeLength(range) < 3 ? 0 : 0.25;
  const bars = scoreBars(range, days, { width: AXIS, height }).map(
    ({ score, path }) => markup`<path d="${path}" fill="${SCORE_SCALE[score].fill}"/>`,
  );
  const ticks = ticksOf(range, format).map(
    ({ x, label, year }) =>
      markup`<path d="M${x} ${base}v3" stroke="${INK.muted}" stroke-width="0.5"/><text x="${x}" y="${base + 11}" text-anchor="middle">${label}</text><text x="${x}" y="${base + 19.5}" text-anchor="middle" font-size="7" fill="${INK.muted}">${year}</text>`,
  );
  return drawing(
    base + 24,
    markup`${levels}<g transform="translate(${NAMES} ${top})" stroke="${INK.muted}" stroke-width="${outline}">${bars}</g><path d="M${NAMES} ${base}H${COLUMN}" stroke="${INK.muted}" stroke-width="0.6"/>${ticks}`,
  );
}

interface Row {
  name: string;
  spans: readonly DayRange[];
  fill: string;
  strong?: boolean;
  count?: number;
}

function axisRow(range: DayRange, { name, spans, fill, strong, count }: Row): Block {
  const bar = (span: DayRange, colour: string) => {
    const { start, size } = spanOnAxis(range, span);
    const inset = Math.min(0.5, (size * AXIS) / 8);
    return markup`<rect x="${NAMES + start * AXIS + inset}" y="2.5" width="${size * AXIS - 2 * inset}" height="7" rx="1.5" fill="${colour}"/>`;
  };
  return drawing(
    LANE_HEIGHT,
    markup`<text y="8.9" font-weight="${strong ? 700 : 400}">${shorten(name, NAME_END, SMALL.size)}</text>${count !== undefined && dayCount(count, 8.9)}${bar(range, INK.wash)}${spans.map((span) => bar(span, fill))}`,
  );
}

export function productRow(range: DayRange, { product, courses, medical }: Lane): Block {
  return axisRow(range, {
    name: product.name,
    spans: courses,
    fill: medical ? INK.accent : INK.soft,
    strong: medical,
  });
}

/** The days of each tag, and period days if the report has them. */
export function markRows({ range, days, tags, cycle }: PeriodReport): Block[] {
  const rows = tags.map(({ tag, count }) => ({
    name: TAG_NAMES[tag],
    count,
    spans: days
      .filter((day) => day.tags.includes(tag))
      .map(({ date }) => ({ from: date, to: date })),
  }));
  if (cycle) {
    const count = cycle.periods.reduce((sum, period) => sum + rangeLength(period), 0);
    rows.push({ name: 'Menstrual period', count, spans: cycle.periods });
  }
  return rows.map((row) => axisRow(range, { ...row, fill: INK.muted }));
}
