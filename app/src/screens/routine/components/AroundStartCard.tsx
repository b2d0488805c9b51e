import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Loaded } from '@/components/Loaded';
import { ChartPin, ScoreChart } from '@/components/ScoreChart';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { isWithin, type DayRange } from '@/domain/day';
import { counted } from '@/domain/format';
import { rangeAroundStart, sidesOfStart, type Side } from '@/domain/routine/around-start';
import type { Product } from '@/domain/routine/product';
import { meanText } from '@/domain/score';
import { letterOf } from '@/domain/text';
import { useToday } from '@/stores/clock';
import { useFormat } from '@/stores/context';
import { useScoresIn } from '@/stores/routine.store';

const SPANS = [2, 4, 12].map((weeks) => ({ value: weeks, label: `${weeks} weeks` }));
const NAMED_NEIGHBOURS = 3;

interface AroundStartCardProps {
  product: Product;
  products: readonly Product[];
}

/** The scores before and since a start date, side by side. It draws no conclusion. */
export function AroundStartCard({ product, products }: AroundStartCardProps) {
  const format = useFormat();
  const [weeks, setWeeks] = useState(4);
  const query = useScoresIn(rangeAroundStart(product, weeks, useToday()));

  return (
    <Card title="Scores around the start">
      <Segmented
        role="radio"
        label="Time on each side"
        options={SPANS}
        value={weeks}
        onChange={setWeeks}
      />
      <Loaded query={query}>
        {({ range, days }) => {
          const { before, since } = sidesOfStart(range, product.startDate, days);
          return days.length === 0 ? (
            <Text variant="small" className="py-6 text-center text-muted">
              No days are logged from {format.day(range.from)} to {format.day(range.to)}. The scores
              you log will appear here.
            </Text>
          ) : (
            <>
              <ScoreChart range={range} days={days} format={format} marks={[product.startDate]} />
              <View className="flex-row items-center gap-2">
                <ChartPin label={letterOf(0)} />
                <Text variant="small" className="flex-1">
                  Started on {format.day(product.startDate)}
                </Text>
              </View>
              <View className="flex-row flex-wrap gap-2">
                <SideTile title="Before" side={before} />
                <SideTile title="From the start" side={since} />
              </View>
              <Text variant="caption">
                {neighboursText(product, products, range)}These are your own scores side by side.
                They don’t show what a product did.
              </Text>
            </>
          );
        }}
      </Loaded>
    </Card>
  );
}

function neighboursText(product: Product, products: readonly Product[], range: DayRange): string {
  const names = products
    .filter(({ seriesId, deletedAt }) => seriesId !== product.seriesId && !deletedAt)
    .filter(({ startDate }) => isWithin(startDate, range))
    .map(({ name }) => `“${name}”`);
  if (names.length === 0) return '';
  const others =
    names.length > NAMED_NEIGHBOURS ? `${names.length} other products` : names.join(', ');
  return `Also started in this time: ${others}. `;
}

function SideTile({ title, side }: { title: string; side: Side }) {
  return (
    <View accessible className="min-w-2/5 max-w-full grow rounded-2xl bg-surface-secondary p-3">
      <Text variant="overline">{title}</Text>
      <Text variant="figure">
        {meanText(side.mean)} <Text variant="caption">average</Text>
      </Text>
      <Text variant="caption">
        {side.logged} of {counted(side.length, 'day')} logged
      </Text>
      <Text variant="caption">{counted(side.good, 'good day')}</Text>
    </View>
  );
}
