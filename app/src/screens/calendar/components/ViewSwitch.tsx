import { Pressable, View } from 'react-native';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { pageOf, rangeOf, type CalendarPage } from '@/domain/calendar';
import { isWithin } from '@/domain/day';
import { useToday } from '@/stores/clock';

const UNITS = [
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
] as const;

interface ViewSwitchProps {
  page: CalendarPage;
  onShow(page: CalendarPage): void;
}

export function ViewSwitch({ page, onShow }: ViewSwitchProps) {
  const today = useToday();
  const isPresent = page.unit === 'month' && isWithin(today, rangeOf(page));
  return (
    <View className="flex-row flex-wrap gap-2">
      <View className="grow-[8]">
        <Segmented
          label="View"
          role="radio"
          options={UNITS}
          value={page.unit}
          onChange={(unit) => onShow({ ...page, unit })}
        />
      </View>
      <Pressable
        role="button"
        aria-label="Go to today"
        disabled={isPresent}
        onPress={() => onShow(pageOf(today))}
        className={`min-h-11 grow items-center justify-center rounded-3xl px-4 active:opacity-70 ${isPresent ? 'bg-default' : 'bg-accent-soft'}`}
      >
        <Text
          variant="small"
          className={`font-semibold ${isPresent ? 'text-muted' : 'text-accent-soft-foreground'}`}
        >
          Today
        </Text>
      </Pressable>
    </View>
  );
}
