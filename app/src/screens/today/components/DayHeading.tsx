import { View } from 'react-native';
import { Heading, Text } from '@/components/Text';
import { addDays, type Day } from '@/domain/day';
import { useToday } from '@/stores/clock';
import { useFormat } from '@/stores/context';

export function DayHeading({ date, title }: { date: Day; title: string }) {
  const written = useFormat().day(date, 'heading');
  const isYesterday = addDays(date, 1) === useToday();
  return (
    <View className="shrink px-1">
      <Text variant="small" className="font-medium text-muted">
        {isYesterday ? `Yesterday, ${written}` : written}
      </Text>
      <Heading className="font-bold text-2xl">{title}</Heading>
    </View>
  );
}
