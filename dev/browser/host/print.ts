import type { Browser } from '@playwright/test';
import { installedChromium } from './chromium';
import { lendFonts } from './print-fonts';

export interface PrintJob {
  html: string;
  /** In points. */
  page: { width: number; height: number };
}

const inches = (points: number) => `${points / 72}in`;

/** Prints with no scripts and no network, in a Chromium of its own unless it is lent one. */
export async function printPdf({ html, page }: PrintJob, lent?: Browser) {
  const { chromium } = await import('@playwright/test');
  const browser = lent ?? (await chromium.launch(installedChromium()));
  const tab = await browser.newPage({ javaScriptEnabled: false, offline: true, bypassCSP: true });
  try {
    await tab.setContent(html + (await lendFonts(tab)));
    const size = { width: inches(page.width), height: inches(page.height) };
    return new Uint8Array(await tab.pdf({ ...size, printBackground: true }));
  } finally {
    await (lent ? tab : browser).close();
  }
}
