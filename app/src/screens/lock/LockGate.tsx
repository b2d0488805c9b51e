import { useToast } from 'heroui-native/toast';
import { useEffect, useEffectEvent, useLayoutEffect, useState, type ReactNode } from 'react';
import { AppState, View } from 'react-native';
import { concealing, useConcealed } from '@/components/concealment';
import { Logo } from '@/components/Wordmark';
import { useLock } from '@/stores/lock.store';
import { useSettings } from '@/stores/settings.store';
import { LockScreen } from './Lock.screen';

/**
 * Hides the diary as the app leaves the screen, so that nothing of it is in the first frame of a
 * return. The diary stays mounted: forms keep their text, and a running backup goes on.
 */
export function LockGate({ children }: { children: ReactNode }) {
  const enabled = useSettings((settings) => settings.lockEnabled);
  const locked = useLock((lock) => enabled && lock.locked);
  const concealed = useLock((lock) => enabled && (lock.locked || lock.away));
  const setEnabled = useLock((lock) => lock.setEnabled);
  const follow = useLock((lock) => lock.follow);
  const { toast } = useToast();
  const hideToasts = useEffectEvent(() => toast.hide('all'));

  const [hasOpened, setHasOpened] = useState(!locked);
  if (!locked && !hasOpened) setHasOpened(true);

  useLayoutEffect(() => setEnabled(enabled), [enabled, setEnabled]);
  useLayoutEffect(() => {
    useConcealed.setState(concealed);
    if (concealed) hideToasts();
  }, [concealed]);
  useEffect(() => {
    void follow(AppState.currentState);
    const subscription = AppState.addEventListener('change', (status) => void follow(status));
    return () => subscription.remove();
  }, [follow]);

  return (
    <>
      <View {...concealing(concealed, 'flex-1')}>{hasOpened && children}</View>
      {concealed && (
        <View testID="cover" className="absolute inset-0 items-center justify-center bg-background">
          <Logo size={96} />
        </View>
      )}
      {locked && <LockScreen />}
    </>
  );
}
