import PackageOpen from 'lucide-react-native/icons/package-open';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { counted } from '@/domain/format';
import {
  ALERT_TIME,
  countdownText,
  expiryLabel,
  expiryOf,
  upcomingAlerts,
  type Expiry,
} from '@/domain/routine/expiry';
import { isInUse, type Product } from '@/domain/routine/product';
import { useClock, useToday } from '@/stores/clock';
import { useFormat } from '@/stores/context';
import type { Change } from '../ChangeProduct.sheet';
import { ExpiryMeter } from './ExpiryMeter';

interface PackCardProps {
  product: Product;
  onChange(change: Change): void;
}

export function PackCard({ product, onChange }: PackCardProps) {
  const { openedDate, paoMonths, barcode } = product;
  const format = useFormat();
  const expiry = expiryOf(product, useToday());
  const inUse = isInUse(product);
  if (!inUse && !openedDate) return null;

  return (
    <Card title="Pack" caption={barcode ? `Barcode ${barcode}` : undefined}>
      {inUse && expiry && <Countdown expiry={expiry} />}
      {openedDate && (
        <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2">
          <Fact label="Opened" text={format.day(openedDate)} />
          {paoMonths !== null && <Fact label="Keeps for" text={counted(paoMonths, 'month')} />}
          {expiry && <Fact label={expiryLabel(expiry)} text={format.day(expiry.date)} />}
        </View>
      )}
      {inUse && <Outlook product={product} />}
      {inUse && openedDate && !expiry && (
        <Button label="Add the months" variant="tertiary" onPress={() => onChange('edit')} />
      )}
      {inUse && (
        <Button
          icon={PackageOpen}
          label={openedDate ? 'Open a new pack' : 'Mark as opened'}
          variant="tertiary"
          onPress={() => onChange('pack')}
        />
      )}
    </Card>
  );
}

function Fact({ label, text }: { label: string; text: string }) {
  return (
    <View accessible>
      <Text variant="overline">{label}</Text>
      <Text variant="small" className="font-medium">
        {text}
      </Text>
    </View>
  );
}

const INKS = { fresh: 'text-foreground', expiring: 'text-warning', expired: 'text-danger' };

function Countdown({ expiry }: { expiry: Expiry }) {
  return (
    <View className="gap-2">
      <Text variant="figure" className={`text-2xl ${INKS[expiry.state]}`}>
        {countdownText(expiry)}
      </Text>
      <ExpiryMeter expiry={expiry} className="h-2" />
    </View>
  );
}

/** The alerts still to come, or what is missing for there to be any. */
function Outlook({ product }: { product: Product }) {
  const format = useFormat();
  const text = useClock((now) => {
    if (product.openedDate === null || product.paoMonths === null)
      return 'Add the opened date and the months after opening to get a countdown and an alert.';
    const days = upcomingAlerts(product, now).map(({ day }) => format.day(day, 'short'));
    if (days.length === 0) return '';
    return `${days.length === 1 ? 'Alert' : 'Alerts'} at ${format.time(ALERT_TIME)} on ${days.join(' and ')}.`;
  });
  return text === '' ? null : (
    <Text variant="small" className="text-muted">
      {text}
    </Text>
  );
}
