import ImagePlus from 'lucide-react-native/icons/image-plus';
import { View } from 'react-native';
import type { DatedPhoto } from '@/domain/photo';
import { SealedPhoto } from '@/features/photo/SealedPhoto';
import { useFormat } from '@/stores/context';
import { CardText } from './CardText';
import { points, type Look } from './looks';
import type { Side } from './useCardPhotos';

interface CardPhotoProps {
  side: Side;
  photo: DatedPhoto | undefined;
  look: Look;
  onShown(side: Side, id: string): void;
}

export function CardPhoto({ side, photo, look, onShown }: CardPhotoProps) {
  const format = useFormat();
  return (
    <View className="flex-1" style={{ gap: points(7) }}>
      <View
        className="aspect-3/4 items-center justify-center overflow-hidden"
        style={{ backgroundColor: look.panel, borderRadius: points(20) }}
      >
        {photo ? (
          <SealedPhoto
            key={photo.id}
            filePath={photo.filePath}
            size="full"
            label={`${side} photo, ${format.day(photo.date)}`}
            className="w-full rounded-none"
            onLoad={() => onShown(side, photo.id)}
          />
        ) : (
          <ImagePlus aria-hidden size={points(32)} color={look.soft} />
        )}
      </View>
      <View
        className="flex-row items-center justify-between"
        style={{ paddingHorizontal: points(4) }}
      >
        <CardText bold size={13} colour={look.ink}>
          {side}
        </CardText>
        <CardText size={11} colour={look.soft}>
          {photo && format.day(photo.date)}
        </CardText>
      </View>
    </View>
  );
}
