import type { Page } from '@playwright/test';
import type { Seed } from '@skin-diary/stand-ins/seed';
import { SCORES } from '@/domain/score';
import { daysAgo, expect, test } from '../support';
import { button } from '../support/steps';

const LONG_NAME =
  'Ultra-soothing overnight barrier repair balm with ceramides and oat, unperfumed.';

const seed: Seed = {
  products: [
    {
      name: 'Gentle foaming cleanser',
      brand: 'Fernway',
      category: 'cleanser',
      startDate: daysAgo(24),
      openedDate: daysAgo(64),
      paoMonths: 6,
      barcode: '2001234567893',
    },
    {
      name: 'Barrier cream',
      brand: 'Oat & Ash',
      category: 'moisturiser',
      startDate: daysAgo(175),
      openedDate: daysAgo(175),
      paoMonths: 6,
    },
    {
      name: LONG_NAME,
      brand: LONG_NAME,
      category: 'serum',
      startDate: daysAgo(40),
      openedDate: daysAgo(100),
      paoMonths: 3,
    },
    {
      name: 'Mineral SPF 50',
      brand: 'Fernway',
      category: 'sunscreen',
      startDate: daysAgo(200),
      openedDate: daysAgo(20),
      paoMonths: 12,
    },
    {
      name: 'Azelaic acid 15%',
      category: 'treatment',
      startDate: daysAgo(90),
      openedDate: daysAgo(90),
    },
    { name: 'Evening capsule', category: 'medication', startDate: daysAgo(0) },
    { name: 'Thermal water', category: 'other', startDate: daysAgo(300) },
    { name: 'Clay mask', category: 'treatment', startDate: daysAgo(220), endDate: daysAgo(150) },
  ],
  reminders: [
    { product: 'Gentle foaming cleanser', times: ['07:30', '21:00'] },
    { product: 'Azelaic acid 15%', times: ['21:00'], weekdays: [1, 3, 5] },
    { product: LONG_NAME, times: ['22:15'], enabled: false },
    { product: 'Clay mask', times: ['19:00'], weekdays: [7] },
  ],
  entries: [...'22121223-22332-3323344-34454433-4343324-33443234'].flatMap((digit, ago) =>
    SCORES.filter((score) => score === Number(digit)).map((score) => ({
      date: daysAgo(ago + 1),
      score,
      products: ago < 24 && ago % 7 ? ['Gentle foaming cleanser'] : [],
    })),
  ),
};

const controls = { permissions: { notifications: 'granted' } } as const;
const press = (page: Page, name: string | RegExp) => button(page, name).click();

test('the routine and its reminders', async ({ app, page, shoot }) => {
  await app.open('/routine', { seed, controls });
  await shoot('routine', { scrolls: 2, largeText: true });
  await press(page, 'Reminders');
  await shoot('reminders', { largeText: true });
  await press(page, /^Edit reminder for Gentle/);
  await shoot('reminder-editor', { largeText: true });
  await press(page, 'Delete reminder');
  await shoot('reminder-delete');
  await press(page, 'Cancel');
  await press(page, 'Close');
  await app.set({ permissions: { notifications: 'denied' } });
  await press(page, 'Add reminder');
  await shoot('reminder-new-denied');
  await app.open('/settings');
  await page.getByRole('switch', { name: 'Daily reminder to log' }).click();
  await page.getByRole('switch', { name: 'Show medication names' }).click();
  await shoot('reminder-settings', { scrolls: 0 });
});

test('an empty routine, a search and a full phone', async ({ app, page, shoot }) => {
  await app.open('/routine');
  await shoot('routine-empty', { largeText: true });
  await app.open('/reminders');
  await shoot('reminders-empty');
  const times = Array.from({ length: 11 }, (_, index) => `${10 + index}:00`);
  await app.open('/routine', {
    seed: {
      products: seed.products,
      reminders: [{ product: 'Thermal water', times, weekdays: [1, 2, 3, 4] }],
    },
  });
  await shoot('routine-unasked', { scrolls: 0 });
  await press(page, 'Search products');
  await page.getByRole('radio', { name: 'Expiring' }).click();
  await shoot('routine-search', { largeText: true });
  await page.getByRole('textbox').fill('soap');
  await shoot('routine-no-match');
  await press(page, 'Close search');
  await press(page, 'Reminders');
  await press(page, /^Edit reminder/);
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await shoot('reminder-no-room', { scrolls: 0, largeText: true });
});

test('adding a product', async ({ app, page, shoot }) => {
  await app.open('/routine', { seed, controls });
  await press(page, 'Add product');
  await shoot('add-type', { largeText: true });
  await page.getByRole('tab', { name: 'Scan' }).click();
  await shoot('add-scan');
  await app.scanBarcode('2009876543213');
  await shoot('add-new-barcode', { largeText: true });
  await press(page, 'Type the details');
  await press(page, 'Save product');
  await shoot('add-errors', { scrolls: 0 });
  await page.getByRole('tab', { name: 'Scan' }).click();
  await press(page, 'Scan again');
  await app.scanBarcode('2001234567893');
  await shoot('add-known-barcode');
});

test('a product in use', async ({ app, page, shoot }) => {
  await app.open('/routine', { seed, controls });
  await press(page, /^Gentle/);
  await shoot('product', { scrolls: 2, largeText: true });
  for (const [control, name] of [
    ['Edit', 'edit'],
    ['Open a new pack', 'new-pack'],
    ['Mark as stopped', 'stop'],
  ] as const) {
    await press(page, control);
    await shoot(`product-${name}`, { largeText: true });
    await press(page, 'Close');
  }
  await press(page, 'Delete product');
  await shoot('product-delete');
});

test('an expired, a stopped and a deleted product', async ({ app, page, shoot }) => {
  await app.open('/routine', { seed, controls });
  await press(page, /^Ultra/);
  await shoot('product-expired', { largeText: true });
  await press(page, 'Back');
  await press(page, /^Clay mask/);
  await shoot('product-stopped');
  await press(page, 'Start again');
  await shoot('product-start-again');
  await press(page, 'Start new course');
  await expect(page.getByRole('heading', { name: 'Courses' })).toBeVisible();
  await shoot('product-courses');
  await app.open('/product/gone');
  await shoot('product-deleted');
});
