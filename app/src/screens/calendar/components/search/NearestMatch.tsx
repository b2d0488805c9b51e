import { Pressable } from 'react-native';
import { Text } from '@/components/Text';
import { pageOf, rangeOf, type CalendarPage } from '@/domain/calendar';
import type { Day } from '@/domain/day';
import { nearestMatch } from '@/domain/search';
import { usePageName } from '../../hooks/usePageName';

interface NearestMatchProps {
  page: CalendarPage;
  dates: readonly Day[];
  onShow(page: CalendarPage): void;
}

/** Leads from a page without matches to the closest one that has some. */
export function NearestMatch({ page, dates, onShow }: NearestMatchProps) {
  const nameOf = usePageName();
  const date = nearestMatch(dates, rangeOf(page));
  if (!date) return null;
  const nearest = pageOf(date, page.unit);
  return (
    <Pressable
      role="button"
      onPress={() => onShow(nearest)}
      className="mx-1 mb-1 min-h-11 justify-center rounded-2xl bg-accent-soft px-3 py-1 active:opacity-70"
    >
      <Text variant="small" className="text-center font-semibold text-accent-soft-foreground">
        {`Go to the nearest match, ${nameOf(nearest)}`}
      </Text>
    </Pressable>
  );
}
