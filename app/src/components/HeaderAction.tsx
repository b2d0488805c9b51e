import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

interface HeaderActionProps {
  icon: LucideIcon;
  label: string;
  /** What a screen reader says for a shortened label. */
  spoken?: string;
  onPress(): void;
}

/** A labelled button beside a page's title. It grows no more than the title does. */
export function HeaderAction({ icon, label, spoken, onPress }: HeaderActionProps) {
  return (
    <Pressable
      role="button"
      aria-label={spoken ?? label}
      onPress={() => onPress()}
      className="h-11 flex-row items-center gap-1.5 rounded-full bg-default px-3.5 active:opacity-60"
    >
      <Icon icon={icon} size={16} colour="accent" />
      <Text maxFontSizeMultiplier={1.3} className="font-semibold text-[14px] leading-[20px]">
        {label}
      </Text>
    </Pressable>
  );
}
