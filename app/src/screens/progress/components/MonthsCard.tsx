import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { counted } from '@/domain/format';
import type { Progress } from '@/domain/progress';
import { averageText, meanText } from '@/domain/score';
import { useFormat } from '@/stores/context';

const POINT_HEIGHT = 18;

/** On a narrower screen, six counts with their unit run into each other. */
const ROOMY_WIDTH = 360;

/** Shown once there are two months to set side by side. */
export function MonthsCard({ months }: { months: Progress['months'] }) {
  const format = useFormat();
  const beforeUnit = useSafeAreaFrame().width < ROOMY_WIDTH ? '\n' : ' ';
  if (months.filter(({ logged }) => logged > 0).length < 2) return null;

  return (
    <Card title="Month by month" caption="Average of the days logged. Lower is calmer.">
      <View className="flex-row items-end">
        {months.map(({ from, mean, logged }, index) => (
          <View
            key={from}
            accessible
            role="img"
            aria-label={`${format.day(from, 'monthYear')}: ${averageText({ mean, logged })}`}
            className="flex-1 items-center"
          >
            <Text maxFontSizeMultiplier={1.3} className="font-bold text-[14px] leading-[20px]">
              {meanText(mean)}
            </Text>
            <View
              className={`mt-1 mb-2 w-7 rounded-lg bg-accent ${index === months.length - 1 ? '' : 'opacity-35'}`}
              style={{ height: (mean ?? 0) * POINT_HEIGHT }}
            />
            <Text maxFontSizeMultiplier={1.3} className="font-medium text-[12px] leading-[16px]">
              {format.day(from, 'monthShort')}
            </Text>
            <Text
              allowFontScaling={false}
              className="text-center text-[11px] leading-[14px] text-muted"
            >
              {counted(logged, 'day').replace(' ', beforeUnit)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
