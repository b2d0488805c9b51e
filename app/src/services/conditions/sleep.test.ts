import { openTestSession } from '@skin-diary/stand-ins/testing';
import { findDay } from '@/storage/queries/entries';
import { attachConditions, catchUpConditions } from './conditions';
import { turnSleepOn } from './sleep';

const DAY = '2027-01-07';
const at = (time) => new Date(time.includes('T') ? time : `${DAY}T${time}`);
const asleepUntil = (time) => ({
  sleepIntervals: [{ start: at('2027-01-06T23:00').getTime(), end: at(time).getTime() }],
});

async function open({ sleepEnabled = true, access = 'granted', entry = {} } = {}) {
  const session = await openTestSession({
    controls: { permissions: { sleep: access }, ...asleepUntil('06:05') },
    seed: { settings: { sleepEnabled }, entries: [{ date: DAY, score: 3, ...entry }] },
  });
  const minutes = async () => (await session.diary.read((db) => findDay(db, DAY))).sleepMinutes;
  return {
    ...session,
    reads: jest.spyOn(session.device.sleep, 'asleep'),
    saveAt: (time) => attachConditions(session, DAY, () => at(time)).then(minutes),
    launchAt: (time) => catchUpConditions(session, at(time)).then(minutes),
  };
}

test('the night is read again at each launch, until one read falls after 14:00', async () => {
  const session = await open();
  session.controls.set(asleepUntil('03:40'));
  expect(await session.saveAt('07:00')).toBe(280);
  session.controls.set(asleepUntil('06:05'));
  expect(await session.launchAt('13:59')).toBe(425);
  session.controls.set(asleepUntil('07:00'));
  expect(await session.launchAt('2027-01-10T09:00')).toBe(480);

  await session.launchAt('2027-01-10T10:00');
  await session.saveAt('2027-01-10T11:00');
  expect(session.reads).toHaveBeenCalledTimes(3);
});

test('a day logged before going to sleep gets its night later', async () => {
  const session = await open();
  session.controls.set({ sleepIntervals: [] });
  expect(await session.saveAt('00:30')).toBeNull();
  session.controls.set(asleepUntil('06:05'));
  expect(await session.launchAt('08:00')).toBe(425);
});

test('a backfilled day gets its own night in one read', async () => {
  const session = await open();
  expect(await session.saveAt('2027-01-09T20:00')).toBe(425);
  await session.launchAt('2027-01-10T09:00');
  expect(session.reads.mock.calls).toEqual([[at('2027-01-06T18:00'), at('14:00')]]);
});

test.each([{ sleepEnabled: false }, { access: 'denied' }, { access: 'unasked' }])(
  'with %j the field stays empty, and nothing is read or asked',
  async (options) => {
    const session = await open(options);
    expect(await session.saveAt('08:00')).toBeNull();
    expect(await session.launchAt('15:00')).toBeNull();
    expect(session.reads).not.toHaveBeenCalled();
    expect(session.controls.get().prompts.sleep).toBe(0);
  },
);

test('a store that has gone empty erases nothing', async () => {
  const session = await open();
  await session.saveAt('08:00');
  session.controls.set({ sleepIntervals: [] });
  expect(await session.launchAt('15:00')).toBe(425);
});

test('editing a restored day keeps the sleep that came with it', async () => {
  const session = await open({ entry: { sleepMinutes: 300 } });
  expect(await session.saveAt('2027-03-01T09:00')).toBe(300);
});

test('a read that fails is tried again at the next launch', async () => {
  const session = await open();
  session.reads.mockRejectedValueOnce(new Error('The health store is locked'));
  expect(await session.saveAt('20:00')).toBeNull();
  expect(await session.launchAt('21:00')).toBe(425);
});

test('a night too old for the health store is given up', async () => {
  const session = await open();
  session.reads.mockRejectedValue(new Error('Out of range'));
  await session.saveAt('2027-03-01T09:00');
  await session.launchAt('2027-03-01T10:00');
  expect(session.reads).toHaveBeenCalledTimes(1);
});

test.each([
  [{}, 'granted', true],
  [{ answers: { sleep: 'denied' } }, 'denied', false],
  [{ sleepAvailable: false }, 'unavailable', false],
])('switching on with %j is %s', async (phone, answer, on) => {
  const session = await open({ sleepEnabled: false, access: 'unasked' });
  session.controls.set(phone);
  expect(await turnSleepOn(session)).toBe(answer);
  expect(await session.saveAt('20:00')).toBe(on ? 425 : null);
});
