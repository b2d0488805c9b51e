import type { DayRange } from '@/domain/day';
import { rangeRefusal } from '@/domain/report/range';
import { periodReport, rangeBefore, type PeriodReport } from '@/domain/report/report';
import { listDays } from '@/storage/queries/entries';
import { listVisiblePeriods } from '@/storage/queries/periods';
import { listProducts } from '@/storage/queries/products';
import { listScores } from '@/storage/queries/scores';
import type { Session } from '../session';

/** Refuses a range that runs backwards or is over the limit. */
export async function loadReport({ diary }: Session, range: DayRange): Promise<PeriodReport> {
  const refusal = rangeRefusal(range);
  if (refusal) throw refusal;
  const records = await diary.read(async (db) => ({
    days: await listDays(db, range),
    earlier: await listScores(db, rangeBefore(range)),
    products: await listProducts(db),
    periods: await listVisiblePeriods(db),
  }));
  return periodReport(range, records);
}
