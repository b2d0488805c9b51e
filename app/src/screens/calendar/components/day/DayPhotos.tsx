import { useNavigation } from '@react-navigation/native';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Follows } from '@/components/Deferred';
import { Text } from '@/components/Text';
import type { Day } from '@/domain/day';
import { ANGLE_NAMES, type Photo, type PhotoSize } from '@/domain/photos/photo';
import { SealedPhoto } from '@/features/photo/SealedPhoto';

/** Leaves the score in view under a single photo. */
const MOST_OF_SCREEN = 0.53;

interface DayPhotosProps {
  date: Day;
  photos: Photo[];
}

/** One photo fills the width and two share it. Of three, the sides stack beside the front. */
export const DayPhotos = memo(function DayPhotos({ date, photos }: DayPhotosProps) {
  const [lead, ...others] = photos;
  if (!lead) return null;
  const stacked = others.length > 1;

  return (
    <View className="flex-row gap-1 overflow-hidden rounded-3xl">
      <View className={stacked ? 'flex-2' : 'flex-1'}>
        <PhotoTile date={date} photo={lead} size="full" />
      </View>
      {others.length > 0 && (
        <View className="flex-1 gap-1">
          <Follows>
            {others.map((photo) => (
              <PhotoTile
                key={photo.angle}
                date={date}
                photo={photo}
                size={stacked ? 'thumbnail' : 'full'}
              />
            ))}
          </Follows>
        </View>
      )}
    </View>
  );
});

interface PhotoTileProps {
  date: Day;
  photo: Photo;
  size: PhotoSize;
}

function PhotoTile({ date, photo, size }: PhotoTileProps) {
  const navigation = useNavigation();
  const { angle, filePath } = photo;
  const maxHeight = useSafeAreaFrame().height * MOST_OF_SCREEN;
  return (
    <Pressable
      role="button"
      aria-label={`Open the ${angle} photo`}
      onPress={() => navigation.navigate('Photo', { date, angle })}
      className="grow active:opacity-80"
    >
      {size === 'full' && <View className="aspect-3/4 w-full" style={{ maxHeight }} />}
      <SealedPhoto
        key={filePath}
        filePath={filePath}
        size={size}
        label={`${ANGLE_NAMES[angle]} photo`}
        className="pointer-events-none absolute inset-0 aspect-auto rounded-none"
      />
      <Follows>
        <View className="absolute top-2 left-2 flex-row items-center gap-1.5 rounded-full bg-black/65 px-2 py-0.5">
          {size === 'full' && <Maximize2 aria-hidden size={11} color="white" />}
          <Text
            maxFontSizeMultiplier={1.3}
            className="font-semibold text-[12px] leading-[16px] text-white"
          >
            {ANGLE_NAMES[angle]}
          </Text>
        </View>
      </Follows>
    </Pressable>
  );
}
