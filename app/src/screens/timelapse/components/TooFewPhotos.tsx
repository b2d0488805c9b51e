import type { DayRange } from '@/domain/day';
import type { Angle } from '@/domain/photos/photo';
import { FEWEST_FRAMES } from '@/domain/photos/timelapse';
import { MorePhotosNeeded } from '@/features/photo/MorePhotosNeeded';
import { usePhotoCounts, usePhotoEnds } from '@/stores/photo-days.store';

interface TooFewPhotosProps {
  found: number;
  angle: Angle;
  onWiden(range: DayRange): void;
}

/** Offers the whole diary when that holds enough photos. */
export function TooFewPhotos({ found, angle, onWiden }: TooFewPhotosProps) {
  const total = usePhotoCounts().data?.[angle] ?? 0;
  const ends = usePhotoEnds(angle).data;
  return (
    <MorePhotosNeeded
      have={found}
      needed={FEWEST_FRAMES}
      text={`A timelapse needs at least ${FEWEST_FRAMES} photos from the ${angle}. This period has ${found || 'none'}.`}
      action={
        ends && total >= FEWEST_FRAMES
          ? {
              label: `Use all ${total} photos`,
              onPress: () => onWiden({ from: ends.first.date, to: ends.latest.date }),
            }
          : undefined
      }
    />
  );
}
