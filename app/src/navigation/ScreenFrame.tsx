import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { catchUp, InViewContext } from '@/stores/query';

/** Around every screen: pauses its reads while it is out of view, and contains its crashes. */
export function ScreenFrame({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const client = useQueryClient();
  const isPushed = navigation.getState()?.type === 'stack' && navigation.canGoBack();
  useEffect(() => navigation.addListener('focus', () => catchUp(client)), [navigation, client]);

  return (
    <InViewContext value={navigation.isFocused}>
      <ErrorBoundary onLeave={isPushed ? () => navigation.goBack() : undefined}>
        {children}
      </ErrorBoundary>
    </InViewContext>
  );
}
