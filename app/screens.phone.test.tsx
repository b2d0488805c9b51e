import { drawSwatch } from '@skin-diary/stand-ins/node';
import { sampleDiary } from '@skin-diary/stand-ins/sample';
import { seedDiary } from '@skin-diary/stand-ins/seed';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { saveReport } from '@/services/reports/saved';
import { openVault } from '@/storage/vault';
import { native } from '../dev/phone/testing';
import { find, launch, storagePorts, tap } from '../dev/phone/testing/app';

const TABS = ['Calendar', 'Routine', 'Progress', 'Settings', 'Today'];
const LINKS = [
  'day/DAY',
  'day/DAY/photo/front',
  'log/DAY',
  'capture/DAY/front',
  'product/PRODUCT',
  'reminders',
  'compare',
  'timelapse',
  'cycle',
  'cycle-analysis',
  'patterns',
  'reports',
  'saved-reports',
  'reports/REPORT',
  'visit-summary',
  'pdf/DAY/DAY',
  'ai-summary/DAY/DAY',
  'share',
  'subscribe',
  'backup/export',
  'backup/import',
  'import',
  'sent',
  'privacy',
  'terms',
  'disclaimer',
  'attributions',
];

const laidOut = new WeakSet();

/** Lets queries finish, and gives a size to each view that waits for one before it draws. */
async function settle() {
  const layout = { x: 0, y: 0, width: 358, height: 480 };
  for (let round = 0; round < 3; round++) {
    await act(async () => {
      await jest.advanceTimersByTimeAsync(100);
      const waiting = screen.root.findAll(
        (view) => view.type === 'View' && view.props.onLayout && !laidOut.has(view),
      );
      for (const view of waiting) {
        laidOut.add(view);
        view.props.onLayout({ nativeEvent: { layout } });
      }
    });
  }
}

test('a subscriber’s screens draw a full diary without an error', async () => {
  const diary = await openVault(storagePorts);
  const session = { device: storagePorts, diary };
  const seeded = await seedDiary(session, sampleDiary(60), drawSwatch);
  const { date } = seeded.entries.find(({ id }) => id === seeded.photos.at(-1).entryId);
  const summary = { range: { from: date, to: date }, kind: 'ai', summaryText: 'A calm day.' };
  const report = await saveReport(session, summary, new Date());
  await diary.close();
  const productId = 'skindiary.annual';
  native.StoreBilling.currentEntitlements.mockResolvedValue([{ productId, isVerified: true }]);
  native.StoreBilling.purchases.mockResolvedValue([
    { productIds: [productId], state: 'purchased' },
  ]);

  // React logs what an error boundary catches, too.
  const errors = [];
  let place = 'launch';
  jest.spyOn(console, 'error').mockImplementation((...words) => errors.push(`${place}: ${words}`));

  launch();
  await find('button', 'Save');
  for (place of TABS) {
    await tap('tab', place);
    await settle();
  }
  for (place of LINKS) {
    const url = `skindiary://${place}`
      .replaceAll('DAY', date)
      .replace('PRODUCT', seeded.products[0].id)
      .replace('REPORT', report.id);
    const [, follow] = Linking.addEventListener.mock.lastCall;
    await act(async () => follow({ url }));
    await settle();
    await tap('button', /^(Back|Close)$/);
  }
  place = 'library photos';
  await tap('tab', 'Settings');
  await tap('button', 'Add photos');
  await find('button', 'Choose photos');
  await settle();
  expect(errors).toEqual([]);
});
