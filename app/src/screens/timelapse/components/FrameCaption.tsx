import { memo } from 'react';
import { View } from 'react-native';
import { ScoreBadge } from '@/components/ScoreBadge';
import { Text } from '@/components/Text';
import type { ScoredDay } from '@/domain/score';
import { useFormat } from '@/stores/context';

export const FrameCaption = memo(function FrameCaption({ date, score }: ScoredDay) {
  return (
    <View
      testID="frame-caption"
      className="absolute bottom-[2.5%] flex-row items-center self-center rounded-xl bg-surface p-1"
    >
      <ScoreBadge score={score} size={24} />
      <Text
        maxFontSizeMultiplier={1.3}
        className="min-w-26 px-1.5 text-center font-semibold text-[15px] leading-[20px] tabular-nums"
      >
        {useFormat().day(date)}
      </Text>
    </View>
  );
});
