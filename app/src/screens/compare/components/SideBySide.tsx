import { View } from 'react-native';
import { ZoomFrame } from '@/components/Zoomable';
import { SIDES } from '@/domain/photos/comparison';
import { SidePhoto, type PhotosProps } from './SidePhoto';

export function SideBySide(props: PhotosProps) {
  return (
    <View className="flex-row gap-1.5">
      {SIDES.map((side) => (
        <ZoomFrame key={side} zoom={props.zoom} className="aspect-3/4 flex-1 rounded-2xl">
          <SidePhoto side={side} {...props} />
        </ZoomFrame>
      ))}
    </View>
  );
}
