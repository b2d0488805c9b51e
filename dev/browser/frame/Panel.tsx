import { useSyncExternalStore } from 'react';
import { BillingCard } from './cards/BillingCard';
import { DiaryCard } from './cards/DiaryCard';
import { LockCard } from './cards/LockCard';
import { NetworkCard } from './cards/NetworkCard';
import { NotificationsCard } from './cards/NotificationsCard';
import { PermissionsCard } from './cards/PermissionsCard';
import type { CardProps } from './parts';

export function Panel({ handle, relaunch }: Omit<CardProps, 'state'>) {
  const state = useSyncExternalStore(handle.controls.subscribe, handle.controls.get);
  const props = { handle, state, relaunch };
  return (
    <>
      <h1>Development controls</h1>
      <p>These steer the stand-ins for a phone. None of them ships.</p>
      <div className="panel-cards">
        <DiaryCard {...props} />
        <BillingCard {...props} />
        <LockCard {...props} />
        <PermissionsCard {...props} />
        <NetworkCard {...props} />
        <NotificationsCard {...props} />
      </div>
    </>
  );
}
