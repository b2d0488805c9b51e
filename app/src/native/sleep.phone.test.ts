import { native, on } from '../../../dev/phone/testing';
import { sleep } from './sleep';

const hour = (count) => new Date(Date.UTC(2027, 0, 7, count));
const span = (start, end) => ({ start: hour(start).getTime(), end: hour(end).getTime() });
const night = () => sleep.asleep(hour(-6), hour(14));

test('reads nothing and prompts for nothing before access was given', async () => {
  expect(await sleep.hasAccess()).toBe(false);
  expect(await night()).toEqual([]);
  const { HealthKit, HealthConnect } = native;
  for (const call of [
    HealthKit.queryCategorySamples,
    HealthKit.requestAuthorization,
    HealthConnect.readRecords,
    HealthConnect.requestPermission,
  ]) {
    expect(call).not.toHaveBeenCalled();
  }
});

on('ios', () => {
  const store = native.HealthKit;

  test('asks only to read sleep, where there is a health store', async () => {
    store.isHealthDataAvailableAsync.mockResolvedValueOnce(false);
    expect(await sleep.requestAccess()).toBe('unavailable');
    expect(await sleep.requestAccess()).toBe('granted');
    expect(store.requestAuthorization.mock.calls).toEqual([
      [{ toRead: ['HKCategoryTypeIdentifierSleepAnalysis'] }],
    ]);
  });

  test('counts every stage of sleep, but not time in bed (0) or awake (2)', async () => {
    store.getRequestStatusForAuthorization.mockResolvedValueOnce(2);
    store.queryCategorySamples.mockResolvedValueOnce(
      [0, 1, 2, 3, 4, 5].map((value) => ({
        value,
        startDate: hour(value),
        endDate: hour(value + 1),
      })),
    );
    expect(await night()).toEqual([span(1, 2), span(3, 4), span(4, 5), span(5, 6)]);
  });
});

on('android', () => {
  const store = native.HealthConnect;
  const ACCESS = { accessType: 'read', recordType: 'SleepSession' };
  const record = (start, end, more) => ({
    startTime: hour(start).toISOString(),
    endTime: hour(end).toISOString(),
    ...more,
  });

  test('asks only to read sleep, where Health Connect is up to date', async () => {
    store.getSdkStatus.mockResolvedValueOnce(2);
    expect(await sleep.requestAccess()).toBe('unavailable');
    store.requestPermission.mockResolvedValueOnce([]);
    expect(await sleep.requestAccess()).toBe('denied');
    expect(await sleep.requestAccess()).toBe('granted');
    expect(store.requestPermission.mock.calls).toEqual([[[ACCESS]], [[ACCESS]]]);
  });

  test('counts the stages of sleep, or a whole session without any, from every page', async () => {
    const stages = [1, 2, 3, 4, 5, 6, 7].map((stage) => record(stage, stage + 1, { stage }));
    const earlier = record(-12, -8, { stages: [] });
    store.getGrantedPermissions.mockResolvedValueOnce([ACCESS]);
    store.readRecords
      .mockResolvedValueOnce({ records: [earlier, record(1, 8, { stages })], pageToken: 'next' })
      .mockResolvedValueOnce({ records: [record(12, 13, { stages: [] })], pageToken: '' });
    expect(await night()).toEqual([span(2, 3), span(4, 5), span(5, 6), span(6, 7), span(12, 13)]);
    const tokens = store.readRecords.mock.calls.map(([, { pageToken }]) => pageToken);
    expect(tokens).toEqual([undefined, 'next']);
  });
});
