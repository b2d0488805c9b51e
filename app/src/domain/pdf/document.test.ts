import fc from 'fast-check';
import { passagesOf } from '../ai/narrative';
import { addDays, lastDays } from '../day';
import { DISCLAIMER } from '../disclaimer';
import { TAGS } from '../entry';
import { createFormat } from '../format';
import { periodReport } from '../report/report';
import { titledPhotos } from '../report/visit';
import { heightOf } from './blocks';
import { pagesOf, pdfDocument } from './document';
import { paperFor, roomOn } from './paper';
import { cycleSection } from './tables';

const TODAY = '2027-01-21';
const format = createFormat({ tag: 'en-GB', uses24HourClock: true });
const count = (text, part) => text.split(part).length - 1;
const htmlOf = (blocks) => blocks.map(({ html }) => html).join('');

function contentsOf({
  length = 90,
  notes = ['', '', ''],
  names = [],
  questions = [],
  narrative = null,
}) {
  const range = lastDays(length, TODAY);
  const report = periodReport(range, {
    days: notes.slice(0, length).map((note, index) => ({
      date: addDays(range.from, index),
      score: 1 + ((index * 3) % 5),
      note,
      tags: TAGS.slice(index % 4),
      productIds: [],
      sleepMinutes: 420,
      humidityPct: 60,
      uvIndex: 0,
      photos: [{ id: index, angle: 'front' }],
    })),
    earlier: [],
    products: names.map((name, id) => ({
      id: `${id}`,
      seriesId: `${id}`,
      name,
      brand: name,
      category: 'medication',
      startDate: range.from,
      endDate: null,
      deletedAt: null,
    })),
    periods: [{ startDate: range.from, endDate: null }],
  });
  return {
    report,
    photos: titledPhotos(report.photos).map((photo) => ({ ...photo, uri: 'data:,' })),
    questions,
    narrative: narrative && {
      fromDate: range.from,
      toDate: TODAY,
      sources: [],
      summaryText: narrative,
    },
    madeOn: TODAY,
  };
}

const text = (limit, units = ['word ', 'W', '肌', '🙂']) =>
  fc
    .tuple(fc.constantFrom(...units), fc.integer({ min: 1, max: limit }))
    .map(([unit, length]) => [...unit.repeat(length)].slice(0, length).join(''));

test('no page is overfilled, and each has its number and the disclaimer', () => {
  const diaries = fc.record({
    length: fc.integer({ min: 1, max: 365 }),
    notes: fc.array(fc.oneof(text(500), text(500, ['a\n'])), { minLength: 1, maxLength: 12 }),
    names: fc.array(text(80), { maxLength: 30, size: 'max' }),
    questions: fc.array(text(79), { maxLength: 5 }),
    narrative: fc.option(text(4000, ['word ', '# Title\n', '- item\n', '# Title\ntext\n'])),
  });
  fc.assert(
    fc.property(diaries, fc.constantFrom('GB', 'US'), (diary, region) => {
      const [contents, paper] = [contentsOf(diary), paperFor(region)];
      const pages = pagesOf(contents, paper, format);
      expect(Math.max(...pages.map(heightOf))).toBeLessThanOrEqual(roomOn(paper));

      const { html, pageCount } = pdfDocument(contents, paper, format);
      expect(count(html, DISCLAIMER)).toBe(pageCount);
      expect(html.match(/Page \d+ of \d+/g)).toEqual(
        pages.map((_, index) => `Page ${index + 1} of ${pages.length}`),
      );
    }),
    { seed: 12, numRuns: 40 },
  );
});

test('page one keeps its photos and questions beside 20 products, and the rest are listed', () => {
  const names = Array.from({ length: 20 }, (_, index) => `Cream ${index}.`);
  const questions = Array.from(
    { length: 5 },
    (_, index) => `Question ${index} ${'word '.repeat(13)}`,
  );
  const [first, ...later] = pagesOf(contentsOf({ names, questions }), paperFor('US'), format).map(
    htmlOf,
  );

  expect([count(first, '<img'), count(first, 'Question ')]).toEqual([3, 5]);
  expect(first).toContain(`and ${20 - count(first, 'Cream ')} more, listed under Products`);
  for (const name of names) expect(later.join('')).toContain(name);
});

test('questions too wide for page one go on, whole, on page two', () => {
  const questions = Array.from({ length: 5 }, () => '🙂'.repeat(79));
  const [first, second] = pagesOf(
    contentsOf({ questions, names: ['A', 'B', 'C'] }),
    paperFor('US'),
    format,
  ).map(htmlOf);
  expect(second).toContain('My questions for this visit (continued)');
  expect(count(first + second, '🙂')).toBe(5 * 79);
});

test.each([
  ['US', 'Letter'],
  ['CA', 'Letter'],
  ['GB', 'A4'],
  ['JP', 'A4'],
  [null, 'A4'],
])('region %s prints on %s', (region, name) => {
  expect(paperFor(region).name).toBe(name);
});

test('a narrative keeps its headings and lists, and its links and HTML stay characters', () => {
  const inert = '[a](http://a.test) ![b](http://b.test) <img src=x>';
  expect(passagesOf(`## Scores\n\n${inert}\n\n3. **Calm** days\n   - in May`)).toEqual([
    { text: 'Scores', isHeading: true, depth: 0, marker: '' },
    { text: inert, isHeading: false, depth: 0, marker: '' },
    { text: 'Calm days', isHeading: false, depth: 1, marker: '3.' },
    { text: 'in May', isHeading: false, depth: 2, marker: '•' },
  ]);
});

test('the cycle table says how many days a long gap between periods leaves out', () => {
  const { days, range } = contentsOf({}).report;
  const periods = [-56, -28, -1, 80].map((offset) => ({
    startDate: addDays(range.from, offset),
    endDate: null,
  }));
  const report = periodReport(range, { days, earlier: [], products: [], periods });
  expect(cycleSection(report).aside).toContain('Left out: 3 logged days with no estimate.');
  expect(cycleSection(contentsOf({}).report).aside).not.toContain('Left out');
});
