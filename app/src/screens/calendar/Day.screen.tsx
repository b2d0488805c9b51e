import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { Follows } from '@/components/Deferred';
import { Loaded } from '@/components/Loaded';
import { Swipe } from '@/components/Swipe';
import { useAnnounce } from '@/components/useAnnounce';
import type { Day } from '@/domain/day';
import { Page } from '@/layouts/Page.layout';
import { useDayDetail } from '@/stores/calendar.store';
import { useToday } from '@/stores/clock';
import { useFormat } from '@/stores/context';
import { DayActions } from './components/day/DayActions';
import { DayRecord } from './components/day/DayRecord';
import { NoEntry } from './components/day/NoEntry';
import { ReadAhead } from './components/day/ReadAhead';
import { Stepper } from './components/Stepper';
import { useDayRemoval } from './hooks/useDayRemoval';
import { useWithBackdrop } from './hooks/useWithBackdrop';

export function DayScreen({ route }: StaticScreenProps<{ date: Day }>) {
  const navigation = useNavigation();
  const format = useFormat();
  // Not in DayActions, which is gone by the time that a deletion ends.
  const remove = useDayRemoval();
  const query = useWithBackdrop(useDayDetail(route.params.date));
  // While the next day loads, the title and the buttons stay with the one that is on screen.
  const { date = route.params.date, day, previous, next } = query.data ?? {};
  const weekday = format.day(date, 'weekday');
  useAnnounce(format.day(date, 'spoken'));

  const [direction, setDirection] = useState<-1 | 1>();
  const neighbour = (count: -1 | 1) => (count < 0 ? previous : next);
  const ahead = direction && neighbour(direction);

  function step(count: -1 | 1) {
    const target = neighbour(count);
    setDirection(count);
    if (target) navigation.setParams({ date: target });
  }

  return (
    <Page
      title={format.day(date)}
      subtitle={date === useToday() ? `Today, ${weekday}` : weekday}
      actions={
        <Follows>
          <Stepper unit="logged day" hasPrevious={!!previous} hasNext={!!next} onStep={step} />
        </Follows>
      }
      footer={
        day && (
          <Follows>
            <DayActions date={date} onDelete={() => remove(day)} />
          </Follows>
        )
      }
    >
      <Swipe onPrevious={() => step(-1)} onNext={() => step(1)} className="grow gap-4">
        <Loaded query={query}>
          {({ products, cycles }) =>
            day ? (
              <DayRecord day={day} products={products} cycles={cycles} />
            ) : (
              <NoEntry date={date} />
            )
          }
        </Loaded>
      </Swipe>
      {ahead && <ReadAhead date={ahead} />}
    </Page>
  );
}
