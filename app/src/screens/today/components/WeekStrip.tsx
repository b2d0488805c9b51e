import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { ScoreBadge } from '@/components/ScoreBadge';
import { Text } from '@/components/Text';
import { daysIn, lastDays, type Day } from '@/domain/day';
import type { Score } from '@/domain/score';
import { useToday } from '@/stores/clock';
import { useFormat } from '@/stores/context';
import { useDays } from '@/stores/journal.store';

interface WeekStripProps {
  selected: Day;
  onSelect(date: Day): void;
}

/** The last seven days, so that a missed one is a tap away. */
export const WeekStrip = memo(function WeekStrip({ selected, onSelect }: WeekStripProps) {
  const week = lastDays(7, useToday());
  const logged = useDays(week).data;
  return (
    <View role="group" aria-label="Last 7 days" className="-mx-2.5 -my-1 flex-row">
      {daysIn(week).map((date) => (
        <StripDay
          key={date}
          date={date}
          score={logged?.find((day) => day.date === date)?.score}
          selected={date === selected}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
});

interface StripDayProps {
  date: Day;
  score: Score | undefined;
  selected: boolean;
  onSelect(date: Day): void;
}

const StripDay = memo(function StripDay({ date, score, selected, onSelect }: StripDayProps) {
  const format = useFormat();
  return (
    <Pressable
      role="button"
      aria-label={`${format.day(date, 'heading')}, ${score ? `scored ${score}` : 'not logged'}${selected ? ', shown' : ''}`}
      onPress={() => onSelect(date)}
      className="flex-1 items-center active:opacity-60"
    >
      <View
        className={`items-center gap-1 rounded-2xl px-1.5 py-1.5 ${selected ? 'bg-surface shadow-surface' : ''}`}
      >
        <Text
          maxFontSizeMultiplier={1.2}
          className={`text-[12px] leading-[16px] ${selected ? 'font-bold text-accent' : 'font-medium text-muted'}`}
        >
          {format.day(date, 'weekdayShort')}
        </Text>
        {score ? (
          <ScoreBadge score={score} />
        ) : (
          <View
            className={`size-8 items-center justify-center rounded-[11px] border border-dashed ${selected ? 'border-accent' : 'border-separator'}`}
          >
            <Icon icon={Plus} size={14} colour={selected ? 'accent' : 'separator'} />
          </View>
        )}
      </View>
    </Pressable>
  );
});
