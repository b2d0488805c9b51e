import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  muted: { ground: 'bg-default', ink: 'text-foreground' },
  accent: { ground: 'bg-accent-soft', ink: 'text-accent-soft-foreground' },
  warning: { ground: 'bg-warning-soft', ink: 'text-warning-soft-foreground' },
  danger: { ground: 'bg-danger-soft', ink: 'text-danger-soft-foreground' },
};

interface BadgeProps {
  label: string;
  icon?: LucideIcon;
  tone?: keyof typeof TONES;
}

/** A small pill that only informs. */
export function Badge({ label, icon, tone = 'muted' }: BadgeProps) {
  return (
    <View
      className={`max-w-full flex-row items-center gap-1.5 rounded-2xl px-2.5 py-1 ${TONES[tone].ground}`}
    >
      {icon && (
        <View>
          <Icon icon={icon} size={14} colour={tone} />
        </View>
      )}
      <Text variant="small" className={`shrink font-medium ${TONES[tone].ink}`}>
        {label}
      </Text>
    </View>
  );
}
