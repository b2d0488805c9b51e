import { readCsv } from './testing/read';

const DAYLIO = `full_date,date,weekday,time,mood,activities,note_title,note
2026-12-14,December 14,Monday,9:05 pm,good ,"work | bad sleep","Long day","<b>Itchy</b><br>dry &amp; sore &#x1F616; <3"
2026-12-14,December 14,Monday,10:00 am,bad,"tea, black | work","","Woke early"
2026-12-13,December 13,Sunday,8:00 pm,rad,"","","<ul><li>One</li><li>Two</li></ul>"
2026-12-12,December 12,Saturday,8:00 pm,blotchy,"deadline","",""`;

function scoresOf(header, values, answers) {
  const rows = values.map((value, index) => `2026-12-${10 + index};${value}`);
  return readCsv([`date;${header}`, ...rows].join('\n'), answers).days.map(({ score }) => score);
}

describe('a Daylio export', () => {
  test('merges a day’s rows: the most intense score, every tag, notes in time order', () => {
    expect(readCsv(DAYLIO)).toMatchObject({
      merged: 1,
      days: [
        { date: '2026-12-13', score: 1, note: '• One\n• Two' },
        {
          date: '2026-12-14',
          score: 4,
          tags: ['poor_sleep'],
          note: 'Woke early\nLong day\nItchy\ndry & sore 😖 <3\ntea, black, work',
        },
      ],
      issues: [{ line: 5, reason: '“blotchy” isn’t matched to a score.' }],
    });
  });

  test('follows the person’s answers', () => {
    const answers = {
      scores: new Map([
        ['blotchy', 5],
        ['rad', null],
      ]),
      tags: new Map([['deadline', 'stress']]),
      keepsOtherWords: false,
    };
    expect(readCsv(DAYLIO, answers).days).toMatchObject([
      { date: '2026-12-12', score: 5, tags: ['stress'] },
      { date: '2026-12-14', note: expect.stringMatching(/<3$/) },
    ]);
  });

  test('of the older kind takes its year from a column', () => {
    const file =
      'year,date,weekday,time,mood,activities,note\n2017,January 23,Monday,20:00,meh,,\n2016,31-Dec,Saturday,20:00,awful,,';
    expect(readCsv(file).days).toMatchObject([
      { date: '2016-12-31', score: 5 },
      { date: '2017-01-23', score: 3 },
    ]);
  });

  test('leaves alone the days that the diary has', () => {
    expect(readCsv(DAYLIO, {}, ['2026-12-14'])).toMatchObject({
      kept: 1,
      merged: 0,
      days: [{ date: '2026-12-13' }],
    });
  });
});

describe('scores', () => {
  test.each([
    ['itch', [1, 2, 3, 4, 5, 6, 7, 8, 9, 10], [1, 1, 2, 2, 3, 3, 4, 4, 5, 5]],
    ['itch', [0, 5, 10], [1, 3, 5]],
    ['itch (0-10)', [1, 2, 5], [1, 2, 3]],
    ['itch', ['2/10', '5/10'], [1, 3]],
    ['severity', ['2.0', '3,5', '4 - Intense'], [2, 4, 4]],
    ['skin', ['Clear', 'MODERATE', 'very severe'], [1, 3, 5]],
  ])('%s of %j', (header, values, scores) => {
    expect(scoresOf(header, values)).toEqual(scores);
  });

  test('a scale that could run either way waits for an answer', () => {
    expect(scoresOf('rating', [1, 4, 5])).toEqual([]);
    expect(scoresOf('rating', [1, 4, 5], { direction: 'calm' })).toEqual([5, 2, 1]);
  });

  test.each(['Itch relief', 'Redness improvement', 'Days since flare', 'Itch (1 = worst)'])(
    '%s isn’t taken to rise with the symptom',
    (header) => expect(scoresOf(header, [1, 4, 5])).toEqual([]),
  );

  test('a spreadsheet with names like those of our export keeps its own scale', () => {
    const { mapping } = readCsv('Date,Score,Tags,Products,Note,UV index\n2026-12-01,8,,,,1');
    expect(mapping).toMatchObject({ scale: { min: 1, max: 10 }, direction: null });
  });

  test('a total doesn’t stretch the scale', () => {
    const { days } = readCsv('date,itch\n2026-12-01,4\n2026-12-02,5\nTotal,9');
    expect(days).toMatchObject([{ score: 4 }, { score: 5 }]);
  });
});

