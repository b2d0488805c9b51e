import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary } from './ErrorBoundary';
import { PaletteProvider } from './palette';

function showCrash(onLeave) {
  const state = { isBroken: true };
  function Screen() {
    if (state.isBroken) throw new Error('Failed at the note “sore chin”');
    return <Text>The screen</Text>;
  }
  // React logs every error that a boundary catches.
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  render(
    <ErrorBoundary onLeave={onLeave}>
      <Screen />
    </ErrorBoundary>,
    { wrapper: PaletteProvider },
  );
  log.mockRestore();
  return state;
}

test('a crash shows none of the error’s words, and trying again draws the screen', () => {
  const state = showCrash();
  expect(screen.getByText('Something went wrong')).toBeTruthy();
  expect(screen.queryByText(/sore chin/)).toBeNull();
  state.isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('The screen')).toBeTruthy();
});

test('a crashed screen that was opened over another leads back to it', () => {
  const leave = jest.fn();
  showCrash(leave);
  fireEvent.press(screen.getByRole('button', { name: 'Go back' }));
  expect(leave).toHaveBeenCalledTimes(1);
});
