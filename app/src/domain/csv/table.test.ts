import fc from 'fast-check';
import { Problem } from '../problem';
import { withRole } from './roles';
import { readCsv } from './testing/read';

const ROWS = [
  ['Date', 'Itch (0-10)', 'Stress', 'Hours slept', 'Notes'],
  ['2026-12-13', '3', 'no', '7.5', 'Café – 5 €'],
  ['2026-12-14', '7', 'yes', '5.5', '"Red, sore; ""tight""\nall day"'],
];
const joined = (separator = ',') => ROWS.map((row) => `${row.join(separator)}\n`).join('');
const CLEAN = joined();
const utf16 = () => Buffer.from(`\ufeff${joined('\t')}`, 'utf16le');
const windows1252 = Buffer.from(CLEAN.replace('–', '\x96').replace('€', '\x80'), 'latin1');

test.each([
  ['as it is', CLEAN],
  ['with a byte-order mark', `\ufeff${CLEAN}`],
  ['as UTF-16 with tabs', utf16()],
  ['as big-endian UTF-16', utf16().swap16()],
  ['as Windows-1252', windows1252],
  ['with Windows line ends', CLEAN.replaceAll('\n', '\r\n')],
  ['with mixed line ends', CLEAN.replace('\n', '\r').replace('\n', '\r\n')],
  ['with semicolons and decimal commas', joined(';').replaceAll('.5', ',5')],
  ['with a sep= line', `sep=;\r\n${joined(';')}`],
  ['with pipes', joined('|')],
  ['with spaces around the separators', joined(' , ')],
  ['with capitals in the header', CLEAN.replace(/.*/, (header) => header.toUpperCase())],
  ['under a title', `My skin diary, by date\n\n${CLEAN}`],
  ['under export details', `Exported,2027-01-02\nRows,2\n${CLEAN}`],
  ['with blank rows', `${CLEAN.replace('\n', '\n\n  \n')},,,,\n,,,,`],
  [
    'with day counts for dates',
    CLEAN.replace('2026-12-13', '46369').replace('2026-12-14', '46370.5'),
  ],
  ['with Dutch ticks', CLEAN.replace(',no,', ',ONWAAR,').replace('yes', 'WAAR')],
  ['with Spanish ticks', CLEAN.replace(',no,', ',FALSO,').replace('yes', 'VERDADERO')],
  ['with American dates', CLEAN.replace(/2026-12-(..)/g, '12/$1/26')],
])('a spreadsheet reads the same %s', (_, file) => {
  expect(readCsv(file)).toMatchObject({
    issues: [],
    days: [
      { date: '2026-12-13', score: 2, tags: [], sleepMinutes: 450, note: 'Café – 5 €' },
      {
        date: '2026-12-14',
        score: 4,
        tags: ['stress'],
        sleepMinutes: 330,
        note: 'Red, sore; "tight"\nall day',
      },
    ],
  });
});

test('only a file that isn’t Unicode is marked for a second look', () => {
  const marks = [CLEAN, utf16(), windows1252].map((file) => readCsv(file).table.guessedWord);
  expect(marks).toEqual([null, null, 'Café']);
});

test.each([
  ['Excel', 'PK\x03\x04\x14\0\x06\0\x08\0\xe1'],
  ['Excel', '\xd0\xcf\x11\xe0\xa1\xb1'],
  ['Daylio backup', `PK\x03\x04${'\xff'.repeat(26)}backup.daylio`],
  ['Skin Diary backup', 'SKINDIRY\0\0\0\x01\xfe'],
  ['picture', '\xff\xd8\xff\xe0\0\x10JFIF'],
  ['picture', '\x89PNG\r\n'],
  ['picture', '\0\0\0\x18ftypheic\xff'],
  ['PDF', '%PDF-1.7'],
  ['document', '[{"date":"2026-12-13","score":3}]'],
  ['readable text', 'd\0a\0t\0e\0,\0'],
  ['empty', ' \n\n'],
  ['one column', 'Dear diary\nToday was fine'],
  ['no rows', 'date,score\n'],
  ['line 1 have a stray quotation mark', 'date,"score\n2026-12-13,3\n'],
  ['dates run across line 1', 'Date,2026-12-01,2026-12-02,2026-12-03\nItch,1,2,3'],
  ['100 columns', `date${',3'.repeat(100)}`],
  ['Line 2 has more than 100,000 characters', `date,note\n1,${'"'.repeat(100_001)}`],
  ['Line 2 has more than 100,000 characters', `date,note\n1,"${'a\n'.repeat(50_001)}"`],
  ['100,000 rows', '1,1\n'.repeat(100_001)],
])('the refusal says “%s”', (cause, content) => {
  expect(() => readCsv(Buffer.from(content, 'latin1'))).toThrow(cause);
});

