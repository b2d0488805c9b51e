import { createControls, createFakeBilling } from '@skin-diary/stand-ins';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createApp } from '@/App';
import { announce } from '@/components/concealment';
import { createDevice } from '@/native/device';
import { updateSettings } from '@/services/settings';
import { openVault } from '@/storage/vault';
import { changeAppState, isAndroid, native } from '../../../../dev/phone/testing';

jest.useFakeTimers();
jest.mock('@lodev09/react-native-true-sheet/reanimated', () =>
  jest.requireActual('@lodev09/react-native-true-sheet/reanimated/mock'),
);

const find = (role, name) => screen.findByRole(role, { name }, { timeout: 10_000 });
const tap = (role, name) =>
  find(role, name).then((found) => act(async () => fireEvent.press(found)));
const turn = (state) => act(async () => changeAppState(state));
const answer = (result) =>
  native.ExpoLocalAuthentication.authenticateAsync.mockResolvedValue(result);

/** Queries leave out what is hidden from a screen reader. */
const readable = () => screen.queryAllByText(/./).map((text) => text.props.children);
const LOCK_TEXT = [
  'Skin Diary is locked',
  'Only you can open it.',
  expect.stringMatching(/^Unlock/),
];

test('on the phone’s own adapters, a screen reader finds only the lock, and a sheet keeps its text', async () => {
  const device = createDevice({
    apiUrl: 'https://api.test',
    billing: createFakeBilling(createControls()),
  });
  const diary = await openVault(device);
  await updateSettings({ diary }, { lockEnabled: true, disclaimerAckAt: new Date().toISOString() });
  await diary.close();
  const App = createApp(device);

  answer({ success: false, error: 'user_cancel' });
  render(<App />);
  await find('button', /^Unlock with/);
  expect(readable()).toEqual(LOCK_TEXT);
  const { preventScreenCapture, enableAppSwitcherProtection } = native.ExpoScreenCapture;
  expect(isAndroid ? preventScreenCapture : enableAppSwitcherProtection).toHaveBeenCalled();

  answer({ success: true });
  await tap('button', /^Unlock/);
  await tap('tab', 'Routine');
  await screen.findByText('No products yet');
  await tap('button', 'Add product');
  await tap('tab', 'Type');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Half a na');

  answer({ success: false, error: 'user_cancel' });
  await turn(isAndroid ? 'background' : 'inactive');
  expect(readable()).toEqual([]);
  await turn('background');
  announce('A late reply');
  await act(() => jest.advanceTimersByTimeAsync(61_000));
  await turn('active');
  expect(readable()).toEqual(LOCK_TEXT);
  expect(screen.queryByDisplayValue('Half a na')).toBeNull();
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();

  answer({ success: true });
  await tap('button', /^Unlock/);
  await screen.findByDisplayValue('Half a na');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('A late reply');
}, 180_000);
