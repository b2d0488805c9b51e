import { preventAutoHideAsync } from 'expo-splash-screen';
import type { Billing } from '@/ports/billing';
import type { Device } from '@/ports/device';
import { crypto } from './crypto';
import { files } from './files';
import { images } from './images';
import { keychain } from './keychain';
import { location } from './location';
import { lock } from './lock';
import { createNetwork } from './network';
import { createNotifications } from './notifications/notifications';
import { render } from './render';
import { sharing } from './sharing';
import { sleep } from './sleep';
import { sql } from './sql';
import { system } from './system';
import { followTimeZone } from './time-zone';
import { BarcodeScanner, cameraPermission, Viewfinder } from './views/Camera';
import { PdfPreview } from './views/PdfPreview';
import { Picker } from './views/Picker';

/** Call once, as the bundle loads: the system also starts the app to hand it background events. */
export function createDevice({ apiUrl, billing }: { apiUrl: string; billing: Billing }): Device {
  void preventAutoHideAsync();
  followTimeZone();
  return {
    billing,
    cameraPermission,
    crypto,
    files,
    images,
    keychain,
    location,
    lock,
    network: createNetwork(apiUrl),
    notifications: createNotifications(),
    render,
    sharing,
    sleep,
    sql,
    system,
    views: { BarcodeScanner, PdfPreview, Picker, Viewfinder },
  };
}
