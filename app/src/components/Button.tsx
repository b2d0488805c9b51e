import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon } from './Icon';
import { usePalette, type Colour } from './palette';
import { Text } from './Text';

const VARIANTS = {
  primary: { ground: 'bg-accent', text: 'text-accent-foreground', ink: 'accent-foreground' },
  secondary: { ground: 'bg-default', text: 'text-accent-soft-foreground', ink: 'accent' },
  tertiary: { ground: 'bg-default', text: 'text-foreground', ink: 'foreground' },
  ghost: { ground: 'bg-transparent', text: 'text-foreground', ink: 'foreground' },
  danger: { ground: 'bg-danger', text: 'text-danger-foreground', ink: 'danger-foreground' },
  'danger-soft': { ground: 'bg-danger-soft', text: 'text-danger-soft-foreground', ink: 'danger' },
} satisfies Record<string, { ground: string; text: string; ink: Colour }>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  className?: string;
}

/** Not heroui's, which sets up animations and resolves theme colours for each button drawn. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  busy,
  className,
}: ButtonProps) {
  const palette = usePalette();
  const { ground, text, ink } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={twMerge(
        'min-h-12 flex-row items-center justify-center gap-2 rounded-3xl px-4 py-2',
        ground,
        disabled || busy ? 'opacity-50' : 'active:opacity-70',
        className,
      )}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        icon && <Icon icon={icon} colour={ink} />
      )}
      <Text className={`shrink text-center font-semibold ${text}`}>{label}</Text>
    </Pressable>
  );
}
