import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Segmented } from '@/components/Segmented';

const GRIDS = [
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
] as const;
const VIEWS = [...GRIDS, { value: 'list', label: 'List' }] as const;

export type CalendarView = (typeof VIEWS)[number]['value'];

interface ViewSwitchProps {
  value: CalendarView;
  hasList: boolean;
  onChange(view: CalendarView): void;
  /** Stands beside it. */
  children: ReactNode;
}

export function ViewSwitch({ hasList, children, ...choice }: ViewSwitchProps) {
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <View className="grow-[8]">
        <Segmented label="View" role="radio" options={hasList ? VIEWS : GRIDS} {...choice} />
      </View>
      {children}
    </View>
  );
}
