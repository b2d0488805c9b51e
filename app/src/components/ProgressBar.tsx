import { View } from 'react-native';
import { Text } from './Text';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  value: number;
}

export function ProgressBar({ label, value }: ProgressBarProps) {
  const percent = Math.floor(100 * value);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-2"
    >
      <View className="flex-row justify-between gap-3">
        <Text variant="small" className="shrink font-medium text-muted">
          {label}
        </Text>
        <Text variant="small" className="font-semibold tabular-nums">
          {percent}%
        </Text>
      </View>
      <View className="h-2 overflow-hidden rounded-full bg-surface-tertiary">
        <View className="h-full min-w-2 rounded-full bg-accent" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
