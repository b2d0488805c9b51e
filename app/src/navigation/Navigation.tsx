import {
  createStaticNavigation,
  DefaultTheme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { usePalette } from '@/components/palette';
import { useDevice } from '@/stores/context';
import { RootStack, useHasStarted } from './RootStack';

const Container = createStaticNavigation(RootStack);
const LINKING = { enabled: true, prefixes: ['skindiary://'], config: { initialRouteName: 'Tabs' } };
const DOCUMENT_TITLE = { enabled: false };

export function Navigation() {
  const { notifications } = useDevice();
  const navigator = useNavigationContainerRef();
  const [ready, setReady] = useState(false);
  const hasStarted = useHasStarted();
  const { background } = usePalette();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );

  useEffect(() => {
    if (!ready || !hasStarted) return;
    return notifications.onOpen((target) => {
      if (target.screen === 'product')
        navigator.navigate('Product', { productId: target.productId });
      else navigator.navigate('Tabs', { screen: 'Today' }, { pop: true });
    });
  }, [ready, hasStarted, navigator, notifications]);

  return (
    <Container
      ref={navigator}
      linking={LINKING}
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
      onReady={() => setReady(true)}
    />
  );
}
