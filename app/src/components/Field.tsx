import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** At the end of the label's line, such as a counter. */
  aside?: string;
  hint?: string;
  error?: string;
}

/** A control with its label above and its hint or error below. */
export function Field({
  label,
  aside,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text variant="small" className="shrink font-medium text-muted">
          {label}
        </Text>
        {aside !== undefined && (
          <Text variant="caption" className="tabular-nums">
            {aside}
          </Text>
        )}
      </View>
      {children}
      {error !== undefined ? (
        <Text role="alert" variant="small" className="text-danger">
          {error}
        </Text>
      ) : (
        hint !== undefined && <Text variant="caption">{hint}</Text>
      )}
    </View>
  );
}
