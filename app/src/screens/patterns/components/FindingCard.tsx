import { View } from 'react-native';
import { Card } from '@/components/Card';
import { IconWell } from '@/components/Icon';
import { ScoreSpread } from '@/components/ScoreSpread';
import { Heading, Text } from '@/components/Text';
import type { Finding } from '@/domain/patterns/patterns';
import { FACTOR_NAMES, gapText, LAG_NAMES } from '@/domain/patterns/wording';
import { FindingSentence } from '@/features/patterns/FindingSentence';
import { FACTOR_ICONS } from '@/features/patterns/icons';
import { LagChart } from './LagChart';

export function FindingCard({ finding }: { finding: Finding }) {
  const { factor, lag, exposed, others } = finding;
  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        <IconWell icon={FACTOR_ICONS[factor]} size={44} />
        <View className="flex-1">
          <Heading>{FACTOR_NAMES[factor]}</Heading>
          <Text variant="small" className="text-muted">
            {gapText(finding)}
          </Text>
        </View>
      </View>
      <FindingSentence finding={finding} selectable />
      <LagChart finding={finding} />
      <View className="gap-3 border-t border-border pt-3">
        <ScoreSpread name={LAG_NAMES[lag]} scores={exposed.scores} />
        <ScoreSpread name="Otherwise" scores={others.scores} />
      </View>
    </Card>
  );
}
