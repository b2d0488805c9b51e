import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** A mark of a chart, beside what it stands for. */
export function LegendKey({ name, children }: { name: string; children: ReactNode }) {
  return (
    <View className="flex-row items-center gap-1.5">
      {children}
      <Text variant="caption">{name}</Text>
    </View>
  );
}
