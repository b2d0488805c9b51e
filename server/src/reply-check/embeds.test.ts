import fc from 'fast-check';

import { withoutEmbeds } from './embeds';

test.each([
  ['[24 days](https://a.example "title")', '24 days'],
  ['[24 days][1]\n\n[1]: https://a.example', '24 days'],
  ['a ![chart](//a.example/p.png)b', 'a b'],
  ['<p>One</p><script>alert(1)</script>Two', 'One\nTwo'],
  ['<<b>img src=x>', ''],
  ['See <https://a.example> or www.a.example', 'See  or'],
  ['**Scores** were < 3 and > 1 [of 5]', '**Scores** were < 3 and > 1 [of 5]'],
])('%j becomes %j', (markdown, expected) => {
  expect(withoutEmbeds(markdown)).toBe(expected);
});

test('no arrangement of their pieces leaves a link, an image or a tag', () => {
  const piece = fc.constantFrom('!', '[', ']', '(', ')', '<', '>', 'img', 'https://', 'a', ' ');
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 30, size: 'max' }), (pieces) => {
      expect(withoutEmbeds(pieces.join(''))).not.toMatch(/\]\(|<[a-z][^<>]*>|\bhttps:\/\/\S/);
    }),
    { seed: 5, numRuns: 1_000 },
  );
});
