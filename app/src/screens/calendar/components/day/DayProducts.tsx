import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconWell } from '@/components/Icon';
import { Text } from '@/components/Text';
import { routineChanges } from '@/domain/calendar';
import type { LoggedDay } from '@/domain/entry';
import type { Product } from '@/domain/routine/product';
import { CHANGES } from '@/features/routine/RoutineChanges';

/** The products that the entry lists, and any that were started or stopped that day. */
export function DayProducts({ day, products }: { day: LoggedDay; products: readonly Product[] }) {
  const listed = products.filter(({ id }) => day.productIds.includes(id));
  const changes = routineChanges(products, { from: day.date, to: day.date });
  if (listed.length + changes.length === 0) return null;

  return (
    <Card title="Products">
      {listed.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {listed.map(({ id, name }) => (
            <Badge key={id} label={name} />
          ))}
        </View>
      )}
      {changes.map(({ change, product }) => (
        <View key={product.id + change} className="flex-row items-center gap-2">
          <IconWell icon={CHANGES[change].icon} tone={CHANGES[change].tone} size={32} />
          <Text variant="small" className="flex-1">
            {`${CHANGES[change].word} ${product.name} on this day`}
          </Text>
        </View>
      ))}
    </Card>
  );
}
