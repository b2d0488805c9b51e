import { openTestSession } from '@skin-diary/stand-ins/testing';
import { addDays, lastDays } from '@/domain/day';
import { DISCLAIMER } from '@/domain/disclaimer';
import { createFormat } from '@/domain/format';
import { listedText } from '@/domain/report/courses';
import { observationsOf, sectionsOf, summaryText } from '@/domain/report/wording';
import { updateSettings } from '../settings';
import { loadReport } from './report';

const format = createFormat({ tag: 'en-GB', uses24HourClock: true });
const may = (day) => addDays('2027-04-30', day);
const FORTNIGHT = { from: may(1), to: may(14) };

/** One character a day from 1 May: a score, or a dot for an unlogged day. */
const scored = (days, first = may(1)) =>
  [...days].flatMap((score, index) =>
    score === '.' ? [] : { date: addDays(first, index), score: Number(score) },
  );

const reportOf = async (seed, range = FORTNIGHT) =>
  loadReport(await openTestSession({ seed }), range);

describe('a worked fortnight', () => {
  const extras = {
    [may(1)]: { tags: ['stress', 'poor_sleep'], products: ['Wash'], note: 'A private note' },
    [may(2)]: { tags: ['stress'], products: ['Wash'], uvIndex: 0, sleepMinutes: 400 },
    [may(5)]: { tags: ['new_product'], products: ['Gel'], uvIndex: 3 },
    [may(9)]: { products: ['Gel'] },
    [may(10)]: { products: ['Gel'] },
  };
  const seed = {
    entries: [
      { date: '2027-04-16', score: 1 },
      ...scored('4.......3....3', '2027-04-17'),
      ...scored('454.33..232112').map((entry) => ({ ...entry, ...extras[entry.date] })),
      { date: may(15), score: 5, tags: ['stress'] },
    ],
    products: [
      { name: 'Old cream', startDate: '2027-01-01', endDate: '2027-04-30' },
      { name: 'Wash', startDate: '2027-02-01', endDate: may(3) },
      { name: 'Gel', startDate: may(5) },
      { name: 'Later serum', startDate: may(15) },
    ],
    periods: [{ startDate: may(2) }],
    settings: { cycleEnabled: true },
  };

  test('its figures', async () => {
    expect(await reportOf(seed)).toMatchObject({
      length: 14,
      logged: 11,
      // 4+5+4+3+3+2+3+2+1+1+2 = 30, and five days are a 1 or 2.
      mean: 30 / 11,
      good: 5,
      goodPercent: 45,
      spread: [2, 3, 3, 2, 1].map((count, index) => ({ score: index + 1, count })),
      previous: { range: { from: '2027-04-17', to: '2027-04-30' }, logged: 3, mean: 10 / 3 },
      stretches: {
        calmest: { from: may(12), to: may(14), logged: 3, mean: 4 / 3 },
        mostIntense: { from: may(2), to: may(3), logged: 2, mean: 4.5 },
      },
      conditions: {
        humidityPct: null,
        uvIndex: { mean: 1.5, days: 2 },
        sleepMinutes: { mean: 400, days: 1 },
      },
    });
  });

  test('its text, which holds no note and no cycle data', async () => {
    const text = summaryText(await reportOf(seed), format);
    expect(text).toBe(`Skin Diary summary
1 May – 14 May 2027 (14 days)

In short
• 11 of 14 days were logged, with an average score of 2.7.
• 5 of the 11 logged days (45%) were good days, scored 1 or 2.
• The average was 0.6 lower than in the 14 days before (3.3 over 3 logged days).
• The calmest stretch was 12 May to 14 May, averaging 1.3 over 3 logged days.
• The most intense stretch was 2 May to 3 May, averaging 4.5 over 2 logged days.

Scores
• 1 Calm: 2 days
• 2 Mild: 3 days
• 3 Moderate: 3 days
• 4 Intense: 2 days
• 5 Very intense: 1 day

Tags
• Stress: 2 days
• Poor sleep: 1 day
• New product: 1 day

Products
• Wash: Since 1 Feb 2027, stopped 3 May. Listed on 2 of 3 logged days.
• Gel: Started 5 May. Listed on 3 of 8 logged days.

Scores are self-rated, one a day: 1 calm, 2 mild, 3 moderate, 4 intense, 5 very intense. A good day is a 1 or 2.

${DISCLAIMER}`);
    expect(sectionsOf(text).map(({ items }) => items.length)).toEqual([5, 5, 3, 2, 0, 0]);
  });
});

