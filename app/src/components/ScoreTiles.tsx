import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { SCORE_SCALE, SCORES } from '@/domain/score';
import { ScoreRadio, type ScoreControl } from './ScoreRadio';
import { Text } from './Text';

/** Five words side by side need a screen this many times as wide as a digit is high. */
const WIDTH_PER_DIGIT_HEIGHT = 8.5;

/** All five show their colour until one is chosen. With large text they become a list. */
export function ScoreTiles({ value, onChange }: ScoreControl) {
  const { width } = useSafeAreaFrame();
  const [stacked, setStacked] = useState(false);

  return (
    <View role="radiogroup" aria-label="Score" className={stacked ? 'gap-1.5' : 'flex-row gap-1'}>
      {SCORES.map((score) => {
        const { word, fill, ink } = SCORE_SCALE[score];
        const chosen = value === score;
        const filled = chosen || value === null;
        const inked = filled ? { color: ink } : undefined;
        return (
          <ScoreRadio
            key={score}
            {...{ score, value, onChange }}
            className={`items-center rounded-[20px] bg-surface active:scale-95 ${stacked ? 'flex-row gap-4 px-5' : 'flex-1 gap-1 pt-3 pb-2'}`}
            style={filled ? { backgroundColor: fill } : undefined}
          >
            <Text
              variant="figure"
              style={inked}
              onLayout={({ nativeEvent }) =>
                setStacked(nativeEvent.layout.height * WIDTH_PER_DIGIT_HEIGHT > width)
              }
            >
              {score}
            </Text>
            <View
              className={`h-1 rounded-full ${chosen ? 'w-8' : 'w-4'} ${value === null ? 'opacity-30' : ''}`}
              style={{ backgroundColor: filled ? ink : fill }}
            />
            <View className="min-h-8 shrink justify-center">
              <Text
                className={`font-semibold ${stacked ? 'text-sm' : 'text-center text-2xs'}`}
                style={inked}
              >
                {stacked ? word : word.replace(' ', '\n')}
              </Text>
            </View>
          </ScoreRadio>
        );
      })}
    </View>
  );
}
