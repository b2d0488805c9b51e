import { version } from '@skin-diary/app/package.json';
import { createStandIns, withFaults, type Controls } from '@skin-diary/stand-ins';
import type { Device } from '@/ports/device';
import { lockSheets } from '../system/LockSheet';
import { hideSplash } from '../system/Splash';
import { BarcodeScanner } from '../views/BarcodeScanner';
import { PdfPreview } from '../views/PdfPreview';
import { Picker } from '../views/Picker';
import { createViewfinder } from '../views/Viewfinder';
import { webCrypto } from './crypto';
import { images } from './images';
import { locale } from './locale';
import { createLocation } from './location';
import { createNetwork } from './network';
import { render } from './render';
import { createSharing } from './sharing';
import { storage } from './storage';

export async function createBrowserDevice(controls: Controls): Promise<Device> {
  const disk = withFaults(controls, storage);
  return {
    ...createStandIns(controls, lockSheets),
    ...disk,
    crypto: webCrypto,
    images,
    location: createLocation(controls),
    network: await createNetwork(controls),
    render,
    sharing: createSharing(disk.files),
    system: {
      appVersion: version,
      locale,
      openSettings: async () => controls.set({ settingsOpened: controls.get().settingsOpened + 1 }),
      haptic() {},
      hideSplash,
    },
    views: { Viewfinder: createViewfinder(controls), BarcodeScanner, Picker, PdfPreview },
  };
}
