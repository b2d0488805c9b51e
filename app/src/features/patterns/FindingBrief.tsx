import { View } from 'react-native';
import { IconWell } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { Finding } from '@/domain/patterns/patterns';
import { meanText, SCORES } from '@/domain/score';
import { FindingSentence } from './FindingSentence';
import { FACTOR_ICONS } from './icons';

/** A finding's sentence, with its two averages as bars. */
export function FindingBrief({ finding }: { finding: Finding }) {
  return (
    <View className="gap-3">
      <View className="flex-row gap-3">
        <IconWell icon={FACTOR_ICONS[finding.factor]} />
        <FindingSentence finding={finding} className="flex-1" />
      </View>
      <View aria-hidden className="gap-1">
        <MeanBar name="Those days" mean={finding.exposed.mean} fill="bg-accent" />
        <MeanBar name="Otherwise" mean={finding.others.mean} fill="bg-separator" />
      </View>
    </View>
  );
}

function MeanBar({ name, mean, fill }: { name: string; mean: number | null; fill: string }) {
  return (
    <View className="flex-row items-center gap-2">
      <Text maxFontSizeMultiplier={1.2} className="w-20 text-[13px] leading-[20px] text-muted">
        {name}
      </Text>
      <View className="h-2.5 flex-1 rounded-full bg-surface-secondary">
        <View
          className={`h-full rounded-full ${fill}`}
          style={{ width: `${(100 * (mean ?? 0)) / SCORES.length}%` }}
        />
      </View>
      <Text
        maxFontSizeMultiplier={1.3}
        className="font-bold text-[14px] leading-[20px] tabular-nums"
      >
        {meanText(mean)}
      </Text>
    </View>
  );
}
