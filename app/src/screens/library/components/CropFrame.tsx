import { useRef } from 'react';
import { View } from 'react-native';
import { Zoomable, type Zoom } from '@/components/Zoomable';
import { cropOf, viewOf } from '@/domain/photos/library';
import { centreCrop } from '@/domain/photos/photo';
import type { Picture, Rect } from '@/ports/images';
import { CroppedImage } from './CroppedImage';

/** For a screen reader, which can't drag. */
const MOVES = [
  { name: 'left', label: 'Move photo left', x: -32, y: 0 },
  { name: 'right', label: 'Move photo right', x: 32, y: 0 },
  { name: 'up', label: 'Move photo up', x: 0, y: -32 },
  { name: 'down', label: 'Move photo down', x: 0, y: 32 },
];

export function CropFrame({ picture, start, zoom }: { picture: Picture; start: Rect; zoom: Zoom }) {
  const lastWidth = useRef(0);

  // The same part of the picture stays framed when a message makes the frame smaller.
  function fitTo(width: number) {
    const crop = lastWidth.current ? cropOf(picture, zoom.view.get(), lastWidth.current) : start;
    lastWidth.current = width;
    zoom.view.set(viewOf(picture, crop, width));
  }

  return (
    <View
      accessible
      role="img"
      aria-label="Photo to crop"
      accessibilityActions={MOVES.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) => {
        const move = MOVES.find(({ name }) => name === nativeEvent.actionName);
        if (move) zoom.moveBy(move.x, move.y);
      }}
      onLayout={({ nativeEvent }) => fitTo(nativeEvent.layout.width)}
      className="flex-1"
    >
      <Zoomable zoom={zoom} className="flex-1">
        <CroppedImage picture={picture} crop={centreCrop(picture)} />
      </Zoomable>
      <View className="pointer-events-none absolute inset-y-0 left-1/3 w-1/3 border-x border-white/40" />
      <View className="pointer-events-none absolute inset-x-0 top-1/3 h-1/3 border-y border-white/40" />
    </View>
  );
}
