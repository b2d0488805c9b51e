import { Pressable, View } from 'react-native';
import { SCORE_SCALE, scoreName, SCORES, type Score } from '@/domain/score';
import { Text } from './Text';

interface ScoreChoiceProps {
  label: string;
  value: Score | null;
  onChange(score: Score): void;
}

/** The five scores in one line, for a row of a list. */
export function ScoreChoice({ label, value, onChange }: ScoreChoiceProps) {
  return (
    <View role="radiogroup" aria-label={label} className="-mx-0.5 grow flex-row">
      {SCORES.map((score) => {
        const { fill, ink } = SCORE_SCALE[score];
        const chosen = score === value;
        return (
          <Pressable
            key={score}
            role="radio"
            aria-label={scoreName(score)}
            aria-checked={chosen}
            onPress={() => onChange(score)}
            className="size-11 grow p-0.5 active:opacity-60"
          >
            <View
              className="flex-1 items-center justify-center gap-0.5 rounded-xl bg-surface-secondary"
              style={chosen ? { backgroundColor: fill } : undefined}
            >
              <Text
                maxFontSizeMultiplier={1.4}
                className={`text-[16px] leading-[20px] ${chosen ? 'font-bold' : 'font-medium text-muted'}`}
                style={chosen ? { color: ink } : undefined}
              >
                {score}
              </Text>
              {chosen && (
                <View className="h-0.75 w-4 rounded-full" style={{ backgroundColor: ink }} />
              )}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
