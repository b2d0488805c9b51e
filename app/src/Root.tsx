import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { AskProvider } from '@/components/ask';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { Navigation, RecoveryNavigation } from '@/navigation/Navigation';
import { LockGate } from '@/screens/lock/LockGate';
import { useDevice } from '@/stores/context';
import { createLockStore, LockContext } from '@/stores/lock.store';
import { useVault } from '@/stores/vault.store';
import { DiaryProvider } from './DiaryProvider';

const FONTS = { Figtree_400Regular, Figtree_500Medium, Figtree_600SemiBold, Figtree_700Bold };

/** Opens the vault behind the splash screen, then shows the diary or the way to recover it. */
export function Root() {
  const { system, lock } = useDevice();
  // It outlives each diary, so that neither a restore nor a crashed screen locks or unlocks the app.
  const [lockStore] = useState(() => createLockStore(lock));
  const { opened, fault, launch } = useVault((vault) => vault);
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const ready = (fontsLoaded || fontError !== null) && (opened ?? fault) !== null;

  useEffect(launch, [launch]);
  useEffect(() => {
    if (ready) system.hideSplash();
  }, [ready, system]);

  return (
    <View className="flex-1 bg-background">
      <StatusBar style="auto" />
      <ErrorBoundary>
        {ready && opened && (
          <DiaryProvider key={opened.id} opened={opened}>
            <LockContext value={lockStore}>
              <LockGate>
                <AskProvider>
                  <Navigation startsAfresh={opened.id > 0} />
                </AskProvider>
              </LockGate>
            </LockContext>
          </DiaryProvider>
        )}
        {ready && fault && (
          <AskProvider>
            <RecoveryNavigation />
          </AskProvider>
        )}
      </ErrorBoundary>
    </View>
  );
}
