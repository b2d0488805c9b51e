import {
  createStaticNavigation,
  DefaultTheme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useConcealed } from '@/components/concealment';
import { usePalette } from '@/components/palette';
import { goToToday } from '@/features/today/go-to-today';
import { useDevice } from '@/stores/context';
import { RecoveryStack } from './RecoveryStack';
import { RootStack, useHasStarted } from './RootStack';

const Container = createStaticNavigation(RootStack);
const RecoveryContainer = createStaticNavigation(RecoveryStack);
const DOCUMENT_TITLE = { enabled: false };

function useTheme() {
  const { background } = usePalette();
  return useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
}

/** `startsAfresh` ignores the link that launched the app, which was meant for the replaced diary. */
export function Navigation({ startsAfresh }: { startsAfresh: boolean }) {
  const { notifications } = useDevice();
  const navigator = useNavigationContainerRef();
  const [ready, setReady] = useState(false);
  const hasStarted = useHasStarted();
  const theme = useTheme();
  const home = hasStarted ? 'Tabs' : 'Onboarding';
  const linking = useMemo(
    () => ({ enabled: true, prefixes: ['skindiary://'], config: { initialRouteName: home } }),
    [home],
  );

  useEffect(() => {
    if (!ready || !hasStarted) return;
    return notifications.onOpen((target) => {
      if (target.screen === 'product')
        navigator.navigate('Product', { productId: target.productId });
      else goToToday(navigator);
    });
  }, [ready, hasStarted, navigator, notifications]);

  return (
    <Container
      ref={navigator}
      linking={linking}
      initialState={startsAfresh ? { routes: [{ name: home }] } : undefined}
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
      onReady={() => setReady(true)}
    />
  );
}

export function RecoveryNavigation() {
  // Without a diary there is no lock to lift this.
  useEffect(() => useConcealed.setState(false), []);
  return <RecoveryContainer theme={useTheme()} documentTitle={DOCUMENT_TITLE} />;
}
