import { phaseLabel } from '../cycle/cycle';
import { daysIn } from '../day';
import { counted, durationText, type Format } from '../format';
import { listedText } from '../report/courses';
import { lanesOf } from '../report/lanes';
import type { Average, PeriodReport } from '../report/report';
import { CATEGORY_NAMES, isOnlyImported } from '../routine/product';
import { meanText, tally } from '../score';
import {
  BADGE,
  columns,
  drawing,
  ruled,
  scoreBadge,
  stack,
  block,
  textBlock,
  type Block,
} from './blocks';
import { shorten } from './lines';
import { markup } from './markup';
import type { Section } from './pages';
import { COLUMN } from './paper';
import { INK, SMALL } from './styles';

const GUTTER = 8;

type Cell = string | ((width: number) => Block);

/** `widths` names the columns, in order. */
function table(widths: Record<string, number>, rows: Cell[][]): Pick<Section, 'lead' | 'rows'> {
  const line = (cells: Cell[]) =>
    columns(
      ...Object.values(widths).map((width, index): [number, Block] => {
        const cell = cells[index] ?? '';
        return [
          width,
          typeof cell === 'string' ? textBlock(cell, width - GUTTER) : cell(width - GUTTER),
        ];
      }),
    );
  const names = Object.keys(widths).map(
    (name) => (width: number) => textBlock(name, width, 'small'),
  );
  return { lead: stack(line(names), block(3)), rows: rows.map((cells) => ruled(line(cells))) };
}

export function productSection({ courses }: PeriodReport, format: Format): Section {
  const rows = lanesOf(courses).flatMap((lane) =>
    lane.courses.map((course): Cell[] => {
      const { name, brand, category, startDate, endDate, deletedAt } = course.product;
      const kind = [CATEGORY_NAMES[category].one, ...(brand ? [brand] : [])].join(' · ');
      const open = deletedAt ? 'Not recorded' : 'Ongoing';
      return [
        (width) =>
          stack(
            textBlock(name.replace(/\s+/g, ' '), width, lane.medical ? 'strong' : 'plain'),
            textBlock(shorten(kind, 4 * width, SMALL.size), width, 'small'),
          ),
        isOnlyImported(course.product) ? 'Not recorded' : format.day(startDate),
        endDate === null ? open : format.day(endDate),
        listedText(course),
      ];
    }),
  );
  return {
    title: 'Products',
    aside: '“Listed” counts the entries that name a product. It doesn’t confirm use.',
    ...table({ Product: 199, Started: 76, Stopped: 76, 'In this period': 164 }, rows),
  };
}

const GRID = { left: 48, step: 13, logged: COLUMN - 34 };

/** Every score as a digit, a month to a row. */
export function scoreSection({ range, days, length }: PeriodReport, format: Format): Section {
  const scores = new Map(days.map(({ date, score }) => [date, score]));
  const all = daysIn(range);
  const xOf = (dayOfMonth: number) => GRID.left + (dayOfMonth - 1) * GRID.step;
  const totals = (logged: string, mean: string) =>
    markup`<g text-anchor="end"><text x="${GRID.logged}" y="8.9">${logged}</text><text x="${COLUMN}" y="8.9">${mean}</text></g>`;

  const rows = [...new Set(all.map((day) => day.slice(0, 7)))].map((month) => {
    const inMonth = all.filter((day) => day.startsWith(month));
    const { logged, mean } = tally(inMonth.flatMap((day) => scores.get(day) ?? []));
    const cells = inMonth.map((day) => {
      const [score, x] = [scores.get(day), xOf(Number(day.slice(8)))];
      return score
        ? scoreBadge(score, x)
        : markup`<circle cx="${x + BADGE / 2}" cy="${BADGE / 2}" r="1.1" fill="${INK.muted}"/>`;
    });
    const name = `${format.day(`${month}-01`, 'monthShort')} ${month.slice(0, 4)}`;
    return drawing(
      BADGE + 3,
      markup`<text y="8.9">${name}</text>${cells}${totals(`${logged}`, meanText(mean))}`,
    );
  });
  const numbers = [1, 5, 10, 15, 20, 25, 30].map(
    (day) => markup`<text x="${xOf(day) + BADGE / 2}" y="8.9" text-anchor="middle">${day}</text>`,
  );
  return {
    title: 'Day by day',
    whole: true,
    aside: 'A dot is a day not logged.',
    lead: drawing(
      BADGE + 1.5,
      markup`<g fill="${INK.muted}" font-size="7.5">${numbers}${totals('Logged', 'Average')}</g>`,
    ),
    rows: length > 1 ? rows : [],
  };
}

export function conditionSection({ conditions }: PeriodReport): Section {
  const row = (name: string, average: Average | null, text: (mean: number) => string) =>
    average ? [[name, text(average.mean), counted(average.days, 'logged day')]] : [];
  const rows = [
    ...row('Sleep', conditions.sleepMinutes, (mean) => durationText(Math.round(mean))),
    ...row('Humidity', conditions.humidityPct, (mean) => `${Math.round(mean)}%`),
    ...row('Peak UV index', conditions.uvIndex, meanText),
  ];
  return {
    title: 'Sleep and weather',
    whole: true,
    ...table({ Measure: 199, Average: 152, 'Based on': 164 }, rows),
  };
}

export function cycleSection({ cycle }: PeriodReport): Section {
  const rows = (cycle?.phases ?? []).map(({ phase, mean, logged }) => [
    phaseLabel(phase),
    meanText(mean),
    counted(logged, 'logged day'),
  ]);
  const leftOut = cycle?.unplaced
    ? ` Left out: ${counted(cycle.unplaced, 'logged day')} with no estimate.`
    : '';
  return {
    title: 'Cycle',
    whole: true,
    aside: `Phases are estimated from period dates, not measured.${leftOut}`,
    ...table({ Phase: 199, 'Average score': 152, 'Based on': 164 }, rows),
  };
}
