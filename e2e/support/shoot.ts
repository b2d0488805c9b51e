import type { Browser, Page } from '@playwright/test';
import { join } from 'node:path';
import { ROOT } from '../../dev/browser/host/export';
import type { TestApp } from './app';
import { expectAccessible } from './axe';
import { settle } from './settle';

const FOLDER = join(ROOT, 'screenshots');

interface ShootOptions {
  /** Adds a picture at 200% text. */
  largeText?: boolean;
  /** How many further screenfuls of a scrolling screen to picture. */
  scrolls?: number;
}

interface Picture {
  caption: string;
  width: number;
  png: Buffer;
}

/** What a swipe up from the lower middle of the screen would scroll. */
const findScroller = (page: Page) =>
  page.evaluateHandle(() => {
    let element = document.elementFromPoint(innerWidth / 2, innerHeight * 0.65);
    while (element) {
      const overflows = element.scrollHeight > element.clientHeight + 24;
      if (overflows && /auto|scroll/.test(getComputedStyle(element).overflowY)) return element;
      element = element.parentElement;
    }
    return document.createElement('div');
  });

async function writeSheet(browser: Browser, name: string, pictures: Picture[]) {
  const figures = pictures.map(
    ({ caption, width, png }) =>
      `<div>${caption}<br><img width="${width}" src="data:image/png;base64,${png.toString('base64')}"></div>`,
  );
  const page = await browser.newPage({ deviceScaleFactor: 1 });
  await page.setContent(
    `<body style="display: flex; gap: 10px; width: max-content; margin: 0; padding: 4px 10px;
      background: #7d8683; color: white; font: 13px/20px sans-serif">${figures.join('')}</body>`,
  );
  await page.screenshot({ path: join(FOLDER, 'sheets', `${name}.png`), fullPage: true });
  await page.close();
}

/** `shoot` pictures the screen in both themes and three sizes, and checks it with axe. */
export function createShooter({ page, setScreen }: TestApp, browser: Browser) {
  const setTextSize = (size: string) =>
    page.evaluate((value) => void (document.documentElement.style.fontSize = value), size);

  return async function shoot(name: string, { largeText = false, scrolls = 1 }: ShootOptions = {}) {
    const pictures: Picture[] = [];
    async function take(variant: string) {
      await settle(page);
      const width = page.viewportSize()?.width ?? 0;
      const caption = `${name}-${variant}-${width}`;
      pictures.push({
        caption,
        width,
        png: await page.screenshot({ path: join(FOLDER, `${caption}.png`) }),
      });
    }

    await page.mouse.move(0, 0);
    await setScreen(390);
    await page.emulateMedia({ colorScheme: 'light' });
    await expectAccessible(page, `${name}, light`);
    await take('light');

    const scroller = await findScroller(page);
    const top = await scroller.evaluate((element) => element.scrollTop);
    for (let screenful = 1; screenful <= scrolls; screenful++) {
      const moved = await scroller.evaluate((element) => {
        const from = element.scrollTop;
        element.scrollTop += element.clientHeight - 40;
        return element.scrollTop - from;
      });
      if (moved > 0) await take(`scrolled${screenful}`);
    }
    await scroller.evaluate((element, value) => void (element.scrollTop = value), top);

    await page.emulateMedia({ colorScheme: 'dark' });
    await expectAccessible(page, `${name}, dark`);
    await take('dark');
    await setScreen(320);
    await take('dark');
    await page.emulateMedia({ colorScheme: 'light' });
    await take('light');
    await setScreen(430);
    await take('light');
    await setScreen(390);
    if (largeText) {
      await setTextSize('200%');
      await take('large-text');
      await setTextSize('');
    }
    await writeSheet(browser, name, pictures);
  };
}
