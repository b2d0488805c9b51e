import type { Billing } from './billing';
import type { Crypto } from './crypto';
import type { Files } from './files';
import type { Images } from './images';
import type { Keychain } from './keychain';
import type { Location } from './location';
import type { Lock } from './lock';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { Permission } from './permission';
import type { Render } from './render';
import type { Sharing } from './sharing';
import type { Sleep } from './sleep';
import type { Sql } from './sql';
import type { System } from './system';
import type { Views } from './views';

/** Everything the app needs from the phone. An entry point builds it and hands it to `createApp`. */
export interface Device {
  billing: Billing;
  cameraPermission: Permission;
  crypto: Crypto;
  files: Files;
  images: Images;
  keychain: Keychain;
  location: Location;
  lock: Lock;
  network: Network;
  notifications: Notifications;
  render: Render;
  sharing: Sharing;
  sleep: Sleep;
  sql: Sql;
  system: System;
  views: Views;
}
