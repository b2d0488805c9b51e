import { View } from 'react-native';
import { Text } from '@/components/Text';

/** A small labelled value. Three share a wrapping row. */
export function Fact({ label, text }: { label: string; text: string }) {
  return (
    <View className="min-w-1/3 pr-1.5">
      <Text variant="overline">{label}</Text>
      <Text variant="small" className="font-medium">
        {text}
      </Text>
    </View>
  );
}
