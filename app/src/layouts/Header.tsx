import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/IconButton';
import { Heading, Text } from '@/components/Text';

export interface HeaderProps {
  title: string | ReactElement;
  subtitle?: string;
  /** Icon buttons at the end. */
  actions?: ReactNode;
  onBack?(): void;
}

export function Header({ title, subtitle, actions, onBack }: HeaderProps) {
  return (
    <View
      className="z-10 rounded-b-3xl bg-surface shadow-surface"
      style={{ paddingTop: useSafeAreaInsets().top }}
    >
      <View className="min-h-16 flex-row items-center gap-2 px-4 py-2">
        {onBack && <IconButton icon={ArrowLeft} label="Back" onPress={onBack} />}
        <View className="flex-1 pl-1">
          {typeof title === 'string' ? (
            <Heading
              level={1}
              variant={onBack ? 'section' : 'title'}
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
            >
              {title}
            </Heading>
          ) : (
            title
          )}
          {subtitle !== undefined && (
            <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
    </View>
  );
}
