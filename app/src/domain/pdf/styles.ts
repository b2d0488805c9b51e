import { markup } from './markup';
import { BOTTOM_MARGIN, COLUMN, FOOTER, TOP_MARGIN, type Paper } from './paper';

export const INK = {
  text: '#10231f',
  muted: '#52605c',
  accent: '#0b7261',
  soft: '#b3c6c0',
  rule: '#d3dbd8',
  wash: '#f0f5f3',
};

/** Font size and line height. */
export const BODY = { size: 9.5, line: 13 };
export const SMALL = { size: 8, line: 11 };

/**
 * Each sheet is exactly as wide as the paper: iOS lays a page out narrower than Android does, then
 * scales it to fit its widest box. It ignores the margins of `@page`, so they are padding here.
 */
export function styles({ width, height }: Paper) {
  return markup`
@page { margin: 0 }
* { box-sizing: border-box; margin: 0 }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { width: ${width}pt; color: ${INK.text}; background: #fff; font: ${BODY.size}pt/${BODY.line}pt 'Helvetica Neue', Roboto, Arial, sans-serif; text-rendering: geometricPrecision; font-variant-ligatures: no-common-ligatures }
svg, img { display: block; flex: none }
svg { overflow: visible }
.sheet { position: relative; min-height: ${height - BOTTOM_MARGIN}pt; padding: ${TOP_MARGIN}pt ${(width - COLUMN) / 2}pt ${FOOTER - 6}pt }
.sheet + .sheet { page-break-before: always }
footer { position: absolute; bottom: 0; width: ${COLUMN}pt; padding-top: 5pt; border-top: 0.75pt solid ${INK.rule}; color: ${INK.muted}; font-size: 7.5pt; line-height: 10.5pt; white-space: nowrap }
h1 { line-height: 26pt; white-space: nowrap }
h2 { font-size: 11.5pt; line-height: 16pt; white-space: nowrap }
small { color: ${INK.muted}; font-size: ${SMALL.size}pt; line-height: ${SMALL.line}pt; font-weight: 400; display: block }
.row { display: flex }
.row > * { flex: none }
.apart { justify-content: space-between; align-items: baseline }
.ruled { border-top: 0.75pt solid ${INK.rule}; padding-top: 3.25pt }
.lines { margin-right: -30pt; white-space: pre-wrap; overflow-wrap: anywhere; unicode-bidi: plaintext; text-align: left }
.strong { font-weight: 700 }
.accent { color: ${INK.accent} }
.panel { border-radius: 9pt; background: ${INK.wash} }
.figure { flex: 1; padding-left: 12pt; white-space: nowrap }
.figure + .figure { border-left: 0.75pt solid ${INK.rule} }
.figure b { font-size: 18pt; line-height: 22pt; margin-right: 2pt; color: ${INK.text} }
.blank { width: 170pt; padding-top: 9pt; border-bottom: 0.75pt solid ${INK.soft} }
.photo { border-radius: 7pt; margin-bottom: 5pt }
`;
}
