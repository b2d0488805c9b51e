import { lastDays, momentOf } from '@/domain/day';
import { listVisiblePeriods } from '@/storage/queries/periods';
import { openTestSession } from '@skin-diary/stand-ins/testing';
import { deletePeriod, loadAnalysis, savePeriod } from './cycle';
import { loadReport } from './reports/report';
import { updateSettings } from './settings';

const TODAY = '2027-01-21';

async function open() {
  const session = await openTestSession();
  const { periods } = await session.seed({
    settings: { cycleEnabled: true },
    periods: [{ startDate: '2026-12-04', endDate: '2026-12-08' }, { startDate: '2027-01-01' }],
    entries: [
      { date: '2026-12-05', score: 4 },
      { date: '2027-01-02', score: 2 },
    ],
  });
  return {
    session,
    periods,
    list: () => session.diary.read(listVisiblePeriods),
    save: (startDate: string, endDate: string | null, id: string | null = null, today = TODAY) =>
      savePeriod(session, { id, startDate, endDate }, momentOf(today)),
  };
}

test('a period is logged, edited and deleted', async () => {
  const { session, periods, list, save } = await open();
  await save(TODAY, null);
  await save('2026-12-05', '2026-12-05', periods[0]!.id);
  await deletePeriod(session, periods[1]!.id);
  expect(await list()).toMatchObject([
    { id: periods[0]!.id, startDate: '2026-12-05', endDate: '2026-12-05' },
    { startDate: TODAY, endDate: null },
  ]);
});

test.each([
  ['2027-01-22', null, /hasn’t come yet/],
  ['2027-01-20', '2027-01-22', /hasn’t come yet/],
  ['2027-01-15', '2027-01-14', /end can’t be before the start/],
  ['2026-12-04', '2026-12-04', /overlaps the period that started on 4 Dec 2026\.$/],
  ['2026-12-08', null, /overlaps the period that started on 4 Dec 2026\.$/],
  ['2026-12-01', '2026-12-20', /overlaps the period that started on 4 Dec 2026\.$/],
  ['2026-11-30', null, /4 Dec 2026\. A period with no end date counts as 5 days/],
  ['2027-01-05', '2027-01-07', /1 Jan 2027\. A period with no end date counts as 5 days/],
  ['2026-02-30', null, /date/],
])('%s to %s is refused with the reason', async (start, end, reason) => {
  const { periods, list, save } = await open();
  await expect(save(start, end)).rejects.toThrow(reason);
  expect(await list()).toEqual(periods);
});

test('periods may touch, and one saved twice at once is kept once', async () => {
  const { list, save } = await open();
  await Promise.allSettled([save('2026-12-09', null), save('2026-12-09', null)]);
  expect(await list()).toHaveLength(3);
});

test('a period that lies ahead after a flight west can still be saved', async () => {
  const { periods, list, save } = await open();
  await save('2026-12-03', '2026-12-08', periods[0]!.id, '2026-12-07');
  expect((await list())[0]).toMatchObject({ startDate: '2026-12-03', endDate: '2026-12-08' });
});

test('the analysis covers the cycles asked for', async () => {
  const { session } = await open();
  expect((await loadAnalysis(session, 'all', TODAY))?.phases[0]).toMatchObject({
    logged: 2,
    mean: 3,
  });
  expect((await loadAnalysis(session, 1, TODAY))?.phases[0]).toMatchObject({ logged: 1, mean: 2 });
});

test('turning tracking off hides the periods and keeps them', async () => {
  const { session, periods, list, save } = await open();
  await updateSettings(session, { cycleEnabled: false });
  expect(await list()).toEqual([]);
  expect(await loadAnalysis(session, 'all', TODAY)).toBeNull();
  expect((await loadReport(session, lastDays(90, TODAY))).cycle).toBeNull();
  await expect(save('2026-12-05', null)).rejects.toThrow('Cycle tracking is off.');

  await updateSettings(session, { cycleEnabled: true });
  expect(await list()).toEqual(periods);
});
