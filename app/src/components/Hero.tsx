import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconWell } from './Icon';
import { Heading, Text } from './Text';

interface HeroProps {
  icon: LucideIcon;
  title: string;
  text: string;
  children: ReactNode;
}

/** Introduces its children, and centres both in the page. */
export function Hero({ icon, title, text, children }: HeroProps) {
  return (
    <View className="grow justify-center gap-4">
      <View className="items-center gap-1 px-2 py-2">
        <IconWell icon={icon} size={72} round />
        <Heading variant="section" className="mt-3 text-center">
          {title}
        </Heading>
        <Text className="max-w-80 text-center text-muted">{text}</Text>
      </View>
      {children}
    </View>
  );
}
