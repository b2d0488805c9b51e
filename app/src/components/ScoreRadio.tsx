import { Pressable, type PressableProps } from 'react-native';
import { scoreName, type Score } from '@/domain/score';

export interface ScoreControl {
  value: Score | null;
  onChange(score: Score): void;
}

/** One of the five scores in a radio group, without a look of its own. */
export function ScoreRadio({
  score,
  value,
  onChange,
  ...look
}: ScoreControl & PressableProps & { score: Score }) {
  return (
    <Pressable
      role="radio"
      aria-label={scoreName(score)}
      aria-checked={score === value}
      onPress={() => onChange(score)}
      {...look}
    />
  );
}
