import { rangeLength, type Day, type DayRange } from '../day';
import { DISCLAIMER } from '../disclaimer';
import { TAG_NAMES } from '../entry';
import { counted, type Format } from '../format';
import { findingText, PATTERNS_CAVEAT } from '../patterns/wording';
import { isOnlyImported } from '../routine/product';
import {
  meanChange,
  meanText,
  percentText,
  SCORE_SCALE,
  SCORES,
  type Score,
  type ScoreTally,
} from '../score';
import { listedText, type Course } from './courses';
import type { PeriodReport } from './report';
import type { Stretch } from './stretches';

type Compared = Pick<PeriodReport, 'logged' | 'mean' | 'range'> & { previous: ScoreTally };

const word = (score: Score) => SCORE_SCALE[score].word.toLowerCase();

export const SCALE_TEXT = `Scores are self-rated, one a day: ${SCORES.map((score) => `${score} ${word(score)}`).join(', ')}. A good day is a 1 or 2.`;

/** What a share of good days rests on: "4 of 10 logged days". */
export function goodDaysBasis({ good, logged }: ScoreTally): string {
  return logged === 0 ? 'No logged days' : `${good} of ${counted(logged, 'logged day')}`;
}

/** A day of the report, with its year only where a long period spans two. */
export function dayText(day: Day, range: DayRange, format: Format): string {
  const isClear = range.from.slice(0, 4) === range.to.slice(0, 4) || rangeLength(range) <= 90;
  return format.day(day, isClear ? 'short' : 'medium');
}

function scoreSentences(report: PeriodReport, format: Format): string[] {
  const { range, length, days, logged, mean, good, goodPercent, spread } = report;
  const [first] = days;
  if (!first) return ['No days were logged in this period.'];

  const scored = `scored ${first.score} (${word(first.score)})`;
  if (length === 1) return [`This day was ${scored}.`];
  if (logged === 1) {
    return [`1 of ${length} days was logged: ${dayText(first.date, range, format)}, ${scored}.`];
  }

  const coverage = `${logged} of ${length} days were logged`;
  if (spread.some(({ count }) => count === logged)) {
    return [`${coverage}, ${logged === 2 ? 'both' : 'all'} ${scored}.`];
  }
  return [
    `${coverage}, with an average score of ${meanText(mean)}.`,
    good === 0
      ? 'No logged day was scored 1 or 2.'
      : `${good} of the ${logged} logged days (${percentText(goodPercent)}) ${good === 1 ? 'was a good day' : 'were good days'}, scored 1 or 2.`,
  ];
}

function stretchSentences({ stretches, range }: PeriodReport, format: Format): string[] {
  if (!stretches) return [];
  const describe = ({ from, to, mean, logged }: Stretch) =>
    `${dayText(from, range, format)} to ${dayText(to, range, format)}, averaging ${meanText(mean)} over ${counted(logged, 'logged day')}`;
  return [
    `The calmest stretch was ${describe(stretches.calmest)}.`,
    `The most intense stretch was ${describe(stretches.mostIntense)}.`,
  ];
}

/** How a period's average compares with the one before it. Nothing without a logged day. */
export function changeSentences({ logged, mean, range, previous }: Compared): string[] {
  if (mean === null) return [];
  const length = rangeLength(range);
  const before = length === 1 ? 'on the day before' : `in the ${length} days before`;
  const change = meanChange(previous.mean, mean);
  if (change === null) return [`Nothing was logged ${before}, so there is no comparison.`];
  if (length === 1) return [`The day before was scored ${previous.mean}.`];

  const relation =
    change === 0
      ? 'the same as'
      : `${meanText(Math.abs(change))} ${change < 0 ? 'lower' : 'higher'} than`;
  const basis = `${meanText(previous.mean)} over ${counted(previous.logged, 'logged day')}`;
  return [`The ${logged === 1 ? 'score' : 'average'} was ${relation} ${before} (${basis}).`];
}

/** A few plain sentences that state the figures and draw no conclusion from them. */
export function observationsOf(report: PeriodReport, format: Format): string[] {
  return [
    ...scoreSentences(report, format),
    ...changeSentences(report),
    ...stretchSentences(report, format),
  ];
}

/** "Started 3 May, stopped 20 May", or "Since 12 Jan 2026" for a course that began earlier. */
export function courseDatesText(course: Course, range: DayRange, format: Format): string {
  if (isOnlyImported(course.product)) return `First listed ${format.day(course.product.startDate)}`;
  const start = course.started
    ? `Started ${dayText(course.from, range, format)}`
    : `Since ${format.day(course.product.startDate)}`;
  return course.stopped ? `${start}, stopped ${dayText(course.to, range, format)}` : start;
}

/** The short summary as plain text. It holds no notes, photos or cycle data. */
export function summaryText(report: PeriodReport, format: Format): string {
  const { range, logged, spread, tags, courses } = report;
  const findings = report.findings();
  const list = (title: string, lines: string[]) =>
    lines.length > 0 ? [title, ...lines.map((line) => `• ${line}`)] : [];
  const scoreLines = spread.map(
    ({ score, count }) => `${score} ${SCORE_SCALE[score].word}: ${counted(count, 'day')}`,
  );
  const tagLines = tags.map(({ tag, count }) => `${TAG_NAMES[tag]}: ${counted(count, 'day')}`);
  const productLines = courses.map(
    (course) =>
      `${course.product.name}: ${courseDatesText(course, range, format)}. ${listedText(course)}.`,
  );

  return [
    ['Skin Diary summary', `${format.range(range)} (${counted(report.length, 'day')})`],
    list('In short', observationsOf(report, format)),
    list('Patterns', findings.map(findingText)),
    findings.length > 0 ? [PATTERNS_CAVEAT] : [],
    list('Scores', logged > 0 ? scoreLines : []),
    list('Tags', logged > 0 ? tagLines : []),
    list('Products', productLines),
    [SCALE_TEXT],
    [DISCLAIMER],
  ]
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}

/** The lists and the small print of a text that `summaryText` wrote, without its title. */
export function sectionsOf(text: string): { lead: string; items: string[] }[] {
  return text
    .split('\n\n')
    .slice(1)
    .map((block) => {
      const [lead = '', ...items] = block.split('\n• ');
      return { lead, items };
    });
}
