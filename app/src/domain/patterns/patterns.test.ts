import { sampleDiary } from '@skin-diary/stand-ins/sample';
import { createRandom } from '@skin-diary/stand-ins/sample/random';
import fc from 'fast-check';
import { addDays } from '../day';
import { TAGS } from '../entry';
import { chancesOf } from './chances';
import { findPatterns } from './patterns';
import { checkText, findingText, gapText, verdictText } from './wording';

const BLANK = { score: 2, tags: [], humidityPct: null, uvIndex: null, sleepMinutes: null };

const diaryOf = (length, dayAt = () => ({})) =>
  Array.from({ length }, (_, at) => ({ ...BLANK, date: addDays('2026-01-01', at), ...dayAt(at) }));

/** True on about `share` of the days, the same each time it is asked. */
function sometimes(seed, share = 0.25) {
  const random = createRandom(seed);
  const days = Array.from({ length: 800 }, () => random() < share);
  return (at) => days[at] ?? false;
}

const [stressed, wobble, other] = [sometimes(1), sometimes(2, 0.5), sometimes(3)];
const tagIf = (isOn, tag = 'stress') => (isOn ? [tag] : []);
const factorsIn = (diary) => findPatterns(diary).findings.map(({ factor }) => factor);
const checkTexts = (diary) => findPatterns(diary).checks.map(checkText);
const followsStress = (lag) => (at) => ({
  tags: tagIf(stressed(at)),
  score: 2 + wobble(at) + stressed(at - lag),
});

describe('a finding', () => {
  test.each([
    [0, 'On days when'],
    [1, 'The day after'],
    [2, 'Two days after'],
  ])('at lag %i counts only days whose earlier day is known', (lag, opening) => {
    const isLogged = (at) => at >= 0 && at % 9 !== 4;
    const all = diaryOf(120, followsStress(lag));
    const figures = (state) => {
      const days = all.filter(
        (_, at) => isLogged(at) && isLogged(at - lag) && stressed(at - lag) === state,
      );
      const mean = days.reduce((sum, { score }) => sum + score, 0) / days.length;
      return `${mean.toFixed(1)} (${days.length} days)`;
    };
    expect(findPatterns(all.filter((_, at) => isLogged(at))).findings.map(findingText)).toEqual([
      `${opening} you tagged stress, your score averaged ${figures(true)}; otherwise ${figures(false)}.`,
    ]);
  });

  test.each([
    ['humidityPct', 55, 80, 'humidity was above 55%'],
    ['uvIndex', 0, 6.5, 'the UV index was above 0,'],
    ['sleepMinutes', 425, 300, 'you slept under 7 h 5 min'],
  ])('on %s divides the days at the person’s own median', (field, usual, unusual, words) => {
    const diary = diaryOf(90, (at) => ({
      [field]: at % 10 === 0 ? null : other(at) ? unusual : usual,
      score: 3 + wobble(at) - 2 * other(at),
    }));
    const [finding] = findPatterns(diary).findings;
    expect(findingText(finding)).toContain(words);
    expect(gapText(finding)).toBe('Lower scores the same day');
    expect(finding.exposed.logged + finding.others.logged).toBe(81);
  });

  test('is made when scores follow a tag exactly', () => {
    const diary = diaryOf(40, (at) => ({ tags: tagIf(stressed(at)), score: 2 + stressed(at) }));
    expect(factorsIn(diary)).toEqual(['stress']);
  });

  test('is made for each of two factors, the clearer first', () => {
    const diary = diaryOf(150, (at) => ({
      tags: [...tagIf(stressed(at)), ...tagIf(other(at), 'poor_sleep')],
      score: 1 + wobble(at) + stressed(at - 1) + 2 * other(at),
    }));
    expect(factorsIn(diary)).toEqual(['poor_sleep', 'stress']);
  });

  test('does not depend on the order of the entries', () => {
    const diary = diaryOf(90, followsStress(1));
    expect(findPatterns([...diary].reverse())).toEqual(findPatterns(diary));
  });

  test('shows in the sample diary, whatever the season', () => {
    for (const today of ['2027-01-21', '2027-04-21', '2027-07-21', '2027-10-21']) {
      const { findings } = findPatterns(sampleDiary(180, today).entries);
      expect(findings[0]).toMatchObject({ factor: 'stress', lag: 1 });
      expect(findings.filter(({ median }) => median !== null)).toEqual([]);
    }
  });
});

