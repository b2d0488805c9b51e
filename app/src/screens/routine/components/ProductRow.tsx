import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { countdownText, expiryLabel, type Expiry } from '@/domain/routine/expiry';
import type { ShelfItem } from '@/domain/routine/shelf';
import { useFormat } from '@/stores/context';
import { cardSlice } from './card-slice';
import { ExpiryMeter } from './ExpiryMeter';
import { ProductArt } from './ProductArt';

interface ProductRowProps {
  item: ShelfItem;
  first: boolean;
  last: boolean;
}

export const ProductRow = memo(function ProductRow({ item, first, last }: ProductRowProps) {
  const navigation = useNavigation();
  const format = useFormat();
  const { product, expiry, hasReminder } = item;
  const { id, name, brand, startDate: from, endDate: to, openedDate } = product;

  const course = to ? format.range({ from, to }) : `Started ${format.day(from)}`;
  const opened = openedDate && !to ? `Opened ${format.day(openedDate)}` : null;
  const expires = expiry && `${expiryLabel(expiry)} ${format.day(expiry.date)}`;
  const status = [expiry && countdownText(expiry), hasReminder && 'Reminder on', to && 'Stopped'];

  return (
    <Pressable
      role="button"
      aria-label={[name, brand, course, opened, expires, ...status].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Product', { productId: id })}
      className={`gap-2 px-4 py-3.5 active:bg-default ${cardSlice(first, last)}`}
    >
      <View className="flex-row items-center gap-3">
        <ProductArt category={product.category} size={52} faded={to !== null} />
        <View className="flex-1">
          {brand !== null && (
            <Text variant="overline" numberOfLines={1}>
              {brand}
            </Text>
          )}
          <Text className="font-semibold leading-snug" numberOfLines={3}>
            {name}
          </Text>
          <Text variant="caption">{course}</Text>
          {opened !== null && !expiry && <Text variant="caption">{opened}</Text>}
        </View>
        {hasReminder && <Icon icon={Bell} size={16} colour="accent" />}
        <Icon icon={ChevronRight} size={18} colour="muted" />
      </View>
      {expiry && (
        <View className="gap-1">
          <Countdown expiry={expiry} />
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="caption">{opened}</Text>
            <Text variant="caption">{expires}</Text>
          </View>
        </View>
      )}
    </Pressable>
  );
});

const ALERTS = {
  expiring: { tone: 'warning', icon: Hourglass },
  expired: { tone: 'danger', icon: CircleAlert },
} as const;

function Countdown({ expiry }: { expiry: Expiry }) {
  const label = countdownText(expiry);
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
      <ExpiryMeter expiry={expiry} className="h-1.5 min-w-16 flex-1" />
      {expiry.state === 'fresh' ? (
        <Text variant="small" className="font-medium tabular-nums">
          {label}
        </Text>
      ) : (
        <Badge label={label} {...ALERTS[expiry.state]} />
      )}
    </View>
  );
}
