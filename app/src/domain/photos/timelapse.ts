import { daysBetween, type Day } from '../day';
import { clamp } from '../numbers';
import type { PhotoSize } from './photo';

export const FEWEST_FRAMES = 3;
export const FRAME_MS = 250;
const FRAMES_AHEAD = 3;

/** A photo that is in memory, or on its way there. */
export interface Frame {
  index: number;
  size: PhotoSize;
  ready: boolean;
  /** New each time the photo is asked for, so that its view loads it and reports it again. */
  key: string;
}

export interface Playback {
  count: number;
  /** How many events there have been. */
  turn: number;
  mode: 'paused' | 'playing' | 'scrubbing';
  /** The photo that is wanted. */
  position: number;
  /** Stays in view until the wanted photo is ready, so that the picture never blinks. */
  shown: Frame | null;
  /** All that is held decrypted, `shown` included. */
  frames: Frame[];
}

export type PlaybackEvent =
  | { type: 'play' | 'pause' | 'tick' }
  | { type: 'step'; by: number }
  | { type: 'scrub'; to: number }
  /** The photo has loaded, or has failed and shows why. */
  | { type: 'ready'; index: number; size: PhotoSize };

/** The frame to show next, then those to have ready. */
function wanted({ count, turn, mode, position, frames }: Playback): Frame[] {
  const frame = (index: number, size: PhotoSize) =>
    frames.find((held) => held.index === index && held.size === size) ?? {
      index,
      size,
      ready: false,
      key: `${turn} ${index}`,
    };
  if (mode === 'scrubbing') {
    // One thumbnail is read at a time, so that a quick finger leaves no queue behind it.
    const underWay = frames.find(({ size, ready }) => size === 'thumbnail' && !ready);
    const full = frame(position, 'full');
    return [full.ready ? full : (underWay ?? frame(position, 'thumbnail'))];
  }
  const length = Math.min(1 + FRAMES_AHEAD, count - position);
  return Array.from({ length }, (_, ahead) => frame(position + ahead, 'full'));
}

function settled(state: Playback): Playback {
  const frames = wanted(state);
  const shown = frames[0]?.ready ? frames[0] : state.shown;
  return {
    ...state,
    shown,
    frames: shown && !frames.includes(shown) ? [shown, ...frames] : frames,
  };
}

export function startPlayback(count: number): Playback {
  return settled({ count, turn: 0, mode: 'paused', position: 0, shown: null, frames: [] });
}

function changeOf(state: Playback, event: PlaybackEvent): Partial<Playback> {
  const { mode, position, shown } = state;
  const last = state.count - 1;
  switch (event.type) {
    case 'play':
      return { mode: 'playing', position: position === last ? 0 : position };
    case 'pause':
      return { mode: 'paused' };
    case 'tick':
      if (mode !== 'playing' || shown?.index !== position) return {};
      return position === last ? { mode: 'paused' } : { position: position + 1 };
    case 'step':
      return { mode: 'paused', position: clamp(position + event.by, 0, last) };
    case 'scrub':
      return { mode: 'scrubbing', position: event.to };
    case 'ready': {
      const awaited = state.frames.find(
        ({ index, size, ready }) => !ready && index === event.index && size === event.size,
      );
      if (!awaited) return {};
      const arrived = { ...awaited, ready: true };
      const frames = state.frames.map((frame) => (frame === awaited ? arrived : frame));
      return { frames, shown: mode === 'scrubbing' ? arrived : shown };
    }
  }
}

export function advance(state: Playback, event: PlaybackEvent): Playback {
  return settled({ ...state, ...changeOf(state, event), turn: state.turn + 1 });
}

const CATCH_UP_MS = 100;

/**
 * When the frame that appeared at `now` gives way. It counts from when that frame was `due`, so the
 * time that drawing takes doesn't add up. After a pause or a stall it counts from now.
 */
export function nextDue(due: number, now: number): number {
  return (Math.abs(now - due) <= CATCH_UP_MS ? due : now) + FRAME_MS;
}

/** The index of the photo closest to `day`. */
export function nearestIndex(photos: readonly { date: Day }[], day: Day): number {
  const index = photos.findIndex(({ date }) => date >= day);
  const [before, after] = [photos[index - 1], photos[index]];
  if (!after) return photos.length - 1;
  return before && daysBetween(before.date, day) < daysBetween(day, after.date) ? index - 1 : index;
}
