import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { InViewContext } from '@/stores/query';

/** Around every screen: pauses its reads while it is out of view, and contains its crashes. */
export function ScreenFrame({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const isPushed = navigation.getState()?.type === 'stack' && navigation.canGoBack();
  return (
    <InViewContext value={useIsFocused()}>
      <ErrorBoundary onLeave={isPushed ? () => navigation.goBack() : undefined}>
        {children}
      </ErrorBoundary>
    </InViewContext>
  );
}
