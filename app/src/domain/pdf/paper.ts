import type { Size } from '@/ports/images';

/** In points, as is every length in the PDF. */
export interface Paper extends Size {
  name: string;
}

const A4: Paper = { name: 'A4', width: 595, height: 842 };
const LETTER: Paper = { name: 'Letter', width: 612, height: 792 };
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function paperFor(region: string | null): Paper {
  return region !== null && LETTER_REGIONS.includes(region) ? LETTER : A4;
}

/** The width of the print, centred on either paper. */
export const COLUMN = 515;
export const TOP_MARGIN = 36;
export const FOOTER = 36;
/** Left out of each sheet's own height, so that rounding never spills into a blank page. */
export const BOTTOM_MARGIN = 24;

/** The height above the footer. */
export function roomOn({ height }: Paper): number {
  return height - TOP_MARGIN - FOOTER - BOTTOM_MARGIN;
}
