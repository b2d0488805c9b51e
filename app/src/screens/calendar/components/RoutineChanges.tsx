import { useNavigation } from '@react-navigation/native';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import { memo } from 'react';
import { ListRow, ListSection } from '@/components/List';
import { rangeOf, routineChanges, type CalendarPage } from '@/domain/calendar';
import type { Product } from '@/domain/product';
import { useFormat } from '@/stores/context';

export const CHANGES = {
  started: { word: 'Started', icon: CirclePlay, tone: 'accent' },
  stopped: { word: 'Stopped', icon: CircleStop, tone: 'muted' },
} as const;

interface RoutineChangesProps {
  products: readonly Product[];
  page: CalendarPage;
}

/** Names the products behind the grid's marks, also on days without an entry. */
export const RoutineChanges = memo(function RoutineChanges({
  products,
  page,
}: RoutineChangesProps) {
  const navigation = useNavigation();
  const format = useFormat();
  const changes = routineChanges(products, rangeOf(page));
  if (changes.length === 0) return null;

  return (
    <ListSection title="Routine changes">
      {changes.map(({ date, change, product }) => {
        const { word, ...look } = CHANGES[change];
        return (
          <ListRow
            key={product.id + change}
            {...look}
            title={product.name}
            description={`${word} ${format.day(date, 'short')}`}
            onPress={() => navigation.navigate('Product', { productId: product.id })}
          />
        );
      })}
    </ListSection>
  );
});
