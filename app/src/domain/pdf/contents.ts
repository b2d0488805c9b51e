import { rangeLength, type Day, type DayRange } from '../day';
import type { PeriodReport } from '../report/report';
import { datesOf, SOURCES, type SavedReport, type Source } from '../report/saved';
import type { TitledPhoto } from '../report/visit';

type Dated = Pick<SavedReport, 'fromDate' | 'toDate'>;

export type PdfChoices = Record<Source | 'narrative', boolean>;

export const DEFAULT_PDF_CHOICES: PdfChoices = {
  photos: true,
  notes: true,
  cycle: false,
  narrative: false,
};

export interface PrintedPhoto extends TitledPhoto {
  /** A data URI, or `null` when the file can't be opened. */
  uri: string | null;
}

/** All that the template is given. What is switched off is no longer in it. */
export interface PdfContents {
  report: PeriodReport;
  photos: PrintedPhoto[];
  questions: string[];
  narrative: SavedReport | null;
  madeOn: Day;
}

/** The report without the data that is switched off. */
export function chosenPartOf(report: PeriodReport, choices: PdfChoices): PeriodReport {
  return {
    ...report,
    days: choices.notes ? report.days : report.days.map((day) => ({ ...day, note: '' })),
    photos: choices.photos ? report.photos : null,
    cycle: choices.cycle ? report.cycle : null,
  };
}

export function notedDays({ days }: PeriodReport) {
  return days.filter(({ note }) => note.trim() !== '');
}

/** The optional data that the PDF holds, itself or through its narrative. */
export function sourcesOf({ report, photos, narrative }: PdfContents): Source[] {
  const held = {
    notes: notedDays(report).length > 0,
    cycle: report.cycle !== null,
    photos: photos.length > 0,
  };
  return SOURCES.filter((source) => held[source] || narrative?.sources.includes(source));
}

const liesInside = ({ fromDate, toDate }: Dated, { from, to }: DayRange) =>
  from <= fromDate && toDate <= to;

/**
 * The AI summary to offer, from reports listed newest first: the longest inside the range, or else
 * the newest that overlaps it.
 */
export function narrativeFor<Saved extends Omit<SavedReport, 'summaryText'>>(
  range: DayRange,
  reports: readonly Saved[],
): Saved | undefined {
  const daysInside = (saved: Saved) => (liesInside(saved, range) ? rangeLength(datesOf(saved)) : 0);
  return reports
    .filter(({ kind, pdfPath }) => kind === 'ai' && pdfPath === null)
    .filter(({ fromDate, toDate }) => fromDate <= range.to && toDate >= range.from)
    .sort((one, other) => daysInside(other) - daysInside(one))[0];
}

/** What a narrative was written from that the PDF leaves out. It goes in only if there is nothing. */
export function narrativeObstacle(
  narrative: SavedReport,
  range: DayRange,
  choices: PdfChoices,
): Source | 'dates' | undefined {
  if (!liesInside(narrative, range)) return 'dates';
  return narrative.sources.find((source) => !choices[source]);
}
