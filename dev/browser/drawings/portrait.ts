import { createRandom } from '@skin-diary/stand-ins/sample/random';
import type { Angle } from '@/domain/photos/photo';
import type { Score } from '@/domain/score';
import type { Size } from '@/ports/images';
import { fill, paint, type Pen } from '../device/canvas';
import { FACING, TURNED, type Figure } from './shapes';

/** No one holds a phone the same way twice. */
export const POSES = [
  { x: 0, y: 0, tilt: 0, wall: '#dfe7e2' },
  { x: 3, y: -2, tilt: 0.014, wall: '#e3e7df' },
  { x: -3, y: 2, tilt: -0.012, wall: '#dbe5e4' },
] as const;

export interface Look {
  angle: Angle;
  score: Score;
  /** An index into `POSES`. */
  pose: number;
}

const SKIN = '#e6b896';
const SHADE = '#d6a07c';
const HAIR = '#3d2b25';
const MARKS_PER_ZONE: Record<Score, number> = { 1: 0.3, 2: 1.5, 3: 4, 4: 7, 5: 11 };

function glow(pen: Pen, x: number, y: number, radius: number, rgb: string, strength: number) {
  const gradient = pen.createRadialGradient(x, y, radius / 5, x, y, radius);
  gradient.addColorStop(0, `rgb(${rgb} / ${strength})`);
  gradient.addColorStop(1, `rgb(${rgb} / 0)`);
  pen.fillStyle = gradient;
  pen.fillRect(x - radius, y - radius, 2 * radius, 2 * radius);
}

function stroke(pen: Pen, path: string, colour: string, width: number) {
  Object.assign(pen, { strokeStyle: colour, lineWidth: width, lineCap: 'round' });
  pen.stroke(new Path2D(path));
}

/** A higher score adds to the marks of a lower one, so that a series shows them come and go. */
function drawSkin(pen: Pen, { face, zones }: Figure, { angle, score }: Look) {
  fill(pen, face, SKIN);
  pen.save();
  pen.clip(new Path2D(face));
  glow(pen, 128, 160, 110, '255 232 210', 0.4);
  zones.forEach(([x, y, across, down], zone) => {
    const isCheek = zone < 2;
    glow(pen, x, y, across * 1.9, '212 84 76', (isCheek ? 0.095 : 0.05) * score);
    const random = createRandom(10 * zone + angle.charCodeAt(0));
    const count = MARKS_PER_ZONE[score] * (isCheek ? 1 : 0.55) + (zone === 0 ? 0.7 : 0);
    for (let mark = 1; mark <= count; mark++) {
      const [turn, reach] = [2.4 * mark + random(), Math.sqrt(0.08 + random())];
      const [left, top] = [x + Math.cos(turn) * reach * across, y + Math.sin(turn) * reach * down];
      const size = 1 + random() + score / 5;
      glow(pen, left, top, size * 2.6, '204 78 70', 0.35);
      glow(pen, left, top, size, '176 58 56', 0.35 + score / 10);
    }
  });
  pen.restore();
}

function drawFigure(pen: Pen, figure: Figure, look: Look) {
  const underChin = pen.createLinearGradient(0, 280, 0, 345);
  underChin.addColorStop(0, '#c9916e');
  underChin.addColorStop(1, SKIN);

  fill(pen, figure.hairBehind, HAIR);
  fill(pen, figure.neck, underChin);
  fill(pen, figure.shirt, '#56757a');
  fill(pen, figure.ears, SHADE);
  drawSkin(pen, figure, look);
  stroke(pen, figure.earFolds, '#b97f5e', 1.8);
  fill(pen, figure.hair, HAIR);
  stroke(pen, figure.strands, '#57403780', 2);
  stroke(pen, figure.brows, '#4c362d', 4);
  stroke(pen, figure.eyes, HAIR, 2.6);
  stroke(pen, figure.nose, '#bf8663', 2.2);
  fill(pen, figure.lips, '#c47c70');
  stroke(pen, figure.mouth, '#9c564f', 1.5);
}

/** A sensor's noise, which is most of a real photo's weight. */
function addGrain(pen: Pen, { width, height }: Size) {
  const random = createRandom(1);
  const noise = Int8Array.from({ length: 10_007 }, () => 14 * random() - 7);
  const image = pen.getImageData(0, 0, width, height);
  const { data } = image;
  for (let index = 0; index < data.length; index++) {
    if (index % 4 < 3) data[index] = (data[index] ?? 0) + (noise[(index >> 2) % noise.length] ?? 0);
  }
  pen.putImageData(image, 0, 0);
}

/** A JPEG data URI of a drawn face, of no real person, whose marks follow the score. */
export function portrait(look: Look, film: Size & { grainy?: boolean }): string {
  const pose = POSES[look.pose] ?? POSES[0];
  const draw = (pen: Pen) => {
    pen.scale(film.width / 300, film.height / 400);
    fill(pen, 'M0 0h300v400H0Z', pose.wall);
    glow(pen, 40, 60, 260, '255 252 244', 0.7);
    pen.translate(150 + pose.x, 204 + pose.y);
    pen.rotate(pose.tilt);
    pen.scale(look.angle === 'right' ? -1.04 : 1.04, 1.04);
    pen.translate(-150, -196);
    drawFigure(pen, look.angle === 'front' ? FACING : TURNED, look);
    if (film.grainy) addGrain(pen, film);
  };
  return paint(film, draw, 0.85);
}
