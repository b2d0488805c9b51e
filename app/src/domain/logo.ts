import { SCORE_SCALE } from './score';

/** The logo's shapes, for the screen and the PDF. */
export const LOGO = {
  viewBox: '0 0 48 48',
  page: 'M24 0h18a6 6 0 0 1 6 6v18A24 24 0 1 1 24 0Z',
  face: 'M11.5 20q4 4.5 8 0M28.5 20q4 4.5 8 0M19 32.5q5 4.5 10 0',
  faceStroke: 2.8,
  spot: { cx: 37, cy: 29, r: 2.8, fill: SCORE_SCALE[3].fill },
};
