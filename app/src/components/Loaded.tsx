import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Problem } from '@/domain/problem';
import { RefusedRange } from '@/domain/report/range';
import type { ButtonProps } from './Button';
import { EmptyState } from './EmptyState';
import { usePalette } from './palette';

/** Most reads finish sooner than this, and a spinner would only flicker. */
const SPINNER_DELAY_MS = 250;

export function Loading() {
  const [slow, setSlow] = useState(false);
  const palette = usePalette();
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View className="min-h-24 grow items-center justify-center">
      {slow && <ActivityIndicator aria-label="Loading" size="large" color={palette.accent} />}
    </View>
  );
}

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch(): unknown };
  /** The way on from refused dates, on a screen that has no picker of its own. */
  otherDates?: ButtonProps;
  children(data: Data): ReactNode;
}

/** The loading and error states of a read, or its content. */
export function Loaded<Data>({ query, otherDates, children }: LoadedProps<Data>) {
  if (query.error instanceof RefusedRange) {
    return (
      <EmptyState
        icon={CalendarSearch}
        title="No report for these dates"
        text={`${query.error.message}${otherDates ? '' : ' Choose another period above.'}`}
        action={otherDates}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title="This couldn’t be loaded"
        text={
          query.error instanceof Problem
            ? query.error.message
            : 'Nothing in your diary has changed.'
        }
        action={{ label: 'Try again', onPress: () => query.refetch() }}
      />
    );
  }
  return query.data === undefined ? <Loading /> : children(query.data);
}
