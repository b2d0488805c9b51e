import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Text } from './Text';

interface SegmentedProps<Value> {
  label: string;
  /** Tabs switch what is shown below them; radios choose a value. */
  role: 'tab' | 'radio';
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function Segmented<Value>({ label, role, options, value, onChange }: SegmentedProps<Value>) {
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className="flex-row flex-wrap rounded-3xl bg-default"
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role={role}
            {...(role === 'tab' ? { 'aria-selected': selected } : { 'aria-checked': selected })}
            onPress={() => onChange(option.value)}
            className="min-h-11 grow p-1 active:opacity-70"
          >
            <View
              className={twMerge(
                'min-w-14 grow items-center justify-center rounded-3xl px-2 py-1',
                selected && 'bg-segment',
              )}
            >
              <Text variant="small" className={twMerge('font-semibold', !selected && 'text-muted')}>
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
