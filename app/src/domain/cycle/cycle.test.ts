import fc from 'fast-check';
import { addDays, daysIn } from '../day';
import { tallyByPhase } from '../report/cycle';
import { meanText, SCORES, tally, type Score } from '../score';
import { daysBehind, phaseObservation } from './analysis';
import {
  cycleDayOf,
  cycleDays,
  cyclesOf,
  estimateBasis,
  missedStart,
  phaseLabel,
  PHASES,
  phaseSpans,
} from './cycle';

const FIRST = '2026-01-01';
const period = (startDate: string, endDate: string | null = null) => ({
  id: startDate,
  startDate,
  endDate,
});
const starting = (...starts: string[]) => cyclesOf(starts.map((start) => period(start)));
const withGaps = (...gaps: number[]) =>
  starting(...gaps.reduce((starts, gap) => [...starts, addDays(starts.at(-1)!, gap)], [FIRST]));
const scored = (from: string, to: string, score: Score) =>
  daysIn({ from, to }).map((date) => ({ date, score }));

describe('the estimated length', () => {
  test.each([
    ['one start', [], 28],
    ['one gap', [31], 31],
    ['a half, rounded up', [30, 31], 31],
    ['long cycles', [50, 62, 47], 53],
    ['a long gap among short ones', [28, 28, 117, 28, 28], 46],
    ['more than six starts', [90, 26, 26, 26, 26, 26], 26],
  ])('with %s', (_, gaps, length) => {
    const cycles = withGaps(...gaps);
    expect(cycles.at(-1)).toMatchObject({ length, finished: false });
    expect(estimateBasis(cycles).map((cycle) => cycle.length)).toEqual(gaps.slice(-5));
  });

  test('doesn’t depend on the order of logging', () => {
    expect(starting('2026-03-01', FIRST, '2026-02-01')).toEqual(withGaps(31, 28));
  });
});

describe('phases', () => {
  const regular = starting('2026-11-01', '2026-11-29', '2026-12-27');

  test.each([
    ['2026-12-27', 1, 'Menstrual (estimated)'],
    ['2026-12-31', 5, 'Menstrual (estimated)'],
    ['2027-01-01', 6, 'Follicular (estimated)'],
    ['2027-01-07', 12, 'Follicular (estimated)'],
    ['2027-01-08', 13, 'Ovulation window (estimated)'],
    ['2027-01-10', 15, 'Ovulation window (estimated)'],
    ['2027-01-11', 16, 'Luteal (estimated)'],
    ['2027-01-23', 28, 'Luteal (estimated)'],
  ])('with starts 28 days apart, %s is day %i: %s', (day, number, label) => {
    const place = cycleDayOf(regular, day)!;
    expect([place.number, phaseLabel(place.phase!), place.late]).toEqual([number, label, false]);
  });

  test('starts on the 1st give 31 days and a window of 16–18 January', () => {
    const current = starting('2026-11-01', '2026-12-01', '2027-01-01').at(-1)!;
    expect(current.length).toBe(31);
    expect(phaseSpans(current)[2]).toEqual({
      phase: 'ovulation',
      from: '2027-01-16',
      to: '2027-01-18',
    });
  });

  test.each([
    [29, 'luteal'],
    [56, 'luteal'],
    [57, null],
  ])('day %i of an estimated 28 is late, and %s', (number, phase) => {
    const place = cycleDayOf(regular, addDays('2026-12-27', number - 1));
    expect(place).toMatchObject({ number, phase, late: true });
  });

  test('a day before the first period has no place', () => {
    expect(cycleDayOf(regular, '2026-10-31')).toBeNull();
    expect(cycleDayOf(cyclesOf([]), FIRST)).toBeNull();
  });

  test('a logged end replaces the fifth day, and menstrual wins over the window', () => {
    const [cycle] = cyclesOf([period(FIRST, '2026-01-07'), period('2026-01-22')]);
    expect(phaseSpans(cycle!)).toEqual([
      { phase: 'menstrual', from: FIRST, to: '2026-01-07' },
      { phase: 'ovulation', from: '2026-01-08', to: '2026-01-08' },
      { phase: 'luteal', from: '2026-01-09', to: '2026-01-21' },
    ]);
  });

  test('the spans of any cycle cover each of its days once', () => {
    for (let length = 1; length <= 120; length++) {
      const cycle = withGaps(length)[0]!;
      expect(phaseSpans(cycle).flatMap(daysIn)).toEqual(daysIn(cycleDays(cycle)));
    }
  });
});

describe('a long gap', () => {
  const flagged = (...gaps: number[]) =>
    withGaps(...gaps).flatMap(({ unusuallyLong, length }) => (unusuallyLong ? length : []));

  test('is one over twice the median', () => {
    expect(flagged(28, 28, 117, 28, 28)).toEqual([117]);
    expect(flagged(28, 57, 28)).toEqual([57]);
    expect(flagged(28, 56, 28)).toEqual([]);
    expect(flagged(50, 62, 47)).toEqual([]);
  });

  test('offers a start one usual cycle in', () => {
    const cycles = withGaps(117, 28, 28);
    expect(missedStart(cycles, cycles[0]!)).toBe('2026-01-29');
  });

  test('is left out of the analysis', () => {
    const cycles = withGaps(117, 28, 28);
    const days = [...scored(FIRST, '2026-04-27', 5), ...scored('2026-04-28', '2026-06-22', 2)];
    expect(tallyByPhase(cycles, days).map(({ mean }) => mean)).toEqual([2, 2, 2, 2]);
  });
});

describe('the analysis', () => {
  test('places a finished cycle’s days by its own length, and shows a dash for an empty phase', () => {
    const cycles = withGaps(35, 25, 25);
    const phases = tallyByPhase(cycles, scored('2026-01-20', '2026-01-22', 4));
    expect(phases.map(({ mean }) => meanText(mean))).toEqual(['—', '—', '4.0', '—']);
  });

  test('lists exactly the days that each average rests on', () => {
    const gaps = fc.array(fc.integer({ min: 6, max: 130 }), { maxLength: 8 });
    const scores = fc.array(fc.option(fc.constantFrom(...SCORES)), { maxLength: 400, size: 'max' });
    const property = fc.property(gaps, scores, (lengths, logged) => {
      const cycles = withGaps(...lengths);
      const days = logged.flatMap((score, day) =>
        score ? { date: addDays(FIRST, day - 9), score } : [],
      );
      for (const { phase, ...figures } of tallyByPhase(cycles, days)) {
        const listed = daysBehind(phase, cycles, days).flatMap((group) => group.days);
        expect(tally(listed.map(({ score }) => score))).toEqual(figures);
      }
    });
    fc.assert(property, { seed: 8, numRuns: 40 });
  });

  test.each([
    [
      ['333', '112', '222', '445'],
      'Your average was highest in the luteal phase (4.3) and lowest in the follicular phase (1.3).',
    ],
    [
      ['333', '111', '333', ''],
      'Your average was highest in the menstrual phase and the ovulation window (3.0) and lowest in the follicular phase (1.0).',
    ],
    [
      ['222', '222', '5', ''],
      'Among phases with at least 3 logged days, your average was the same in each phase (2.0).',
    ],
    [['222', '55', '', ''], null],
  ])('puts scores %j into words', (digits, sentence) => {
    const phases = PHASES.map((phase, index) => ({
      phase,
      ...tally([...digits[index]!].map(Number) as Score[]),
    }));
    expect(phaseObservation(phases)).toBe(sentence);
  });
});
