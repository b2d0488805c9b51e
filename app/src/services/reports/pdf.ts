import type { Day, DayRange } from '@/domain/day';
import { createFormat } from '@/domain/format';
import {
  chosenPartOf,
  narrativeFor,
  narrativeObstacle,
  sourcesOf,
  type PdfChoices,
  type PdfContents,
  type PrintedPhoto,
} from '@/domain/pdf/contents';
import { pdfDocument } from '@/domain/pdf/document';
import { paperFor, type Paper } from '@/domain/pdf/paper';
import { questionsOf } from '@/domain/pdf/questions';
import { fitPhoto } from '@/domain/photos/photo';
import type { SavedReport } from '@/domain/report/saved';
import { titledPhotos, type TitledPhoto } from '@/domain/report/visit';
import { summaryText } from '@/domain/report/wording';
import { findReport, listReports } from '@/storage/queries/reports';
import { jpegDataUri, photoDataUri } from '../photos/photo';
import type { Session } from '../session';
import { loadReport } from './report';
import type { NewReport } from './saved';

/** About 260 dots an inch at the largest size that page one prints. */
const PRINT = { longEdge: 800, quality: 0.85 };

export interface PdfOrder {
  range: DayRange;
  choices: PdfChoices;
  questions: string;
  /** Goes in only if it is chosen, and all that it was written from is too. */
  narrative: SavedReport | null;
  today: Day;
}

/** Ready for `sharePdf` and `saveReport`. */
export interface MadePdf extends Required<NewReport> {
  paper: Paper;
  pageCount: number;
}

async function forPrint(session: Session, photo: TitledPhoto): Promise<PrintedPhoto> {
  const { images, crypto } = session.device;
  const full = await photoDataUri(session, photo.filePath, 'full').catch(() => null);
  if (full === null) return { ...photo, uri: null };
  const jpeg = await images.toJpeg(full, {
    size: fitPhoto(photo, PRINT.longEdge),
    quality: PRINT.quality,
  });
  return { ...photo, uri: jpegDataUri(crypto, jpeg) };
}

export function findNarrative({ diary }: Session, range: DayRange): Promise<SavedReport | null> {
  return diary.read(async (db) => {
    const found = narrativeFor(range, await listReports(db));
    return found ? findReport(db, found.id) : null;
  });
}

/** `null` when no day of the range was logged. */
export async function makePdf(session: Session, order: PdfOrder): Promise<MadePdf | null> {
  const { range, choices, narrative } = order;
  const report = chosenPartOf(await loadReport(session, range), choices);
  if (report.logged === 0) return null;

  const withNarrative =
    choices.narrative && narrative && !narrativeObstacle(narrative, range, choices);
  const contents: PdfContents = {
    report,
    photos: await Promise.all(titledPhotos(report.photos).map((photo) => forPrint(session, photo))),
    questions: questionsOf(order.questions),
    narrative: withNarrative ? narrative : null,
    madeOn: order.today,
  };
  const locale = session.device.system.locale();
  const [format, paper] = [createFormat(locale), paperFor(locale.region)];
  const { html, pageCount } = pdfDocument(contents, paper, format);
  return {
    range,
    kind: 'short',
    summaryText: summaryText(report, format),
    sources: sourcesOf(contents),
    pdf: await session.device.render.htmlToPdf(html, paper),
    paper,
    pageCount,
  };
}
