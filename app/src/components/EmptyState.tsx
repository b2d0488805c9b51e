import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { IconWell, type WellTone } from './Icon';
import { Heading, Text } from './Text';

interface EmptyStateProps {
  icon?: LucideIcon;
  /** A drawing in place of the icon. */
  art?: ReactNode;
  tone?: WellTone;
  title: string;
  text: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, art, tone, title, text, action }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-8">
      {icon ? <IconWell icon={icon} tone={tone} size={72} round /> : art}
      <Heading variant="section" className="mt-2 text-center">
        {title}
      </Heading>
      <Text className="max-w-80 text-center text-muted">{text}</Text>
      {action && <Button className="mt-4 max-w-full px-6" {...action} />}
    </View>
  );
}
