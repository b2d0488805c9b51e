import { fireEvent, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { dayOf } from '@/domain/day';
import { files } from '@/native/files';
import { closeDatabases } from '@/native/sql';
import { findDay } from '@/storage/queries/entries';
import { openVault } from '@/storage/vault';
import { native, sqlite } from '../dev/phone/testing';
import { find, launch, storagePorts, tap } from '../dev/phone/testing/app';

const NOTE = 'Itchy after the swimming pool';

test('the production entry goes from a fresh install to a day stored encrypted', async () => {
  const today = dayOf(new Date());
  launch();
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

  screen.unmount();
  await closeDatabases();
  const diary = await openVault(storagePorts);
  const day = await diary.read((db) => findDay(db, today));
  await diary.close();
  expect(day).toMatchObject({ score: 3, tags: ['stress'], note: NOTE });

  const [generation] = await files.list(`${files.documents}/vault`);
  const stored = readFileSync(sqlite.pathOf(`${files.documents}/vault/${generation}/diary.db`));
  expect(stored.includes(NOTE)).toBe(false);
  expect(stored.includes('SQLite format')).toBe(false);
});
