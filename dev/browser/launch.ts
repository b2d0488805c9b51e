import type { ControlPatch, Controls } from '@skin-diary/stand-ins';
import { sampleDiary } from '@skin-diary/stand-ins/sample';
import { seedDiary, type Seed } from '@skin-diary/stand-ins/seed';
import type { Device } from '@/ports/device';
import { putSettings } from '@/storage/queries/settings';
import { entries, periods, products } from '@/storage/schema';
import { eraseVault, openVault } from '@/storage/vault';
import type { Db } from '@/storage/database';
import { createBrowserDevice } from './device';
import { loadControls } from './device/controls';
import { claimStorage, storage } from './device/storage';
import { createHandle, watchConnections } from './handle';
import { createPhotographer } from './drawings/photographer';
import { showSplash } from './system/Splash';

export interface LaunchOptions {
  /** Fills an empty diary with this many days of sample data, ending yesterday. */
  demo?: number;
  plan?: 'free' | 'paid';
  /** Records to add. Seeding skips onboarding. */
  seed?: Seed;
  controls?: ControlPatch;
  /** Gives the last year's photos a camera's size and weight. */
  heavyPhotos?: boolean;
  /** Starts from an empty diary and the default controls. */
  erase?: boolean;
}

declare global {
  interface Window {
    /** Set by the phone frame or a test, to steer the next launch only. */
    takeLaunchOptions?(): Promise<LaunchOptions | undefined>;
  }
}

const MOST_DEMO_DAYS = 36_500;

/** Removes them from the address, where the app would take them for a screen's parameters. */
function takeQueryOptions(): LaunchOptions {
  const url = new URL(location.href);
  const demo = Number(url.searchParams.get('demo'));
  const plan = url.searchParams.get('plan') === 'paid' ? 'paid' : 'free';
  url.searchParams.delete('demo');
  url.searchParams.delete('plan');
  history.replaceState(history.state, '', url);
  if (!Number.isInteger(demo) || demo < 0 || demo > MOST_DEMO_DAYS) {
    throw new Error(`?demo takes a whole number of days, at most ${MOST_DEMO_DAYS}.`);
  }
  return { demo, plan };
}

async function isEmpty(db: Db) {
  const counts = await Promise.all([entries, products, periods].map((table) => db.$count(table)));
  return counts.every((count) => count === 0);
}

async function prepareDiary(device: Device, controls: Controls, options: LaunchOptions) {
  const { demo, plan, seed, heavyPhotos, erase } = options;
  if (!demo && !seed && !erase && plan !== 'paid') return;

  if (erase) await eraseVault(device, null);
  const diary = await openVault(device);
  const draw = createPhotographer({ heavyPhotos });
  try {
    const { subscription } = controls.get();
    if (plan === 'paid' && subscription) {
      // A subscriber's phone has the store's last answer at hand when the app opens.
      const { plan: productType, expiresAt } = subscription;
      const checkedAt = new Date().toISOString();
      const entitlement = { isPro: true, productType, expiresAt, checkedAt };
      await diary.write(['settings'], (db) => putSettings(db, { entitlement }));
    }
    if (demo && (await diary.read(isEmpty))) {
      showSplash('Filling the sample diary…');
      await seedDiary({ device, diary }, sampleDiary(demo), draw);
    }
    if (seed) await seedDiary({ device, diary }, seed, draw);
  } finally {
    await diary.close();
  }
}

async function start(): Promise<Device> {
  const steering = await (frameElement ? parent : window).takeLaunchOptions?.();
  const options = { ...takeQueryOptions(), ...steering };
  await claimStorage(() =>
    showSplash('Skin Diary is open in another tab', 'Close that tab and it will open here.'),
  );

  const controls = loadControls({ reset: options.erase });
  if (options.plan === 'paid') controls.startSubscription();
  controls.set(options.controls ?? {});

  const browserDevice = await createBrowserDevice(controls);
  const { sql, connections } = watchConnections(browserDevice.sql);
  const device = { ...browserDevice, sql };
  // Faults are for the app to meet, so the diary is prepared on the sound disk.
  await prepareDiary({ ...device, ...storage }, controls, options);
  window.skinDiary = createHandle({ device, controls, connections });
  frameElement?.dispatchEvent(new Event('launched'));
  return device;
}

let launched: Promise<Device> | undefined;

/** Builds the page's one device, and fills its diary as the launch options ask. */
export const launch = () => (launched ??= start());
