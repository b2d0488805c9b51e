import { and, desc, eq, getTableColumns, isNull } from 'drizzle-orm';
import type { SavedReport } from '@/domain/report/saved';
import type { Db } from '../database';
import { reports } from '../schema';
import { readSettings } from './settings';

const { summaryText: _text, ...headingColumns } = getTableColumns(reports);

/** Turning cycle tracking off also hides the reports that draw on it. */
async function visible<Row extends Pick<SavedReport, 'sources'>>(db: Db, rows: Row[]) {
  const { cycleEnabled } = await readSettings(db);
  return rows.filter(({ sources }) => cycleEnabled || !sources.includes('cycle'));
}

/** Newest first, without their text. */
export async function listReports(db: Db): Promise<Omit<SavedReport, 'summaryText'>[]> {
  return visible(
    db,
    await db.select(headingColumns).from(reports).orderBy(desc(reports.createdAt)),
  );
}

export async function findReport(db: Db, id: string): Promise<SavedReport | null> {
  const [report] = await visible(db, await db.select().from(reports).where(eq(reports.id, id)));
  return report ?? null;
}

export async function hasSummary(db: Db, text: string): Promise<boolean> {
  return (
    (await db.$count(reports, and(eq(reports.summaryText, text), isNull(reports.pdfPath)))) > 0
  );
}

export async function insertReport(db: Db, report: SavedReport): Promise<void> {
  await db.insert(reports).values(report);
}

export async function deleteReportRow(db: Db, id: string): Promise<void> {
  await db.delete(reports).where(eq(reports.id, id));
}
