import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/IconButton';
import { ScoreBadge } from '@/components/ScoreBadge';
import { Segmented } from '@/components/Segmented';
import { Heading, Text } from '@/components/Text';
import { useZoom, Zoomable } from '@/components/Zoomable';
import type { LoggedDay } from '@/domain/entry';
import { ANGLE_NAMES, PHOTO_ASPECT, type Angle, type Photo } from '@/domain/photos/photo';
import { SealedPhoto } from '@/features/photo/SealedPhoto';
import { useFormat } from '@/stores/context';

const BAR = 'absolute inset-x-0 flex-row items-center gap-2 bg-black p-3';

interface PhotoViewerProps {
  day: LoggedDay;
  photo: Photo;
  onAngle(angle: Angle): void;
  onClose(): void;
}

/** A photo on black, in either theme. */
export function PhotoViewer({ day, photo, onAngle, onClose }: PhotoViewerProps) {
  const insets = useSafeAreaInsets();
  const screen = useSafeAreaFrame();
  const zoom = useZoom(PHOTO_ASPECT);
  const name = `${ANGLE_NAMES[photo.angle]} photo`;

  return (
    <>
      <StatusBar style="light" />
      <Zoomable zoom={zoom} className="flex-1 bg-black">
        <View className="m-auto w-full" style={{ maxWidth: screen.height * PHOTO_ASPECT }}>
          <SealedPhoto
            key={photo.id}
            filePath={photo.filePath}
            size="full"
            zoomable
            label={name}
            className="w-full rounded-none"
          />
        </View>
      </Zoomable>
      <View className={`${BAR} top-0`} style={{ paddingTop: insets.top + 12 }}>
        <IconButton icon={X} label="Close" onPress={onClose} />
        <View className="flex-1 pl-1">
          <Heading className="text-white" level={1} maxFontSizeMultiplier={1.3}>
            {useFormat().day(day.date)}
          </Heading>
          <Text variant="caption" maxFontSizeMultiplier={1.3} className="text-white">
            {name}
          </Text>
        </View>
        <ScoreBadge score={day.score} size={36} />
      </View>
      <View
        className={`${BAR} bottom-0 justify-center`}
        style={{ paddingBottom: insets.bottom + 12 }}
      >
        <IconButton icon={ZoomOut} label="Zoom out" onPress={() => zoom.zoomBy(1 / 2)} />
        {day.photos.length > 1 && (
          <View className="flex-1">
            <Segmented
              label="Angle"
              role="radio"
              options={day.photos.map(({ angle }) => ({ value: angle, label: ANGLE_NAMES[angle] }))}
              value={photo.angle}
              onChange={(angle) => {
                zoom.reset();
                onAngle(angle);
              }}
            />
          </View>
        )}
        <IconButton icon={ZoomIn} label="Zoom in" onPress={() => zoom.zoomBy(2)} />
      </View>
    </>
  );
}
