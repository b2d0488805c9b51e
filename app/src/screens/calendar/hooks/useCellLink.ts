import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { CalendarCell } from '@/domain/calendar';
import { useDayLink } from '@/features/day/useDayLink';

export type CellLink = ReturnType<typeof useCellLink>;

/** A logged day leads to its detail, and an empty one to the form. */
export function useCellLink() {
  const { navigate } = useNavigation();
  const linkTo = useDayLink();
  return useCallback(
    ({ date, score }: CalendarCell) =>
      score ? linkTo(date) : { onPress: () => navigate('Entry', { date }) },
    [linkTo, navigate],
  );
}