test('“none”, “no” and “yes” aren’t the names of products', () => {
  const cells = ['Tablets', 'none', 'Balm', 'No', 'yes', 'Balm'];
  const rows = cells.map((cell, index) => `2026-12-1${index},1,${cell}`);
  const { days } = readCsv(['date,itch,Medication', ...rows].join('\n'));
  expect(days.map(({ products }) => products.join())).toEqual([
    'Tablets',
    '',
    'Balm',
    '',
    'Medication',
    'Balm',
  ]);
});

test('a stress level of 1 isn’t a yes', () => {
  const { days } = readCsv('date,itch,Stress\n2026-12-01,1,1\n2026-12-02,2,4');
  expect(days).toMatchObject([
    { tags: [], note: 'Stress: 1' },
    { tags: [], note: 'Stress: 4' },
  ]);
});

test.each([
  ['sleep', '7:30', { sleepMinutes: 450 }],
  ['sleep', '7h 05m', { sleepMinutes: 425 }],
  ['sleep', '450 min', { sleepMinutes: 450 }],
  ['sleep', 'n/a', { sleepMinutes: null }],
  ['sleep (min)', '1,020', { sleepMinutes: 1020 }],
  ['humidity', '61 %', { humidityPct: 61 }],
  ['humidity', '0,55', { humidityPct: 55 }],
  ['humidity', '1', { humidityPct: 1 }],
  ['humidity', '#N/A', { humidityPct: null }],
  ['UV', '0', { uvIndex: 0 }],
])('%s of %s', (name, value, day) => {
  expect(readCsv(`date;itch;${name}\n2026-12-01;2;${value}`).days).toMatchObject([day]);
});

test('among humidities kept as shares, 1 is 100%', () => {
  const { days } = readCsv('date,itch,humidity\n2026-12-01,1,0.85\n2026-12-02,1,1');
  expect(days).toMatchObject([{ humidityPct: 85 }, { humidityPct: 100 }]);
});

test('a number that a spreadsheet made a date of is named as one', () => {
  const { issues } = readCsv('date;itch;uv\n2026-12-01;03-May;1\n2026-12-02;2;01. Mai');
  expect(issues.map(({ reason }) => reason)).toEqual([
    '“03-May” isn’t matched to a score. A spreadsheet may have turned it into a date.',
    '“01. Mai” isn’t a UV index. A spreadsheet may have turned it into a date.',
  ]);
});

describe('rows that can’t be taken whole', () => {
  const file = [
    'My skin',
    'date,itch,sleep,note',
    '2026-12-01,1,8,"Two\nlines"',
    '',
    '2026-02-30,2,8,',
    '2-Dec,2,8,',
    '2027-01-22,2,8,',
    '2026-12-03,,8,',
    '2026-12-04,3-4,8,',
    '2026-12-05,3,8,Red, sore',
    '2026-12-06,3,badly,',
    `2026-12-07,3,8,${'😀'.repeat(501)}`,
    `2026-12-08,3,8,${'😀'.repeat(500)}`,
    '2026-12-09,3,8,"Never closed',
    '2026-12-10,3,8,',
  ].join('\n');

  test('are left out, each with its line and reason', () => {
    const { days, issues } = readCsv(file);
    expect(days.map(({ date }) => date)).toEqual(['2026-12-01', '2026-12-08']);
    expect(issues.map(({ line, reason }) => `${line}: ${reason}`)).toEqual([
      '6: “2026-02-30” isn’t a date.',
      '7: “2-Dec” has no year.',
      '8: “2027-01-22” hasn’t come yet.',
      '9: It has no score.',
      '10: “3-4” isn’t matched to a score.',
      expect.stringMatching(/^11: It has more cells/),
      '12: “badly” isn’t a length of sleep.',
      '13: The note has 501 characters. The limit is 500.',
      '15: A stray quotation mark runs lines 15 to 16 together.',
    ]);
  });

  test('include a day that the calendar can’t turn back to', () => {
    const { days, issues } = readCsv('date,itch\n1926-12-01,1\n1970-01-01,2');
    expect(days).toMatchObject([{ date: '1970-01-01' }]);
    expect(issues).toEqual([{ line: 2, reason: '“1926-12-01” is before 1970.' }]);
  });

  test('take the other rows of their day with them, and say so', () => {
    const { days, issues } = readCsv('date,itch,sleep\n2026-12-01,1,8\n2026-12-01,2,25');
    expect(days).toEqual([]);
    expect(issues).toMatchObject([
      { line: 2, reason: 'It shares its day with line 3.' },
      { line: 3 },
    ]);
  });

  test('are imported in part only on request', () => {
    expect(readCsv(file, { takesPartDays: true }).days.slice(1, 3)).toMatchObject([
      { date: '2026-12-06', sleepMinutes: null },
      { date: '2026-12-07', note: `${'😀'.repeat(499)}…` },
    ]);
  });
});
