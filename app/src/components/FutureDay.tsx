import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { EmptyState } from './EmptyState';

export function FutureDay({ onBack }: { onBack(): void }) {
  return (
    <EmptyState
      icon={CalendarClock}
      title="That day hasn’t come yet"
      text="You can log today and any day before it."
      action={{ label: 'Go back', onPress: onBack }}
    />
  );
}
