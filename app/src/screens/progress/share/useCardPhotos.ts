import { useState } from 'react';
import { SIDE_NAMES } from '@/domain/photos/comparison';
import type { DatedPhoto } from '@/domain/photos/photo';

export const SIDES = Object.values(SIDE_NAMES);
export type Side = (typeof SIDES)[number];
export type CardPhotos = ReturnType<typeof useCardPhotos>;

/** Kept nowhere but here, so that each visit to the editor starts without photos. */
export function useCardPhotos() {
  const [pair, setPair] = useState<Partial<Record<Side, DatedPhoto>> | null>(null);
  const [shown, setShown] = useState<Partial<Record<Side, string>>>({});
  const [picking, setPicking] = useState<Side | null>(null);

  return {
    /** `null` while photos are switched off. */
    pair,
    /** A card captured before its photos are drawn would have holes. */
    ready: pair === null || SIDES.every((side) => pair[side] && pair[side].id === shown[side]),
    toggle(on: boolean) {
      setPair(on ? {} : null);
      setShown({});
    },
    /** The side whose picker is open. */
    picking,
    setPicking,
    pick(side: Side, photo: DatedPhoto) {
      setPair({ ...pair, [side]: photo });
      setPicking(null);
    },
    onShown: (side: Side, id: string) => setShown((before) => ({ ...before, [side]: id })),
  };
}
