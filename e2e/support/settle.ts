import type { Page } from '@playwright/test';

const QUIET_MS = 120;
const MOST_LOOKS = 15;

/** Whether the markup is as at the last look, with no picture, font or transition on its way. */
function isStill(watch: { markup: string | null; looksLeft: number }) {
  const isBusy =
    document.fonts.status === 'loading' ||
    [...document.images].some((image) => !image.complete && image.loading !== 'lazy') ||
    document
      .getAnimations()
      .some(
        ({ playState, effect }) =>
          playState === 'running' && effect?.getTiming().iterations !== Infinity,
      );
  const before = watch.markup;
  watch.markup = isBusy ? null : document.body.innerHTML;
  return (!isBusy && watch.markup === before) || watch.looksLeft-- === 0;
}

/**
 * Waits for the screen to stop changing. It gives up on one that never does, such as a spinner. The
 * page itself times the looks, so one that is starved of the processor doesn't pass for still.
 */
export async function settle(page: Page) {
  const watch = { markup: null, looksLeft: MOST_LOOKS };
  await page.waitForFunction(isStill, watch, { polling: QUIET_MS, timeout: 0 });
}
