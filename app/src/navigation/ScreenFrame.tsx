import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { InViewContext } from '@/stores/query';

/** Around every screen: pauses its reads while it is out of view, and contains its crashes. */
export function ScreenFrame({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const isPushed = navigation.getState()?.type === 'stack' && navigation.canGoBack();
  const focused = useIsFocused();
  // The screen being left is drawn again only after the one being opened has been painted.
  const wasFocused = useDeferredValue(focused);
  return (
    <InViewContext value={focused || wasFocused}>
      <ErrorBoundary onLeave={isPushed ? () => navigation.goBack() : undefined}>
        {children}
      </ErrorBoundary>
    </InViewContext>
  );
}
