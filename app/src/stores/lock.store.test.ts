import { createControls, createStandIns } from '@skin-diary/stand-ins';
import { offersPasscode } from '@/domain/lock';
import { createLockStore } from './lock.store';

const settled = () => new Promise(setImmediate);

async function launch({ enabled = true, ...phone } = {}) {
  const controls = createControls(phone);
  const clock = { wall: 1e12, steady: 0 };
  const lock = createLockStore(createStandIns(controls).lock, () => ({ ...clock })).getState;
  const pass = (wall, steady = wall) => {
    clock.wall += 1000 * wall;
    clock.steady += 1000 * steady;
  };
  async function leaveFor(...seconds) {
    await lock().follow('background');
    pass(...seconds);
    await lock().follow('active');
  }
  lock().setEnabled(enabled);
  await lock().follow('active');
  return { lock, controls, pass, leaveFor, prompts: () => controls.get().lockPrompts };
}

/** Open, with someone else now holding the phone. */
async function unlocked() {
  const app = await launch();
  app.controls.set({ biometrics: 'cancel', lockPrompts: [] });
  return app;
}

test('it is locked at launch, and asks once by itself', async () => {
  const { lock, prompts, controls } = await launch({ biometrics: 'cancel' });
  await lock().follow('inactive');
  await lock().follow('active');
  expect(lock().locked).toBe(true);
  expect(prompts()).toEqual([{ reason: 'Unlock Skin Diary', allowPasscode: false }]);
  expect(controls.get().covered).toBe(true);
});

test('while it is off, nothing locks, asks or covers', async () => {
  const { lock, leaveFor, prompts, controls } = await launch({ enabled: false });
  await leaveFor(3600);
  expect([lock().locked, prompts(), controls.get().covered]).toEqual([false, [], false]);
});

test.each([
  ['59 s', [59], false],
  ['61 s', [61], true],
  ['an hour of sleep, which stops the steady clock', [3600, 2], true],
  ['5 s with the clock set back', [-3600, 5], true],
  ['40 s with the clock set back to look like 5', [5, 40], true],
  ['10 minutes with the clock set back to look like 30 s', [30, 600], true],
])('away for %s', async (_, seconds, locked) => {
  const { lock, leaveFor, prompts } = await unlocked();
  await leaveFor(...seconds);
  expect(lock()).toMatchObject({ locked, away: false });
  expect(prompts()).toHaveLength(Number(locked));
});

test('two short absences don’t add up, and a short one doesn’t undo a lock', async () => {
  const { lock, leaveFor } = await unlocked();
  await leaveFor(40);
  await leaveFor(40);
  expect(lock().locked).toBe(false);
  await leaveFor(61);
  await leaveFor(1);
  expect(lock().locked).toBe(true);
});

test('the app switcher covers at once, and a return locks before anything is awaited', async () => {
  const { lock, pass } = await unlocked();
  void lock().follow('inactive');
  expect(lock().away).toBe(true);
  void lock().follow('background');
  pass(61);
  void lock().follow('active');
  expect(lock().locked).toBe(true);
});

test('time under a system alert is not time away', async () => {
  const { lock, pass } = await unlocked();
  await lock().follow('inactive');
  pass(300);
  await lock().follow('active');
  expect(lock().locked).toBe(false);
});

test('the passcode is offered after the third failure, and cancelling is no failure', async () => {
  const { lock, controls } = await launch({ biometrics: 'cancel', passcode: 'correct' });
  controls.set({ biometrics: 'fail' });
  const offers = [];
  for (let tries = 0; tries < 3; tries++) {
    await lock().check();
    offers.push(offersPasscode(lock().failures));
  }
  expect([offers, lock().locked]).toEqual([[false, false, true], true]);
  await lock().check({ allowPasscode: true });
  expect(lock()).toMatchObject({ locked: false, failures: 0 });
});

test('a biometric lockout offers the passcode at once', async () => {
  const { lock } = await launch({ biometrics: 'lockout' });
  expect([lock().locked, offersPasscode(lock().failures)]).toEqual([true, true]);
});

test('a phone without biometrics asks for its passcode', async () => {
  const { lock, prompts } = await launch({ biometricsName: null, passcode: 'wrong' });
  expect([lock().locked, prompts()[0].allowPasscode]).toEqual([true, true]);
});

test('removing the phone’s passcode shuts nobody out', async () => {
  expect((await launch({ hasPasscode: false })).lock().locked).toBe(false);
});

describe('a prompt that sends the app to the background, as on Android', () => {
  async function slowPrompt(answer, returnsFirst) {
    const { lock, controls, pass, prompts } = await unlocked();
    controls.set({ biometrics: 'wait' });
    const checked = lock().check();
    await lock().follow('background');
    pass(90);
    if (returnsFirst) await lock().follow('active');
    controls.set({ biometrics: answer });
    await checked;
    await lock().follow('active');
    await settled();
    return { locked: lock().locked, prompts: prompts().length };
  }

  test.each([true, false])(
    'opens once passed, however long it took (returns first: %p)',
    async (order) => {
      expect(await slowPrompt('match', order)).toEqual({ locked: false, prompts: 1 });
    },
  );

  test.each([true, false])(
    'is no way round the timer, and doesn’t loop (returns first: %p)',
    async (order) => {
      expect(await slowPrompt('cancel', order)).toEqual({ locked: true, prompts: 1 });
    },
  );
});
