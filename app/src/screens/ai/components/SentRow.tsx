import { memo } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { IconWell } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { Disclosure } from '@/domain/ai/disclosure';
import { useFormat } from '@/stores/context';
import { CONTENTS, FEATURE_NAMES } from './disclosure-names';

interface SentRowProps {
  disclosure: Disclosure;
  first: boolean;
  last: boolean;
}

export const SentRow = memo(function SentRow({ disclosure, first, last }: SentRowProps) {
  const { icon, one } = CONTENTS[disclosure.content];
  return (
    <View
      accessible
      testID="sent-request"
      className={twMerge(
        'min-h-15 flex-row items-center gap-3 bg-surface px-4 py-3',
        first ? 'rounded-t-3xl' : 'border-t border-border',
        last && 'rounded-b-3xl',
      )}
    >
      <IconWell icon={icon} tone={disclosure.feature === 'weather' ? 'muted' : 'accent'} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="label" className="shrink">
            {FEATURE_NAMES[disclosure.feature]}
          </Text>
          <Text variant="small" className="shrink text-muted">
            {one}
          </Text>
        </View>
        <Text variant="small" className="text-muted tabular-nums">
          {useFormat().instant(disclosure.sentAt)}
        </Text>
      </View>
    </View>
  );
});
