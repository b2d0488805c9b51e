import { View } from 'react-native';
import { ScoreChart } from '@/components/ScoreChart';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { listedText } from '@/domain/report/courses';
import type { Lane } from '@/domain/report/lanes';
import type { PeriodReport } from '@/domain/report/report';
import { courseDatesText } from '@/domain/report/wording';
import { CATEGORY_NAMES } from '@/domain/routine/product';
import { useFormat } from '@/stores/context';
import { LaneBars } from './components/LaneRow';

interface CoursesSheetProps {
  report: PeriodReport;
  lanes: readonly Lane[];
  onClose(): void;
}

/** Every product of the period in full, on the chart's time axis. */
export function CoursesSheet({ report: { range, days }, lanes, onClose }: CoursesSheetProps) {
  const format = useFormat();
  return (
    <Sheet title="Products" tall={lanes.length > 4} onClose={onClose}>
      <ScoreChart range={range} days={days} format={format} height={80}>
        {lanes.map((lane) => (
          <View key={lane.product.id} accessible className="gap-1 py-1.5">
            <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
              <Text variant="label" className="shrink">
                {lane.product.name}
              </Text>
              <Text variant="overline">{CATEGORY_NAMES[lane.product.category].one}</Text>
            </View>
            <LaneBars lane={lane} range={range} />
            {lane.courses.map((course) => (
              <Text key={course.product.id} variant="caption">
                {courseDatesText(course, range, format)}. {listedText(course)}.
              </Text>
            ))}
          </View>
        ))}
      </ScoreChart>
    </Sheet>
  );
}
