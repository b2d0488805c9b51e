import { getCalendars } from 'expo-localization';
import * as Location from 'expo-location';
import { changeAppState, isAndroid, native, sqlite } from '../../../dev/phone/testing';
import { location } from './location';
import { lock } from './lock';
import { createNetwork } from './network';
import { sql } from './sql';
import { system } from './system';
import { followTimeZone } from './time-zone';

jest.mock('expo-location');
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
}));

describe('lock', () => {
  const auth = native.ExpoLocalAuthentication;
  const prompt = (allowPasscode = false) => lock.prompt({ reason: 'Unlock', allowPasscode });

  test.each([
    ['authentication_failed', 'failed'],
    ['unknown: -1000, Something else', 'failed'],
    ['user_cancel', 'cancelled'],
    ['system_cancel', 'cancelled'],
    ['lockout', 'needs-passcode'],
    ['user_fallback', 'needs-passcode'],
    ['not_available', 'needs-passcode'],
    ['passcode_not_set', 'no-passcode'],
    ['not_enrolled', isAndroid ? 'no-passcode' : 'needs-passcode'],
  ])('%s is %s', async (error, result) => {
    auth.authenticateAsync.mockResolvedValueOnce({ success: false, error });
    expect(await prompt()).toBe(result);
  });

  test('offers the passcode when asked to, and always on Android', async () => {
    auth.authenticateAsync.mockClear();
    expect([await prompt(false), await prompt(true)]).toEqual(['unlocked', 'unlocked']);
    expect(auth.authenticateAsync.mock.calls).toMatchObject([
      [{ promptMessage: 'Unlock', disableDeviceFallback: !isAndroid }],
      [{ disableDeviceFallback: false }],
    ]);
  });

  test.each([
    [0, false, [2], { hasPasscode: false, biometricsName: null }],
    [1, false, [2], { hasPasscode: true, biometricsName: null }],
    [3, true, [1], { hasPasscode: true, biometricsName: isAndroid ? 'fingerprint' : 'Touch ID' }],
    [3, true, [2], { hasPasscode: true, biometricsName: isAndroid ? 'biometrics' : 'Face ID' }],
  ])('level %i, enrolled %p, sensors %j', async (level, isEnrolled, sensors, support) => {
    auth.getEnrolledLevelAsync.mockResolvedValueOnce(level);
    auth.isEnrolledAsync.mockResolvedValueOnce(isEnrolled);
    auth.supportedAuthenticationTypesAsync.mockResolvedValueOnce(sensors);
    expect(await lock.support()).toEqual(support);
  });

  test('covering twice leaves one cover, which comes off again', async () => {
    const screen = native.ExpoScreenCapture;
    const [cover, uncover] = isAndroid
      ? [screen.preventScreenCapture, screen.allowScreenCapture]
      : [screen.enableAppSwitcherProtection, screen.disableAppSwitcherProtection];
    let covers = 0;
    cover.mockImplementation(async () => covers++);
    uncover.mockImplementation(async () => (covers = 0));
    await lock.setCovered(true);
    await lock.setCovered(true);
    expect(covers).toBe(1);
    await lock.setCovered(false);
    expect(covers).toBe(0);
  });
});

describe('location', () => {
  const fix = (latitude) => ({ coords: { latitude, longitude: 13.4 } });

  test.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'unasked'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('%j is %s', async (reply, state) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(reply);
    expect(await location.permission.check()).toBe(state);
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test('takes a recent fix, or else a coarse new one without a dialog', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValueOnce(fix(1)).mockResolvedValueOnce(null);
    Location.getCurrentPositionAsync.mockResolvedValue(fix(2));
    expect(await location.position()).toEqual({ lat: 1, lon: 13.4 });
    expect(await location.position()).toEqual({ lat: 2, lon: 13.4 });
    expect(Location.getCurrentPositionAsync.mock.calls).toEqual([
      [{ accuracy: Location.Accuracy.Low, mayShowUserSettingsDialog: false }],
    ]);
  });
});

test('only a definite no means offline', async () => {
  const { isOnline } = createNetwork('https://api.test');
  native.ExpoNetwork.getNetworkStateAsync
    .mockResolvedValueOnce({ type: 'NONE', isConnected: false })
    .mockResolvedValueOnce({ type: 'UNKNOWN', isConnected: false })
    .mockRejectedValueOnce(new Error('Unable to access network information'));
  expect([await isOnline(), await isOnline(), await isOnline()]).toEqual([false, true, true]);
});

test.each([
  ['Sunday', 1, 7],
  ['Monday', 2, 1],
  ['Saturday', 7, 6],
  ['Monday, when the phone doesn’t say', null, 1],
])('the week starts on %s', (_, firstWeekday, iso) => {
  getCalendars.mockReturnValue([{ firstWeekday }]);
  expect(system.locale()).toMatchObject({ region: 'US', firstWeekday: iso });
});

test.each([true, false])('a 24-hour switch that is %s reaches the locale', (isOn) => {
  getCalendars.mockReturnValue([{ uses24hourClock: isOn }]);
  expect(system.locale().uses24HourClock).toBe(isOn);
});

test('on iOS the locale itself asks for the Gregorian calendar', () => {
  getCalendars.mockReturnValue([{}]);
  expect(system.locale().tag).toBe(isAndroid ? 'en-US' : 'en-US-u-ca-gregory');
});

test('back in another time zone, the app frees its database and restarts', async () => {
  const openAtRestart = [];
  globalThis.expo.reloadAppAsync = async () => openAtRestart.push(sqlite.openCount());
  const returnIn = (timeZone) => {
    getCalendars.mockReturnValue([{ timeZone }]);
    changeAppState('active');
    return new Promise((resolve) => setImmediate(resolve));
  };
  await sql.open('file:///diary.db', 'ab'.repeat(32));
  getCalendars.mockReturnValue([{ timeZone: 'Pacific/Auckland' }]);
  followTimeZone();

  await returnIn('Pacific/Auckland');
  expect(openAtRestart).toEqual([]);
  await returnIn('America/Los_Angeles');
  expect(openAtRestart).toEqual([0]);
});
