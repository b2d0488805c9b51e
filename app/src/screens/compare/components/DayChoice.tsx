import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { ScoreBadge } from '@/components/ScoreBadge';
import { Text } from '@/components/Text';
import { SIDE_NAMES, type ComparedDay, type Side } from '@/domain/photos/comparison';
import { SCORE_SCALE } from '@/domain/score';
import { useFormat } from '@/stores/context';

interface DayChoiceProps {
  side: Side;
  day: ComparedDay;
  onPress(): void;
}

export function DayChoice({ side, day: { date, score }, onPress }: DayChoiceProps) {
  const format = useFormat();
  return (
    <Pressable
      role="button"
      aria-label={`${SIDE_NAMES[side]}: ${format.day(date)}, ${score ? `score ${score}` : 'no entry'}`}
      accessibilityHint="Choose another day"
      onPress={onPress}
      className="flex-1 gap-0.5 rounded-2xl bg-surface-secondary px-3 py-2.5 active:opacity-70"
    >
      <View className="flex-row items-center justify-between">
        <Text variant="overline" className="shrink">
          {SIDE_NAMES[side]}
        </Text>
        <Icon icon={ChevronDown} size={16} colour="accent" />
      </View>
      <Text className="font-bold">{format.day(date)}</Text>
      <View aria-hidden className="flex-row flex-wrap items-center gap-x-1.5">
        {score && <ScoreBadge score={score} size={22} />}
        <Text variant="small" className="shrink text-muted">
          {score ? SCORE_SCALE[score].word : 'No entry'}
        </Text>
      </View>
    </Pressable>
  );
}
