import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { CalendarCell } from '@/domain/calendar';
import { dayDetailQuery } from '@/stores/calendar.store';
import { photoQuery } from '@/stores/photo.store';
import { useReadAhead } from '@/stores/query';

/** A logged day and its photo are read first, so that its screen is built once and slides in whole. */
export function useOpenDay() {
  const navigation = useNavigation();
  const readAhead = useReadAhead();
  return useCallback(
    async ({ date, score }: CalendarCell) => {
      if (!score) return navigation.navigate('Entry', { date });
      const photo = (await readAhead(dayDetailQuery(date)))?.day?.photos[0];
      if (photo) await readAhead(photoQuery(photo.filePath, 'full'));
      navigation.navigate('Day', { date });
    },
    [navigation, readAhead],
  );
}
