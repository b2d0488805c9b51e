import { MAX_STATS_BYTES } from '@skin-diary/contract';
import { phaseLabel } from '../../cycle/cycle';
import { TAG_NAMES } from '../../entry';
import { counted, type Format } from '../../format';
import { listedText } from '../../report/courses';
import { isMedical } from '../../report/lanes';
import type { PeriodReport } from '../../report/report';
import { courseDatesText, dayText, observationsOf, SCALE_TEXT } from '../../report/wording';
import { averageText } from '../../score';
import { fitting, oneLine } from './lines';

const CUT_LINE_BYTES = 50;

function figureLines(report: PeriodReport, format: Format): string[] {
  const tags = report.tags.map(({ tag, count }) => `${TAG_NAMES[tag]} on ${counted(count, 'day')}`);
  return [
    `Dates: ${format.range(report.range)}.`,
    SCALE_TEXT,
    ...observationsOf(report, format),
    `Tags: ${tags.join(', ')}.`,
  ];
}

function cycleLines({ cycle, range }: PeriodReport, format: Format): string[] {
  if (!cycle) return [];
  const periods = cycle.periods.map(({ from, to }) =>
    [...new Set([from, to])].map((day) => dayText(day, range, format)).join(' to '),
  );
  return [
    ...(periods.length > 0 ? [`Menstrual period days: ${periods.join('; ')}.`] : []),
    ...cycle.phases
      .filter(({ logged }) => logged > 0)
      .map((tally) => `${phaseLabel(tally.phase)}: ${averageText(tally)}.`),
  ];
}

/** Medicines and treatments come first, so that they are the last to be left out. */
function productLines({ courses, range }: PeriodReport, format: Format): string[] {
  const medical = courses.filter(({ product }) => isMedical(product));
  return [...new Set([...medical, ...courses])].map(
    (course) =>
      `${course.product.name} (${course.product.category}): ${courseDatesText(course, range, format)}. ${listedText(course)}.`,
  );
}

/** The report as the AI gets it, one fact a line. Sleep and weather stay on the phone. */
export function statsOf(report: PeriodReport, remarks: readonly string[], format: Format) {
  const all = [
    ...figureLines(report, format),
    ...remarks,
    ...cycleLines(report, format),
    ...productLines(report, format),
  ].map(oneLine);
  const lines = fitting(all, MAX_STATS_BYTES - CUT_LINE_BYTES, (line) => line);
  const leftOut = all.length - lines.length;
  return leftOut > 0 ? [...lines, `${counted(leftOut, 'more line')} didn’t fit.`] : lines;
}
