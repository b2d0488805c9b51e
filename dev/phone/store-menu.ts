import type { Controls } from '@skin-diary/stand-ins';
import { registerDevMenuItems } from 'expo-dev-client';

/** Steers the fake store from the developer menu, which a shake opens. */
export function addStoreMenu(controls: Controls): Promise<void> {
  const actions: Record<string, () => void> = {
    'Purchases succeed': () => controls.set({ purchaseOutcome: 'succeed' }),
    'Purchases are cancelled': () => controls.set({ purchaseOutcome: 'cancel' }),
    'Purchases fail': () => controls.set({ purchaseOutcome: 'fail' }),
    'Purchases stay pending': () => controls.set({ purchaseOutcome: 'pending' }),
    'Start a subscription': () => controls.startSubscription(),
    'Expire the subscription': () => controls.expireSubscription(),
  };
  return registerDevMenuItems(
    Object.entries(actions).map(([name, callback]) => ({ name, callback })),
  );
}
