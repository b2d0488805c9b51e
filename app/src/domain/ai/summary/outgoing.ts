import type { SummaryRequest } from '@skin-diary/contract';
import type { Day, DayRange } from '../../day';
import type { Format } from '../../format';
import type { DatedPhoto } from '../../photos/photo';
import type { PeriodReport } from '../../report/report';
import { SOURCES, type SavedReport } from '../../report/saved';
import { chooseNotes, type NoteChoice } from './notes';
import { statsOf } from './stats';

export interface SummaryChoices {
  notes: boolean;
  cycle: boolean;
  photos: boolean;
  /** Days whose note is to stay on the phone. */
  heldBack: Day[];
}

export const DEFAULT_CHOICES: SummaryChoices = {
  notes: true,
  cycle: false,
  photos: false,
  heldBack: [],
};

export interface NamedPhoto extends DatedPhoto {
  name: string;
  /** Its date, written out. */
  day: string;
}

/** All that one summary sends. The preview shows this value and the service sends it, unchanged. */
export interface Outgoing {
  range: DayRange;
  request: SummaryRequest;
  photos: NamedPhoto[];
  sources: SavedReport['sources'];
  /** The notes on offer, and how many of them are in the request. */
  notes: NoteChoice & { sent: number };
}

/** The first and the latest photo of the period, or its only one. */
export function endPhotos({ photos }: PeriodReport, format: Format): NamedPhoto[] {
  if (!photos) return [];
  const named = (name: string, photo: DatedPhoto) => ({
    ...photo,
    name,
    day: format.day(photo.date),
  });
  return photos.first.id === photos.latest.id
    ? [named('Photo', photos.first)]
    : [named('First photo', photos.first), named('Latest photo', photos.latest)];
}

/** Tells the AI, and whoever reads the summary, when not all the notes fitted. */
export function noteRemarks({ chosen, sent, total }: Outgoing['notes']): string[] {
  return sent > 0 && chosen.length < total ? [`Notes included: ${sent} of ${total}.`] : [];
}

export function outgoingOf(
  report: PeriodReport,
  choices: SummaryChoices,
  format: Format,
): Outgoing {
  const offer = chooseNotes(report, format);
  const notes = offer.chosen.filter(
    ({ date }) => choices.notes && !choices.heldBack.includes(date),
  );
  const cycle = choices.cycle ? report.cycle : null;
  const photos = choices.photos ? endPhotos(report, format) : [];
  const noteCounts = { ...offer, sent: notes.length };
  const used = { notes: notes.length > 0, cycle: cycle !== null, photos: photos.length > 0 };

  return {
    range: report.range,
    request: {
      stats: statsOf({ ...report, cycle }, noteRemarks(noteCounts), format).join('\n'),
      notes: notes.map(({ line }) => line).join('\n'),
    },
    photos,
    sources: SOURCES.filter((source) => used[source]),
    notes: noteCounts,
  };
}
