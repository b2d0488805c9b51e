import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { EmptyState } from '@/components/EmptyState';
import { FutureDay } from '@/components/FutureDay';
import type { Day } from '@/domain/day';
import { useToday } from '@/stores/clock';

export function NoEntry({ date }: { date: Day }) {
  const navigation = useNavigation();
  return date > useToday() ? (
    <FutureDay onBack={() => navigation.goBack()} />
  ) : (
    <EmptyState
      icon={CalendarPlus}
      title="Nothing logged on this day"
      text="If you remember how your skin was, you can still fill it in."
      action={{ label: 'Log this day', onPress: () => navigation.navigate('Entry', { date }) }}
    />
  );
}
