import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { IconWell } from './Icon';
import { Heading, Text } from './Text';

export function Hero({ icon, title, text }: { icon: LucideIcon; title: string; text: string }) {
  return (
    <View className="items-center gap-1 px-2 py-2">
      <IconWell icon={icon} size={72} round />
      <Heading variant="section" className="mt-3 text-center">
        {title}
      </Heading>
      <Text className="max-w-80 text-center text-muted">{text}</Text>
    </View>
  );
}
