import { setClock, setTimeZone } from '@skin-diary/stand-ins/testing/clock';
import { AppRegistry, AppState, DeviceEventEmitter, Platform } from 'react-native';
import { changeAppState, isAndroid, native, on, triggers } from '../../../../dev/phone/testing';
import { createNotifications } from './notifications';

const system = native.NotifeeApiModule;
const [PRESS, DELIVERED] = [1, 3];
const [ONCE, DAILY, WEEKLY] = [-1, 1, 2];

const at = (wallClock) => new Date(wallClock).getTime();
const reminder = (changes = {}) => ({
  id: 'evening',
  title: 'Routine',
  body: 'Time for your routine',
  channel: 'reminders',
  target: { screen: 'product', productId: 'p1' },
  at: at('2027-03-27T21:00'),
  repeat: { time: '21:00', weekday: null },
  ...changes,
});
const armed = (id = 'evening') => triggers.get(id);
const settled = () => new Promise((resolve) => setImmediate(resolve));
const report = (type, notification) =>
  DeviceEventEmitter.emit('app.notifee.notification-event', { type, detail: { notification } });

let notifications;
const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

beforeEach(async () => {
  setTimeZone('Europe/Berlin');
  // The clocks go forward in the night that follows.
  setClock('2027-03-27T12:00');
  triggers.clear();
  AppState.addEventListener.mockClear();
  notifications = createNotifications();
  await settled();
});

test('lists what was scheduled exactly as it was given', async () => {
  const planned = [
    reminder(),
    reminder({ id: 'saturday', repeat: { time: '21:00', weekday: 6 } }),
    reminder({ id: 'expiry', channel: 'expiry', repeat: null }),
  ];
  for (const notification of planned) await notifications.schedule(notification);
  expect(await notifications.pending()).toEqual(planned);
  expect(planned.map(({ id }) => armed(id).trigger)).toMatchObject(
    [DAILY, WEEKLY, ONCE].map((repeatFrequency) => ({ timestamp: planned[0].at, repeatFrequency })),
  );
});

test('a repeat that has come before is listed with its next time', async () => {
  await notifications.schedule(reminder());
  setClock('2027-04-02T22:00');
  expect(await notifications.pending()).toEqual([reminder({ at: at('2027-04-03T21:00') })]);
});

test('cancels only the ids given, or all', async () => {
  for (const id of ['a', 'b', 'c']) await notifications.schedule(reminder({ id }));
  await notifications.cancel([]);
  await notifications.cancel(['b']);
  expect([...triggers.keys()]).toEqual(['a', 'c']);
  await notifications.cancelAll();
  expect(await notifications.pending()).toEqual([]);
});

test('a refused notification doesn’t hold up the next', async () => {
  const past = reminder({ at: Date.now(), repeat: null });
  await expect(notifications.schedule(past)).rejects.toThrow('future');
  await notifications.schedule(reminder());
  expect(triggers.size).toBe(1);
});

test('a product’s name stays text', async () => {
  await notifications.schedule(reminder({ body: '<b>Salt & Co' }));
  expect(armed().notification.body).toBe(isAndroid ? '&lt;b&gt;Salt &amp; Co' : '<b>Salt & Co');
});

test('a tap while the diary is locked is reported once, to the first listener', async () => {
  await notifications.schedule(reminder());
  report(PRESS, armed().notification);
  const [first, second] = [jest.fn(), jest.fn()];
  notifications.onOpen(first)();
  notifications.onOpen(second);
  await settled();
  expect(first.mock.calls).toEqual([[reminder().target]]);
  expect(second).not.toHaveBeenCalled();
});

on('ios', () => {
  test.each([
    [-1, 'unasked'],
    [0, 'denied'],
    [1, 'granted'],
    [2, 'granted'],
  ])('authorisation status %i is %s', async (authorizationStatus, state) => {
    system.getNotificationSettings.mockResolvedValueOnce({ authorizationStatus });
    expect(await notifications.permission.check()).toBe(state);
  });

  test('02:30 repeats at 02:30, though the next one is pushed to 03:30', async () => {
    const repeat = { time: '02:30', weekday: null };
    await notifications.schedule(reminder({ at: at('2027-03-28T03:30'), repeat }));
    expect(armed().trigger.timestamp).toBe(at('2027-03-29T02:30'));
  });
});

on('android', () => {
  const [INEXACT, EXACT] = [1, 3];

  test('from Android 13, "denied" counts only once the person has been asked', async () => {
    const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
    const { permission } = createNotifications();
    await settled();
    const denied = { authorizationStatus: 0 };
    system.getNotificationSettings.mockResolvedValueOnce(denied).mockResolvedValueOnce(denied);
    system.requestPermission.mockResolvedValueOnce(denied);
    expect(await permission.check()).toBe('unasked');
    expect(await permission.request()).toBe('denied');
    expect(await permission.check()).toBe('denied');
    version.mockRestore();
  });

  test('an alarm is exact only where that is allowed', async () => {
    await notifications.schedule(reminder());
    expect(armed().trigger.alarmManager.type).toBe(EXACT);
    system.getNotificationSettings.mockResolvedValueOnce({ android: { alarm: 0 } });
    await notifications.schedule(reminder());
    expect(armed().trigger.alarmManager.type).toBe(INEXACT);
  });

  test('each delivery sets the next by the wall clock, not 24 hours on', async () => {
    await notifications.schedule(reminder());
    setClock('2027-03-27T21:00:01');
    report(DELIVERED, armed().notification);
    await settled();
    expect(armed().trigger.timestamp - reminder().at).toBe(23 * 3_600_000);
  });

  test('a delivery doesn’t bring back a cancelled reminder', async () => {
    await notifications.schedule(reminder());
    const { notification } = armed();
    await notifications.cancel([notification.id]);
    report(DELIVERED, notification);
    await settled();
    expect(triggers.size).toBe(0);
  });

  test('after a flight, 21:00 is local again without the app being opened', async () => {
    await notifications.schedule(reminder());
    setTimeZone('America/Los_Angeles');
    const [, getTask] = registerTask.mock.calls.findLast(([name]) => name === 'TimeZoneChanged');
    await getTask()();
    expect(new Date(armed().trigger.timestamp).toISOString()).toBe('2027-03-28T04:00:00.000Z');
  });

  test('opening the app waits for a late alarm, and sets a lost one again', async () => {
    await notifications.schedule(reminder());
    for (const [now, next] of [
      ['2027-03-27T21:10', '2027-03-27T21:00'],
      ['2027-03-30T08:00', '2027-03-30T21:00'],
    ]) {
      setClock(now);
      changeAppState('active');
      await settled();
      expect(armed().trigger.timestamp).toBe(at(next));
    }
  });

  test('reports the tap that launched the app', async () => {
    await notifications.schedule(reminder());
    system.getInitialNotification.mockResolvedValueOnce({ notification: armed().notification });
    expect(await new Promise(notifications.onOpen)).toEqual(reminder().target);
  });
});
