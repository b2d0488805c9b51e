import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { fitPhoto } from '@/domain/photos/photo';
import type { Size } from '@/ports/images';

/** The largest 3:4 frame that fits the space left in a column. */
export function PhotoFrame({ children }: { children: ReactNode }) {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      className="flex-1 items-center justify-center"
      onLayout={({ nativeEvent }) => setSize(fitPhoto(nativeEvent.layout))}
    >
      {size && (
        <View className="absolute overflow-hidden rounded-3xl bg-black" style={size}>
          {children}
        </View>
      )}
    </View>
  );
}
