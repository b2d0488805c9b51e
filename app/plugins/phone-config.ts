import type { ExpoConfig } from 'expo/config';
import { dirname, join } from 'node:path';
import { version } from '../package.json';
import { ANDROID_PERMISSIONS, BLOCKED_ANDROID_PERMISSIONS, USAGE } from './permissions';
import { withNotificationIcon } from './with-notification-icon';
import { withoutMetricsUploader } from './without-metrics-uploader';

/** Each upload to a store needs a higher one. */
const BUILD_NUMBER = 1;
const BRAND = '#0b7261';
const PAGE = { light: '#f4f5f4', dark: '#060807' };

const asset = (name: string) => join(__dirname, '../src/assets', name);
const notifee = dirname(require.resolve('@notifee/react-native/package.json'));

const PLUGINS: ExpoConfig['plugins'] = [
  [
    'expo-build-properties',
    {
      android: {
        // Health Connect's floor.
        minSdkVersion: 26,
        usesCleartextTraffic: false,
        extraMavenRepos: [join(notifee, 'android/libs')],
      },
    },
  ],
  ['expo-sqlite', { useSQLCipher: true, enableFTS: false }],
  // Its backup rules also keep the vault out of Android's phone-to-phone transfer, where no key follows.
  ['expo-secure-store', { faceIDPermission: USAGE.faceId }],
  ['expo-local-authentication', { faceIDPermission: USAGE.faceId }],
  [
    'expo-camera',
    { cameraPermission: USAGE.camera, microphonePermission: false, recordAudioAndroid: false },
  ],
  [
    'expo-image-picker',
    { photosPermission: USAGE.photos, cameraPermission: USAGE.camera, microphonePermission: false },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission: USAGE.location,
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
      motionUsagePermission: false,
    },
  ],
  [
    '@kingstinct/react-native-healthkit',
    {
      NSHealthShareUsageDescription: USAGE.health,
      NSHealthUpdateUsageDescription: USAGE.healthUpdate,
      background: false,
    },
  ],
  [
    'expo-splash-screen',
    {
      image: asset('splash-icon.png'),
      imageWidth: 120,
      backgroundColor: PAGE.light,
      dark: { image: asset('splash-icon.png'), backgroundColor: PAGE.dark },
    },
  ],
  // The app is in English. Mirroring would move a chart's labels and leave its drawing as it is.
  ['expo-localization', { supportsRTL: false }],
  'react-native-quick-crypto',
];

/** The native project that release and development builds share. */
export function phoneConfig({ name = 'Skin Diary', id = 'app.skindiary' } = {}): ExpoConfig {
  const config: ExpoConfig = {
    name,
    slug: 'skin-diary',
    version,
    scheme: 'skindiary',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: BRAND,
    icon: asset('icon.png'),
    updates: { enabled: false },
    ios: {
      bundleIdentifier: id,
      buildNumber: String(BUILD_NUMBER),
      infoPlist: {
        // The app has one language, and without this iOS would hide the person's own date format.
        CFBundleAllowMixedLocalizations: true,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false },
        NSLocationDefaultAccuracyReduced: true,
        NSPhotoLibraryAddUsageDescription: USAGE.savePhoto,
      },
    },
    android: {
      package: id,
      versionCode: BUILD_NUMBER,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: asset('adaptive-icon.png'),
        monochromeImage: asset('monochrome-icon.png'),
        backgroundColor: BRAND,
      },
      permissions: ANDROID_PERMISSIONS,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    },
    plugins: PLUGINS,
  };
  return withoutMetricsUploader(withNotificationIcon(config, asset('notification-icon.png')));
}
