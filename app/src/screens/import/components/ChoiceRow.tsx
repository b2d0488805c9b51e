import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';
import { Icon, IconWell } from '@/components/Icon';
import { Text } from '@/components/Text';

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
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        {description !== undefined && (
          <Text variant="small" className="text-muted">
            {description}
          </Text>
        )}
      </View>
      <View
        className={`size-6 items-center justify-center ${role === 'radio' ? 'rounded-full' : 'rounded-lg'} ${selected ? 'bg-accent' : 'border-2 border-separator'}`}
      >
        {selected && <Icon icon={Check} size={16} strokeWidth={3} colour="accent-foreground" />}
      </View>
    </Pressable>
  );
}
