import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { Notice } from '@/components/Notice';
import type { Day } from '@/domain/day';
import type { Angle } from '@/domain/photos/photo';
import { useFormat } from '@/stores/context';
import { useDayStates } from '@/stores/history.store';

/** Offers a photo for the day on which it was taken. */
export function OtherDayOffer({
  date,
  angle,
  onMove,
}: {
  date: Day;
  angle: Angle;
  onMove(): void;
}) {
  const isOccupied = useDayStates([date]).data?.[date]?.angles.includes(angle);
  const label = isOccupied ? 'Replace that day’s photo' : 'Add it to that day';
  return (
    <Notice
      icon={CalendarDays}
      text={`Taken on ${useFormat().day(date)}`}
      action={{ label, onPress: onMove }}
    />
  );
}
