import ImageOff from 'lucide-react-native/icons/image-off';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { ZoomLayer, type Zoom } from '@/components/Zoomable';
import type { Comparison, Side } from '@/domain/photos/comparison';
import { ANGLE_NAMES } from '@/domain/photos/photo';
import { SealedPhoto } from '@/features/photo/SealedPhoto';
import { useFormat } from '@/stores/context';

export interface PhotosProps {
  comparison: Comparison;
  zoom: Zoom;
}

/** Fills its frame with one side's photo, which follows the zoom. */
export function SidePhoto({ comparison, zoom, side }: PhotosProps & { side: Side }) {
  const format = useFormat();
  const { date, photo } = comparison[side];

  return photo ? (
    <ZoomLayer zoom={zoom}>
      <SealedPhoto
        filePath={photo.filePath}
        size="full"
        zoomable
        label={`${ANGLE_NAMES[photo.angle]} photo, ${format.day(date)}`}
        className="w-full rounded-none"
      />
    </ZoomLayer>
  ) : (
    <View className="flex-1 items-center justify-center gap-2 rounded-2xl border-2 border-dashed border-surface-tertiary px-2">
      <Icon icon={ImageOff} size={28} colour="muted" />
      <Text variant="small" className="text-center text-muted">
        No photo
      </Text>
    </View>
  );
}
