import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { usePalette, type Colour } from './palette';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  colour?: Colour;
  strokeWidth?: number;
}

/** Decorative: the control or text beside it carries the name. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  colour = 'foreground',
  strokeWidth = 2,
}: IconProps) {
  return <Glyph aria-hidden size={size} color={usePalette()[colour]} strokeWidth={strokeWidth} />;
});

const WELLS = {
  accent: 'bg-accent-soft',
  warning: 'bg-warning-soft',
  danger: 'bg-danger-soft',
  muted: 'bg-default',
};

export type WellTone = keyof typeof WELLS;

interface IconWellProps {
  icon: LucideIcon;
  tone?: WellTone;
  /** The well's side. */
  size?: number;
  round?: boolean;
}

/** An icon on a tinted square or circle. */
export function IconWell({ icon, tone = 'accent', size = 36, round }: IconWellProps) {
  return (
    <View
      className={twMerge(
        'items-center justify-center',
        round ? 'rounded-full' : 'rounded-xl',
        WELLS[tone],
      )}
      style={{ width: size, height: size }}
    >
      <Icon icon={icon} size={size / 2} colour={tone} />
    </View>
  );
}
