import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { native } from '../dev/phone/testing';
import { find, launch, tap } from '../dev/phone/testing/app';

// Android can destroy the app's window and keep its JavaScript running.
test('a new window opens on the settings as they are now, behind the lock', async () => {
  const reopen = launch();
  await find('button', 'Next');
  while (screen.queryByRole('button', { name: 'Next' })) await tap('button', 'Next');
  await tap('switch', 'App lock');
  await waitFor(async () => expect(await find('switch', 'App lock')).toBeChecked());
  await tap('checkbox', 'I understand');
  await tap('button', 'Start my diary');
  await find('button', 'Save');

  const { authenticateAsync } = native.ExpoLocalAuthentication;
  authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });
  reopen();
  const unlock = await find('button', /^Unlock with/);
  expect(screen.queryByText('Save', { includeHiddenElements: true })).toBeNull();

  authenticateAsync.mockResolvedValue({ success: true });
  await act(async () => fireEvent.press(unlock));
  await find('button', 'Save');
});
