import '../global.css';
import { HeroUINativeProvider } from 'heroui-native/provider';
import type { ComponentType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { PaletteProvider } from '@/components/palette';
import { createFormat } from '@/domain/format';
import type { Device } from '@/ports/device';
import { DeviceContext, FormatContext } from '@/stores/context';
import { createVaultStore, VaultContext } from '@/stores/vault.store';
import { Root } from './Root';

const UI_CONFIG = { devInfo: { stylingPrinciples: false } };

/** The whole app, on the device that an entry point hands in. */
export function createApp(device: Device): ComponentType {
  const vault = createVaultStore(device);
  const format = createFormat(device.system.locale().tag);

  return function App() {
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
