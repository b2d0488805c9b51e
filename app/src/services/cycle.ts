import { cyclesOf } from '@/domain/cycle/cycle';
import { periodFieldsSchema, type PeriodFields } from '@/domain/cycle/period';
import { dayOf, type Day } from '@/domain/day';
import { createFormat } from '@/domain/format';
import { checked, Problem } from '@/domain/problem';
import { tallyByPhase } from '@/domain/report/cycle';
import { newId } from '@/storage/ids';
import { listVisiblePeriods, putPeriod, removePeriod } from '@/storage/queries/periods';
import { listScores } from '@/storage/queries/scores';
import { readSettings } from '@/storage/queries/settings';
import type { Session } from './session';

export function savePeriod({ device, diary }: Session, input: PeriodFields, now: Date) {
  const format = createFormat(device.system.locale());
  return diary.write(['periods'], async (db) => {
    const { cycleEnabled } = await readSettings(db);
    if (!cycleEnabled) throw new Problem('Cycle tracking is off.');
    const rules = periodFieldsSchema(await listVisiblePeriods(db), dayOf(now), format);
    const { id, ...dates } = checked(rules, input);
    await putPeriod(db, { id: id ?? newId(device.crypto), ...dates });
  });
}

export function deletePeriod({ diary }: Session, id: string): Promise<void> {
  return diary.write(['periods'], (db) => removePeriod(db, id));
}

export type CycleAnalysis = NonNullable<Awaited<ReturnType<typeof loadAnalysis>>>;

/** The scores of the latest `count` cycles, or of all, by phase. `null` without a period. */
export function loadAnalysis({ diary }: Session, count: number | 'all', today: Day) {
  return diary.read(async (db) => {
    const all = cyclesOf(await listVisiblePeriods(db)).filter(({ start }) => start <= today);
    const cycles = count === 'all' ? all : all.slice(-count);
    if (!cycles[0]) return null;
    const range = { from: cycles[0].start, to: today };
    const days = await listScores(db, range);
    return { range, cycles, days, phases: tallyByPhase(cycles, days), available: all.length };
  });
}
