import { render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { AI_DISCLAIMER } from '@/domain/disclaimer';
import { Narrative } from './Narrative';
import { PaletteProvider } from './palette';

const show = (text) => render(<Narrative text={text} />, { wrapper: PaletteProvider });

/** Every native view that is drawn, apart from the disclaimer's icon. */
function viewsOf(node) {
  if (typeof node === 'string' || node.type.startsWith('RNSVG')) return [];
  return [node, ...(node.children ?? []).flatMap(viewsOf)];
}

test('headings, lists and emphasis are drawn above the disclaimer', () => {
  show('## Scores\n\n3. **Average:** 2.5 (c) "calm"\n4. Good days: 40%');
  expect(screen.getByRole('heading', { name: 'Scores' })).toBeTruthy();
  expect(screen.getByText('Average: 2.5 (c) "calm"')).toBeTruthy();
  expect(screen.getByText('4.', { includeHiddenElements: true })).toBeTruthy();
  expect(screen.getByText(AI_DISCLAIMER)).toBeTruthy();
});

// On a phone, a string outside a Text is an error that a browser doesn't show.
test('any Markdown becomes plain views and text, with nothing to press or load', () => {
  const layout = ['\n', '\n\n', '  \n', '\\\n', '    ', '# ', '- ', '1. ', '> ', '---', '```', '|'];
  const inline = ['word', ' ', '**', '_', '`', '[a](b.html)', '![a](b.png)', '<img src="b.png">'];
  const pieces = fc.array(fc.constantFrom(...layout, ...inline), { maxLength: 40, size: 'max' });
  fc.assert(
    fc.property(pieces, (parts) => {
      const { toJSON, unmount } = show(`${parts.join('')}end`);
      for (const { type, props, children } of viewsOf(toJSON())) {
        const holdsText = children?.some((child) => typeof child === 'string');
        expect(holdsText ? ['Text'] : ['Text', 'View']).toContain(type);
        expect(props.onPress ?? props.onClick).toBeUndefined();
      }
      unmount();
    }),
    { seed: 3, numRuns: 50 },
  );
});
