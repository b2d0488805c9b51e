import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette, type Colour } from '@/components/palette';
import type { Mark } from '@/domain/calendar';

/** A camera, a plus and a drop. They are solid, since outlined icons blur at this size. */
const GLYPHS: Record<Mark, { colour: Colour; corner: string; outline: string }> = {
  photo: {
    colour: 'muted',
    corner: 'bottom-1.5 ml-1.5',
    outline:
      'M3.6 1h2.8l.8 1.2h1.3Q10 2.2 10 3.7v3.8Q10 9 8.5 9h-7Q0 9 0 7.5V3.7q0-1.5 1.5-1.5h1.3zM5 3.5a1.9 1.9 0 0 0 0 3.8 1.9 1.9 0 0 0 0-3.8z',
  },
  productStart: {
    colour: 'accent',
    corner: 'bottom-8.5 ml-1.5',
    outline:
      'M3.75 1.75a1.25 1.25 0 0 1 2.5 0v2h2a1.25 1.25 0 0 1 0 2.5h-2v2a1.25 1.25 0 0 1-2.5 0v-2h-2a1.25 1.25 0 0 1 0-2.5h2z',
  },
  period: {
    colour: 'danger',
    corner: 'bottom-1.5 -ml-5.5',
    outline: 'M5 0q3.5 3.6 3.5 6.2a3.5 3.5 0 0 1-7 0Q1.5 3.6 5 0z',
  },
};

export function MarkGlyph({ mark }: { mark: Mark }) {
  const { colour, outline } = GLYPHS[mark];
  return (
    <Svg aria-hidden width={10} height={10}>
      <Path d={outline} fill={usePalette()[colour]} />
    </Svg>
  );
}

/** A mark in its own corner of a day's tile. */
export const CornerMark = memo(function CornerMark({ mark }: { mark: Mark }) {
  return (
    <View
      className={`absolute left-1/2 size-4 items-center justify-center rounded-full bg-surface ${GLYPHS[mark].corner}`}
    >
      <MarkGlyph mark={mark} />
    </View>
  );
});
