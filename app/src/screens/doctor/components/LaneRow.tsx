import { View } from 'react-native';
import { Text } from '@/components/Text';
import { spanOnAxis } from '@/domain/chart';
import type { DayRange } from '@/domain/day';
import { laneDatesText, type Lane } from '@/domain/report/lanes';
import { useFormat } from '@/stores/context';

/** At the usual text size. */
export const LANE_HEIGHT = 24;

interface LaneProps {
  lane: Lane;
  range: DayRange;
}

export function LaneRow({ lane, range }: LaneProps) {
  const format = useFormat();
  return (
    <View className="pb-[0.1875rem]" style={{ minHeight: LANE_HEIGHT }}>
      <View className="flex-row flex-wrap gap-x-2">
        <Text
          variant="caption"
          numberOfLines={1}
          className={`min-w-[54%] flex-1 text-foreground ${lane.medical ? 'font-bold' : 'font-medium'}`}
        >
          {lane.product.name}
        </Text>
        <Text variant="caption">{laneDatesText(lane, range, format)}</Text>
      </View>
      <LaneBars lane={lane} range={range} />
    </View>
  );
}

/** A product's courses, on a track as wide as the chart's time axis. */
export function LaneBars({ lane: { courses, medical }, range }: LaneProps) {
  return (
    <View className="h-[5px] rounded-full bg-surface-secondary">
      {courses.map((course) => {
        const { start, size } = spanOnAxis(range, course);
        return (
          <View
            key={course.product.id}
            testID={`course-${course.from}`}
            className={`absolute h-full rounded-full ${medical ? 'bg-accent' : 'bg-muted/45'}`}
            style={{ left: `${100 * start}%`, width: `${100 * size}%` }}
          />
        );
      })}
    </View>
  );
}
