import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/Text';
import {
  monthCells,
  monthsOf,
  rangeOf,
  type CalendarPage,
  type CellSources,
} from '@/domain/calendar';
import { isWithin } from '@/domain/day';
import { counted } from '@/domain/format';
import { meanText, tally } from '@/domain/score';
import { useToday } from '@/stores/clock';
import { useFirstWeekday } from '../../hooks/useFirstWeekday';
import { usePageName } from '../../hooks/usePageName';
import { MiniMonth } from './MiniMonth';

interface YearGridProps extends Pick<CellSources, 'days' | 'matches'> {
  year: number;
  onOpen(month: CalendarPage): void;
}

export const YearGrid = memo(function YearGrid({ year, days, matches, onOpen }: YearGridProps) {
  const nameOf = usePageName();
  const today = useToday();
  const firstWeekday = useFirstWeekday();

  return (
    <View className="flex-row flex-wrap">
      {monthsOf(year).map((month) => {
        const range = rangeOf(month);
        const own = days.filter(({ date }) => isWithin(date, range));
        const sources = { days: own, products: [], cycles: [], today, matches };
        const { logged, mean } = tally(own.map(({ score }) => score));
        const spoken = [
          nameOf(month),
          `${counted(logged, 'day')} logged`,
          logged > 0 && `average score ${meanText(mean)}`,
          matches && `${own.filter(({ date }) => matches.has(date)).length} matching`,
        ];
        return (
          <Pressable
            key={month.month}
            role="button"
            testID={`month-${range.from.slice(0, 7)}`}
            aria-label={spoken.filter(Boolean).join(', ')}
            onPress={() => onOpen(month)}
            className="w-1/3 gap-0.5 rounded-2xl px-2 py-1 active:bg-default"
          >
            <Text
              variant="small"
              numberOfLines={1}
              className={`pl-0.5 font-semibold ${isWithin(today, range) ? 'text-accent' : ''}`}
            >
              {nameOf(month, 'monthShort')}
            </Text>
            <MiniMonth weeks={monthCells(range, firstWeekday, sources)} />
          </Pressable>
        );
      })}
    </View>
  );
});
