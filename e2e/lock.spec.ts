import { expect, test, TODAY } from './support';
import { button, byId, shown } from './support/steps';

const NOTE = 'Itchy along the jaw';
const LOCKED = {
  entries: [{ date: TODAY, score: 4, note: NOTE, photos: ['front'] }],
  settings: { lockEnabled: true },
};

const lockScreen = (page) => page.getByRole('heading', { name: 'Skin Diary is locked' });

/** Every text, field and picture that is drawn, whatever lies over it. */
function drawn() {
  return [...document.body.querySelectorAll('*')]
    .filter((element) => element.checkVisibility({ visibilityProperty: true }))
    .flatMap((element) =>
      element.matches('img, input, textarea')
        ? element.tagName
        : [...element.childNodes]
            .filter((node) => node.nodeType === Node.TEXT_NODE)
            .map((node) => node.textContent.trim()),
    )
    .filter(Boolean);
}

async function expectOnlyTheLock(page) {
  await expect(lockScreen(page)).toBeVisible();
  await expect
    .poll(() => page.evaluate(drawn))
    .toEqual(['Skin Diary is locked', 'Only you can open it.', 'Unlock with Face ID']);
  await expect(page.getByRole('button')).toHaveCount(1);
  await expect(page.getByRole('heading', { name: /\S/ })).toHaveCount(1);
}

async function lockAndUnlock(app) {
  await app.set({ biometrics: 'wait' });
  await app.leaveFor(61);
  await expectOnlyTheLock(app.page);
  await app.page.keyboard.press('Escape');
  await app.page.mouse.click(20, 80);
  await expectOnlyTheLock(app.page);
  await app.set({ biometrics: 'match' });
  await expect(lockScreen(app.page)).toBeHidden();
}

test('acceptance 10: after more than 60 s away, the lock comes before any data', async ({
  app,
  page,
}) => {
  await app.open('/', { seed: LOCKED });
  const shownNote = await shown(page, NOTE).elementHandle();
  await app.set({ biometrics: 'wait' });

  await app.background();
  await expect(byId(page, 'cover')).toBeVisible();
  expect(await page.evaluate(drawn)).toEqual([]);
  await page.clock.fastForward(61_000);
  const exposures = await shownNote.evaluateHandle((note) => {
    const seen = [];
    new MutationObserver(() =>
      seen.push(note.checkVisibility({ visibilityProperty: true })),
    ).observe(document.body, { subtree: true, childList: true, attributes: true });
    return seen;
  });
  await app.foreground();
  await expectOnlyTheLock(page);
  expect(new Set(await exposures.jsonValue())).toEqual(new Set([false]));

  await app.set({ biometrics: 'match' });
  await expect(shown(page, NOTE)).toBeVisible();
});

test('a short absence stays open, unless the clock was set back', async ({ app, page }) => {
  await app.open('/', { seed: LOCKED });
  await expect(shown(page, NOTE)).toBeVisible();
  await app.set({ biometrics: 'wait' });
  await app.leaveFor(50);
  await expect(shown(page, NOTE)).toBeVisible();

  await app.background();
  await app.setClock(`${TODAY}T08:00`);
  await app.foreground();
  await expectOnlyTheLock(page);
});

test('a link at launch builds nothing behind the lock, and three failures offer the passcode', async ({
  app,
  page,
}) => {
  await app.open(`/day/${TODAY}`, { seed: LOCKED, controls: { biometrics: 'fail' } });
  for (let failures = 1; failures < 3; failures++) {
    await expect(shown(page, 'That didn’t match. Try again.')).toBeVisible();
    await expect(button(page, 'Use passcode')).toBeHidden();
    await button(page, 'Unlock with Face ID').click();
  }
  await button(page, 'Use passcode').click();
  await page.getByRole('textbox', { name: 'Passcode' }).fill('0000');
  await button(page, 'Use passcode').click();
  expect(await page.content()).not.toContain(NOTE);
  await page.getByRole('textbox', { name: 'Passcode' }).pressSequentially('1234');
  await expect(shown(page, NOTE)).toBeVisible();
  await expect(button(page, 'Delete')).toBeVisible();
});

test('an open sheet and a dialog are hidden, and come back with what was typed', async ({
  app,
  page,
}) => {
  await app.open('/routine', { seed: LOCKED });
  await button(page, 'Add product').first().click();
  await page.getByRole('tab', { name: 'Type' }).click();
  const name = page.getByRole('textbox', { name: 'Name' });
  await name.fill('Half a na');
  await lockAndUnlock(app);
  await expect(name).toHaveValue('Half a na');
  await expect(button(page, 'Keep editing')).toBeHidden();

  await button(page, 'Close').click();
  await expect(button(page, 'Keep editing')).toBeVisible();
  await lockAndUnlock(app);
  await button(page, 'Keep editing').click();
  await name.fill('Half a name');
  await button(page, 'Save product').click();
  await expect(page.getByRole('tab', { name: 'Routine', selected: true })).toBeVisible();
  await expect
    .poll(async () => (await app.stored()).products)
    .toMatchObject([{ name: 'Half a name' }]);
});

test('a draft is intact after the lock, and a tapped notification opens only once unlocked', async ({
  app,
  page,
}) => {
  await app.open('/', {
    seed: {
      products: [{ name: 'Zinc balm', openedDate: TODAY, paoMonths: 6 }],
      settings: { lockEnabled: true },
    },
    controls: { permissions: { notifications: 'granted' } },
  });
  await page.getByRole('radio', { name: 'Score 3, Moderate' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill(NOTE);
  await expect.poll(app.scheduled).not.toEqual([]);

  await app.set({ biometrics: 'wait' });
  await app.background();
  await page.clock.fastForward(600_000);
  await app.tapNotification((await app.scheduled())[0].id);
  await app.foreground();
  await expectOnlyTheLock(page);

  await app.set({ biometrics: 'match' });
  await expect(page.getByRole('heading', { name: 'Zinc balm' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('radio', { name: 'Score 3, Moderate' })).toBeChecked();
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue(NOTE);
});

test('turning the lock on or off takes a successful check', async ({ app, page }) => {
  const toggle = page.getByRole('switch', { name: 'App lock' });
  await app.open('/settings', { controls: { biometrics: 'fail', passcode: 'wrong' } });
  await toggle.click();
  await expect(shown(page, 'the lock is still off')).toBeVisible();
  await app.set({ biometrics: 'match' });
  await toggle.click();
  await expect(toggle).toBeChecked();
  expect((await app.controls()).covered).toBe(true);

  await app.set({ biometrics: 'fail' });
  await toggle.click();
  await expect(shown(page, 'the lock is still on')).toBeVisible();
  await app.background();
  await expect(byId(page, 'cover')).toBeVisible();
  expect(await page.evaluate(drawn)).toEqual([]);
  await app.foreground();

  await app.set({ biometrics: 'match' });
  await toggle.click();
  await expect(toggle).not.toBeChecked();
  expect((await app.controls()).covered).toBe(false);
});

test('without a passcode the lock shuts nobody out, and can’t be turned on', async ({
  app,
  page,
}) => {
  const toggle = page.getByRole('switch', { name: 'App lock' });
  await app.open('/settings', { seed: LOCKED, controls: { hasPasscode: false } });
  await expect(shown(page, 'Works only while this phone has a passcode')).toBeVisible();
  await toggle.click();
  await expect(toggle).not.toBeChecked();
  await toggle.click();
  await expect(shown(page, 'Set a passcode first')).toBeVisible();
  await button(page, 'OK').click();
  await expect(toggle).not.toBeChecked();
});
