import { isPaidOpen } from '@/domain/subscription/access';
import { useClock } from './clock';
import { useSettings } from './settings.store';

/** Whether the paid features are open right now. */
export function usePaidOpen(): boolean {
  const entitlement = useSettings((settings) => settings.entitlement);
  return useClock((now) => isPaidOpen(entitlement, now));
}
