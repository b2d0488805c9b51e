import { useMemo } from 'react';
import { useDevice } from '@/stores/context';

export function useFirstWeekday(): number {
  const { system } = useDevice();
  return useMemo(() => system.locale().firstWeekday, [system]);
}