test.each([
  [
    'Day,Date,Mood,Skin,Sleep quality,Triggers\nSun,13/12/2026,4,2,3,wine',
    [null, 'date', null, 'score', null, 'tags'],
  ],
  ['Timestamp,Date,Skin,Sleep\n2026-12-14 09:00,2026-12-13,2,4', [null, 'date', 'score', null]],
  ['Datum;Schlaf;Haut;Bemerkung\n13.12.2026;7;4;trocken', ['date', null, 'score', 'note']],
  ['Päivä;Iho;Muuta\n13.12.2026;4;kuiva', ['date', 'score', null]],
  ['2026-12-13,mild,Dry\n2026-12-14,severe,', ['date', 'score', null]],
  [
    'full_date,date,weekday,time,mood,activities,scales,note_title,note\n2026-12-13,13 Dec,Sunday,20:00,rad,,,,',
    ['date', null, null, 'time', 'score', 'tags', null, 'note', 'note'],
  ],
  [
    'date,skinScore,stressLevel,Medication,uvIndex\n2026-12-13,2,4,yes,1',
    ['date', 'score', 'tags', null, 'uv'],
  ],
])('guesses the columns of %j', (file, roles) => {
  expect(readCsv(file).roles).toEqual(roles);
});

test('quotation marks typed by hand stay in the note', () => {
  const { days } = readCsv('date,itch,note\n2026-12-13,1,"Gentle" soap\n2026-12-14,2,A 2" patch');
  expect(days).toMatchObject([{ note: '"Gentle" soap' }, { note: 'A 2" patch' }]);
});

test.each(['', ';'])(
  'rows that Excel opened as one cell each, and saved with %j after it',
  (end) => {
    const lines = ['date,itch,note', '"2026-12-13,1,""Red, sore"""', '2026-12-14,2,Dry'];
    expect(readCsv(lines.map((line) => `${line}${end}\r\n`).join(''))).toMatchObject({
      days: [{ note: 'Red, sore' }, { note: 'Dry' }],
      issues: [],
    });
  },
);

test('a file without a header keeps its first row', () => {
  expect(readCsv('2026-12-13,mild\n2026-12-14,severe').days).toMatchObject([
    { score: 2 },
    { score: 4 },
  ]);
});

test('a role moves from one column to another, unless columns can share it', () => {
  const roles = new Map([
    [0, 'score'],
    [1, 'note'],
    [2, 'sleepHours'],
  ]);
  expect([...withRole(roles, 3, 'score').keys()]).toEqual([1, 2, 3]);
  expect([...withRole(roles, 3, 'note').keys()]).toEqual([0, 1, 2, 3]);
  expect([...withRole(roles, 3, 'sleepMinutes').keys()]).toEqual([0, 1, 3]);
  expect([...withRole(roles, 1, null).keys()]).toEqual([0, 2]);
});

test('a damaged file gives valid days or a message, never a crash', () => {
  const edits = fc.array(fc.tuple(fc.nat(CLEAN.length), fc.constantFrom(...'",;\n\0/9-é😀', '')), {
    maxLength: 8,
  });
  fc.assert(
    fc.property(edits, (changes) => {
      const file = changes.reduce(
        (text, [at, mark]) => text.slice(0, at) + mark + text.slice(at + 1),
        CLEAN,
      );
      let days = [];
      try {
        ({ days } = readCsv(file));
      } catch (error) {
        expect(error).toBeInstanceOf(Problem);
      }
      for (const { date } of days) expect(new Date(date).toISOString().slice(0, 10)).toBe(date);
    }),
    { seed: 9, numRuns: 500 },
  );
});
