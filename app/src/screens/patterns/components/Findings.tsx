import { View } from 'react-native';
import { Heading, Text } from '@/components/Text';
import { counted } from '@/domain/format';
import type { Patterns } from '@/domain/patterns/patterns';
import { PATTERNS_CAVEAT } from '@/domain/patterns/wording';
import { useFormat } from '@/stores/context';
import { FindingCard } from './FindingCard';

export function Findings({ patterns: { findings, range, logged } }: { patterns: Patterns }) {
  const format = useFormat();
  return (
    <>
      <View className="px-2">
        <Heading variant="section">
          {counted(findings.length, 'pattern stands', 'patterns stand')} out
        </Heading>
        <Text variant="caption">
          {counted(logged, 'logged day')}, {range && format.range(range)}
        </Text>
      </View>
      {findings.map((finding) => (
        <FindingCard key={finding.factor} finding={finding} />
      ))}
      <Text variant="caption" className="-mt-2 px-2">
        {PATTERNS_CAVEAT}
      </Text>
    </>
  );
}
