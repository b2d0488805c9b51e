import { sum } from '../numbers';
import { SCORE_SCALE, type Score } from '../score';
import { wrap } from './lines';
import { markup, type Markup } from './markup';
import { COLUMN } from './paper';
import { BODY, INK, SMALL } from './styles';

/** A piece of a page that is never split, and the height it takes. */
export interface Block extends Markup {
  readonly height: number;
}

export function block(height: number, content: Markup | Markup[] = []): Block {
  return { height, ...markup`<div style="min-height:${height}pt">${content}</div>` };
}

export function heightOf(blocks: readonly Block[]): number {
  return sum(blocks.map(({ height }) => height));
}

export const stack = (...blocks: Block[]) => block(heightOf(blocks), blocks);

/** Lines that `wrap` has broken. */
export function lineBlock(lines: readonly string[], look: 'plain' | 'strong' | 'small' = 'plain') {
  const text = lines.join('\n');
  return look === 'small'
    ? block(lines.length * SMALL.line, markup`<small class="lines">${text}</small>`)
    : block(lines.length * BODY.line, markup`<p class="lines ${look}">${text}</p>`);
}

export function textBlock(text: string, width: number, look?: Parameters<typeof lineBlock>[1]) {
  return lineBlock(wrap(text, width, look === 'small' ? SMALL.size : BODY.size), look);
}

/** Blocks side by side, each in a column of the given width. */
export function columns(...cells: [width: number, content: Block][]): Block {
  return block(
    Math.max(...cells.map(([, { height }]) => height)),
    markup`<div class="row">${cells.map(([width, content]) => markup`<div style="width:${width}pt">${content}</div>`)}</div>`,
  );
}

/** A table row, under its rule. */
export function ruled(content: Block): Block {
  return block(content.height + 8, markup`<div class="ruled">${content}</div>`);
}

export function heading(title: string, aside = ''): Block {
  return block(21, markup`<div class="row apart"><h2>${title}</h2><small>${aside}</small></div>`);
}

/** An SVG whose units are points. */
export function drawing(height: number, shapes: Markup | Markup[], width = COLUMN): Block {
  return block(
    height,
    markup`<svg viewBox="0 0 ${width} ${height}" style="width:${width}pt;height:${height}pt" font-size="${SMALL.size}" fill="${INK.text}">${shapes}</svg>`,
  );
}

export const BADGE = 12;

/** A score's digit on its colour, for use in a drawing. */
export function scoreBadge(score: Score, x = 0, y = 0): Markup {
  const { fill, ink } = SCORE_SCALE[score];
  return markup`<rect x="${x}" y="${y}" width="${BADGE}" height="${BADGE}" rx="3.5" fill="${fill}"/><text x="${x + BADGE / 2}" y="${y + 8.9}" text-anchor="middle" font-weight="700" fill="${ink}">${score}</text>`;
}
