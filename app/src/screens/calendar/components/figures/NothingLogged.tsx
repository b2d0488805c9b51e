import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconWell } from '@/components/Icon';
import { Heading, Text } from '@/components/Text';
import { rangeOf, type CalendarPage } from '@/domain/calendar';
import { isWithin } from '@/domain/day';
import { useToday } from '@/stores/clock';
import { usePageName } from '../../hooks/usePageName';

export function NothingLogged({ page }: { page: CalendarPage }) {
  const navigation = useNavigation();
  const today = useToday();
  const name = usePageName()(page, 'month');
  const range = rangeOf(page);
  const upcoming = range.from > today;
  const hint = page.unit === 'month' ? 'Tap any past day' : 'Open a month, then tap a day';

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconWell icon={upcoming ? CalendarClock : CalendarPlus} size={44} round />
        <View className="flex-1">
          <Heading>{upcoming ? `${name} hasn’t come yet` : `Nothing logged in ${name}`}</Heading>
          <Text variant="small" className="text-muted">
            {upcoming ? 'You can log today and any day before it.' : `${hint} to fill it in.`}
          </Text>
        </View>
      </View>
      {isWithin(today, range) && (
        <Button label="Log today" onPress={() => navigation.navigate('Entry', { date: today })} />
      )}
    </Card>
  );
}
