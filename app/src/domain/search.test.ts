import { excerptOf, isBlank, nearestMatch, NO_FILTERS } from './search';

const marked = (note: string, text: string) =>
  excerptOf(note, text)
    .map((part) => (part.matched ? `[${part.text}]` : part.text))
    .join('');

test.each([
  ['New Crème today', 'creme', 'New [Crème] today'],
  ['Cafe\u0301 visit', 'CAFÉ', '[Cafe\u0301] visit'],
  ['Süße, große Stelle', 'stelle grosse', 'Süße, [große] [Stelle]'],
  ['🙂🙂 red 🔥', '🔥 red', '🙂🙂 [red] [🔥]'],
  ['10% (a.*b)', '% .*', '10[%] (a[.*]b)'],
  ['one\n\n two', '', 'one two'],
  ['banana', 'ana', 'b[anana]'],
])('the excerpt of %j for %j is %j', (note, text, excerpt) => {
  expect(marked(note, text)).toBe(excerpt);
});

test('a long note starts at a word shortly before its first match', () => {
  const note = 'A long and uneventful morning at work, then a swim in the sea before dinner';
  expect(marked(note, 'sea')).toBe('…then a swim in the [sea] before dinner');
});

test('spaces and lone accents are nothing to look for, but any filter is', () => {
  expect(isBlank({ ...NO_FILTERS, text: ' \u0301 ' })).toBe(true);
  expect(isBlank({ ...NO_FILTERS, text: '', hasPhoto: true })).toBe(false);
});

test.each([
  [['2027-06-03', '2027-04-01'], '2027-06-03'],
  [['2027-09-01', '2027-04-20', '2027-04-01'], '2027-04-20'],
  [['2027-09-01', '2027-08-01'], '2027-08-01'],
  [['2027-06-01', '2027-05-31'], null],
  [[], null],
])('from May, the nearest of %j is %s', (matches, nearest) => {
  expect(nearestMatch(matches, { from: '2027-05-01', to: '2027-05-31' })).toBe(nearest);
});
