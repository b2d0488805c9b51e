import fc from 'fast-check';
import { shorten, widthOf, wrap } from './lines';
import { markup } from './markup';
import { questionsOf, questionsSchema } from './questions';

const inked = (text) => text.replace(/[\s\u0085]/g, '');

test('wrapping loses no character, and no line is too wide', () => {
  const words = fc.array(fc.oneof(fc.string({ unit: 'grapheme', maxLength: 40 }), fc.lorem()));
  fc.assert(
    fc.property(words, fc.integer({ min: 40, max: 500 }), (parts, width) => {
      const text = parts.join(' ');
      const lines = wrap(text, width, 10);
      expect(inked(lines.join(''))).toBe(inked(text));
      for (const line of lines) expect(widthOf(line, 10)).toBeLessThan(width + 0.001);
    }),
    { seed: 12 },
  );
});

test('lines break between words, and where they were typed', () => {
  expect(wrap('dry patch on chin\r\n\nbetter', 50, 10)).toEqual([
    'dry patch',
    'on chin',
    '',
    'better',
  ]);
});

test.each(['👩‍👩‍👧', '👍🏽', '🇯🇵', 'e\u0301', '❤️', '肌'])('%s is never split', (cluster) => {
  expect(wrap(cluster.repeat(3), 1, 10)).toEqual([cluster, cluster, cluster]);
});

test('a name is cut only when it has to be', () => {
  expect(shorten('Barrier cream', 100, 8)).toBe('Barrier cream');
  expect(shorten('Barrier cream with oat', 62, 8)).toBe('Barrier cream…');
});

test('markup escapes text at any depth, and only once', () => {
  const items = ['<b>', 'a & "b"'].map((text) => markup`<i title="${text}">${text}</i>`);
  expect(markup`<p>${items}${false}${1 / 3}</p>`.html).toBe(
    '<p><i title="&lt;b&gt;">&lt;b&gt;</i><i title="a &amp; &quot;b&quot;">a &amp; &quot;b&quot;</i>0.33</p>',
  );
});

test('questions are lines, and past a limit they are refused with the count', () => {
  const fault = (text) => questionsSchema.safeParse(text).error?.issues[0].message;
  expect(questionsOf(' One?\r\n\n Two? ')).toEqual(['One?', 'Two?']);
  expect(fault('🙂'.repeat(400))).toBeUndefined();
  expect(fault('a\n\n'.repeat(5))).toBeUndefined();
  expect(fault('a'.repeat(401))).toBe('This has 401 characters. The limit is 400.');
  expect(fault('a\n'.repeat(6))).toBe('This has 6 lines. The first page has room for 5.');
});
