import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { View } from 'react-native';
import { Chip, ChipGroup } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Loaded } from '@/components/Loaded';
import { Sheet } from '@/components/Sheet';
import type { Day } from '@/domain/day';
import type { Angle, DatedPhoto } from '@/domain/photos/photo';
import { useFormat } from '@/stores/context';
import { usePhotoMonths } from '@/stores/photo-days.store';
import { PhotoGrid } from './PhotoGrid';

interface PhotoDaySheetProps {
  title: string;
  angle: Angle;
  /** The sheet opens on this day's month. */
  selected?: Day;
  /** The end of the diary that it opens on without a selected day. */
  startAt?: 'first' | 'latest';
  /** Days that are shown but can't be picked. */
  isDisabled?(date: Day): boolean;
  /** The parent closes the sheet. */
  onPick(photo: DatedPhoto): void;
  onClose(): void;
}

/** Picks one of the days that have a photo of the angle, a month at a time. */
export function PhotoDaySheet({ title, startAt = 'latest', onClose, ...grid }: PhotoDaySheetProps) {
  const format = useFormat();
  const query = usePhotoMonths(grid.angle);
  const [chosen, setChosen] = useState(grid.selected?.slice(0, 7));
  const [jumping, setJumping] = useState(false);

  function show(month: string | undefined) {
    setChosen(month);
    setJumping(false);
  }

  return (
    <Sheet tall title={title} onClose={onClose}>
      <Loaded query={query}>
        {(months) => {
          const month =
            months.find((one) => one === chosen) ?? months.at(startAt === 'first' ? 0 : -1);
          if (month === undefined) {
            return (
              <EmptyState
                icon={ImageOff}
                title={`No ${grid.angle} photos yet`}
                text="Photos that you add to a day will be here."
              />
            );
          }
          const [earlier, later] = [-1, 1].map((step) => months[months.indexOf(month) + step]);
          return (
            <>
              <View className="flex-row items-center justify-between gap-2">
                <IconButton
                  icon={ChevronLeft}
                  label="Earlier photos"
                  disabled={!earlier}
                  onPress={() => show(earlier)}
                />
                <Chip
                  role="button"
                  icon={CalendarDays}
                  label={format.day(`${month}-01`, 'monthYear')}
                  className="shrink"
                  onPress={() => setJumping(!jumping)}
                />
                <IconButton
                  icon={ChevronRight}
                  label="Later photos"
                  disabled={!later}
                  onPress={() => show(later)}
                />
              </View>
              {jumping ? (
                <MonthChips months={months} selected={month} onSelect={show} />
              ) : (
                <PhotoGrid month={month} {...grid} />
              )}
            </>
          );
        }}
      </Loaded>
    </Sheet>
  );
}

interface MonthChipsProps {
  months: readonly string[];
  selected: string;
  onSelect(month: string): void;
}

function MonthChips({ months, selected, onSelect }: MonthChipsProps) {
  const format = useFormat();
  const years = [...new Set(months.map((month) => month.slice(0, 4)))].reverse();
  return years.map((year) => (
    <ChipGroup key={year} label={year} role="radiogroup">
      {months
        .filter((month) => month.startsWith(year))
        .map((month) => (
          <Chip
            key={month}
            role="radio"
            label={format.day(`${month}-01`, 'monthShort')}
            selected={month === selected}
            onPress={() => onSelect(month)}
          />
        ))}
    </ChipGroup>
  ));
}
