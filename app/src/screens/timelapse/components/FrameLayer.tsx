import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ANGLE_NAMES, type DatedPhoto, type PhotoSize } from '@/domain/photos/photo';
import type { PlaybackEvent } from '@/domain/photos/timelapse';
import { SealedPhoto } from '@/features/photo/SealedPhoto';
import { useFormat } from '@/stores/context';

interface FrameLayerProps {
  photo: DatedPhoto;
  index: number;
  size: PhotoSize;
  isShown: boolean;
  send(event: PlaybackEvent): void;
}

/** A photo is decrypted and decoded out of sight, so that showing it only changes an opacity. */
export const FrameLayer = memo(function FrameLayer(props: FrameLayerProps) {
  const { photo, index, size, isShown, send } = props;
  const format = useFormat();
  const picture = useMemo(() => {
    const report = () => send({ type: 'ready', index, size });
    return (
      <SealedPhoto
        filePath={photo.filePath}
        size={size}
        label={`${ANGLE_NAMES[photo.angle]} photo, ${format.day(photo.date)}`}
        className="w-full rounded-none"
        onLoad={report}
        onError={report}
      />
    );
  }, [photo, index, size, format, send]);

  return (
    <View
      aria-hidden={!isShown}
      collapsable={false}
      style={[StyleSheet.absoluteFill, { opacity: Number(isShown) }]}
    >
      {picture}
    </View>
  );
});
