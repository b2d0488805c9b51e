import MarkdownIt from 'markdown-it';

// Starting from no syntax at all leaves links, images and HTML as the characters they are.
export const NARRATIVE_PARSER = MarkdownIt('zero').enable([
  'heading',
  'list',
  'emphasis',
  'newline',
  'escape',
]);

export interface Passage {
  text: string;
  isHeading: boolean;
  /** How many lists it is inside. */
  depth: number;
  /** "•" or "2." on the first passage of a list item. */
  marker: string;
}

/** The AI's Markdown as plain headings, paragraphs and list items. */
export function passagesOf(markdown: string): Passage[] {
  const tokens = NARRATIVE_PARSER.parse(markdown, {});
  return tokens.flatMap(({ children, level }, index) => {
    if (!children) return [];
    const item = tokens[index - 2];
    const bullet = item?.info ? `${item.info}.` : '•';
    return {
      text: children.map(({ type, content }) => (type.endsWith('break') ? '\n' : content)).join(''),
      isHeading: tokens[index - 1]?.type === 'heading_open',
      depth: Math.floor(level / 2),
      marker: item?.type === 'list_item_open' ? bullet : '',
    };
  });
}