test.each([
  ['no entry', '3......', '.......', ['No days were logged in this period.']],
  [
    'one entry',
    '.......',
    '..4....',
    [
      '1 of 7 days was logged: 3 May, scored 4 (intense).',
      'Nothing was logged in the 7 days before, so there is no comparison.',
    ],
  ],
  [
    'one entry after another',
    '2......',
    '..4....',
    [
      '1 of 7 days was logged: 3 May, scored 4 (intense).',
      'The score was 2.0 higher than in the 7 days before (2.0 over 1 logged day).',
    ],
  ],
  ['a single day', '4', '1', ['This day was scored 1 (calm).', 'The day before was scored 4.']],
  [
    'two days too far apart for a stretch',
    '33.....',
    '2.....4',
    [
      '2 of 7 days were logged, with an average score of 3.0.',
      '1 of the 2 logged days (50%) was a good day, scored 1 or 2.',
      'The average was the same as in the 7 days before (3.0 over 2 logged days).',
    ],
  ],
  [
    'thirty equal days',
    '3'.padEnd(30, '.'),
    '2'.repeat(30),
    [
      '30 of 30 days were logged, all scored 2 (mild).',
      'The average was 1.0 lower than in the 30 days before (3.0 over 1 logged day).',
    ],
  ],
])('the sentences for %s', async (_, before, days, sentences) => {
  const entries = scored(before + days, may(1 - before.length));
  const report = await reportOf({ entries }, { from: may(1), to: may(days.length) });
  expect(observationsOf(report, format)).toEqual(sentences);
});

test('from three weeks on, a stretch is a week with at least four logged days', async () => {
  const entries = scored('555......1121121333444.4443333');
  const { stretches } = await reportOf({ entries }, { from: may(1), to: may(30) });
  expect(stretches).toEqual({
    calmest: { from: may(10), to: may(14), logged: 5, mean: 1.2 },
    mostIntense: { from: may(20), to: may(26), logged: 6, mean: 4 },
  });
});

test('a deleted product appears only as far as entries list it', async () => {
  const deleted = { startDate: may(1), deletedAt: '2027-05-20T10:00:00Z' };
  const { courses } = await reportOf({
    products: [
      { name: 'Listed', ...deleted },
      { name: 'Never listed', ...deleted },
      { name: 'Just started', startDate: may(14) },
    ],
    entries: [...scored('3.3333'), { date: may(2), score: 3, products: ['Listed'] }],
  });
  expect(courses.map((course) => [course.product.name, course.to, listedText(course)])).toEqual([
    ['Listed', may(2), 'Listed on 1 of 2 logged days'],
    ['Just started', may(14), 'No logged days in this time'],
  ]);
});

test('the key photos are of one angle, and differ where a tie allows', async () => {
  const entries = scored('45434').map((entry) => ({
    ...entry,
    photos: entry.score === 5 ? ['left'] : ['front'],
  }));
  expect((await reportOf({ entries })).photos).toMatchObject({
    first: { date: may(1), angle: 'front' },
    mostIntense: { date: may(3), score: 4 },
    latest: { date: may(5) },
  });
});

test('cycle data is in the report only while tracking is on', async () => {
  const session = await openTestSession({
    seed: {
      entries: scored('44..2.....13'),
      periods: [{ startDate: '2027-04-28' }],
      settings: { cycleEnabled: true },
    },
  });
  expect((await loadReport(session, FORTNIGHT)).cycle).toMatchObject({
    periods: [{ from: may(1), to: may(2) }],
    phases: [
      { phase: 'menstrual', logged: 2, mean: 4 },
      { phase: 'follicular', logged: 1, mean: 2 },
      { phase: 'ovulation', logged: 2, mean: 2 },
      { phase: 'luteal', logged: 0, mean: null },
    ],
  });
  await updateSettings(session, { cycleEnabled: false });
  expect((await loadReport(session, FORTNIGHT)).cycle).toBeNull();
});

test('365 days are allowed; 366 and a reversed range are refused with the reason', async () => {
  const session = await openTestSession();
  expect((await loadReport(session, lastDays(365, may(1)))).length).toBe(365);
  await expect(loadReport(session, lastDays(366, may(1)))).rejects.toThrow(
    'This period has 366 days. The limit is 365.',
  );
  await expect(loadReport(session, { from: may(2), to: may(1) })).rejects.toThrow(
    'The last day can’t be before the first.',
  );
});
