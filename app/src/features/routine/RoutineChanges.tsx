import { useNavigation } from '@react-navigation/native';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import { memo } from 'react';
import { ListRow, ListSection } from '@/components/List';
import { ChartPin } from '@/components/ScoreChart';
import { routineChanges } from '@/domain/calendar';
import type { DayRange } from '@/domain/day';
import { dayText } from '@/domain/report/wording';
import type { Product } from '@/domain/routine/product';
import { letterOf } from '@/domain/text';
import { useFormat } from '@/stores/context';

export const CHANGES = {
  started: { word: 'Started', icon: CirclePlay, tone: 'accent' },
  stopped: { word: 'Stopped', icon: CircleStop, tone: 'muted' },
} as const;

interface RoutineChangesProps extends DayRange {
  products: readonly Product[];
  /** Gives each change the letter of its mark on a chart. */
  lettered?: boolean;
}

/** The products started or stopped in the range, also on days without an entry. */
export const RoutineChanges = memo(function RoutineChanges({
  products,
  lettered,
  ...range
}: RoutineChangesProps) {
  const navigation = useNavigation();
  const format = useFormat();
  const changes = routineChanges(products, range);
  if (changes.length === 0) return null;

  return (
    <ListSection title="Routine changes">
      {changes.map(({ date, change, product }, index) => {
        const { word, ...look } = CHANGES[change];
        return (
          <ListRow
            key={product.id + change}
            {...look}
            title={product.name}
            description={`${word} ${dayText(date, range, format)}`}
            trailing={lettered && <ChartPin label={letterOf(index)} />}
            onPress={() => navigation.navigate('Product', { productId: product.id })}
          />
        );
      })}
    </ListSection>
  );
});
