import { openTestSession } from '@skin-diary/stand-ins/testing';
import { findReport, listReports } from '@/storage/queries/reports';
import { updateSettings } from '../settings';
import { deleteReport, saveReport, saveSummary } from './saved';

const range = { from: '2027-05-01', to: '2027-05-30' };
const at = (hour) => new Date(Date.UTC(2027, 4, 30, hour));

test('summaries are listed newest first, and the same one is kept once', async () => {
  const session = await openTestSession();
  await saveSummary(session, range, 'First', at(8));
  await saveSummary(session, range, 'Second', at(9));
  await saveSummary(session, range, 'First', at(10));

  const [newest, ...older] = await session.diary.read(listReports);
  expect(older).toHaveLength(1);
  expect(await session.diary.read((db) => findReport(db, newest.id))).toMatchObject({
    fromDate: range.from,
    toDate: range.to,
    summaryText: 'Second',
  });
});

test('a PDF is kept with its report, and goes with it', async () => {
  const session = await openTestSession();
  const pdf = new TextEncoder().encode('%PDF-1.7');
  const { id, pdfPath } = await saveReport(
    session,
    { range, kind: 'short', summaryText: '', pdf },
    at(8),
  );
  expect([...(await session.diary.files.read(pdfPath))]).toEqual([...pdf]);

  await deleteReport(session, id);
  expect(await session.diary.read(listReports)).toEqual([]);
  await expect(session.diary.files.read(pdfPath)).rejects.toThrow();
});

test('a report that draws on the cycle is hidden, not lost, while tracking is off', async () => {
  const session = await openTestSession();
  const narrative = { range, kind: 'ai', summaryText: 'Luteal', sources: ['cycle'] };
  const saved = await saveReport(session, narrative, at(8));
  const find = () => session.diary.read((db) => findReport(db, saved.id));
  expect(await session.diary.read(listReports)).toEqual([]);
  expect(await find()).toBeNull();

  await updateSettings(session, { cycleEnabled: true });
  expect(await find()).toEqual(saved);
});
