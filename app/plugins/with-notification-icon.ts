import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';

const DRAWABLE = 'app/src/main/res/drawable-xxxhdpi/notification_icon.png';

/** Adds the white silhouette that Android shows in the status bar. */
export const withNotificationIcon: ConfigPlugin<string> = (config, icon) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      await cp(icon, join(mod.modRequest.platformProjectRoot, DRAWABLE));
      return mod;
    },
  ]);
