import { openTestSession } from '@skin-diary/stand-ins/testing';
import { setTimeZone } from '@skin-diary/stand-ins/testing/clock';
import { addDays, dayOf } from '@/domain/day';
import { goodDaysBasis } from '@/domain/report/wording';
import { percentText } from '@/domain/score';
import { saveDay } from '../journal';
import { shareFile } from '../share';
import { cardFile, loadProgress } from './progress';

const TODAY = '2027-03-10';
const ago = (days, score, rest = {}) => ({ date: addDays(TODAY, -days), score, ...rest });
const progressWith = async (entries) =>
  loadProgress(await openTestSession({ seed: { entries } }), TODAY);

test('the last 28 days are today and the 27 before; days logged counts the whole diary', async () => {
  const progress = await progressWith([ago(0, 4), ago(27, 1), ago(28, 2), ago(55, 5), ago(900, 1)]);
  expect(progress).toMatchObject({ logged: 2, good: 1, mean: 2.5, daysLogged: 5 });
  expect(progress.previous).toMatchObject({ logged: 2, mean: 3.5 });
  expect(progress.strip.map(({ score }) => score)).toEqual([1, ...Array(26).fill(null), 4]);
});

test.each([
  [[2, 3, 3, 3, 4, 4, 5, 5], '13%', '1 of 8 logged days'],
  [[3], '0%', '0 of 1 logged day'],
  [[], '—', 'No logged days'],
])('scores %j give %s, %s', async (scores, share, basis) => {
  const progress = await progressWith(scores.map((score, index) => ago(index, score)));
  expect([percentText(progress.goodPercent), goodDaysBasis(progress)]).toEqual([share, basis]);
});

test('six calendar months, of which an unlogged one has no average', async () => {
  const { months } = await progressWith([
    { date: '2026-09-30', score: 5 },
    { date: '2026-10-01', score: 4 },
    { date: '2027-02-01', score: 2 },
    { date: '2027-02-28', score: 3 },
    { date: '2027-03-01', score: 1 },
  ]);
  expect(months.map(({ mean }) => mean)).toEqual([4, null, null, null, 2.5, 1]);
});

test('a day logged at 08:00 on 3 June at UTC+12 is 3 June in the strip', async () => {
  setTimeZone('Pacific/Auckland');
  const now = new Date('2027-06-02T20:00:00Z');
  const session = await openTestSession();
  await saveDay(session, dayOf(now), { score: 2, tags: [], productIds: [], note: '' }, now);
  const { strip } = await loadProgress(session, dayOf(now));
  expect(strip.at(-1)).toEqual({ date: '2027-06-03', score: 2 });
});

test('what a share card is drawn from holds no note, tag or product', async () => {
  const session = await openTestSession({
    seed: {
      products: [{ name: 'Isotretinoin' }],
      entries: [ago(0, 3, { note: 'Private', tags: ['stress'], products: ['Isotretinoin'] })],
    },
  });
  const drawn = JSON.stringify(await loadProgress(session, TODAY));
  expect(drawn).not.toMatch(/Private|stress|Isotretinoin|product/);
});

describe('sharing the card', () => {
  const png = new Uint8Array([1, 2, 3]);
  const shareCard = async (session) => shareFile(session, await cardFile(session, 'view', TODAY));

  test('asks for a story-sized PNG and leaves no file behind', async () => {
    const session = await openTestSession();
    const { render, files } = session.device;
    render.viewToPng = jest.fn().mockResolvedValue(png);
    await shareCard(session);
    expect(render.viewToPng).toHaveBeenCalledWith('view', { width: 1080, height: 1920 });
    const [{ name, bytes }] = session.outside.sharedFiles;
    expect([name, ...bytes]).toEqual(['skin-diary-2027-03-10.png', ...png]);
    expect(await files.list(files.scratch)).toEqual([]);
  });

  test('leaves no file behind when the share sheet fails', async () => {
    const session = await openTestSession();
    const { render, sharing, files } = session.device;
    render.viewToPng = async () => png;
    sharing.shareFile = () => Promise.reject(new Error('No share sheet'));
    await expect(shareCard(session)).rejects.toThrow('No share sheet');
    expect(await files.list(files.scratch)).toEqual([]);
  });
});