describe('no finding comes from', () => {
  test('a factor that only keeps another company', () => {
    const diary = diaryOf(200, (at) => ({
      tags: [...tagIf(stressed(at)), ...tagIf(stressed(at) && !other(at), 'poor_sleep')],
      score: 2 + wobble(at) + stressed(at),
    }));
    expect(factorsIn(diary)).toEqual(['stress']);
  });

  test.each([
    ['scores that never change', (at) => ({ tags: tagIf(stressed(at)) })],
    [
      'two trends',
      (at) => ({
        tags: tagIf(at < 90 ? !stressed(at) : stressed(at)),
        score: 4 - Math.floor(at / 45) + wobble(at),
      }),
    ],
    [
      'a weekly rhythm in both',
      (at) => ({
        tags: tagIf(at % 7 < 2 && !other(at)),
        score: 1 + 2 * (at % 7 < 2) + wobble(at),
      }),
    ],
  ])('%s', (_, dayAt) => {
    expect(findPatterns(diaryOf(180, dayAt))).toMatchObject({ verdict: 'nothing', findings: [] });
  });

  test('an effect that the plain averages contradict', () => {
    const diary = diaryOf(180, (at) => {
      const isTagged = at >= 120 && stressed(at);
      return { tags: tagIf(isTagged), score: Math.max(1, 5 - Math.floor(at / 30)) + isTagged };
    });
    expect(factorsIn(diary)).toEqual([]);
  });

  test('days more than a year before the latest entry', () => {
    const diary = diaryOf(765, (at) =>
      at < 400 ? followsStress(0)(at) : { tags: tagIf(stressed(at)), score: 2 + wobble(at) },
    );
    expect(findPatterns(diary)).toMatchObject({
      verdict: 'nothing',
      logged: 365,
      range: { from: diary[400].date, to: diary[764].date },
    });
  });
});

describe('too early to tell', () => {
  test.each([
    [0, 'After 21 logged days,'],
    [1, 'After 20 more logged days,'],
    [20, 'After 1 more logged day,'],
  ])('with %i days', (length, text) => {
    const patterns = findPatterns(
      diaryOf(length, (at) => ({ tags: tagIf(wobble(at)), score: 1 + 4 * wobble(at) })),
    );
    expect([patterns.verdict, verdictText(patterns)]).toEqual([
      'early',
      expect.stringContaining(text),
    ]);
  });

  test('names what each factor lacks', () => {
    const diary = diaryOf(60, (at) => ({
      tags: [...tagIf(at >= 20 && at < 32), 'poor_sleep', ...tagIf(at === 5, 'new_product')],
      score: at >= 20 && at < 32 ? 5 : 1,
      humidityPct: at < 9 ? 40 + at : null,
      uvIndex: 1,
    }));
    expect(verdictText(findPatterns(diary))).toContain('too few tags');
    expect(checkTexts(diary)).toEqual([
      '12 days tagged, in 1 of the 4 separate spells needed',
      'Left untagged on 0 of the 6 days needed',
      'Tagged on 1 of the 6 days needed',
      'Recorded on 9 of the 21 days needed',
      'The readings are too alike to compare so far',
      'Recorded on 0 of the 21 days needed',
    ]);
  });
});

test('an unknown day leans towards its neighbours when a factor comes in runs', () => {
  const present = [...'111?111000?000111?000'].map((mark) => ({ 1: true, 0: false })[mark]);
  const chances = chancesOf({ present });
  expect(chances[3]).toBeGreaterThan(0.35);
  expect(chances[10]).toBeLessThan(-0.35);
  expect(chances[17]).toBeCloseTo(0);
});

test('any diary gives a verdict, and a finding’s figures differ and rest on enough days', () => {
  const entry = fc.record({
    date: fc.nat(120).map((at) => addDays('2026-01-01', at)),
    score: fc.integer({ min: 1, max: 3 }),
    tags: fc.subarray([...TAGS]),
    humidityPct: fc.option(fc.nat(100)),
    uvIndex: fc.option(fc.nat(2)),
    sleepMinutes: fc.option(fc.nat(1440)),
  });
  const diaries = fc.uniqueArray(entry, { selector: ({ date }) => date, size: 'medium' });
  const verdicts = new Set();
  fc.assert(
    fc.property(diaries, fc.nat(2), (entries, effect) => {
      const { verdict, findings } = findPatterns(
        entries.map((day) => ({ ...day, score: day.score + effect * day.tags.includes('stress') })),
      );
      verdicts.add(verdict);
      for (const { exposed, others } of findings) {
        expect(Math.abs(exposed.mean - others.mean)).toBeGreaterThan(0.1);
        expect(Math.min(exposed.logged, others.logged)).toBeGreaterThanOrEqual(6);
      }
    }),
    { seed: 9, numRuns: 150 },
  );
  expect(verdicts).toEqual(new Set(['early', 'nothing', 'found']));
});
