import type { Page } from '@playwright/test';
import { setTimeout as sleep } from 'node:timers/promises';

const QUIET_MS = 120;
const MOST_LOOKS = 15;

/** The page's markup, or `null` while a picture, font or transition is on its way. */
function look() {
  const isBusy =
    document.fonts.status === 'loading' ||
    [...document.images].some((image) => !image.complete && image.loading !== 'lazy') ||
    document
      .getAnimations()
      .some(
        ({ playState, effect }) =>
          playState === 'running' && effect?.getTiming().iterations !== Infinity,
      );
  return isBusy ? null : document.body.innerHTML;
}

/** Waits for the screen to stop changing. It gives up on one that never does, such as a spinner. */
export async function settle(page: Page) {
  let before = await page.evaluate(look);
  for (let count = 0; count < MOST_LOOKS; count++) {
    await sleep(QUIET_MS);
    const now = await page.evaluate(look);
    if (now !== null && now === before) return;
    before = now;
  }
}
