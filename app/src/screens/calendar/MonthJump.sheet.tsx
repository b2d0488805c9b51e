import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { Chip, ChipGroup } from '@/components/Chip';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useAnnounce } from '@/components/useAnnounce';
import { monthsOf, pageOf, rangeOf, YEAR_LIMITS, type CalendarPage } from '@/domain/calendar';
import { isWithin } from '@/domain/day';
import { counted } from '@/domain/format';
import { useFirstDate, usePageDays } from '@/stores/calendar.store';
import { useToday } from '@/stores/clock';
import { Stepper } from './components/Stepper';
import { usePageName } from './hooks/usePageName';

interface MonthJumpProps {
  current: CalendarPage;
  onChoose(month: CalendarPage): void;
  onClose(): void;
}

export function MonthJumpSheet({ current, onChoose, onClose }: MonthJumpProps) {
  const nameOf = usePageName();
  const today = useToday();
  const [year, setYear] = useState(current.year);
  const days = usePageDays({ unit: 'year', year, month: 1 }).data?.days ?? [];
  const firstYear = Math.max(YEAR_LIMITS.first, pageOf(useFirstDate().data ?? today).year);
  const years = Array.from({ length: pageOf(today).year - firstYear + 1 }, (_, i) => firstYear + i);
  useAnnounce(String(year));

  return (
    <Sheet title="Go to a month" onClose={onClose}>
      <View className="flex-row items-center justify-between">
        <Text variant="figure">{year}</Text>
        <Stepper
          unit="year"
          hasPrevious={year > YEAR_LIMITS.first}
          hasNext={year < YEAR_LIMITS.last}
          onStep={(count) => setYear(year + count)}
        />
      </View>
      <View className="-m-1 flex-row flex-wrap">
        {monthsOf(year).map((month) => {
          const range = rangeOf(month);
          const logged = days.filter(({ date }) => isWithin(date, range)).length;
          const shown = nameOf(month) === nameOf(current);
          const ink = shown ? 'text-accent-foreground' : '';
          return (
            <Pressable
              key={month.month}
              role="button"
              aria-label={`${nameOf(month)}, ${counted(logged, 'day')} logged`}
              onPress={() => onChoose(month)}
              className="w-1/3 p-1 active:opacity-70"
            >
              <View
                className={`grow items-center rounded-2xl px-1 py-2 ${shown ? 'bg-accent' : 'bg-default'}`}
              >
                <Text className={`font-semibold ${ink}`}>{nameOf(month, 'monthShort')}</Text>
                <Text variant="caption" className={`text-center ${ink}`}>
                  {logged > 0 ? `${logged} logged` : '—'}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
      {years.length > 2 && (
        <ChipGroup label="Years in your diary" role="radiogroup">
          {years.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={String(option)}
              selected={option === year}
              onPress={() => setYear(option)}
            />
          ))}
        </ChipGroup>
      )}
    </Sheet>
  );
}
