import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { crypto } from '@/native/crypto';
import { files } from '@/native/files';
import { keychain } from '@/native/keychain';
import { sql } from '@/native/sql';

jest.useFakeTimers({ now: new Date('2027-01-07T12:00') });
// With a cold cache, most of the time goes on compiling each module at its first use.
jest.setTimeout(240_000);

export const storagePorts = { crypto, files, keychain, sql };

/**
 * Runs the production entry and shows what it registers. Once per test file. Returns a function
 * that shows it in a new window, with the same JavaScript still running.
 */
export function launch() {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../../app/index');
  const [, getRoot] = register.mock.calls.find(([name]) => name === 'main');
  const Root = getRoot();
  render(<Root />);
  return () => {
    screen.unmount();
    render(<Root />);
  };
}

export const find = (role, name) => screen.findByRole(role, { name }, { timeout: 10_000 });
export const tap = async (role, name) => fireEvent.press(await find(role, name));
