import { expect, test } from '../support';

test('lock', async ({ app, page, shoot }) => {
  await app.open('/settings', {
    seed: { settings: { lockEnabled: true } },
    controls: { biometrics: 'cancel' },
  });
  await expect.poll(async () => (await app.controls()).lockPrompts).toHaveLength(1);
  await expect(page.getByRole('status')).toBeHidden();
  await shoot('lock');

  await app.set({ biometrics: 'lockout' });
  await page.getByRole('button', { name: 'Unlock with Face ID' }).click();
  await expect(page.getByRole('button', { name: 'Use passcode' })).toBeVisible();
  await shoot('lock-passcode', { largeText: true });

  await app.open('/settings', {
    seed: { settings: { lockEnabled: false } },
    controls: { hasPasscode: false },
  });
  await page.getByRole('switch', { name: 'App lock' }).click();
  await shoot('lock-needs-passcode');
});
