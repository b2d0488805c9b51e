import { dayOnAxis, scoreBars, spanOnAxis } from '../chart';
import { daysIn, rangeLength, type Day, type DayRange } from '../day';
import { TAG_NAMES } from '../entry';
import { counted, type Format } from '../format';
import { sum } from '../numbers';
import { laneDatesText, type Lane } from '../report/lanes';
import type { PeriodReport } from '../report/report';
import { SCORE_SCALE, SCORES } from '../score';
import { BADGE, drawing, scoreBadge, type Block } from './blocks';
import { shorten, widthOf } from './lines';
import { markup, type Markup } from './markup';
import { COLUMN } from './paper';
import { INK, SMALL } from './styles';

/** The names stand to the left of the time axis. */
const NAMES = 122;
const AXIS = COLUMN - NAMES;
const NAME_END = NAMES - 8;
const TINY = 7;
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
  { height, marks }: { height: number; marks: readonly Day[] },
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
    ({ score, path }) =>
      markup`<path d="${path}" fill="${SCORE_SCALE[score].fill}" stroke-width="${score === 1 ? outline : 0}"/>`,
  );
  const ticks = ticksOf(range, format).map(({ x, label, year }) => {
    const middle = Math.min(
      x,
      COLUMN - Math.max(widthOf(label, SMALL.size), widthOf(year, TINY)) / 2,
    );
    return markup`<path d="M${x} ${base}v3" stroke="${INK.muted}" stroke-width="0.5"/>
<text x="${middle}" y="${base + 11}" text-anchor="middle">${label}</text>
<text x="${middle}" y="${base + 19.5}" text-anchor="middle" font-size="${TINY}" fill="${INK.muted}">${year}</text>`;
  });
  const stems = marks.map(
    (day) =>
      markup`<path d="M${NAMES + spanOnAxis(range, { from: day, to: day }).start * AXIS} 0V${base}" stroke="${INK.text}" stroke-width="0.7" stroke-dasharray="2 2"/>`,
  );
  return drawing(
    base + 24,
    markup`${levels}<g transform="translate(${NAMES} ${top})" stroke="${INK.muted}">${bars}</g>${stems}<path d="M${NAMES} ${base}H${COLUMN}" stroke="${INK.muted}" stroke-width="0.6"/>${ticks}`,
  );
}

interface Row {
  name: string;
  spans: readonly DayRange[];
  fill: string;
  strong?: boolean;
  /** Drawn over the bars. */
  remark: Markup;
}

function axisRow(range: DayRange, { name, spans, fill, strong, remark }: Row): Block {
  const bar = (span: DayRange, colour: string) => {
    const { start, size } = spanOnAxis(range, span);
    const inset = Math.min(0.5, (size * AXIS) / 8);
    return markup`<rect x="${NAMES + start * AXIS + inset}" y="1.5" width="${size * AXIS - 2 * inset}" height="9" rx="2" fill="${colour}"/>`;
  };
  return drawing(
    LANE_HEIGHT,
    markup`<text y="8.9" font-weight="${strong ? 700 : 400}">${shorten(name, NAME_END, SMALL.size)}</text>${bar(range, INK.wash)}${spans.map((span) => bar(span, fill))}${remark}`,
  );
}

/** A single course's dates: on its bar if they fit, or else beside it. */
function datesOn(range: DayRange, lane: Lane, format: Format): Markup {
  const [course, another] = lane.courses;
  if (!course || another) return markup``;
  const text = laneDatesText(lane, range, format);
  const needed = widthOf(text, TINY) + 6;
  const { start, size } = spanOnAxis(range, course);
  const [left, right] = [NAMES + start * AXIS, NAMES + (start + size) * AXIS];
  const label = (x: number, anchor: string, ink = INK.text) =>
    markup`<text x="${x}" y="8.5" font-size="${TINY}" text-anchor="${anchor}" fill="${ink}">${text}</text>`;

  if (needed <= right - left) return label(left + 4, 'start', lane.medical ? '#fff' : INK.text);
  return needed <= COLUMN - right ? label(right + 3, 'start') : label(left - 3, 'end');
}

export function productRow(range: DayRange, lane: Lane, format: Format): Block {
  return axisRow(range, {
    name: lane.product.name,
    spans: lane.courses,
    fill: lane.medical ? INK.accent : INK.soft,
    strong: lane.medical,
    remark: datesOn(range, lane, format),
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
    const count = sum(cycle.periods.map(rangeLength));
    rows.push({ name: 'Menstrual period', count, spans: cycle.periods });
  }
  return rows.map(({ count, ...row }) =>
    axisRow(range, { ...row, fill: INK.muted, remark: dayCount(count, 8.9) }),
  );
}
