import { View } from 'react-native';
import Svg, { G, Rect, Text } from 'react-native-svg';
import type { Progress } from '@/domain/progress';
import { SCORE_SCALE } from '@/domain/score';

const TILE = 20;
const GAP = 3;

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

  return (
    <View
      accessible
      role="img"
      aria-label={`Scores of the last ${strip.length} days, oldest first: ${strip.map(({ score }) => score ?? 'none').join(', ')}`}
      style={{ width: '100%', aspectRatio: width / height }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {strip.map(({ date, score }, index) => {
          const x = (index % columns) * (TILE + GAP);
          const y = Math.floor(index / columns) * (tall + GAP);
          const fill = score ? SCORE_SCALE[score].fill : blank;
          return (
            <G key={date}>
              <Rect x={x} y={y} width={TILE} height={tall} rx={6.5} fill={fill} />
              {score && (
                <Text
                  x={x + TILE / 2}
                  y={y + tall / 2 + fontSize * 0.35}
                  textAnchor="middle"
                  fontFamily="Figtree_700Bold"
                  fontSize={fontSize}
                  fill={SCORE_SCALE[score].ink}
                >
                  {score}
                </Text>
              )}
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
