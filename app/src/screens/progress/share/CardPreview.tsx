import { useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { points } from './looks';

/** Shrinks the full-size card into the space left on the page. `ref` is the view to capture. */
export function CardPreview({ ref, children }: { ref: Ref<View>; children: ReactNode }) {
  const [scale, setScale] = useState(0);
  const [width, height] = [points(360), points(640)];

  return (
    <View
      className="min-h-52 flex-1 items-center justify-center"
      onLayout={({ nativeEvent: { layout } }) =>
        setScale(Math.min(layout.width / width, layout.height / height))
      }
    >
      <View
        className="absolute items-center justify-center overflow-hidden rounded-3xl"
        style={{ width: width * scale, height: height * scale }}
      >
        <View className="absolute" style={{ width, height, transform: [{ scale }] }}>
          <View ref={ref} collapsable={false} testID="share-card" style={{ width, height }}>
            {children}
          </View>
        </View>
      </View>
    </View>
  );
}
