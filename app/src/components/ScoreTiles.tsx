import { Pressable, View } from 'react-native';
import { SCORE_SCALE, scoreName, SCORES, type Score } from '@/domain/score';
import { Text } from './Text';

interface ScoreTilesProps {
  value: Score | null;
  onChange(score: Score): void;
}

/** All five show their colour until one is chosen; then only that one keeps it. */
export function ScoreTiles({ value, onChange }: ScoreTilesProps) {
  return (
    <View role="radiogroup" aria-label="Score" className="flex-row flex-wrap gap-1.5">
      {SCORES.map((score) => {
        const { word, fill, ink } = SCORE_SCALE[score];
        const chosen = value === score;
        const filled = chosen || value === null;
        const inked = filled ? { color: ink } : undefined;
        return (
          <Pressable
            key={score}
            role="radio"
            aria-label={scoreName(score)}
            aria-checked={chosen}
            onPress={() => onChange(score)}
            className="grow items-center rounded-[20px] bg-surface pt-3 pb-2 active:scale-95"
            style={filled ? { backgroundColor: fill } : undefined}
          >
            <View className="min-w-13 items-center gap-1">
              <Text variant="figure" style={inked}>
                {score}
              </Text>
              <View
                className={`h-1 rounded-full ${chosen ? 'w-8' : 'w-4'} ${value === null ? 'opacity-30' : ''}`}
                style={{ backgroundColor: filled ? ink : fill }}
              />
              <View className="min-h-8 justify-center">
                <Text className="text-center font-semibold text-2xs" style={inked}>
                  {word.replace(' ', '\n')}
                </Text>
              </View>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
