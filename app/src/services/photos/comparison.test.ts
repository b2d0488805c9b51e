import { addDays, daysBetween } from '@/domain/day';
import type { Angle } from '@/domain/photos/photo';
import { openTestSession } from '@skin-diary/stand-ins/testing';
import { findNearestPhotoDay, loadComparison } from './comparison';

const START = '2026-01-01';
const day = (number: number) => addDays(START, number);

async function open(photos: Record<number, Angle[]>) {
  const session = await openTestSession();
  await session.seed({
    entries: Object.entries(photos).map(([number, angles]) => ({
      date: day(Number(number)),
      score: 3,
      photos: angles,
    })),
  });
  const load = (numbers: number[], angle?: Angle) =>
    loadComparison(session, { dates: numbers.map(day), angle });
  async function pair(...numbers: number[]) {
    const { before, after } = (await load(numbers)).comparison!;
    return [before, after].map(({ date }) => daysBetween(START, date));
  }
  return { session, load, pair };
}

test('days left open are filled in, and the earlier day comes first', async () => {
  const { pair } = await open({
    0: ['front'],
    109: ['front'],
    110: ['front'],
    150: ['front'],
    200: ['front'],
  });
  expect(await pair()).toEqual([110, 200]);
  expect(await pair(200)).toEqual([110, 200]);
  expect(await pair(0)).toEqual([0, 200]);
  expect(await pair(150, 109)).toEqual([109, 150]);
});

test('with no other photo in 90 days, the last one before them is used', async () => {
  const { pair } = await open({ 0: ['front'], 10: ['front'], 200: ['front'] });
  expect(await pair()).toEqual([10, 200]);
  expect(await pair(400)).toEqual([200, 400]);
});

test('a chosen day stays when it has no photo or no entry', async () => {
  const { load } = await open({ 0: ['front'], 5: [], 9: ['front'] });
  expect((await load([5, 7])).comparison).toMatchObject({
    before: { date: day(5), score: 3, photo: null },
    after: { date: day(7), score: null, photo: null },
    days: [{ date: day(5) }],
  });
});

test('the angle is one that the day has and that can be compared', async () => {
  const { load } = await open({ 0: ['front', 'left'], 1: ['left'], 2: ['right'], 3: ['front'] });
  expect((await load([])).angle).toBe('front');
  expect((await load([1])).angle).toBe('left');
  expect((await load([2])).angle).toBe('front');
  expect(await load([2], 'right')).toMatchObject({ counts: { right: 1 }, comparison: null });
});

test('the nearest photo is never the one on the other side', async () => {
  const { session } = await open({ 0: ['front'], 4: ['front'], 5: ['left'], 6: ['front'] });
  const nearest = (number: number, except: number) =>
    findNearestPhotoDay(session, { angle: 'front', date: day(number), except: day(except) });
  expect(await nearest(5, 0)).toBe(day(4));
  expect(await nearest(5, 4)).toBe(day(6));
  expect(await nearest(9, 6)).toBe(day(4));
});
