import ImagePlus from 'lucide-react-native/icons/image-plus';
import { Pressable, View } from 'react-native';
import { SealedPhoto } from '@/features/photo/SealedPhoto';
import { useFormat } from '@/stores/context';
import { CardText } from './CardText';
import { points, type Look } from './looks';
import type { CardPhotos, Side } from './useCardPhotos';

interface CardPhotoProps {
  side: Side;
  photos: CardPhotos;
  look: Look;
}

export function CardPhoto({ side, photos: { pair, onShown, setPicking }, look }: CardPhotoProps) {
  const photo = pair?.[side];
  const format = useFormat();
  return (
    <View className="flex-1" style={{ gap: points(7) }}>
      {/* A shortcut: the labelled buttons are under the card. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => setPicking(side)}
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
      </Pressable>
      <View className="flex-row items-baseline justify-center" style={{ gap: points(6) }}>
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
