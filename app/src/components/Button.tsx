import { Button as HeroButton } from 'heroui-native/button';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon } from './Icon';
import { usePalette, type Colour } from './palette';

const INKS = {
  primary: 'accent-foreground',
  secondary: 'accent',
  tertiary: 'foreground',
  ghost: 'foreground',
  danger: 'danger-foreground',
  'danger-soft': 'danger',
} satisfies Record<string, Colour>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof INKS;
  icon?: LucideIcon;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  className?: string;
}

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
  return (
    <HeroButton
      variant={variant}
      feedbackVariant="none"
      aria-label={label}
      isDisabled={disabled || busy}
      onPress={() => onPress()}
      className={twMerge('h-auto min-h-12 py-2 active:opacity-70', className)}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[INKS[variant]]} />
      ) : (
        icon && <Icon icon={icon} colour={INKS[variant]} />
      )}
      <HeroButton.Label className="shrink text-center font-semibold">{label}</HeroButton.Label>
    </HeroButton>
  );
}
