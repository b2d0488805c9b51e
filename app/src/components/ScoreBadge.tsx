import { View } from 'react-native';
import { SCORE_SCALE, scoreName, type Score } from '@/domain/score';
import { Text } from './Text';

/** A score's digit on its colour. */
export function ScoreBadge({ score, size = 32 }: { score: Score; size?: number }) {
  const { fill, ink } = SCORE_SCALE[score];
  return (
    <View
      accessible
      role="img"
      aria-label={scoreName(score)}
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size / 3, backgroundColor: fill }}
    >
      <Text
        allowFontScaling={false}
        className="font-bold"
        style={{ color: ink, fontSize: size / 2, lineHeight: size * 0.65 }}
      >
        {score}
      </Text>
    </View>
  );
}
