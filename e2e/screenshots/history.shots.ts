import { daysAgo, expect, test } from '../support';
import { cameraFile, csvFile, daylioExport } from '../support/history';
import { settle } from '../support/settle';
import { button, scoreTile } from '../support/steps';

const SPREADSHEET = `Eczema diary

Date;Skin (1-10);Hours slept;What I ate before going to bed, if anything at all;Notes
01/12/2026;7;7,5;Crêpes;Dry around the eyes
02/12/2026;4;6;;Woke up scratching
03/12/2026;3;badly;;
04/12/2026;;8;Soup;Forgot to score
05/12/2026;8;8;;${'A long note. '.repeat(45)}
06/12/2026;9;7;;Café with friends
Average;6,2;7,3;;`;

test('csv files', async ({ app, page, shoot }) => {
  await app.open('/settings', { demo: 10 });
  await button(page, 'Import CSV').evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await shoot('history-settings', { scrolls: 0 });
  await button(page, 'Export CSV').click();
  await shoot('csv-export', { largeText: true });
  await button(page, 'Cancel').click();
  await button(page, 'Import CSV').click();
  await shoot('csv-choose', { largeText: true });
  await app.pick(button(page, 'Choose a file'), csvFile('skin.xlsx', 'PK\x03\x04'));
  await shoot('csv-refused', { largeText: true });
});

test('daylio', async ({ app, page, shoot }) => {
  await app.open('/import', { demo: 10 });
  const file = daylioExport(110, daysAgo(1)).replace(',awful,', ',blotchy and sore,');
  await app.pick(button(page, 'Choose a file'), csvFile('daylio_export_2027_01_21.csv', file));
  await shoot('csv-columns', { largeText: true });
  await button(page, 'Continue').click();
  await shoot('csv-moods', { largeText: true });
  await button(page, 'Continue').click();
  await button(page, 'Choose words for Stress').click();
  await settle(page);
  await page.getByRole('checkbox', { name: 'deadline' }).click();
  await shoot('csv-words');
  await button(page, 'Done').click();
  await shoot('csv-tags', { largeText: true });
  await button(page, 'Continue').click();
  await shoot('csv-preview', { largeText: true });
  await button(page, /^Import \d+ days$/).click();
  await expect(button(page, 'Undo import')).toBeVisible();
  await shoot('csv-done', { largeText: true });
});

test('spreadsheet', async ({ app, page, shoot }) => {
  await app.open('/import');
  await app.pick(
    button(page, 'Choose a file'),
    csvFile('Eczema diary.csv', Buffer.from(SPREADSHEET, 'latin1')),
  );
  await shoot('csv-date-order', { largeText: true });
  await page.getByRole('radio', { name: 'Day first' }).click();
  await button(page, 'Notes: Note').click();
  await shoot('csv-role', { largeText: true });
  await button(page, 'Close').click();
  await button(page, 'Continue').click();
  await page.getByRole('radio', { name: 'Calmer skin' }).click();
  await shoot('csv-scale', { largeText: true });
  await button(page, 'Continue').click();
  await shoot('csv-issues', { scrolls: 2 });
});

test('library photos', async ({ app, page, shoot }) => {
  const entries = [
    { date: '2027-01-10', score: 2 },
    { date: '2027-01-12', score: 4, photos: ['front'] },
  ];
  await app.open('/day/2027-01-12', { seed: { entries } });
  const uri = await page.locator('img[src^="data:image/jpeg"]:visible').first().getAttribute('src');
  const face = (time) => cameraFile(Buffer.from(uri.split(',')[1], 'base64'), time);

  await app.open('/');
  await app.pick(button(page, 'Choose from library'), csvFile('broken.jpg', 'x'));
  await shoot('library-unreadable');
  await app.pick(button(page, 'Choose a photo'), face('2027:01:18 08:00:00'));
  await button(page, 'Zoom in').click();
  await shoot('library-crop', { largeText: true });

  await app.open('/settings');
  await button(page, 'Add photos').click();
  await shoot('library-choose', { largeText: true });
  const times = ['04 08', '10 08', '10 21', '12 08', '15 08'].map(
    (time) => `2027:01:${time}:00:00`,
  );
  await app.pick(button(page, 'Choose photos'), [...times, null].map(face));
  await scoreTile(page.getByRole('group', { name: '4 Jan' }), 3).click();
  await shoot('library-place', { largeText: true, scrolls: 2 });
  await button(page, 'Back').click();
  await shoot('library-leave');
  await button(page, 'Stay here').click();
  const last = page.getByRole('group', { name: '15 Jan' });
  await button(last, 'Crop').click();
  await button(page, 'Zoom in').click();
  await page.getByRole('checkbox', { name: 'Previous photo' }).click();
  await shoot('library-overlay');
  await button(page, 'Use this crop').click();
  await scoreTile(last, 2).click();
  await page.getByRole('checkbox', { name: 'Replace it' }).click();
  for (const index of [3, 0]) await button(page, 'Leave this photo out').nth(index).click();
  await button(page, 'Add 4 photos').click();
  await expect(page.getByText('4 photos added')).toBeVisible();
  await shoot('library-added', { largeText: true });
});
