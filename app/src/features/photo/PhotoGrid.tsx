import { Pressable, View } from 'react-native';
import { Loaded } from '@/components/Loaded';
import { ScoreBadge } from '@/components/ScoreBadge';
import { Text } from '@/components/Text';
import type { Day } from '@/domain/day';
import { ANGLE_NAMES, type Angle, type DatedPhoto } from '@/domain/photos/photo';
import { useFormat } from '@/stores/context';
import { usePhotos } from '@/stores/photo-days.store';
import { SealedPhoto } from './SealedPhoto';

interface PhotoGridProps {
  /** "YYYY-MM". */
  month: string;
  angle: Angle;
  selected?: Day;
  isDisabled?(date: Day): boolean;
  onPick(photo: DatedPhoto): void;
}

/** One month's photos of an angle, each with its date and score. */
export function PhotoGrid({ month, angle, selected, isDisabled, onPick }: PhotoGridProps) {
  const format = useFormat();
  const query = usePhotos({ from: `${month}-01`, to: `${month}-31` }, angle);
  return (
    <Loaded query={query}>
      {(photos) => (
        <View role="radiogroup" aria-label="Days with a photo" className="-m-1 flex-row flex-wrap">
          {photos.map((photo) => {
            const { id, date, score, filePath } = photo;
            const checked = date === selected;
            const disabled = isDisabled?.(date);
            return (
              <Pressable
                key={id}
                role="radio"
                aria-label={`${format.day(date, 'spoken')}, score ${score}`}
                aria-checked={checked}
                testID={`photo-${date}`}
                disabled={disabled}
                onPress={() => onPick(photo)}
                className={`w-1/4 gap-1 p-1 pb-2 active:opacity-70 ${disabled ? 'opacity-30' : ''}`}
              >
                <View aria-hidden>
                  <SealedPhoto
                    filePath={filePath}
                    size="thumbnail"
                    label={`${ANGLE_NAMES[angle]} photo`}
                    className="w-full"
                  />
                  {checked && (
                    <View className="absolute inset-0 rounded-2xl border-4 border-accent" />
                  )}
                  <View className="absolute right-1.5 bottom-1.5">
                    <ScoreBadge score={score} size={22} />
                  </View>
                </View>
                <Text
                  variant="caption"
                  className={`text-center ${checked ? 'font-bold text-accent' : 'font-medium'}`}
                >
                  {format.day(date, 'short')}
                </Text>
              </Pressable>
            );
          })}
        </View>
      )}
    </Loaded>
  );
}
