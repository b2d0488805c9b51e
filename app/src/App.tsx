import '../global.css';
import { HeroUINativeProvider } from 'heroui-native/provider';
import { useMemo, type ComponentType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { PaletteProvider } from '@/components/palette';
import { createFormat } from '@/domain/format';
import type { Device } from '@/ports/device';
import { useClock } from '@/stores/clock';
import { DeviceContext, FormatContext } from '@/stores/context';
import { createVaultStore, VaultContext } from '@/stores/vault.store';
import { Root } from './Root';

const UI_CONFIG = { devInfo: { stylingPrinciples: false } };

/** The whole app, on the device that an entry point hands in. */
export function createApp(device: Device): ComponentType {
  const vault = createVaultStore(device);
  const { tag } = device.system.locale();

  return function App() {
    // Unlike the language, this switch changes without a restart of the app.
    const uses24HourClock = useClock(() => device.system.locale().uses24HourClock);
    const format = useMemo(() => createFormat({ tag, uses24HourClock }), [uses24HourClock]);
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <DeviceContext value={device}>
              <FormatContext value={format}>
                <VaultContext value={vault}>
                  <PaletteProvider>
                    <HeroUINativeProvider config={UI_CONFIG}>
                      <Root />
                    </HeroUINativeProvider>
                  </PaletteProvider>
                </VaultContext>
              </FormatContext>
            </DeviceContext>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
