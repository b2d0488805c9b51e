import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette, type Colour } from '@/components/palette';
import { MARKS, type CalendarCell, type Mark } from '@/domain/calendar';

/**
 * A camera, a plus and a drop, each drawn from the middle of its 10 points. They are solid, since
 * outlined icons blur at this size. `x` and `y` lead there from the middle of a cell's lower edge.
 */
const GLYPHS: Record<Mark, { colour: Colour; x: number; y: number; outline: string }> = {
  photo: {
    colour: 'muted',
    x: 14,
    y: -14,
    outline:
      'm-1.4-4h2.8l.8 1.2h1.3q1.5 0 1.5 1.5v3.8q0 1.5-1.5 1.5h-7q-1.5 0-1.5-1.5v-3.8q0-1.5 1.5-1.5h1.3zm1.4 2.5a1.9 1.9 0 0 0 0 3.8 1.9 1.9 0 0 0 0-3.8z',
  },
  productStart: {
    colour: 'accent',
    x: 14,
    y: -42,
    outline:
      'm-1.25-3.25a1.25 1.25 0 0 1 2.5 0v2h2a1.25 1.25 0 0 1 0 2.5h-2v2a1.25 1.25 0 0 1-2.5 0v-2h-2a1.25 1.25 0 0 1 0-2.5h2z',
  },
  period: {
    colour: 'danger',
    x: -14,
    y: -14,
    outline: 'm0-5q3.5 3.6 3.5 6.2a3.5 3.5 0 0 1-7 0q0-2.6 3.5-6.2z',
  },
};
const DISC = 'm-8 0a8 8 0 0 1 16 0a8 8 0 0 1-16 0z';

export function MarkGlyph({ mark }: { mark: Mark }) {
  const { colour, outline } = GLYPHS[mark];
  return (
    <Svg aria-hidden width={10} height={10}>
      <Path d={`M5 5${outline}`} fill={usePalette()[colour]} />
    </Svg>
  );
}

interface MonthMarksProps {
  weeks: (CalendarCell | null)[][];
  width: number;
  rowHeight: number;
}

/** All of a month's marks in one drawing over the grid, which is far lighter than a view for each. */
export function MonthMarks({ weeks, width, rowHeight }: MonthMarksProps) {
  const palette = usePalette();

  const drawn = (mark: Mark, shape: string) =>
    weeks.flat().reduce((path, cell, place) => {
      const x = (((place % 7) + 0.5) * width) / 7 + GLYPHS[mark].x;
      const y = (Math.floor(place / 7) + 1) * rowHeight + GLYPHS[mark].y;
      return cell?.[mark] ? `${path}M${x.toFixed(1)} ${y}${shape}` : path;
    }, 'M0 0');

  return (
    <View className="pointer-events-none absolute inset-0">
      <Svg aria-hidden width={width} height={weeks.length * rowHeight}>
        <Path d={MARKS.map((mark) => drawn(mark, DISC)).join('')} fill={palette.surface} />
        {MARKS.map((mark) => (
          <Path
            key={mark}
            d={drawn(mark, GLYPHS[mark].outline)}
            fill={palette[GLYPHS[mark].colour]}
          />
        ))}
      </Svg>
    </View>
  );
}
