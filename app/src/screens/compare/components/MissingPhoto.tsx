import { Notice } from '@/components/Notice';
import { daysBetween, type Day } from '@/domain/day';
import { counted } from '@/domain/format';
import { otherSide, type Comparison, type Side } from '@/domain/photos/comparison';
import { useNearestPhotoDay } from '@/stores/comparison.store';
import { useFormat } from '@/stores/context';

interface MissingPhotoProps {
  comparison: Comparison;
  side: Side;
  onChoose(date: Day): void;
}

/** Says why a side is empty, and offers the nearest day that would fill it. */
export function MissingPhoto({ comparison, side, onChoose }: MissingPhotoProps) {
  const format = useFormat();
  const { angle } = comparison;
  const { date } = comparison[side];
  const except = comparison[otherSide(side)].date;
  const nearest = useNearestPhotoDay({ angle, date, except }).data;
  if (!nearest) return null;

  const distance = counted(Math.abs(daysBetween(date, nearest)), 'day');
  return (
    <Notice
      title={`No ${angle} photo on ${format.day(date)}`}
      text={`There is one from ${distance} ${nearest < date ? 'earlier' : 'later'}.`}
      action={{ label: `Use ${format.day(nearest)}`, onPress: () => onChoose(nearest) }}
    />
  );
}
