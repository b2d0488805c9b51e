import { useState } from 'react';
import { Segmented } from '@/components/Segmented';
import { lastDays, rangeLength, type DayRange } from '@/domain/day';
import { useToday } from '@/stores/clock';
import { lengthLabel, RangeSheet, type RangeOptions } from './Range.sheet';

interface RangePickerProps extends RangeOptions {
  value: DayRange;
  onChange(range: DayRange): void;
  /** Lengths of the periods that end today. Three fit a small phone. */
  presets: readonly number[];
}

/** A few recent periods, and a sheet for any other. */
export function RangePicker({ value, onChange, presets, ...options }: RangePickerProps) {
  const today = useToday();
  const [choosing, setChoosing] = useState(false);
  const preset = presets.find((days) => value.to === today && rangeLength(value) === days);

  return (
    <>
      <Segmented
        label="Period"
        role="radio"
        options={[
          ...presets.map((days) => ({ value: days, label: lengthLabel(days) })),
          { value: undefined, label: 'Custom' },
        ]}
        value={preset}
        onChange={(days) => (days ? onChange(lastDays(days, today)) : setChoosing(true))}
      />
      {choosing && (
        <RangeSheet
          {...options}
          initial={value}
          onClose={() => setChoosing(false)}
          onChoose={(range) => {
            setChoosing(false);
            onChange(range);
          }}
        />
      )}
    </>
  );
}
