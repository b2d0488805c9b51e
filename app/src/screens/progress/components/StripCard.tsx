import { View } from 'react-native';
import { Card } from '@/components/Card';
import { usePalette } from '@/components/palette';
import { Heading, Text } from '@/components/Text';
import { RECENT_DAYS, type Progress } from '@/domain/progress';
import { changeSentences } from '@/domain/report/wording';
import { useFormat } from '@/stores/context';
import { ScoreStrip } from './ScoreStrip';

export function StripCard({ progress }: { progress: Progress }) {
  const format = useFormat();
  const palette = usePalette();
  return (
    <Card>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Heading>Last {RECENT_DAYS} days</Heading>
        <Text variant="caption">{format.day(progress.range.from, 'short')} to today</Text>
      </View>
      <ScoreStrip strip={progress.strip} columns={14} blank={palette['surface-secondary']} />
      {progress.logged > 0 && progress.previous.logged > 0 && (
        <Text variant="caption">{changeSentences(progress)}</Text>
      )}
    </Card>
  );
}
