import type { DayRange } from '@/domain/day';
import { checked } from '@/domain/problem';
import { rangeSchema, REPORT_DAYS } from '@/domain/report/range';
import { periodReport, rangeBefore, type PeriodReport } from '@/domain/report/report';
import { listDays } from '@/storage/queries/entries';
import { listVisiblePeriods } from '@/storage/queries/periods';
import { listProducts } from '@/storage/queries/products';
import { listScores } from '@/storage/queries/scores';
import type { Session } from '../session';

const reportRange = rangeSchema(REPORT_DAYS);

/** Refuses a range that runs backwards or is over the limit. */
export async function loadReport({ diary }: Session, asked: DayRange): Promise<PeriodReport> {
  const range = checked(reportRange, asked);
  const records = await diary.read(async (db) => ({
    days: await listDays(db, range),
    earlier: await listScores(db, rangeBefore(range)),
    products: await listProducts(db),
    periods: await listVisiblePeriods(db),
  }));
  return periodReport(range, records);
}
