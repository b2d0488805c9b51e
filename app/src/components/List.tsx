import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { twMerge } from 'tailwind-merge';
import { Icon, IconWell, type WellTone } from './Icon';
import { Heading, Text } from './Text';
import { TitledText } from './TitledText';

interface ListSectionProps {
  title?: string;
  /** Small print under the rows. */
  footnote?: string;
  /** For a list inside a card or a sheet. */
  nested?: boolean;
  children: ReactNode;
}

export function ListSection({ title, footnote, nested, children }: ListSectionProps) {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Heading variant="small" className="px-2 font-medium text-muted">
          {title}
        </Heading>
      )}
      <View
        className={twMerge(
          'overflow-hidden rounded-3xl',
          nested ? 'bg-surface-secondary' : 'bg-surface shadow-surface',
        )}
      >
        {/* Each row draws the line above it; the first one's is tucked out of sight. */}
        <View className="-mt-px">{children}</View>
      </View>
      {footnote !== undefined && (
        <Text variant="caption" className="px-2">
          {footnote}
        </Text>
      )}
    </View>
  );
}

const ROW = 'min-h-15 flex-row items-center gap-3 border-t border-border px-4 py-3';
const PRESSABLE_ROW = `${ROW} active:bg-default`;

interface RowProps {
  title: string;
  description?: string;
  icon?: LucideIcon;
  tone?: WellTone;
  disabled?: boolean;
}

function RowBody({ title, description, icon, tone, disabled }: RowProps) {
  return (
    <>
      {icon && <IconWell icon={icon} tone={disabled ? 'muted' : tone} />}
      <TitledText
        title={title}
        text={description}
        titleClassName={twMerge(tone === 'danger' && 'text-danger', disabled && 'text-muted')}
      />
    </>
  );
}

/** With `onPress` it is a button named by its title. */
export function ListRow({
  onPress,
  trailing,
  ...row
}: RowProps & { onPress?(): void; trailing?: ReactNode }) {
  if (!onPress) {
    return (
      <View className={ROW}>
        <RowBody {...row} />
        {trailing}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={row.title}
      accessibilityHint={row.description}
      disabled={row.disabled}
      onPress={() => onPress()}
      className={PRESSABLE_ROW}
    >
      <RowBody {...row} />
      {trailing}
      <Icon icon={ChevronRight} size={18} colour="muted" />
    </Pressable>
  );
}

/** The whole row is the switch. */
export function SwitchRow({
  value,
  onChange,
  ...row
}: RowProps & { value: boolean; onChange(value: boolean): void }) {
  return (
    <Pressable
      role="switch"
      aria-label={row.title}
      aria-checked={value}
      accessibilityHint={row.description}
      disabled={row.disabled}
      onPress={() => onChange(!value)}
      className={PRESSABLE_ROW}
    >
      <RowBody {...row} />
      <SwitchMark value={value} disabled={row.disabled} />
    </Pressable>
  );
}

/** Only the picture of a switch. The control around it carries the role and takes the press. */
export function SwitchMark({ value, disabled }: { value: boolean; disabled?: boolean }) {
  return (
    <View
      className={twMerge(
        'h-7 w-12 rounded-full p-0.5',
        value ? 'bg-accent' : 'bg-separator',
        disabled && 'opacity-40',
      )}
    >
      <Animated.View
        style={{
          transform: [{ translateX: value ? 20 : 0 }],
          transitionProperty: 'transform',
          transitionDuration: 150,
          width: 24,
        }}
      >
        <View className={`size-6 rounded-full ${value ? 'bg-accent-foreground' : 'bg-white'}`} />
      </Animated.View>
    </View>
  );
}
