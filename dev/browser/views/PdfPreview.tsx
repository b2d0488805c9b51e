import type * as PdfJs from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { PdfPreviewProps } from '@/ports/views';

const LIBRARY = '/_host/pdf.mjs';
const SCALE = 1.5;

async function drawPages(pdf: Uint8Array): Promise<HTMLCanvasElement[]> {
  const pdfJs: typeof PdfJs = await import(/* @metro-ignore */ LIBRARY);
  pdfJs.GlobalWorkerOptions.workerSrc = '/_host/pdf.worker.mjs';
  // pdf.js takes the buffer that it is given.
  const task = pdfJs.getDocument({ data: pdf.slice() });
  try {
    const opened = await task.promise;
    return await Array.fromAsync({ length: opened.numPages }, async (_, index) => {
      const page = await opened.getPage(index + 1);
      const viewport = page.getViewport({ scale: SCALE });
      const canvas = Object.assign(document.createElement('canvas'), {
        width: viewport.width,
        height: viewport.height,
        role: 'img',
        ariaLabel: `Page ${index + 1} of ${opened.numPages}`,
      });
      await page.render({ canvas, viewport }).promise;
      return canvas;
    });
  } finally {
    await task.destroy();
  }
}

export function PdfPreview({ pdf, onError }: PdfPreviewProps) {
  const holder = useRef<HTMLDivElement>(null);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    drawPages(pdf).then(
      (pages) => isCurrent && holder.current?.replaceChildren(...pages),
      () => isCurrent && fail(),
    );
    return () => void (isCurrent = false);
  }, [pdf]);

  return (
    <div
      ref={holder}
      className="device-pdf"
      role="document"
      aria-label="PDF preview"
      tabIndex={0}
    />
  );
}
