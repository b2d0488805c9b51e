import { View } from 'react-native';
import { SCORE_SCALE, SCORES } from '@/domain/score';
import { ScoreRadio, type ScoreControl } from './ScoreRadio';
import { Text } from './Text';

/** The five scores in one line, for a row of a list. */
export function ScoreChoice({ label, value, onChange }: ScoreControl & { label: string }) {
  return (
    <View role="radiogroup" aria-label={label} className="-mx-0.5 grow flex-row">
      {SCORES.map((score) => {
        const { fill, ink } = SCORE_SCALE[score];
        const chosen = score === value;
        return (
          <ScoreRadio
            key={score}
            {...{ score, value, onChange }}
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
          </ScoreRadio>
        );
      })}
    </View>
  );
}
