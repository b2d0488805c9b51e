import escapeHtml from 'escape-html';

/** HTML that `markup` has written, and that is safe to put in a page. */
export interface Markup {
  readonly html: string;
}

type Part = Markup | string | number | false | undefined | Part[];

function written(part: Part): string {
  if (part === false || part === undefined) return '';
  if (Array.isArray(part)) return part.map(written).join('');
  if (typeof part === 'number') return String(Math.round(part * 100) / 100);
  return typeof part === 'string' ? escapeHtml(part) : part.html;
}

/** A template tag that escapes every string put into it, so that text can only ever be text. */
export function markup(source: TemplateStringsArray, ...parts: Part[]): Markup {
  return { html: source.map((piece, index) => piece + written(parts[index])).join('') };
}
