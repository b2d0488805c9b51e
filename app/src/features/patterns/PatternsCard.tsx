import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconWell } from '@/components/Icon';
import { TitledText } from '@/components/TitledText';
import type { Patterns } from '@/domain/patterns/patterns';
import { VERDICT_TITLES, verdictText } from '@/domain/patterns/wording';
import { useToday } from '@/stores/clock';
import { usePatterns } from '@/stores/patterns.store';
import { FindingBrief } from './FindingBrief';
import { VERDICT_ICONS } from './icons';

export function PatternsCard() {
  const { navigate } = useNavigation();
  const { data: patterns } = usePatterns(useToday());
  const found = patterns?.findings.length ?? 0;

  return (
    <Card
      title="Patterns"
      caption="In your tags, weather and sleep"
      onPress={() => navigate('Patterns')}
    >
      {patterns && (
        <View testID="patterns-headline">
          <Headline patterns={patterns} />
        </View>
      )}
      {found > 1 && (
        <View className="items-start">
          <Badge tone="accent" label={`${found - 1} more`} />
        </View>
      )}
    </Card>
  );
}

function Headline({ patterns }: { patterns: Patterns }) {
  const { verdict, findings } = patterns;
  if (verdict === 'found') return findings[0] && <FindingBrief finding={findings[0]} />;

  return (
    <View className="flex-row gap-3">
      <IconWell icon={VERDICT_ICONS[verdict]} />
      <TitledText title={VERDICT_TITLES[verdict]} text={verdictText(patterns)} />
    </View>
  );
}
