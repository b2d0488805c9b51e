import type { DayRange } from '@/domain/day';
import { checked } from '@/domain/problem';
import { savedReportSchema, type SavedReport } from '@/domain/report/saved';
import { newId } from '@/storage/ids';
import { deleteReportRow, hasSummary, insertReport } from '@/storage/queries/reports';
import type { Session } from '../session';
import { shareFile } from '../share';

export interface NewReport extends Pick<SavedReport, 'kind' | 'summaryText'> {
  range: DayRange;
  /** A report that draws on `cycle` is hidden while cycle tracking is off. */
  sources?: SavedReport['sources'];
  /** Sealed like a photo. */
  pdf?: Uint8Array;
}

export function saveReport(
  { device, diary }: Session,
  { range, kind, summaryText, sources = [], pdf }: NewReport,
  now: Date,
): Promise<SavedReport> {
  return diary.withNewFiles(async (seal) => {
    const report = checked(savedReportSchema, {
      id: newId(device.crypto),
      fromDate: range.from,
      toDate: range.to,
      kind,
      summaryText,
      sources,
      pdfPath: pdf ? await seal(pdf) : null,
      createdAt: now.toISOString(),
    });
    await diary.write(['reports'], (db) => insertReport(db, report));
    return report;
  });
}

/** Keeps a short summary, unless the very same one is already kept. */
export async function saveSummary(session: Session, range: DayRange, text: string, now: Date) {
  if (await session.diary.read((db) => hasSummary(db, text))) return;
  await saveReport(session, { range, kind: 'short', summaryText: text }, now);
}

export function deleteReport({ diary }: Session, id: string): Promise<void> {
  return diary.write(['reports'], (db) => deleteReportRow(db, id));
}

export function sharePdf(session: Session, { range, pdf }: { range: DayRange; pdf: Uint8Array }) {
  const name = `skin-diary-${range.from}-to-${range.to}.pdf`;
  return shareFile(session, { name, type: 'pdf', bytes: pdf });
}
