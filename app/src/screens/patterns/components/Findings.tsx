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
          {counted(findings.length, 'thing stands', 'things stand')} out
        </Heading>
        <Text variant="small" className="text-muted">
          {range && format.range(range)} · {counted(logged, 'logged day')}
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
