import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Overview } from '@/components/Overview';
import { Heading, Text } from '@/components/Text';
import { rangeLength } from '@/domain/day';
import { counted } from '@/domain/format';
import type { Product } from '@/domain/routine/product';
import { useToday } from '@/stores/clock';
import { useFormat } from '@/stores/context';
import { useListings } from '@/stores/routine.store';
import { ProductArt } from './ProductArt';

interface ProductHeroProps {
  product: Product;
  onRestart?(): void;
}

export function ProductHero({ product, onRestart }: ProductHeroProps) {
  const { id, name, brand, category, startDate, endDate } = product;
  const format = useFormat();
  const today = useToday();
  const course = { from: startDate, to: endDate ?? today };
  const length = Math.max(1, rangeLength(course));
  const listings = useListings(id, course).data;

  return (
    <Card className="gap-4 px-2 pt-5">
      <View className="items-center gap-1 px-2">
        <ProductArt category={category} size={88} faded={endDate !== null} />
        <Heading variant="section" className="mt-2 max-w-full text-center">
          {name}
        </Heading>
        {brand !== null && <Text className="max-w-full text-center text-muted">{brand}</Text>}
        {endDate !== null && <Badge label={`Stopped on ${format.day(endDate)}`} />}
      </View>
      <Overview
        items={[
          {
            value: format.day(startDate, 'short'),
            label: 'Started',
            caption: startDate.slice(0, 4),
          },
          {
            value: String(length),
            label: length === 1 ? 'Day' : 'Days',
            caption: 'in your routine',
          },
          {
            value: listings?.logged ? String(listings.listed) : '—',
            label: 'Listed',
            caption: listings?.logged
              ? `of ${counted(listings.logged, 'logged day')}`
              : 'on logged days',
          },
        ]}
      />
      {onRestart && (
        <Button icon={RotateCcw} label="Start again" onPress={onRestart} className="mx-2" />
      )}
    </Card>
  );
}
