import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import { SwitchMark } from '@/components/List';
import { Text } from '@/components/Text';

interface TileText {
  title: string;
  caption?: string;
  disabled?: boolean;
}

type OptionTileProps = TileText &
  Omit<PressableProps, 'children' | 'disabled'> & { children: ReactNode };

/** Half a row wide, or a whole one when its text needs it. */
export function OptionTile({ title, caption, children, ...press }: OptionTileProps) {
  return (
    <Pressable
      role="button"
      aria-label={title}
      accessibilityHint={caption}
      className="min-h-12 min-w-[48.9%] max-w-full grow flex-row items-center justify-between gap-0.5 rounded-2xl bg-surface py-1.5 pr-1.5 pl-3 shadow-surface active:opacity-70"
      {...press}
    >
      <View className="shrink">
        <Text
          variant="small"
          className={`font-semibold text-[0.8125rem] ${press.disabled ? 'text-muted' : ''}`}
        >
          {title}
        </Text>
        {caption !== undefined && <Text variant="caption">{caption}</Text>}
      </View>
      {children}
    </Pressable>
  );
}

export function SwitchTile({
  value,
  onChange,
  ...text
}: TileText & { value: boolean; onChange(value: boolean): void }) {
  return (
    <OptionTile {...text} role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <SwitchMark value={value} disabled={text.disabled} />
    </OptionTile>
  );
}
