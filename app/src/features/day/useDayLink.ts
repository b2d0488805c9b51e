import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Day } from '@/domain/day';
import { dayDetailQuery } from '@/stores/calendar.store';
import { photoQuery } from '@/stores/photo.store';
import { useReadAhead } from '@/stores/query';

/**
 * Makes the props of a control that opens a day. The day and its photo are read while the finger is
 * down, so its screen slides in with them.
 */
export function useDayLink() {
  const { navigate, isFocused } = useNavigation();
  const readAhead = useReadAhead();
  return useCallback(
    (date: Day) => {
      async function read() {
        const photo = (await readAhead(dayDetailQuery(date)))?.day?.photos[0];
        if (photo) await readAhead(photoQuery(photo.filePath, 'full'));
      }
      return {
        // As on a phone. In a browser, a press would begin 50 ms after the touch.
        delayPressIn: 0,
        onPressIn: read,
        onPress: () => read().then(() => isFocused() && navigate('Day', { date })),
      };
    },
    [navigate, isFocused, readAhead],
  );
}
