import type { PeriodLog } from '../cycle/period';
import { addDays, lastDays, rangeLength, type DayRange } from '../day';
import { TAGS, type LoggedDay, type Tag } from '../entry';
import { mean } from '../numbers';
import { findPatterns, type Finding } from '../patterns/patterns';
import type { Product } from '../routine/product';
import { spreadOf, tally, type ScoreCount, type ScoredDay, type ScoreTally } from '../score';
import { coursesIn, type Course } from './courses';
import { cycleFiguresOf, type CycleFigures } from './cycle';
import { keyPhotosOf, type KeyPhotos } from './photos';
import { stretchesOf, type Stretches } from './stretches';

/** A mean, and the number of days that had a value. */
export interface Average {
  mean: number;
  days: number;
}

type Condition = 'humidityPct' | 'uvIndex' | 'sleepMinutes';

/** The figures of a date range. Every summary renders this one value, so none can disagree. */
export interface PeriodReport extends ScoreTally {
  range: DayRange;
  /** Days in the range, logged or not. */
  length: number;
  /** The logged days with their notes and photos, oldest first. */
  days: LoggedDay[];
  spread: ScoreCount[];
  stretches: Stretches | null;
  /** The equally long period that ends the day before. */
  previous: ScoreTally & { range: DayRange };
  /** Every tag, used or not. */
  tags: { tag: Tag; count: number }[];
  /** In the order they started. */
  courses: Course[];
  conditions: Record<Condition, Average | null>;
  /** The patterns that stand out within the range alone. Slow, so worked out when first asked for. */
  findings(): Finding[];
  photos: KeyPhotos | null;
  /** Always `null` while cycle tracking is off. */
  cycle: CycleFigures | null;
}

export interface ReportRecords {
  /** The logged days of the range, oldest first. */
  days: LoggedDay[];
  /** The logged days of `rangeBefore(range)`. */
  earlier: readonly ScoredDay[];
  products: readonly Product[];
  periods: readonly PeriodLog[];
}

export function rangeBefore(range: DayRange): DayRange {
  return lastDays(rangeLength(range), addDays(range.from, -1));
}

function averageOf(days: readonly LoggedDay[], condition: Condition): Average | null {
  const values = days.flatMap((day) => day[condition] ?? []);
  return values.length > 0 ? { mean: mean(values), days: values.length } : null;
}

export function periodReport(range: DayRange, records: ReportRecords): PeriodReport {
  const { days, earlier, products, periods } = records;
  const scores = days.map(({ score }) => score);
  let findings: Finding[] | undefined;
  return {
    ...tally(scores),
    range,
    length: rangeLength(range),
    days,
    spread: spreadOf(scores),
    stretches: stretchesOf(range, days),
    previous: { ...tally(earlier.map(({ score }) => score)), range: rangeBefore(range) },
    tags: TAGS.map((tag) => ({ tag, count: days.filter(({ tags }) => tags.includes(tag)).length })),
    courses: coursesIn(range, products, days),
    conditions: {
      humidityPct: averageOf(days, 'humidityPct'),
      uvIndex: averageOf(days, 'uvIndex'),
      sleepMinutes: averageOf(days, 'sleepMinutes'),
    },
    findings: () => (findings ??= findPatterns(days).findings),
    photos: keyPhotosOf(days),
    cycle: cycleFiguresOf(range, periods, days),
  };
}
