import { View } from 'react-native';
import { ChartPin, ScoreChart } from '@/components/ScoreChart';
import { Text } from '@/components/Text';
import type { PeriodReport } from '@/domain/report/report';
import { dayText } from '@/domain/report/wording';
import { letterOf } from '@/domain/text';
import { useFormat } from '@/stores/context';

export const CHART_CAPTION = '1 is calm, 5 is very intense. Gaps are days not logged.';

/** The period's scores, with a mark and a key for each product started in it. */
export function ReportChart({ report: { range, days, courses } }: { report: PeriodReport }) {
  const format = useFormat();
  const started = courses.filter((course) => course.started);
  return (
    <>
      <ScoreChart
        range={range}
        days={days}
        format={format}
        marks={started.map(({ from }) => from)}
      />
      {started.length > 0 && (
        <View className="gap-2">
          {started.map(({ product, from }, index) => (
            <View key={product.id} className="flex-row items-center gap-2">
              <ChartPin label={letterOf(index)} />
              <Text variant="caption" className="flex-1">
                {product.name}, started {dayText(from, range, format)}
              </Text>
            </View>
          ))}
        </View>
      )}
    </>
  );
}
