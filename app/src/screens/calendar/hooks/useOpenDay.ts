import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { CalendarCell } from '@/domain/calendar';
import { dayDetailQuery } from '@/stores/calendar.store';
import { photoQuery } from '@/stores/photo.store';
import { useReadAhead } from '@/stores/query';

export type DayOpener = ReturnType<typeof useOpenDay>;

/** A logged day and its photo are read while the finger is down, so its screen slides in with them. */
export function useOpenDay() {
  const { navigate } = useNavigation();
  const readAhead = useReadAhead();
  return useMemo(() => {
    async function prepare({ date, score }: CalendarCell) {
      const photo = score && (await readAhead(dayDetailQuery(date)))?.day?.photos[0];
      if (photo) await readAhead(photoQuery(photo.filePath, 'full'));
    }
    async function open(cell: CalendarCell) {
      await prepare(cell);
      navigate(cell.score ? 'Day' : 'Entry', { date: cell.date });
    }
    return { prepare, open };
  }, [navigate, readAhead]);
}
