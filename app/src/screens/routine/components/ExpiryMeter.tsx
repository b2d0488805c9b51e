import { View } from 'react-native';
import type { Expiry } from '@/domain/routine/expiry';

const FILLS = { fresh: 'bg-accent', expiring: 'bg-warning-fill', expired: 'bg-danger' };

/** The part of the period after opening that has passed. The text beside it says the same. */
export function ExpiryMeter({ expiry, className }: { expiry: Expiry; className: string }) {
  return (
    <View aria-hidden className={`flex-row overflow-hidden rounded-full bg-default ${className}`}>
      <View
        className={`min-w-1.5 rounded-full ${FILLS[expiry.state]}`}
        style={{ width: `${100 * expiry.elapsed}%` }}
      />
    </View>
  );
}
