import { QueryClientProvider } from '@tanstack/react-query';
import { useCallback, useLayoutEffect, useState, type ReactNode } from 'react';
import { Uniwind } from 'uniwind';
import { useStore } from 'zustand';
import { useToast } from '@/components/toast';
import { useConditionsCatchUp } from '@/features/conditions/useConditionsCatchUp';
import { useScheduleSync } from '@/features/reminders/useScheduleSync';
import { useEntitlementSync } from '@/features/subscription/useEntitlementSync';
import { SessionContext } from '@/stores/context';
import { createQueryClient, FailureContext } from '@/stores/query';
import { SettingsContext, settingsStoreOf } from '@/stores/settings.store';
import type { OpenDiary } from '@/stores/vault.store';

/** Holds all state that comes from one diary, so that none of it outlives that diary. */
export function DiaryProvider({ opened, children }: { opened: OpenDiary; children: ReactNode }) {
  const { session } = opened;
  const [client] = useState(() => createQueryClient(session.diary));
  const settings = settingsStoreOf(session.diary, opened.settings);
  const toast = useToast();
  const reportFailure = useCallback((message: string) => toast(message, 'failed'), [toast]);

  const appearance = useStore(settings, (current) => current.appearance);
  useLayoutEffect(() => Uniwind.setTheme(appearance), [appearance]);

  return (
    <SessionContext value={session}>
      <SettingsContext value={settings}>
        <QueryClientProvider client={client}>
          <FailureContext value={reportFailure}>
            {children}
            <BackgroundWork />
          </FailureContext>
        </QueryClientProvider>
      </SettingsContext>
    </SessionContext>
  );
}

function BackgroundWork() {
  useEntitlementSync();
  useScheduleSync();
  useConditionsCatchUp();
  return null;
}
