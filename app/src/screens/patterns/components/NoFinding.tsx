import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconWell } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Heading, Text } from '@/components/Text';
import type { Patterns } from '@/domain/patterns/patterns';
import { MIN_LOGGED } from '@/domain/patterns/readiness';
import { VERDICT_TITLES, verdictText } from '@/domain/patterns/wording';
import { VERDICT_ICONS } from '@/features/patterns/icons';
import { goToToday } from '@/features/today/go-to-today';
import { useToday } from '@/stores/clock';
import { useFormat } from '@/stores/context';

interface NoFindingProps {
  verdict: keyof typeof VERDICT_TITLES;
  patterns: Patterns;
}

export function NoFinding({ verdict, patterns }: NoFindingProps) {
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const { logged, range } = patterns;

  return (
    <Card className="gap-4">
      <View className="items-center gap-2 pt-3">
        <IconWell icon={VERDICT_ICONS[verdict]} size={64} round />
        <Heading variant="section" className="mt-1 text-center">
          {VERDICT_TITLES[verdict]}
        </Heading>
        <Text className="text-center text-muted">{verdictText(patterns)}</Text>
      </View>
      {range && logged >= MIN_LOGGED ? (
        <Text variant="caption" className="text-center">
          {format.range(range)}
        </Text>
      ) : (
        <ProgressBar label={`${logged} of ${MIN_LOGGED} days logged`} value={logged / MIN_LOGGED} />
      )}
      {verdict === 'early' && range?.to !== today && (
        <Button label="Log today" onPress={() => goToToday(navigation)} />
      )}
    </Card>
  );
}
