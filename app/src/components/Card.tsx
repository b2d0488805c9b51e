import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon } from './Icon';
import { Heading, Text } from './Text';

const CARD = 'gap-3 rounded-3xl bg-surface p-4 shadow-surface';

interface CardProps extends ViewProps {
  title?: string;
  /** Under the title: the period or the basis of the card's figures. */
  caption?: string;
  /** Beside the title. */
  aside?: ReactNode;
  /** Makes the whole card a button, with a chevron. */
  onPress?(): void;
}

export function Card({ title, caption, aside, onPress, className, children, ...props }: CardProps) {
  const Title = onPress ? Text : Heading;
  const header = title !== undefined && (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Title variant="cardTitle">{title}</Title>
        {caption !== undefined && <Text variant="caption">{caption}</Text>}
      </View>
      {aside}
      {onPress && <Icon icon={ChevronRight} colour="muted" />}
    </View>
  );

  return onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={twMerge(CARD, 'active:opacity-70', className)}
      {...props}
    >
      {header}
      {children}
    </Pressable>
  ) : (
    <View className={twMerge(CARD, className)} {...props}>
      {header}
      {children}
    </View>
  );
}
