import { fireEvent, render, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { AppRegistry } from 'react-native';
import { dayOf } from '@/domain/day';
import { crypto } from '@/native/crypto';
import { files } from '@/native/files';
import { keychain } from '@/native/keychain';
import { closeDatabases, sql } from '@/native/sql';
import { findDay } from '@/storage/queries/entries';
import { openVault } from '@/storage/vault';
import { native, sqlite } from '../dev/phone/testing';

const NOTE = 'Itchy after the swimming pool';

jest.useFakeTimers();

const register = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('./index');

const find = (role, name) => screen.findByRole(role, { name }, { timeout: 10_000 });
const tap = async (role, name) => fireEvent.press(await find(role, name));

// With a cold cache, most of the time goes on compiling each component at its first use.
test('the production entry goes from a fresh install to a day stored encrypted', async () => {
  const [[name, getRoot]] = register.mock.calls;
  expect(name).toBe('main');
  const Root = getRoot();
  render(<Root />);

  await find('button', 'Next');
  expect(native.ExpoSplashScreen.hide).toHaveBeenCalled();
  while (screen.queryByRole('button', { name: 'Next' })) await tap('button', 'Next');
  await tap('checkbox', 'I understand');
  await tap('button', 'Start my diary');

  expect(await find('button', 'Save')).toBeDisabled();
  await tap('radio', 'Score 3, Moderate');
  await tap('checkbox', 'Stress');
  fireEvent.changeText(screen.getByLabelText('Note'), NOTE);
  await tap('button', 'Save');
  await find('button', 'Edit');

  for (const tab of ['Calendar', 'Routine', 'Progress', 'Settings']) {
    await tap('tab', tab);
    expect(await find('tab', tab)).toBeSelected();
  }

  screen.unmount();
  await closeDatabases();
  const diary = await openVault({ crypto, files, keychain, sql });
  const day = await diary.read((db) => findDay(db, dayOf(new Date())));
  await diary.close();
  expect(day).toMatchObject({ score: 3, tags: ['stress'], note: NOTE });

  const [generation] = await files.list(`${files.documents}/vault`);
  const stored = readFileSync(sqlite.pathOf(`${files.documents}/vault/${generation}/diary.db`));
  expect(stored.includes(NOTE)).toBe(false);
  expect(stored.includes('SQLite format')).toBe(false);
}, 180_000);
