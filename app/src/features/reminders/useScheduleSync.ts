import { useCallback, useEffect } from 'react';
import { useToast } from '@/components/toast';
import { Problem } from '@/domain/problem';
import { onPlanChange, reconcileSchedule } from '@/services/routine/schedule';
import { useForeground } from '@/stores/clock';
import { useSession } from '@/stores/context';

/** A diary that can't be read or written is for the screens to report, not for this. */
export function useReconcile(): () => void {
  const session = useSession();
  const toast = useToast();
  return useCallback(() => {
    reconcileSchedule(session).catch((error: unknown) => {
      if (error instanceof Problem) toast(error.message, 'failed');
    });
  }, [session, toast]);
}

/** Keeps the phone's notifications in step: at launch, on foreground and after each change. */
export function useScheduleSync(): void {
  const session = useSession();
  const reconcile = useReconcile();
  useForeground(reconcile);
  useEffect(() => onPlanChange(session, reconcile), [session, reconcile]);
}
