import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '@/components/palette';
import type { CalendarCell } from '@/domain/calendar';
import { SCORE_SCALE } from '@/domain/score';

const PITCH = 14;

/** A rounded square, drawn from the middle of its place. */
function square(side: number, radius: number): string {
  const edge = side - 2 * radius;
  const corner = (x: number, y: number) => `a${radius} ${radius} 0 0 1 ${x * radius} ${y * radius}`;
  return `m${-edge / 2} ${-side / 2}h${edge}${corner(1, 1)}v${edge}${corner(-1, 1)}h${-edge}${corner(-1, -1)}v${-edge}${corner(1, -1)}z`;
}

const LOGGED = square(12, 3.5);
const EMPTY = square(4, 2);
const RING = square(14, 4.5);

/** A month at one small cell a day, as one path per colour. */
export function MiniMonth({ weeks }: { weeks: (CalendarCell | null)[][] }) {
  const palette = usePalette();
  const paths = new Map<string, string>();
  let ring: string | undefined;

  for (const [place, cell] of weeks.flat().entries()) {
    if (!cell) continue;
    const middle = `M${((place % 7) + 0.5) * PITCH} ${(Math.floor(place / 7) + 0.5) * PITCH}`;
    const colour = cell.score ? SCORE_SCALE[cell.score].fill : palette.separator;
    const fill = cell.upcoming || cell.matches === false ? palette['surface-tertiary'] : colour;
    paths.set(fill, (paths.get(fill) ?? '') + middle + (cell.score ? LOGGED : EMPTY));
    if (cell.isToday) ring = middle + RING;
  }

  return (
    <View className="aspect-100/86">
      <Svg aria-hidden width="100%" height="100%" viewBox="-1 -1 100 86">
        {[...paths].map(([fill, outline]) => (
          <Path key={fill} d={outline} fill={fill} />
        ))}
        {ring && <Path d={ring} fill="none" stroke={palette.foreground} strokeWidth={1.5} />}
      </Svg>
    </View>
  );
}
