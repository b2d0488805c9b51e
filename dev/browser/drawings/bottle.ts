import type { Size } from '@/ports/images';
import { fill, paint, type Pen } from '../device/canvas';

const LABEL = [
  ['600 11px', 'SAMPLE BRAND', 196],
  ['700 19px', 'Sample', 230],
  ['700 19px', 'Gentle', 252],
  ['700 19px', 'Cleanser', 274],
  ['10px', '200 ml · 12M', 304],
] as const;

/** A JPEG data URI of the product whose label the fake server reads. */
export function bottle(size: Size): string {
  const draw = (pen: Pen) => {
    pen.scale(size.width / 300, size.height / 400);
    fill(pen, 'M0 0h300v400H0Z', '#e6ece8');
    fill(pen, 'M0 325h300v75H0Z', '#cfd8d3');
    fill(pen, 'M104 58q6-12 22-12h42v16h-11v22h15v34h-44V84h15V62Z', '#34403c');
    fill(pen, 'M82 156q0-42 42-42h52q42 0 42 42v180q0 20-20 20h-96q-20 0-20-20Z', '#7fb5a8');
    fill(pen, 'M92 172h116v148H92Z', '#fbfaf6');
    Object.assign(pen, { fillStyle: '#10231f', textAlign: 'center' });
    for (const [font, text, y] of LABEL) {
      pen.font = `${font} sans-serif`;
      pen.fillText(text, 150, y, 104);
    }
  };
  return paint(size, draw, 0.85);
}
