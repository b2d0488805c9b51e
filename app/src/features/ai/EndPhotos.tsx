import { View } from 'react-native';
import { Text } from '@/components/Text';
import type { NamedPhoto } from '@/domain/ai/summary/outgoing';
import { SealedPhoto } from '@/features/photo/SealedPhoto';

export function EndPhotos({ photos }: { photos: readonly NamedPhoto[] }) {
  return (
    <View className="flex-row gap-3">
      {photos.map(({ id, filePath, name, day }) => (
        <View key={id} className="max-w-1/2 flex-1">
          <SealedPhoto
            filePath={filePath}
            size="thumbnail"
            label={`${name}, ${day}`}
            className="w-full"
          />
          <View aria-hidden className="px-1 pt-1.5">
            <Text variant="small" className="font-medium">
              {name}
            </Text>
            <Text variant="caption">{day}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}
