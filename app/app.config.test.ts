import { AndroidConfig } from 'expo/config-plugins';
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from './package.json';
import { releaseApiUrl } from './plugins/api-url';

// A project of its own, so that native folders generated in app/ are left alone.
const PROJECT = join(__dirname, '.cache/prebuild');
const read = (path) => readFileSync(join(PROJECT, path), 'utf8');
const removeNativeFolders = () =>
  ['android', 'ios'].forEach((name) =>
    rmSync(join(PROJECT, name), { recursive: true, force: true }),
  );

const expo = (command, API_URL) =>
  spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...command.split(' ')], {
    cwd: PROJECT,
    encoding: 'utf8',
    env: { ...process.env, API_URL, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });

let manifest;
let infoPlist;

beforeAll(async () => {
  removeNativeFolders();
  mkdirSync(PROJECT, { recursive: true });
  writeFileSync(join(PROJECT, 'package.json'), JSON.stringify({ dependencies }));
  writeFileSync(
    join(PROJECT, 'app.config.js'),
    "require('tsx/cjs'); module.exports = require('../../app.config').default;",
  );
  const { status, stderr } = expo('prebuild --no-install', 'https://api.example.com');
  if (status !== 0) throw new Error(stderr);
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    join(PROJECT, 'android/app/src/main/AndroidManifest.xml'),
  ));
  infoPlist = read('ios/SkinDiary/Info.plist').replace(/>\s+</g, '><');
}, 180_000);

afterAll(removeNativeFolders);

describe('the API address', () => {
  test('a release without one stops with a message', () => {
    const { status, stderr } = expo('export', '');
    expect(status).not.toBe(0);
    expect(stderr).toContain('Set API_URL to the https address of the Skin Diary server');
  });

  test.each([
    undefined,
    'api.example.com',
    'http://api.example.com',
    'https://me:secret@api.example.com',
    'https://api.example.com/?key=1',
  ])('%p is refused', (setting) => {
    expect(() => releaseApiUrl(setting)).toThrow('Set API_URL');
  });

  test('it can have a path, and loses a trailing slash', () => {
    expect(releaseApiUrl('https://example.com')).toBe('https://example.com');
    expect(releaseApiUrl(' https://example.com/diary/ ')).toBe('https://example.com/diary');
  });
});

test('both phones build SQLite with SQLCipher', () => {
  expect(read('android/gradle.properties')).toContain('expo.sqlite.useSQLCipher=true');
  expect(JSON.parse(read('ios/Podfile.properties.json'))['expo.sqlite.useSQLCipher']).toBe('true');
});

test('neither phone mirrors the layout for a right-to-left language', () => {
  expect(infoPlist).toContain('<key>ExpoLocalization_supportsRTL</key><false/>');
  expect(read('android/app/src/main/res/values/strings.xml')).toMatch(/_supportsRTL"[^>]*>false</);
});

test('nothing of the development client is configured', () => {
  expect(infoPlist + JSON.stringify(manifest)).not.toMatch(/exp\+|_expo\._tcp|Dev Launcher/);
});

describe('iOS', () => {
  test('explains each thing that it can ask for in the app’s own words', () => {
    const usage = [...infoPlist.matchAll(/<key>NS(\w+)UsageDescription<\/key><string>(.*?)</g)];
    expect(usage.map(([, name]) => name)).toEqual([
      'Camera',
      'FaceID',
      'HealthShare',
      'HealthUpdate',
      'LocationWhenInUse',
      'PhotoLibraryAdd',
      'PhotoLibrary',
    ]);
    for (const [, , words] of usage) expect(words).toMatch(/^Skin Diary /);
  });

  test('allows no cleartext traffic, no background work and no precise location', () => {
    expect(infoPlist).toContain('<key>NSAllowsArbitraryLoads</key><false/>');
    expect(infoPlist).toContain('<key>NSAllowsLocalNetworking</key><false/>');
    expect(infoPlist).toContain('<key>NSLocationDefaultAccuracyReduced</key><true/>');
    expect(infoPlist).not.toMatch(/NSExceptionDomains|UIBackgroundModes|UIFileSharingEnabled/);
  });

  test('is entitled to HealthKit alone', () => {
    const keys = read('ios/SkinDiary/SkinDiary.entitlements').match(/(?<=<key>)[^<]+/g);
    expect(keys).toEqual(['com.apple.developer.healthkit']);
  });
});

describe('Android', () => {
  const USES_PERMISSION = /(?<=<uses-permission[^>]*name="[\w.]*\.)\w+(?=")/g;
  const nameOf = ({ $ }) => $['android:name'].split('.').pop();
  const isRemoved = ({ $ }) => $['tools:node'] === 'remove';

  /** Gradle merges these in. What a library's own Maven dependencies add shows only in a real build. */
  function libraryPermissions() {
    const paths = Object.keys(dependencies)
      .flatMap((name) => ['.', '..'].map((up) => join(__dirname, up, 'node_modules', name)))
      .concat(
        ['disk-sync', 'store-billing', 'system-intents'].map((name) =>
          join(__dirname, 'modules', name),
        ),
      )
      .map((folder) => join(folder, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync);
    return paths.flatMap((path) => readFileSync(path, 'utf8').match(USES_PERMISSION) ?? []);
  }

  test('keeps only the permissions that a feature needs', () => {
    const own = manifest['uses-permission'];
    const kept = new Set([...own.map(nameOf), ...libraryPermissions()]);
    for (const permission of own.filter(isRemoved)) kept.delete(nameOf(permission));
    expect([...kept].sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'BILLING',
      'CAMERA',
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'READ_SLEEP',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test('has no automatic backup, phone-to-phone copy or cleartext traffic', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
      'android:usesCleartextTraffic': 'false',
    });
  });

  test('removes Google’s metrics uploader', () => {
    const [{ service, receiver }] = manifest.application;
    expect([...service, ...receiver].filter(isRemoved).map(nameOf)).toEqual([
      'TransportBackendDiscovery',
      'JobInfoSchedulerService',
      'AlarmManagerSchedulerBroadcastReceiver',
    ]);
  });

  test('has what Health Connect and notifications need to build and show', () => {
    const properties = read('android/gradle.properties');
    expect(properties).toContain('android.minSdkVersion=26');
    const [{ url }] = JSON.parse(properties.match(/extraMavenRepos=(.*)/)[1]);
    expect(existsSync(join(url, 'app/notifee/core'))).toBe(true);
    expect(read('android/app/src/main/res/drawable-xxxhdpi/notification_icon.png')).toMatch('PNG');
  });
});
