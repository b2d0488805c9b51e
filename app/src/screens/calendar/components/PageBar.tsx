import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useAnnounce } from '@/components/useAnnounce';
import type { CalendarPage } from '@/domain/calendar';
import { usePageName } from '../hooks/usePageName';
import { MonthJumpSheet } from '../MonthJump.sheet';
import { Stepper } from './Stepper';

interface PageBarProps {
  page: CalendarPage;
  onTurn(count: number): void;
  onShow(page: CalendarPage): void;
}

export function PageBar({ page, onTurn, onShow }: PageBarProps) {
  const [jumping, setJumping] = useState(false);
  const name = usePageName()(page);
  useAnnounce(name);

  return (
    <View className="flex-row items-center justify-between gap-2 p-1">
      <Pressable
        role="button"
        aria-label={`${name}, choose a month`}
        onPress={() => setJumping(true)}
        className="min-h-11 shrink flex-row items-center gap-1 pl-2 active:opacity-60"
      >
        <Text
          testID="calendar-title"
          maxFontSizeMultiplier={1.3}
          className="shrink font-bold text-[20px] leading-[28px]"
        >
          {name}
        </Text>
        <View>
          <Icon icon={ChevronDown} size={18} colour="muted" />
        </View>
      </Pressable>
      <Stepper unit={page.unit} onStep={onTurn} />
      {jumping && (
        <MonthJumpSheet
          current={page}
          onChoose={(month) => {
            onShow(month);
            setJumping(false);
          }}
          onClose={() => setJumping(false)}
        />
      )}
    </View>
  );
}
