import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';
import { IconWell } from '@/components/Icon';
import { TickMark } from '@/components/TickMark';
import { TitledText } from '@/components/TitledText';

interface ChoiceRowProps {
  title: string;
  description?: string;
  icon?: LucideIcon;
  role?: 'radio' | 'checkbox';
  selected: boolean;
  onPress(): void;
}

export function ChoiceRow({
  title,
  description,
  icon,
  role = 'radio',
  selected,
  onPress,
}: ChoiceRowProps) {
  return (
    <Pressable
      role={role}
      aria-label={title}
      aria-checked={selected}
      accessibilityHint={description}
      onPress={() => onPress()}
      className="min-h-14 flex-row items-center gap-3 border-t border-border px-4 py-2 active:bg-default"
    >
      {icon && <IconWell icon={icon} tone={selected ? 'accent' : 'muted'} />}
      <TitledText title={title} text={description} />
      <TickMark
        checked={selected}
        className={`size-6 ${role === 'radio' ? 'rounded-full' : 'rounded-lg'}`}
      />
    </Pressable>
  );
}
