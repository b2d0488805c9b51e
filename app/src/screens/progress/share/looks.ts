import { PixelRatio } from 'react-native';
import { CARD_PIXELS } from '@/services/reports/progress';

/** The card's own colours, which don't follow the phone's theme. */
export interface Look {
  name: string;
  ground: string;
  glow: string;
  panel: string;
  blank: string;
  ink: string;
  soft: string;
  arc: string;
  track: string;
}

export const LOOKS: [Look, ...Look[]] = [
  {
    name: 'Mint',
    ground: '#dcf2ea',
    glow: '#cfece1',
    panel: '#ffffff',
    blank: '#eef0ef',
    ink: '#10231f',
    soft: '#44605a',
    arc: '#0b7261',
    track: '#ffffff',
  },
  {
    name: 'Blush',
    ground: '#fbe9e1',
    glow: '#f8ded2',
    panel: '#ffffff',
    blank: '#f4efed',
    ink: '#2e1620',
    soft: '#6d4f57',
    arc: '#8a2659',
    track: '#ffffff',
  },
  {
    name: 'Night',
    ground: '#0b2b25',
    glow: '#0e342d',
    panel: '#061613',
    blank: '#152824',
    ink: '#f5f8f7',
    soft: '#a9c6bf',
    arc: '#5fd0b7',
    track: '#1c4a41',
  },
];

/**
 * The card is designed 360 wide, and laid out so that it covers exactly the exported pixels. A
 * capture of any smaller layout would be stretched, and blurred.
 */
export function points(designed: number): number {
  return (designed * CARD_PIXELS.width) / 360 / PixelRatio.get();
}
