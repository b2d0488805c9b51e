import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Chip, ChipGroup } from '@/components/Chip';
import { Sheet } from '@/components/Sheet';
import { lastDays, NOT_YET, rangeLength, type DayRange } from '@/domain/day';
import { counted } from '@/domain/format';
import { rangeSchema } from '@/domain/report/range';
import { PickerField } from '@/features/picker/PickerField';
import { useToday } from '@/stores/clock';

export interface RangeOptions {
  /** Lengths of further periods that end today, offered in the sheet. */
  shortcuts?: readonly number[];
  /** A longer period is refused. */
  limit?: number;
  /** A longer period can be chosen, and is marked as needing a subscription. */
  freeLimit?: number;
}

interface RangeSheetProps extends RangeOptions {
  initial: DayRange;
  onChoose(range: DayRange): void;
  onClose(): void;
}

export function lengthLabel(days: number): string {
  return days === 365 ? '1 year' : counted(days, 'day');
}

export function RangeSheet(props: RangeSheetProps) {
  const { initial, shortcuts = [], limit, freeLimit = Infinity, onChoose, onClose } = props;
  const today = useToday();
  const [range, setRange] = useState(initial);
  const length = rangeLength(range);
  const error = rangeSchema(limit)
    .refine(({ to }) => to <= today, NOT_YET)
    .safeParse(range).error?.issues[0]?.message;

  return (
    <Sheet
      title="Choose a period"
      onClose={onClose}
      footer={
        <Button
          label="Show period"
          disabled={error !== undefined}
          onPress={() => onChoose(range)}
        />
      }
    >
      {shortcuts.length > 0 && (
        <ChipGroup label="Up to today" role="radiogroup">
          {shortcuts.map((days) => (
            <Chip
              key={days}
              role="radio"
              label={lengthLabel(days)}
              icon={days > freeLimit ? Lock : undefined}
              className="grow px-2"
              selected={range.to === today && length === days}
              onPress={() => setRange(lastDays(days, today))}
            />
          ))}
        </ChipGroup>
      )}
      <PickerField
        mode="date"
        label="First day"
        value={range.from}
        max={today}
        onChange={(from) => setRange({ ...range, from })}
      />
      <PickerField
        mode="date"
        label="Last day"
        value={range.to}
        max={today}
        hint={`${counted(length, 'day')} in all.${length > freeLimit ? ` Periods over ${freeLimit} days come with Skin Diary Plus.` : ''}`}
        error={error}
        onChange={(to) => setRange({ ...range, to })}
      />
    </Sheet>
  );
}
