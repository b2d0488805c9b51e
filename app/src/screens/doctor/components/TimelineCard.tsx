import { useState } from 'react';
import { Pressable } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Card } from '@/components/Card';
import { Overview } from '@/components/Overview';
import { ScoreChart } from '@/components/ScoreChart';
import { Text } from '@/components/Text';
import { counted } from '@/domain/format';
import { clamp } from '@/domain/numbers';
import { fitLanes, lanesOf } from '@/domain/report/lanes';
import type { PeriodReport } from '@/domain/report/report';
import { headlineFigures } from '@/domain/report/visit';
import { CHART_CAPTION } from '@/features/report/ReportChart';
import { useFormat } from '@/stores/context';
import { CoursesSheet } from '../Courses.sheet';
import { FindingsRow } from './FindingsRow';
import { LANE_HEIGHT, LaneRow } from './LaneRow';
import { TagCounts } from './TagCounts';

/** What fits on one screen. The chart takes the room of up to three unused rows. */
const LANE_ROWS = 6;
const TALL_SCREEN = 900;
const LOWEST_CHART = 85;

export function TimelineCard({ report }: { report: PeriodReport }) {
  const format = useFormat();
  const [listing, setListing] = useState(false);
  const { range, days } = report;
  const findings = report.findings();
  const lanes = lanesOf(report.courses);
  const isTall = useSafeAreaFrame().height >= TALL_SCREEN;
  const rows = LANE_ROWS + (isTall ? 2 : 0) - (findings.length > 0 ? 2 : 0);
  const { shown, more } = fitLanes(lanes, rows);
  const unusedRows = clamp(rows - lanes.length, 0, 3);

  return (
    <Card className="gap-2 pt-2.5 pb-3">
      <Overview items={headlineFigures(report)} />
      <ScoreChart
        range={range}
        days={days}
        format={format}
        height={LOWEST_CHART + unusedRows * LANE_HEIGHT}
      >
        {lanes.length > 0 && (
          <Pressable
            role="button"
            accessibilityHint="Lists every product with its dates"
            className="min-h-11 justify-center active:opacity-60"
            onPress={() => setListing(true)}
          >
            {shown.map((lane) => (
              <LaneRow key={lane.product.id} lane={lane} range={range} />
            ))}
            {more > 0 && (
              <Text variant="caption" className="pt-1 font-semibold text-accent">
                Show {counted(more, 'more product')}
              </Text>
            )}
          </Pressable>
        )}
      </ScoreChart>
      <Text variant="caption" className="text-center">
        {CHART_CAPTION}
      </Text>
      <TagCounts tags={report.tags} />
      <FindingsRow findings={findings} />
      {listing && <CoursesSheet report={report} lanes={lanes} onClose={() => setListing(false)} />}
    </Card>
  );
}
