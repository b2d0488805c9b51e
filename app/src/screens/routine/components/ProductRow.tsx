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
import { countdownText, type Expiry } from '@/domain/expiry';
import type { Format } from '@/domain/format';
import type { ShelfItem } from '@/domain/shelf';
import { useFormat } from '@/stores/context';
import { cardSlice } from './card-slice';
import { ExpiryMeter } from './ExpiryMeter';
import { Fact } from './Fact';
import { ProductArt } from './ProductArt';

interface ProductRowProps {
  item: ShelfItem;
  first: boolean;
  last: boolean;
}

function datesOf({ product, expiry }: ShelfItem, format: Format) {
  const dates = {
    Started: product.startDate,
    Stopped: product.endDate,
    Opened: product.endDate ? null : product.openedDate,
    [expiry?.state === 'expired' ? 'Expired' : 'Expires']: expiry?.date,
  };
  return Object.entries(dates).flatMap(([label, day]) =>
    day ? { label, text: format.day(day) } : [],
  );
}

export const ProductRow = memo(function ProductRow({ item, first, last }: ProductRowProps) {
  const navigation = useNavigation();
  const dates = datesOf(item, useFormat());
  const { product, expiry, hasReminder } = item;
  const spoken = [
    product.name,
    product.brand,
    ...dates.map(({ label, text }) => `${label} ${text}`),
    expiry && countdownText(expiry),
    hasReminder && 'Reminder on',
  ];

  return (
    <Pressable
      role="button"
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Product', { productId: product.id })}
      className={`gap-3 p-4 active:bg-default ${cardSlice(first, last)}`}
    >
      <View className="flex-row items-center gap-3">
        <ProductArt category={product.category} faded={product.endDate !== null} />
        <View className="flex-1">
          <Text className="font-semibold" numberOfLines={3}>
            {product.name}
          </Text>
          {product.brand !== null && (
            <Text variant="small" className="text-muted" numberOfLines={1}>
              {product.brand}
            </Text>
          )}
        </View>
        {hasReminder && <Icon icon={Bell} size={16} colour="accent" />}
        <Icon icon={ChevronRight} size={18} colour="muted" />
      </View>
      <View className="flex-row flex-wrap gap-y-2">
        {dates.map((date) => (
          <Fact key={date.label} {...date} />
        ))}
      </View>
      {expiry && <Countdown expiry={expiry} />}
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
        <Text variant="small" className="text-muted tabular-nums">
          {label}
        </Text>
      ) : (
        <Badge label={label} {...ALERTS[expiry.state]} />
      )}
    </View>
  );
}
