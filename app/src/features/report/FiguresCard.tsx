import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Overview } from '@/components/Overview';
import { ChartPin, ScoreChart } from '@/components/ScoreChart';
import { Text } from '@/components/Text';
import { markLetter } from '@/domain/chart';
import { counted } from '@/domain/format';
import type { PeriodReport } from '@/domain/report/report';
import { dayText } from '@/domain/report/wording';
import { meanText, percentText } from '@/domain/score';
import { useFormat } from '@/stores/context';

interface FiguresCardProps {
  report: PeriodReport;
  /** The report's dates unless given. */
  title?: string;
  caption?: string;
  /** `false` leaves only the three figures. */
  chart?: boolean;
}

/** The period at a glance: coverage, average, good days and the chart. */
export function FiguresCard({ report, title, caption, chart = true }: FiguresCardProps) {
  const format = useFormat();
  const { range, length, days, logged, mean, good, goodPercent, courses } = report;
  const started = courses.filter((course) => course.started);

  return (
    <Card
      title={title ?? format.range(range)}
      caption={caption ?? '1 is calm, 5 is very intense. Gaps are days not logged.'}
      className="gap-4"
    >
      <Overview
        items={[
          { value: `${logged}`, label: 'Logged', caption: `of ${counted(length, 'day')}` },
          { value: meanText(mean), label: 'Average', caption: `of ${counted(logged, 'score')}` },
          { value: percentText(goodPercent), label: 'Good days', caption: `${good} of ${logged}` },
        ]}
      />
      {chart && (
        <ScoreChart
          range={range}
          days={days}
          format={format}
          marks={started.map(({ from }) => from)}
        />
      )}
      {chart && started.length > 0 && (
        <View className="gap-2">
          {started.map(({ product, from }, index) => (
            <View key={product.id} className="flex-row items-center gap-2">
              <ChartPin label={markLetter(index)} />
              <Text variant="caption" className="flex-1">
                {product.name}, started {dayText(from, range, format)}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
