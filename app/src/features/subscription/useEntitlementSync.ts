import { useEffect } from 'react';
import { refreshEntitlement } from '@/services/subscription';
import { useClock, useForeground } from '@/stores/clock';
import { useSession } from '@/stores/context';
import { useSettings } from '@/stores/settings.store';

/** Asks the store whenever its answer may have changed. */
export function useEntitlementSync(): void {
  const session = useSession();
  const expiresAt = useSettings(({ entitlement }) => entitlement?.expiresAt ?? null);
  const isDue = useClock((now) => expiresAt !== null && now.getTime() > Date.parse(expiresAt));

  useForeground(() => void refreshEntitlement(session));

  useEffect(() => {
    if (isDue) void refreshEntitlement(session);
  }, [isDue, session]);

  useEffect(() => {
    const { billing, network } = session.device;
    const stops = [
      billing.onChange(() => void refreshEntitlement(session)),
      network.onChange((online) => online && void refreshEntitlement(session)),
    ];
    return () => stops.forEach((stop) => stop());
  }, [session]);
}
