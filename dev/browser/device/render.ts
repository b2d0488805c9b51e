import { domToCanvas } from 'modern-screenshot';
import type { Render } from '@/ports/render';
import { bytesOf, paint } from './canvas';

export const render: Render = {
  async viewToPng(view, pixels) {
    if (!(view instanceof HTMLElement)) throw new Error('The view is not mounted');
    const drawn = await domToCanvas(view, {
      width: view.offsetWidth,
      height: view.offsetHeight,
      scale: pixels.width / view.offsetWidth,
    });
    return bytesOf(paint(pixels, (pen) => pen.drawImage(drawn, 0, 0, pixels.width, pixels.height)));
  },
  async htmlToPdf(html, page) {
    const response = await fetch('/_host/pdf', {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ html, page }),
    });
    if (!response.ok) throw new Error(await response.text());
    return response.bytes();
  },
};
