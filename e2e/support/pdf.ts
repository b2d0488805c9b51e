import { expect, type Page } from '@playwright/test';
import type * as PdfJs from 'pdfjs-dist';
import type { TestApp } from './app';
import { button } from './steps';

/** Printing takes a Chromium tab of its own, which is slow on a busy machine. */
export const pdfReady = (page: Page) =>
  expect(button(page, 'Share PDF')).toBeEnabled({ timeout: 30_000 });

/** Opens the file with pdf.js. `scale` also draws each page as a PNG data URI. */
function readPdf(page: Page, file: Buffer, scale = 0) {
  const input = { base64: file.toString('base64'), library: '/_host/pdf.mjs', scale };
  return page.evaluate(async ({ base64, library, scale }) => {
    const pdfJs: typeof PdfJs = await import(library);
    pdfJs.GlobalWorkerOptions.workerSrc = '/_host/pdf.worker.mjs';
    const opened = await pdfJs.getDocument({ data: Uint8Array.fromBase64(base64) }).promise;

    return Array.fromAsync({ length: opened.numPages }, async (_, index) => {
      const sheet = await opened.getPage(index + 1);
      const runs = (await sheet.getTextContent({ disableNormalization: true })).items.filter(
        (item) => 'str' in item,
      );
      const { fnArray } = await sheet.getOperatorList();
      const viewport = sheet.getViewport({ scale });
      const canvas = Object.assign(document.createElement('canvas'), {
        width: viewport.width,
        height: viewport.height,
      });
      if (scale > 0) await sheet.render({ canvas, viewport }).promise;
      return {
        size: sheet.view.slice(2),
        text: runs
          .map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str))
          .join('')
          .replace(/\s+/g, ' '),
        /** Where the text that reaches furthest ends, in points. */
        rightEdge: Math.max(
          ...runs
            .filter(({ str }) => str.trim())
            .map(({ transform, width }) => transform[4] + width),
        ),
        images: fnArray.filter((step) => step === pdfJs.OPS.paintImageXObject).length,
        links: (await sheet.getAnnotations()).length,
        png: canvas.toDataURL(),
      };
    });
  }, input);
}

/** Shares the PDF that the screen shows, and reads it back. */
export async function sharedPdf({ page, share }: TestApp, scale?: number) {
  await pdfReady(page);
  const file = await share(button(page, 'Share PDF'));
  const pages = await readPdf(page, file.buffer, scale);
  return { ...file, pages, text: pages.map(({ text }) => text).join(' ') };
}
