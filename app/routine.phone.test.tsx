import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { putSettings } from '@/storage/queries/settings';
import { openVault } from '@/storage/vault';
import { triggers } from '../dev/phone/testing';
import { find, launch, storagePorts, tap } from '../dev/phone/testing/app';

const expectArmed = (...moments: string[]) =>
  waitFor(() =>
    expect([...triggers.values()].map(({ trigger }) => trigger.timestamp).sort()).toEqual(
      moments.map(Date.parse),
    ),
  );

test('a product’s alerts and reminder reach the system, and leave when it is stopped', async () => {
  const diary = await openVault(storagePorts);
  await diary.write([], (db) => putSettings(db, { disclaimerAckAt: new Date().toISOString() }));
  await diary.close();

  launch();
  await tap('tab', 'Routine');
  await tap('button', 'Add product');
  await tap('button', 'Opened today');
  await tap('radio', '6 months');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Barrier cream');
  await tap('button', 'Save product');
  await expectArmed('2027-06-23T09:00', '2027-07-07T09:00');

  await tap('button', /^Barrier cream/);
  await tap('button', 'Add reminder');
  await tap('button', 'Save reminder');
  await expectArmed('2027-01-08T08:00', '2027-06-23T09:00', '2027-07-07T09:00');

  await tap('button', 'Mark as stopped');
  await tap('button', 'Stop product');
  await find('button', 'Start again');
  await expectArmed();
});
