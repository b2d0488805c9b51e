import { Card } from '@/components/Card';
import { Overview } from '@/components/Overview';
import { counted } from '@/domain/format';
import type { PeriodReport } from '@/domain/report/report';
import { meanText, percentText } from '@/domain/score';
import { useFormat } from '@/stores/context';
import { CHART_CAPTION, ReportChart } from './ReportChart';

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
  const { range, length, logged, mean, good, goodPercent } = report;

  return (
    <Card title={title ?? format.range(range)} caption={caption ?? CHART_CAPTION} className="gap-4">
      <Overview
        items={[
          { value: `${logged}`, label: 'Logged', caption: `of ${counted(length, 'day')}` },
          { value: meanText(mean), label: 'Average', caption: `of ${counted(logged, 'score')}` },
          { value: percentText(goodPercent), label: 'Good days', caption: `${good} of ${logged}` },
        ]}
      />
      {chart && <ReportChart report={report} />}
    </Card>
  );
}
