import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import type { Day } from '@/domain/day';
import { ANGLE_NAMES, ANGLES, type Angle, type Shot } from '@/domain/photos/photo';
import { SealedPhoto } from '@/features/photo/SealedPhoto';
import { usePaidOpen } from '@/stores/access';
import { useRemoveDraftPhoto } from '@/stores/draft.store';

export const DraftPhotos = memo(function DraftPhotos({
  date,
  photos,
}: {
  date: Day;
  photos: Shot[];
}) {
  const navigation = useNavigation();
  const remove = useRemoveDraftPhoto(date);
  const sidesOpen = usePaidOpen();
  const capture = (angle: Angle) => navigation.navigate('Capture', { date, angle });

  if (photos.length === 0) {
    return (
      <View className="flex-row items-center gap-2">
        <Button
          label="Add photo"
          icon={Camera}
          variant="secondary"
          className="flex-1"
          onPress={() => capture('front')}
        />
        <IconButton
          icon={ImagePlus}
          label="Choose from library"
          colour="accent"
          className="size-12"
          onPress={() => navigation.navigate('LibraryPhotos', { date, angle: 'front' })}
        />
      </View>
    );
  }

  return (
    <Field label="Photos">
      <View className="flex-row gap-2">
        {ANGLES.map((angle) => {
          const shot = photos.find((photo) => photo.angle === angle);
          return (
            <View key={angle} className="flex-1">
              <Pressable
                role="button"
                aria-label={`${shot ? 'Replace' : 'Add'} ${angle} photo`}
                onPress={() => capture(angle)}
                className="gap-1 active:opacity-70"
              >
                {shot ? (
                  <SealedPhoto
                    filePath={shot.filePath}
                    size="thumbnail"
                    label={`${ANGLE_NAMES[angle]} photo`}
                  />
                ) : (
                  <View className="aspect-3/4 items-center justify-center rounded-2xl border border-dashed border-separator">
                    <Icon icon={angle === 'front' || sidesOpen ? Camera : Lock} colour="muted" />
                  </View>
                )}
                <Text variant="caption" className="text-center">
                  {ANGLE_NAMES[angle]}
                </Text>
              </Pressable>
              {shot && (
                <Pressable
                  role="button"
                  aria-label={`Remove ${angle} photo`}
                  onPress={() => remove.mutate(angle)}
                  className="absolute top-0 right-0 size-11 items-end p-1.5 active:opacity-60"
                >
                  <View className="rounded-full bg-surface p-1">
                    <Icon icon={X} size={16} />
                  </View>
                </Pressable>
              )}
            </View>
          );
        })}
      </View>
    </Field>
  );
});
