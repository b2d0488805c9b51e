import type { ComponentType } from 'react';
import type { PaidFeature } from '@/domain/subscription/access';
import { Paywall } from '@/features/subscription/Paywall';
import { usePaidOpen } from '@/stores/access';

/**
 * Shows the paywall in the screen's place, so that a purchase reveals the screen and expiry locks it
 * again. `isPaid` narrows that to some of the screen's routes.
 */
export function paid<Props extends object>(
  feature: PaidFeature,
  Screen: ComponentType<Props>,
  isPaid: (props: Props) => boolean = () => true,
): ComponentType<Props> {
  return function PaidScreen(props) {
    return usePaidOpen() || !isPaid(props) ? <Screen {...props} /> : <Paywall feature={feature} />;
  };
}
