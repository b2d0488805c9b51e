import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  /** What a screen reader says for a shortened label. */
  spoken?: string;
  role: 'checkbox' | 'radio' | 'button';
  onPress(): void;
  selected?: boolean;
  /** On a selected checkbox a tick takes its place. */
  icon?: LucideIcon;
  className?: string;
}

export function Chip({
  label,
  spoken,
  role,
  onPress,
  selected = false,
  icon,
  className,
}: ChipProps) {
  const glyph = icon && selected && role === 'checkbox' ? Check : icon;
  return (
    <Pressable
      role={role}
      aria-label={spoken ?? label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      className={twMerge(
        'min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-3xl px-3.5 py-1.5 active:opacity-70',
        selected ? 'bg-accent' : 'bg-default',
        className,
      )}
    >
      {glyph && (
        <View>
          <Icon icon={glyph} size={16} colour={selected ? 'accent-foreground' : 'muted'} />
        </View>
      )}
      <Text
        variant="small"
        numberOfLines={2}
        className={twMerge('shrink font-medium', selected && 'text-accent-foreground')}
      >
        {label}
      </Text>
    </Pressable>
  );
}

interface ChipGroupProps {
  label: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}

/** Chips that wrap, under their visible label. */
export function ChipGroup({ label, role = 'group', children }: ChipGroupProps) {
  return (
    <View className="gap-2">
      <Text variant="small" className="font-medium text-muted">
        {label}
      </Text>
      <View role={role} aria-label={label} className="flex-row flex-wrap gap-2">
        {children}
      </View>
    </View>
  );
}
