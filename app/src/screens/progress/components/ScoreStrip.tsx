import { View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import type { Progress } from '@/domain/progress';
import { SCORE_SCALE, SCORES } from '@/domain/score';

const TILE = 20;
const GAP = 3;
const RADIUS = 6.5;

interface ScoreStripProps {
  strip: Progress['strip'];
  /** Two rows of tall tiles, or four weeks of square ones. */
  columns: 7 | 14;
  /** The colour of an unlogged day. */
  blank: string;
}

/** A tile for each day, oldest first, as wide as its parent. */
export function ScoreStrip({ strip, columns, blank }: ScoreStripProps) {
  const tall = columns === 14 ? 26 : TILE;
  const width = columns * (TILE + GAP) - GAP;
  const height = Math.ceil(strip.length / columns) * (tall + GAP) - GAP;
  const fontSize = tall * 0.46;
  const tiles = strip.map((day, index) => ({
    ...day,
    x: (index % columns) * (TILE + GAP),
    y: Math.floor(index / columns) * (tall + GAP),
  }));
  // One path a colour. Its round stroke turns each small rectangle into a tile.
  const core = `m${RADIUS} ${RADIUS}h${TILE - 2 * RADIUS}v${tall - 2 * RADIUS}h${2 * RADIUS - TILE}z`;

  return (
    <View
      accessible
      role="img"
      aria-label={`Scores of the last ${strip.length} days, oldest first: ${strip.map(({ score }) => score ?? 'none').join(', ')}`}
      style={{ width: '100%', aspectRatio: width / height }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {[null, ...SCORES].map((score) => {
          const colour = score ? SCORE_SCALE[score].fill : blank;
          const path = tiles
            .filter((tile) => tile.score === score)
            .map(({ x, y }) => `M${x} ${y}${core}`)
            .join('');
          return (
            path !== '' && (
              <Path
                key={colour}
                d={path}
                fill={colour}
                stroke={colour}
                strokeWidth={2 * RADIUS}
                strokeLinejoin="round"
              />
            )
          );
        })}
        {tiles.map(
          ({ date, score, x, y }) =>
            score && (
              <Text
                key={date}
                x={x + TILE / 2}
                y={y + tall / 2 + fontSize * 0.35}
                textAnchor="middle"
                fontFamily="Figtree_700Bold"
                fontSize={fontSize}
                fill={SCORE_SCALE[score].ink}
              >
                {score}
              </Text>
            ),
        )}
      </Svg>
    </View>
  );
}
