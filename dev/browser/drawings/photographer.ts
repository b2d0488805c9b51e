import type { DrawPhoto } from '@skin-diary/stand-ins/seed';
import { dayOf, daysBetween } from '@/domain/day';
import { bytesOf } from '../device/canvas';
import { portrait, POSES } from './portrait';

const THUMBNAIL = { width: 300, height: 400 };
const LIGHT = { width: 750, height: 1000 };
const HEAVY = { width: 1536, height: 2048, grainy: true };

/** Draws each look once, so that ten years of photos cost a few dozen drawings. */
export function createPhotographer({ heavyPhotos = false }): DrawPhoto {
  const today = dayOf(new Date());
  const drawn = new Map<string, Awaited<ReturnType<DrawPhoto>>>();

  return async ({ date, angle, score }) => {
    const age = Math.abs(daysBetween(date, today));
    const film = heavyPhotos && age <= 365 ? HEAVY : LIGHT;
    const look = { angle, score, pose: (age + 1) % POSES.length };
    const key = JSON.stringify([look, film]);
    const photo = drawn.get(key) ?? {
      width: film.width,
      height: film.height,
      full: bytesOf(portrait(look, film)),
      thumbnail: bytesOf(portrait(look, THUMBNAIL)),
    };
    drawn.set(key, photo);
    return photo;
  };
}
