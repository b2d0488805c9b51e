import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { CalendarCell } from '@/domain/calendar';
import { dayDetailQuery } from '@/stores/calendar.store';
import { photoQuery } from '@/stores/photo.store';
import { useReadAhead } from '@/stores/query';

export type DayOpener = ReturnType<typeof useOpenDay>;
type Target = Pick<CalendarCell, 'date' | 'score'>;

/**
 * A logged day and its photo are read from the moment that it is touched, so that its screen is
 * built once and slides in whole.
 */
export function useOpenDay() {
  const navigation = useNavigation();
  const readAhead = useReadAhead();
  return useMemo(() => {
    async function prepare({ date, score }: Target) {
      const photo = score && (await readAhead(dayDetailQuery(date)))?.day?.photos[0];
      if (photo) await readAhead(photoQuery(photo.filePath, 'full'));
    }
    return {
      prepare,
      async open(target: Target) {
        await prepare(target);
        navigation.navigate(target.score ? 'Day' : 'Entry', { date: target.date });
      },
    };
  }, [navigation, readAhead]);
}
