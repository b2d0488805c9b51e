import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Overview } from '@/components/Overview';
import { ScoreChart } from '@/components/ScoreChart';
import { Text } from '@/components/Text';
import { routineChanges } from '@/domain/calendar';
import { daysBetween, rangeLength } from '@/domain/day';
import { counted } from '@/domain/format';
import type { Comparison } from '@/domain/photos/comparison';
import { meanText, percentText, tally } from '@/domain/score';
import { RoutineChanges } from '@/features/routine/RoutineChanges';
import { useFormat } from '@/stores/context';

/** What the diary holds from the one day to the other. */
export function Between({ comparison }: { comparison: Comparison }) {
  const format = useFormat();
  const { range, days, products, before, after } = comparison;
  const { logged, mean, goodPercent } = tally(days.map(({ score }) => score));
  const basis = `of ${counted(logged, 'day')}`;
  const marks = routineChanges(products, range).map(({ date }) => date);
  const noted = [before, after].filter(({ note }) => note !== '');

  return (
    <>
      <Card
        testID="between"
        title={`${counted(daysBetween(range.from, range.to), 'day')} apart`}
        caption={`${format.range(range)}, both days included`}
      >
        <ScoreChart range={range} days={days} format={format} marks={marks} height={80} />
        <Overview
          items={[
            { label: 'Logged', value: String(logged), caption: `of ${rangeLength(range)} days` },
            { label: 'Average', value: meanText(mean), caption: basis },
            { label: 'Good days', value: percentText(goodPercent), caption: basis },
          ]}
        />
      </Card>
      {marks.length > 0 ? (
        <RoutineChanges lettered products={products} {...range} />
      ) : (
        <Card title="Routine changes" caption="No product was started or stopped in this time." />
      )}
      {noted.length > 0 && (
        <Card title="Notes">
          {noted.map(({ date, note }) => (
            <View key={date}>
              <Text variant="caption">{format.day(date)}</Text>
              <Text>{note}</Text>
            </View>
          ))}
        </Card>
      )}
      <Text variant="caption" className="px-2 text-center">
        Light and distance can change how skin looks in a photo.
      </Text>
    </>
  );
}
