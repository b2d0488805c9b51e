import { Card } from '@/components/Card';
import { Overview } from '@/components/Overview';
import type { PeriodReport } from '@/domain/report/report';
import { headlineFigures } from '@/domain/report/visit';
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

  return (
    <Card
      title={title ?? format.range(report.range)}
      caption={caption ?? CHART_CAPTION}
      className="gap-4"
    >
      <Overview items={headlineFigures(report)} />
      {chart && <ReportChart report={report} />}
    </Card>
  );
}
