import Layers from 'lucide-react-native/icons/layers';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { PhotoFrame } from '@/components/PhotoFrame';
import { useZoom } from '@/components/Zoomable';
import type { Day } from '@/domain/day';
import { cropOf } from '@/domain/photos/library';
import type { Angle } from '@/domain/photos/photo';
import { Overlay } from '@/features/photo/Overlay';
import { Page } from '@/layouts/Page.layout';
import type { Picture, Rect } from '@/ports/images';
import { useEarlierPhoto } from '@/stores/photo.store';
import { CropFrame } from './CropFrame';

const ZOOM_STEP = 1.25;

interface CropPageProps {
  picture: Picture;
  crop: Rect;
  date: Day;
  angle: Angle;
  footer(currentCrop: () => Rect): ReactNode;
}

export function CropPage({ picture, crop, date, angle, footer }: CropPageProps) {
  const zoom = useZoom(picture.width / picture.height, 'cover');
  const hasEarlier = Boolean(useEarlierPhoto(date, angle).data);
  const [overlaid, setOverlaid] = useState(false);

  return (
    <Page
      title="Crop photo"
      subtitle="Drag and pinch to frame it"
      scroll={false}
      footer={footer(() => cropOf(picture, zoom.view.get(), zoom.frame.get().width))}
    >
      <View className="flex-1 gap-3 px-4 pt-3 pb-1">
        <PhotoFrame>
          <CropFrame picture={picture} start={crop} zoom={zoom} />
          {overlaid && <Overlay date={date} angle={angle} mirrored={false} />}
        </PhotoFrame>
        <View className="flex-row items-center justify-center gap-3">
          <IconButton icon={ZoomOut} label="Zoom out" onPress={() => zoom.zoomBy(1 / ZOOM_STEP)} />
          {hasEarlier && (
            <Chip
              role="checkbox"
              icon={Layers}
              label="Previous photo"
              className="shrink"
              selected={overlaid}
              onPress={() => setOverlaid(!overlaid)}
            />
          )}
          <IconButton icon={ZoomIn} label="Zoom in" onPress={() => zoom.zoomBy(ZOOM_STEP)} />
        </View>
      </View>
    </Page>
  );
}
