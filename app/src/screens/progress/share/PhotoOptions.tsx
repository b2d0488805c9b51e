import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { ListSection, SwitchRow } from '@/components/List';
import type { Day } from '@/domain/day';
import { PhotoDaySheet } from '@/features/photo/PhotoDay.sheet';
import { useFormat } from '@/stores/context';
import { usePhotoEnds } from '@/stores/photo-days.store';
import { SIDES, type CardPhotos } from './useCardPhotos';

export function PhotoOptions({ photos }: { photos: CardPhotos }) {
  const { pair, toggle, picking, setPicking, pick } = photos;
  const format = useFormat();
  const { data: ends, isPending } = usePhotoEnds('front');
  const hasTwo = ends != null && ends.first.id !== ends.latest.id;

  /** "Before" must be the earlier day, and each side must leave a day for the other. */
  const isOutOfOrder = (date: Day) =>
    hasTwo &&
    (picking === 'Before'
      ? date >= (pair?.After ?? ends.latest).date
      : date <= (pair?.Before ?? ends.first).date);

  return (
    <>
      <ListSection footnote="Notes, products and cycle data are never on the card.">
        <SwitchRow
          title="Add before/after photo"
          description={hasTwo || isPending ? undefined : 'Needs front photos from two days'}
          disabled={!hasTwo}
          value={pair !== null}
          onChange={toggle}
        />
        {pair && (
          <View className="flex-row flex-wrap gap-2 px-4 pb-4">
            {SIDES.map((side) => (
              <Chip
                key={side}
                role="button"
                label={
                  pair[side]
                    ? `${side}: ${format.day(pair[side].date, 'short')}`
                    : `Choose ${side.toLowerCase()}`
                }
                selected={!pair[side]}
                className="grow"
                onPress={() => setPicking(side)}
              />
            ))}
          </View>
        )}
      </ListSection>
      {picking && (
        <PhotoDaySheet
          title={`${picking} photo`}
          angle="front"
          selected={pair?.[picking]?.date}
          startAt={picking === 'Before' ? 'first' : 'latest'}
          isDisabled={isOutOfOrder}
          onClose={() => setPicking(null)}
          onPick={(photo) => pick(picking, photo)}
        />
      )}
    </>
  );
}
