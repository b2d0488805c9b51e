import { memo } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { columnDays } from '@/domain/calendar';
import { useFormat } from '@/stores/context';
import { useFirstWeekday } from '../../hooks/useFirstWeekday';

/** Hidden from screen readers, since each day speaks its own weekday. */
export const Weekdays = memo(function Weekdays() {
  const format = useFormat();
  return (
    <View aria-hidden className="flex-row pb-2">
      {columnDays(useFirstWeekday()).map((day) => (
        <Text
          key={day}
          testID="calendar-weekday"
          variant="overline"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          className="flex-1 text-center text-[11px] leading-[16px]"
        >
          {format.day(day, 'weekdayShort')}
        </Text>
      ))}
    </View>
  );
});
