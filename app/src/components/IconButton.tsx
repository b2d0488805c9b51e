import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon } from './Icon';
import type { Colour } from './palette';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  colour?: Colour;
  disabled?: boolean;
  className?: string;
}

export function IconButton({ icon, label, onPress, colour, disabled, className }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={twMerge(
        'size-11 items-center justify-center rounded-full bg-default active:opacity-60',
        disabled && 'opacity-40',
        className,
      )}
    >
      <Icon icon={icon} colour={colour} />
    </Pressable>
  );
}
