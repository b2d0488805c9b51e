import { useState } from 'react';
import type { Day } from '@/domain/day';
import { obstacleOf, placementsOf, preferring, type Placement } from '@/domain/photos/library';
import type { Score } from '@/domain/score';
import type { LibraryPicture } from '@/ports/images';
import { useToday } from '@/stores/clock';
import { useDayStates, usePlacePhoto } from '@/stores/history.store';

export type Placements = ReturnType<typeof usePlacements>;
export type PlacementRow = Placements['rows'][number];

/** The picked photos that aren't in the diary yet, and what each still needs. */
export function usePlacements() {
  const today = useToday();
  const place = usePlacePhoto();
  const [all, setAll] = useState<Placement[]>([]);
  const [added, setAdded] = useState<Placement[]>([]);
  const [progress, setProgress] = useState<number | null>(null);
  const days = useDayStates([...new Set(all.flatMap(({ date }) => date ?? []))], progress === null);

  const rows = all.map((placement) => {
    const day = placement.date ? days.data?.[placement.date] : undefined;
    return { placement, day, obstacle: obstacleOf(placement, all, day) };
  });
  const ready = rows.flatMap(({ placement, obstacle }) => (obstacle ? [] : placement));
  const update = (changesFor: (one: Placement) => Partial<Placement> | false) =>
    setAll((current) => current.map((one) => ({ ...one, ...changesFor(one) })));
  const remove = ({ picture }: Placement) =>
    setAll((current) => current.filter((one) => one.picture !== picture));

  return {
    days,
    rows,
    added,
    progress,
    readyCount: ready.length,
    error: place.error,
    remove,
    start(pictures: readonly LibraryPicture[]) {
      place.reset();
      setAdded([]);
      setAll(placementsOf(pictures, today));
    },
    change: ({ picture }: Placement, changes: Partial<Placement>) =>
      update((one) => one.picture === picture && changes),
    /** Answers given for another day or angle don't move along. */
    move({ picture, ...from }: Placement, to: Partial<Pick<Placement, 'date' | 'angle'>>) {
      const score = all.find(({ date }) => date === (to.date ?? from.date))?.score ?? null;
      update(
        (one) => one.picture === picture && { ...to, score, replaces: false, preferred: false },
      );
    },
    score: (date: Day, score: Score) => update((one) => one.date === date && { score }),
    prefer: (chosen: Placement) => setAll((current) => preferring(chosen, current)),
    /** Stops at the first failure. That photo and the later ones stay in the list. */
    async addReady() {
      for (const [index, placement] of ready.entries()) {
        setProgress(index / ready.length);
        if (
          !(await place.mutateAsync(placement).then(
            () => true,
            () => false,
          ))
        )
          break;
        remove(placement);
        setAdded((earlier) => [...earlier, placement]);
      }
      setProgress(null);
    },
  };
}
