import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Card } from '@/components/Card';
import { Heading, Text } from '@/components/Text';
import { cycleDayOf, type Cycle } from '@/domain/cycle/cycle';
import type { PeriodLog } from '@/domain/cycle/period';
import type { Day } from '@/domain/day';
import { CycleDial } from '@/features/cycle/CycleDial';
import { standingOf } from '@/features/cycle/standing';
import { useToday } from '@/stores/clock';
import { EndPeriod } from './EndPeriod';
import { EstimateNote } from './EstimateNote';
import { Estimates } from './Estimates';
import { PhaseDates } from './PhaseDates';

interface CurrentCycleProps {
  periods: readonly PeriodLog[];
  cycles: readonly Cycle[];
  onAdd(start: Day): void;
}

export function CurrentCycle({ periods, cycles, onAdd }: CurrentCycleProps) {
  const isShort = useSafeAreaFrame().height < 700;
  const place = cycleDayOf(cycles, useToday());
  if (!place) return null;
  const { title, detail } = standingOf(place);
  const period = periods.find(({ startDate }) => startDate === place.cycle.start);

  return (
    <>
      <Card>
        <View className="items-center">
          <CycleDial place={place} size={isShort ? 176 : 216}>
            <Text
              allowFontScaling={false}
              className="font-medium text-[14px] leading-[18px] text-muted"
            >
              Day
            </Text>
            <Text allowFontScaling={false} className="font-bold text-[52px] leading-[58px]">
              {place.number}
            </Text>
          </CycleDial>
          <Heading variant="section" className="mt-2 text-center">
            {title}
          </Heading>
          <Text variant="small" className="text-center text-muted">
            {detail}
          </Text>
        </View>
        {period && <EndPeriod period={period} />}
        {place.phase && <PhaseDates cycle={place.cycle} current={place.phase} />}
        <EstimateNote />
      </Card>
      <Estimates cycles={cycles} place={place} onAdd={onAdd} />
    </>
  );
}
