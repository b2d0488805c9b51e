import { memo, useMemo } from 'react';
import type { Routine } from '@/domain/routine/reminder-slots';
import { shelfOf } from '@/domain/routine/shelf';
import { useToday } from '@/stores/clock';
import { ProductList } from './ProductList';
import { ProductSearch } from './ProductSearch';
import { RoutineOverview } from './RoutineOverview';

interface ShelfProps {
  routine: Routine;
  searching: boolean;
}

export const Shelf = memo(function Shelf({ routine, searching }: ShelfProps) {
  const today = useToday();
  const items = useMemo(() => shelfOf(routine, today), [routine, today]);
  return searching ? (
    <ProductSearch items={items} />
  ) : (
    <ProductList items={items} header={<RoutineOverview routine={routine} items={items} />} />
  );
});
