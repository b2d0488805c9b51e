import { Pressable } from 'react-native';
import { Text } from '@/components/Text';
import { pageOf, rangeOf, type CalendarPage } from '@/domain/calendar';
import { isWithin } from '@/domain/day';
import { useToday } from '@/stores/clock';

interface TodayButtonProps {
  page: CalendarPage;
  onShow(page: CalendarPage): void;
}

export function TodayButton({ page, onShow }: TodayButtonProps) {
  const today = useToday();
  const isPresent = page.unit === 'month' && isWithin(today, rangeOf(page));
  return (
    <Pressable
      role="button"
      aria-label="Go to today"
      disabled={isPresent}
      onPress={() => onShow(pageOf(today))}
      className={`min-h-11 grow items-center justify-center self-stretch rounded-3xl border px-4 active:opacity-70 ${isPresent ? 'border-border' : 'border-transparent bg-accent-soft'}`}
    >
      <Text
        variant="small"
        className={`font-semibold ${isPresent ? 'text-separator' : 'text-accent-soft-foreground'}`}
      >
        Today
      </Text>
    </Pressable>
  );
}
